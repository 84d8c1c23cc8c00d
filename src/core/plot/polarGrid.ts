import { least, nice, range as steps, sum } from 'd3-array';
import { Colors } from '../../constants/Colors';
import { TURN_DEG } from '../angles';
import type { AngleInterval } from '../settings';
import { fromMm, toMm, type Unit } from '../units';
import { FLAT_SPAN_MM } from './axes';
import { around, box, circle, label, path, polyline, textWidth, type Shape, type XY } from './shapes';
import { lengthTicks } from './ticks';
import { rangeOver, scaleOf, spanOf, type Range } from './viewport';

const LABEL_MARGIN = 32;
/** The offset that keeps the lowest reading off the centre, so that the shape stays visible. */
const HUB_SHARE = 0.34;
const RINGS = 4;
/** Near enough to upright that the labels stack without touching. */
const SCALE_DIRECTIONS = [0, 180, 15, 345, 165, 195, 30, 330, 150, 210];

export interface PolarGrid {
  centre: XY;
  outerRadius: number;
  range: Range;
  radiusOf(mm: number): number;
  place(deg: number, mm: number): XY;
  /** `trace` is where the data will be drawn, which the radial scale keeps clear of. */
  draw(intervalDeg: AngleInterval, trace: { deg: number; mean: number }[]): Shape[];
}

/** A polar grid whose rings are round in `unit` and take in all of `values`. */
export function polarGrid(side: number, values: number[], unit: Unit): PolarGrid {
  const reach = rangeOver(values, FLAT_SPAN_MM);
  const [min, max] = nice(fromMm(reach.min, unit), fromMm(reach.max, unit), 2 * RINGS).map((end) => toMm(end, unit));
  const range = { min, max };
  const centre: XY = [side / 2, side / 2];
  const outerRadius = side / 2 - LABEL_MARGIN;
  const hubRadius = outerRadius * HUB_SHARE;
  const radiusOf = scaleOf(range, hubRadius, outerRadius);

  const place = (deg: number, mm: number) => around(centre, radiusOf(mm), deg);

  const draw: PolarGrid['draw'] = (intervalDeg, trace) => {
    // Widened a little, so that rounding drops no ring at either end.
    const rings = lengthTicks(rangeOver([min, max], spanOf(range) * 1.002), unit, RINGS);
    const taken = trace.map(({ deg, mean }) => place(deg, mean));
    const overstruck = (deg: number) =>
      sum(rings, ({ at, text }) => {
        const [x, y] = place(deg, at);
        return taken.filter((point) => Math.abs(point[0] - x) < textWidth(text) / 2 && Math.abs(point[1] - y) < 6)
          .length;
      });
    const scaleDeg = least(SCALE_DIRECTIONS, overstruck) ?? 0;
    const angles = steps(0, TURN_DEG, intervalDeg);
    // Thirty-six labels would touch, so at 10° every third line is labelled and drawn darker.
    const labelled = angles.filter((deg) => intervalDeg !== 10 || deg % 30 === 0);
    const spokes = (degrees: number[]) =>
      degrees.map((deg) => polyline(around(centre, hubRadius, deg), around(centre, outerRadius, deg))).join('');
    const ringLabel = (text: string, [x, y]: XY) => [
      path(box(x - textWidth(text) / 2, y - 5, x + textWidth(text) / 2, y + 5), { fill: Colors.surface, opacity: 0.8 }),
      label(text, [x, y], { fontSize: 10, id: 'ring-label' }),
    ];
    return [
      path(spokes(angles), { stroke: Colors.rule, strokeWidth: 0.6 }, 'spokes'),
      path(spokes(labelled), { stroke: Colors.faint, strokeWidth: 0.5 }),
      path(rings.map(({ at }) => circle(centre, radiusOf(at))).join(''), { stroke: Colors.faint, strokeWidth: 0.5 }),
      path(circle(centre, hubRadius) + circle(centre, outerRadius), { stroke: Colors.faint, strokeWidth: 1 }),
      ...labelled.map((deg) => label(`${deg}°`, around(centre, outerRadius + 19, deg), { fill: Colors.text })),
      ...rings.flatMap(({ at, text }) => ringLabel(text, place(scaleDeg, at))),
      label(unit, centre, { fontWeight: 'bold' }),
    ];
  };

  return { centre, outerRadius, range, radiusOf, place, draw };
}
