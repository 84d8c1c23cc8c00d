/**
 * Every length in the app is a number of millimetres snapped to whole nanometres. Two such numbers compare exactly,
 * so only the results of arithmetic need `snap`.
 */
export type Unit = 'mm' | 'in';

const NM_PER: Record<Unit, number> = { mm: 1e6, in: 25.4e6 };
/** Enough decimals to tell any two nanometres apart. */
const FULL_DECIMALS: Record<Unit, number> = { mm: 6, in: 8 };

export interface Display {
  unit: Unit;
  decimals: number;
}

const roundHalfAway = (value: number) => (value < 0 ? -Math.round(-value) : Math.round(value)) + 0;

export const toNm = (mm: number) => roundHalfAway(mm * NM_PER.mm);
export const snap = (mm: number) => toNm(mm) / NM_PER.mm;
export const toMm = (value: number, unit: Unit) => roundHalfAway(value * NM_PER[unit]) / NM_PER.mm;
export const fromMm = (mm: number, unit: Unit) => mm / (NM_PER[unit] / NM_PER.mm);

function rounded(mm: number, unit: Unit, decimals: number) {
  const scale = 10 ** decimals;
  return roundHalfAway(toNm(mm) / (NM_PER[unit] / scale)) / scale;
}

export const formatLength = (mm: number, { unit, decimals }: Display) => rounded(mm, unit, decimals).toFixed(decimals);

/** Adds digits until the figure shown would be judged as the true value is, so a number never belies its colour. */
export function formatJudged(mm: number, { unit, decimals }: Display, judge: (mm: number) => unknown) {
  const truth = judge(mm);
  let digits = decimals;
  while (digits < FULL_DECIMALS[unit] && judge(toMm(rounded(mm, unit, digits), unit)) !== truth) digits++;
  return formatLength(mm, { unit, decimals: digits });
}

const itself = (mm: number) => mm;

/** The shortest text, of at least the display's decimals, that reads back as the same length. */
export const formatExact = (mm: number, display: Display) => formatJudged(mm, display, itself);

export const formatWithUnit = (mm: number, display: Display) => `${formatLength(mm, display)} ${display.unit}`;

export const withPlus = (figure: string) => (Number(figure) > 0 ? `+${figure}` : figure);
