import { coverageOf, WIDEST_GAP_DEG } from '../analysis/coverage';
import { wrapDeg } from '../angles';
import type { Degree } from '../recording/DegreeBins';
import type { Arc } from '../session';
import type { PolarGrid } from './polarGrid';
import { dots, path, polygon, polyline, type Shape } from './shapes';

const MOST_DOTS = 48;

/** Joins the mean at each degree, never across an arc that was not measured or was excluded. */
export function polarTrace(grid: PolarGrid, degrees: Degree[], excludedArcs: Arc[], colour: string): Shape[] {
  const { gaps, isFull } = coverageOf(degrees);
  const places = degrees.map(({ deg, mean }) => grid.place(deg, mean));
  const joinsNext = degrees.map(
    ({ deg }, at) =>
      (isFull || gaps[at] <= WIDEST_GAP_DEG) && !excludedArcs.some(({ fromDeg }) => wrapDeg(fromDeg - deg) < gaps[at]),
  );
  const outline = joinsNext.every(Boolean)
    ? polygon(...places)
    : places.map((place, at) => (joinsNext[at] ? polyline(place, places[(at + 1) % places.length]) : '')).join('');
  // A degree with several readings shows their whole spread, so that averaging hides no peak.
  const spreads = degrees
    .filter(({ min, max }) => max > min)
    .map(({ deg, min, max }) => polyline(grid.place(deg, min), grid.place(deg, max)));
  const dotted = places.filter((_, at) => places.length <= MOST_DOTS || !(joinsNext[at] || joinsNext.at(at - 1)));
  return [
    path(spreads.join(''), { stroke: colour, strokeWidth: 1.2, opacity: 0.55 }),
    path(outline, { stroke: colour, strokeWidth: 2 }, 'polar-trace'),
    path(dots(dotted, 2.6), { fill: colour }),
  ];
}
