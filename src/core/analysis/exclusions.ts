import { wrapDeg } from '../angles';
import { NO_ANGLE } from '../recording/Series';
import type { Arc, Exclusions, Sample } from '../session';

const isInArc = (deg: number, { fromDeg, toDeg }: Arc) => wrapDeg(deg - fromDeg) <= wrapDeg(toDeg - fromDeg);

export const hasExclusions = ({ indexes, arcs }: Exclusions) => indexes.length + arcs.length > 0;

export function exclusionTest({ indexes, arcs }: Exclusions) {
  const excluded = new Set(indexes);
  return (index: number, angleDeg: number) =>
    excluded.has(index) || (angleDeg !== NO_ANGLE && arcs.some((arc) => isInArc(angleDeg, arc)));
}

/** Why a sample is left out, if it is. */
export function exclusionOf({ index, angleDeg }: Sample, { indexes, arcs }: Exclusions) {
  if (angleDeg !== null && arcs.some((arc) => isInArc(angleDeg, arc))) return 'arc';
  return indexes.includes(index) ? 'reading' : null;
}

export function toggleIndex({ indexes, arcs }: Exclusions, index: number): Exclusions {
  const toggled = indexes.includes(index) ? indexes.filter((other) => other !== index) : [...indexes, index];
  return { arcs, indexes: toggled.sort((left, right) => left - right) };
}
