import { Colors } from '../../constants/Colors';
import { coverageOf, WIDEST_GAP_DEG } from '../analysis/coverage';
import { arc, around, circle, dots, path, type Drawing, type XY } from './shapes';

const THICKNESS = 6;

/** A ring that fills where the turn has been measured, with a dot at the present angle. */
export function turnRing(degrees: { deg: number }[], angleDeg: number | null, side: number): Drawing {
  const centre: XY = [side / 2, side / 2];
  const radius = side / 2 - THICKNESS;
  const { gaps, isFull } = coverageOf(degrees);
  const runs: { from: number; to: number }[] = [];
  degrees.forEach(({ deg }, at) => {
    // A lone angle still gets a sliver.
    const to = deg + (gaps[at] <= WIDEST_GAP_DEG ? gaps[at] : 1);
    const last = runs.at(-1);
    if (last?.to === deg) last.to = to;
    else runs.push({ from: deg, to });
  });
  const covered = isFull ? circle(centre, radius) : runs.map(({ from, to }) => arc(centre, radius, from, to)).join('');
  const pointer = angleDeg === null ? [] : [around(centre, radius, angleDeg)];
  const shapes = [
    path(circle(centre, radius), { stroke: Colors.band, strokeWidth: THICKNESS }),
    path(covered, { stroke: Colors.brand, strokeWidth: THICKNESS }, 'covered'),
    path(dots(pointer, 4.5), { fill: Colors.text, stroke: Colors.surface, strokeWidth: 1.5 }),
  ];
  return { width: side, height: side, shapes };
}
