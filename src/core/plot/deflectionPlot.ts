import { Colors } from '../../constants/Colors';
import { crankResults, isWithinLimits, type CrankResult, type Plane } from '../crankshaft/deflection';
import { formatDay } from '../dates';
import type { CrankSession } from '../session';
import { axesFor, FLAT_SPAN_MM, LIMIT_PAINT } from './axes';
import { lineEntry, withLegend } from './legend';
import { dots, path, polyline, type Drawing, type Size } from './shapes';
import { rangeOver } from './viewport';

export const PLANES: { plane: Plane; title: string }[] = [
  { plane: 'v', title: 'Vertical deflection, V' },
  { plane: 'h', title: 'Horizontal deflection, H' },
];

const PRESENT_PAINT = { stroke: Colors.brand, strokeWidth: 2 };
const PREVIOUS_PAINT = { stroke: Colors.faint, strokeWidth: 2 };

/** One plane's deflection along the engine, between each crank's limits, over the previous measurement. */
export function deflectionPlot(
  session: CrankSession,
  previous: CrankSession | null,
  plane: Plane,
  size: Size,
): Drawing {
  const cranks = crankResults(session.sheet);
  const measured = (results: CrankResult[]) =>
    results.flatMap(({ number, deflection, limits }) =>
      deflection ? [{ number, limits, mm: deflection[plane] }] : [],
    );
  const present = measured(cranks);
  const earlier = measured(previous ? crankResults(previous.sheet) : []);
  const bounds = [
    cranks.map(({ limits }) => limits[`${plane}Plus`]),
    cranks.map(({ limits }) => -limits[`${plane}Minus`]),
  ];
  const values = [...bounds.flat(), ...[...present, ...earlier].map(({ mm }) => mm)];
  const viewport = { x: { min: 0.5, max: cranks.length + 0.5 }, y: rangeOver(values, FLAT_SPAN_MM, 0.12) };
  const axes = axesFor(size, viewport, session.unit);

  const placesOf = (points: typeof present) => points.map(({ number, mm }) => axes.place(number, mm));
  const joinNeighbours = (points: typeof present) =>
    points
      .map((point, at) => (points[at + 1]?.number === point.number + 1 ? placesOf([point, points[at + 1]]) : []))
      .map((places) => polyline(...places))
      .join('');
  const stairs = (limits: number[]) =>
    polyline(...limits.flatMap((mm, at) => [axes.place(at + 0.5, mm), axes.place(at + 1.5, mm)]));
  const over = present.filter(({ mm, limits }) => !isWithinLimits(mm, plane, limits));

  const shapes = axes.draw(
    cranks.map(({ number }) => ({ at: number, text: String(number) })),
    [
      path(bounds.map(stairs).join(''), LIMIT_PAINT, 'limit'),
      path(joinNeighbours(earlier) + dots(placesOf(earlier), 1.5), PREVIOUS_PAINT, 'previous'),
      path(joinNeighbours(present), PRESENT_PAINT, 'deflection'),
      path(dots(placesOf(present), 3.5), { fill: Colors.brand }),
      path(dots(placesOf(over), 5), { fill: Colors.fail }),
    ],
  );
  const entries = [lineEntry(`${plane.toUpperCase()} by crank`, PRESENT_PAINT), lineEntry('Limits', LIMIT_PAINT)];
  if (previous) entries.push(lineEntry(`Previous, ${formatDay(previous.startedAt)}`, PREVIOUS_PAINT));
  return withLegend({ ...size, shapes }, entries);
}
