import { steppedAngle, TURN_DEG } from '../angles';
import { crankResults } from '../crankshaft/deflection';
import type { CrankSheet } from '../crankshaft/sheet';
import { formatSeconds } from '../dates';
import type { EndReason, Session } from '../session';
import { WIDEST_GAP_DEG } from './coverage';
import { classifySize } from './sizeLimits';

export type Outcome = 'pass' | 'fail' | 'unfinished';

export interface Verdict {
  outcome: Outcome;
  label: string;
  /** Whatever the verdict rests on that is short of a whole measurement. */
  caveats: string[];
}

const CUT_OFF: Partial<Record<EndReason, string>> = {
  dropout: 'Cut off: the link to the gauge was lost',
  interrupted: 'Interrupted: the app closed while recording',
  limit: 'Cut off at the limit of 1,000,000 samples',
};

export const OUTCOME_LABELS: Record<Outcome, string> = {
  pass: 'Within limit',
  fail: 'Over limit',
  unfinished: 'Unfinished',
};

export function sheetVerdict(sheet: CrankSheet): Verdict {
  const cranks = crankResults(sheet);
  const done = cranks.filter(({ deflection }) => deflection).length;
  const doubtful = cranks.filter(({ deflection }) => deflection?.isDoubtful).map(({ number }) => number);
  const isOver = cranks.some(({ deflection }) => deflection && !deflection.isWithin);
  const outcome = isOver ? 'fail' : done < cranks.length ? 'unfinished' : 'pass';
  const caveats = [];
  if (done < cranks.length) caveats.push(`${done} of ${cranks.length} cranks measured`);
  if (doubtful.length > 0) caveats.push(`A check is over its allowance on crank ${doubtful.join(', ')}`);
  return { outcome, label: OUTCOME_LABELS[outcome], caveats };
}

/** `coveredDeg` omits gaps over `WIDEST_GAP_DEG`, so with larger steps the arc is derived from the sample count. */
function getMeasuredArcDeg({ coveredDeg, steps, includedCount }: Session) {
  if (steps === null || TURN_DEG / steps <= WIDEST_GAP_DEG) return coveredDeg;
  return steppedAngle(Math.min(includedCount, steps) - 1, steps);
}

function listCaveats(session: Session) {
  const { includedCount, coveredDeg, maxStepDeg, missedMs, endReason, sizeLimits } = session;
  const caveats = [];
  const isPartial = !sizeLimits && coveredDeg !== null && coveredDeg < TURN_DEG;
  if (includedCount === 1) caveats.push('One reading only');
  else if (isPartial) caveats.push(`Part of a turn: ${getMeasuredArcDeg(session)}° covered`);
  if (isPartial && maxStepDeg > WIDEST_GAP_DEG) caveats.push('The shaft turned too fast for the sampling rate');
  if (missedMs > 0 && coveredDeg !== TURN_DEG && endReason !== 'dropout') {
    caveats.push(`The gauge gave no readings for ${formatSeconds(missedMs)}`);
  }
  const cutOff = endReason && CUT_OFF[endReason];
  return cutOff ? [...caveats, cutOff] : caveats;
}

export function verdictOf(session: Session): Verdict | null {
  const { sheet, sizeLimits, min, max, tir, thresholdMm } = session;
  if (sheet) return sheetVerdict(sheet);
  if (min === null || max === null || tir === null) return null;
  const passes = sizeLimits ? [min, max].every((mm) => classifySize(mm, sizeLimits) === 'good') : tir <= thresholdMm;
  const outcome = passes ? 'pass' : 'fail';
  return { outcome, label: OUTCOME_LABELS[outcome], caveats: listCaveats(session) };
}
