import { range as steps } from 'd3-array';
import { Colors } from '../../constants/Colors';
import { TURN_DEG } from '../angles';
import type { SessionSetup } from '../session';
import { toMm, type Unit } from '../units';
import { around, circle, label, path, polygon, polyline, type Drawing, type XY } from './shapes';

export interface DialScale {
  unit: Unit;
  graduation: number;
  /** What each tenth graduation counts up by on the face. */
  numeralStep: number;
}

const GRADUATIONS = 100;
export const COUNTER_REVOLUTIONS = 10;
const COUNTER = { radius: 0.095, drop: 0.165 };

/** The faces of common indicators, fine and standard. */
const SCALES: Record<Unit, [DialScale, DialScale]> = {
  mm: [
    { unit: 'mm', graduation: 0.002, numeralStep: 20 },
    { unit: 'mm', graduation: 0.01, numeralStep: 10 },
  ],
  in: [
    { unit: 'in', graduation: 0.0001, numeralStep: 10 },
    { unit: 'in', graduation: 0.001, numeralStep: 10 },
  ],
};

const revolutionMm = ({ graduation, unit }: DialScale) => toMm(graduation * GRADUATIONS, unit);

/** The fine face, unless the allowed swing would take its needle more than half-way round. */
export function dialScaleFor({ unit, thresholdMm, sizeLimits }: SessionSetup) {
  const [fine, standard] = SCALES[unit];
  const swingMm = sizeLimits ? sizeLimits.upperMm - sizeLimits.lowerMm : thresholdMm;
  return swingMm <= revolutionMm(fine) / 2 ? fine : standard;
}

/** Not wrapped, so that the needle travels the way the plunger did. */
export const needleDeg = (mm: number, scale: DialScale) => (mm / revolutionMm(scale)) * TURN_DEG;

/** Where the revolution counter sits on a face. */
export function counterBox(faceSide: number) {
  const side = faceSide * COUNTER.radius * 2;
  return { side, left: (faceSide - side) / 2, top: (faceSide - side) / 2 + faceSide * COUNTER.drop };
}

const marks = (centre: XY, count: number, inner: number, outer: number) =>
  steps(count)
    .map((mark) => (mark * TURN_DEG) / count)
    .map((deg) => polyline(around(centre, inner, deg), around(centre, outer, deg)))
    .join('');

export function dialFace({ unit, graduation, numeralStep }: DialScale, side: number): Drawing {
  const centre: XY = [side / 2, side / 2];
  const counter: XY = [side / 2, side * (0.5 + COUNTER.drop)];
  const rim = side * 0.452;
  const ink = (strokeWidth: number) => ({ stroke: Colors.text, strokeWidth });
  const numerals = steps(10).map((tenth) =>
    label(String(tenth * numeralStep), around(centre, side * 0.322, tenth * 36), {
      fontSize: side * 0.066,
      fill: Colors.text,
      fontWeight: tenth === 0 ? 'bold' : undefined,
    }),
  );
  const shapes = [
    path(circle(centre, side * 0.478), { fill: Colors.surface, stroke: Colors.brandDeep, strokeWidth: side * 0.04 }),
    path(marks(centre, GRADUATIONS, rim - side * 0.032, rim), ink(0.6)),
    path(marks(centre, GRADUATIONS / 5, rim - side * 0.048, rim), ink(0.9)),
    path(marks(centre, GRADUATIONS / 10, rim - side * 0.062, rim), ink(1.5)),
    ...numerals,
    label(`${graduation} ${unit === 'in' ? 'inch' : 'mm'}`, [side / 2, side * 0.365], {
      fontSize: side * 0.064,
      id: 'dial-unit',
    }),
    path(circle(counter, side * COUNTER.radius), { fill: Colors.page, stroke: Colors.faint, strokeWidth: 0.8 }),
    path(marks(counter, COUNTER_REVOLUTIONS, side * 0.078, side * COUNTER.radius), ink(0.7)),
    ...[0, 2, 4, 6, 8].map((count) =>
      label(String(count), around(counter, side * 0.054, count * 36), { fontSize: side * 0.042, fill: Colors.text }),
    ),
  ];
  return { width: side, height: side, shapes };
}

/** A needle that points up from the middle of its own square, to be rotated whole. */
export function dialNeedle(side: number): Drawing {
  const middle = side / 2;
  const half = Math.max(1, side * 0.016);
  const blade = polygon([middle, side * 0.06], [middle + half, side * 0.6], [middle - half, side * 0.6]);
  const hub = circle([middle, middle], half * 2);
  return {
    width: side,
    height: side,
    shapes: [path(blade, { fill: Colors.accent }), path(hub, { fill: Colors.text })],
  };
}
