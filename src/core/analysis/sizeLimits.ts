import { deviation } from 'd3-array';
import type { Series } from '../recording/Series';
import type { SizeLimits } from '../session';
import { toNm } from '../units';

export type SizeClass = 'low' | 'good' | 'high';

export const SIZE_LABELS: Record<SizeClass, string> = { low: 'Low', good: 'Good', high: 'High' };

export interface Capability {
  low: number;
  high: number;
  /** Null below two readings. */
  s: number | null;
  /** Null where the readings do not vary. */
  pp: number | null;
  ppk: number | null;
}

export const classifySize = (mm: number, { lowerMm, upperMm }: SizeLimits): SizeClass =>
  mm < lowerMm ? 'low' : mm > upperMm ? 'high' : 'good';

export function capabilityOf(series: Series, limits: SizeLimits): Capability {
  const values = series.columns.value.subarray(0, series.length);
  const countOf = (size: SizeClass) => values.filter((mm) => classifySize(mm, limits) === size).length;
  // Whole nanometres from the first reading are exact, which a large size in millimetres is not.
  const deviationNm = deviation(values, (mm) => toNm(mm) - toNm(values[0]));
  const s = deviationNm === undefined ? null : deviationNm / 1e6;
  const mean = series.statistics?.avg ?? NaN;
  const { lowerMm, upperMm } = limits;
  return {
    low: countOf('low'),
    high: countOf('high'),
    s,
    pp: s ? (upperMm - lowerMm) / (6 * s) : null,
    ppk: s ? Math.min(upperMm - mean, mean - lowerMm) / (3 * s) : null,
  };
}
