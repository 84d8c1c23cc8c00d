import { joinDetails, NO_FIGURE } from '../text';
import { formatExact, formatJudged, formatLength, withPlus, type Display } from '../units';
import { isOverAllowance, isWithinLimits, type CrankResult } from './deflection';
import type { CrankLimits, CrankSheet, Position } from './sheet';

export const FORMULAS =
  'B = (X + Y) / 2. V = T − B. H = P − S. Closing check = Y − X. Sum check = (T + B) − (P + S). ' +
  'Each crank is zeroed at X, and webs opening is plus.';

export const RESULT_KEYS = ['v', 'h', 'closing', 'sum'] as const;
export type ResultKey = (typeof RESULT_KEYS)[number];
export const RESULT_LABELS: Record<ResultKey, string> = { v: 'V', h: 'H', closing: 'Closing', sum: 'Sum' };

export const TYPED_NOTE = '* marks a typed reading.';
export const OVER_NOTE = '! marks a figure past its limit or allowance.';

export function positionText({ values, typed }: CrankResult, position: Position, display: Display) {
  const value = values[position];
  if (value === undefined) return NO_FIGURE;
  return formatLength(value, display) + (typed.includes(position) ? '*' : '');
}

export function resultText({ deflection, limits }: CrankResult, key: ResultKey, sheet: CrankSheet, display: Display) {
  if (!deflection) return { text: NO_FIGURE, isOver: false };
  const isOver = (mm: number) =>
    key === 'v' || key === 'h' ? !isWithinLimits(mm, key, limits) : isOverAllowance(mm, sheet);
  return { text: withPlus(formatJudged(deflection[key], display, isOver)), isOver: isOver(deflection[key]) };
}

/** A result in a table, marked by a sign as well as a colour. A check only warns. */
export function resultCell(crank: CrankResult, key: ResultKey, sheet: CrankSheet, display: Display) {
  const { text, isOver } = resultText(crank, key, sheet, display);
  if (!isOver) return { text };
  // The marker is a prefix, because a trailing "!" can be misread as the digit 1.
  return { text: `! ${text}`, outcome: key === 'v' || key === 'h' ? ('fail' as const) : ('unfinished' as const) };
}

/** The maker's limits, then each crank's own. */
export function limitLines({ limits, overrides }: CrankSheet, display: Display) {
  const span = (minus: number, plus: number) => `−${formatExact(minus, display)} to +${formatExact(plus, display)}`;
  const line = ({ vMinus, vPlus, hMinus, hPlus }: CrankLimits) =>
    `V ${span(vMinus, vPlus)}, H ${span(hMinus, hPlus)} ${display.unit}`;
  return [line(limits), ...overrides.map((own) => `Crank ${own.crank}: ${line(own.limits)}`)];
}

export const conditionsText = ({ conditions: { runningHours, engine, draught } }: CrankSheet) =>
  joinDetails(
    engine && `Engine ${engine}`,
    runningHours && `${runningHours} running hours`,
    draught && `Draught ${draught}`,
  );
