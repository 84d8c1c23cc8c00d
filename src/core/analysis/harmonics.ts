import { toRadians, TURN_DEG } from '../angles';
import type { Degree } from '../recording/DegreeBins';
import { solve } from './solve';

/** `c, a, b` and perhaps `p, q` of `c + a cos t + b sin t + p cos 2t + q sin 2t`. */
export type Fit = number[];

export const TERMS_AT_DEG = Array.from({ length: TURN_DEG }, (_, deg) => {
  const t = toRadians(deg);
  return [1, Math.cos(t), Math.sin(t), Math.cos(2 * t), Math.sin(2 * t)];
});

export const fitAt = (fit: Fit, deg: number) =>
  fit.reduce((sum, factor, at) => sum + factor * TERMS_AT_DEG[deg][at], 0);

/** Least squares with each degree weighted by the arc that it stands for, since hand turning crowds the samples. */
export function fitHarmonics(degrees: Degree[], gaps: number[], harmonics: 1 | 2): Fit {
  const size = 1 + 2 * harmonics;
  const normal = Array.from({ length: size }, () => new Array<number>(size + 1).fill(0));
  // Measured from one of the readings, so that a large constant costs no precision.
  const base = degrees[0].mean;
  degrees.forEach(({ deg, mean }, at) => {
    const weight = (gaps[at] + gaps[(at || gaps.length) - 1]) / 2;
    const terms = TERMS_AT_DEG[deg];
    for (let row = 0; row < size; row++) {
      const weighted = weight * terms[row];
      for (let column = 0; column < size; column++) normal[row][column] += weighted * terms[column];
      normal[row][size] += weighted * (mean - base);
    }
  });
  const [constant, ...rest] = solve(normal);
  return [constant + base, ...rest];
}
