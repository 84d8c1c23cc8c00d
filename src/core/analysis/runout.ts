import { toDegrees, wrapDeg } from '../angles';
import type { Degree } from '../recording/DegreeBins';
import { snap } from '../units';
import { coverageOf, type Coverage } from './coverage';
import { fitAt, fitHarmonics, type Fit } from './harmonics';
import { minimumZone } from './minimumZone';

export interface Offset {
  fit: Fit;
  eccentricity: number;
  /** Null where there is no eccentricity to have a direction. */
  highSpotDeg: number | null;
}

export interface Form {
  ovality: number;
  roundnessLs: number;
  roundnessMz: number;
  /** The range of what neither eccentricity nor ovality explains. */
  irregularity: number;
}

/** `offset` needs a full turn and `form` a dense one; each is null otherwise. */
export interface Runout {
  coverage: Coverage;
  offset: Offset | null;
  form: Form | null;
}

export function offsetOf(degrees: Degree[], { gaps, isDense, isFull }: Coverage): Offset | null {
  if (!isFull) return null;
  const fit = fitHarmonics(degrees, gaps, isDense ? 2 : 1);
  const [, a, b] = fit;
  const eccentricity = snap(Math.hypot(a, b));
  return { fit, eccentricity, highSpotDeg: eccentricity > 0 ? wrapDeg(Math.round(toDegrees(Math.atan2(b, a)))) : null };
}

const residualsOf = (degrees: Degree[], fit: Fit) =>
  degrees.map(({ deg, mean }) => ({ deg, residual: mean - fitAt(fit, deg) }));

function rangeOf(points: { residual: number }[]) {
  const residuals = points.map(({ residual }) => residual);
  return snap(Math.max(...residuals) - Math.min(...residuals));
}

function formOf(degrees: Degree[], gaps: number[], fit: Fit): Form {
  const fromCircle = residualsOf(degrees, fitHarmonics(degrees, gaps, 1));
  const roundnessLs = rangeOf(fromCircle);
  return {
    ovality: snap(2 * Math.hypot(fit[3], fit[4])),
    roundnessLs,
    roundnessMz: Math.min(roundnessLs, snap(minimumZone(fromCircle))),
    irregularity: rangeOf(residualsOf(degrees, fit)),
  };
}

export function analyseRunout(degrees: Degree[]): Runout {
  const coverage = coverageOf(degrees);
  const offset = offsetOf(degrees, coverage);
  return { coverage, offset, form: offset && coverage.isDense ? formOf(degrees, coverage.gaps, offset.fit) : null };
}
