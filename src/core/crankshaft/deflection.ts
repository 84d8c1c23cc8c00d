import { snap } from '../units';
import { POSITIONS, turningOrder, type CrankLimits, type CrankSheet, type Position } from './sheet';

export type Plane = 'v' | 'h';

export interface Deflection extends Record<Plane, number> {
  closing: number;
  sum: number;
  isWithin: boolean;
  /** A check is over the allowance, which hints that the gauge slipped. */
  isDoubtful: boolean;
}

export interface CrankResult {
  number: number;
  /** Zeroed at X, with opening webs as plus. */
  values: Partial<Record<Position, number>>;
  typed: Position[];
  limits: CrankLimits;
  /** Null until all five readings are in. */
  deflection: Deflection | null;
}

export const isWithinLimits = (mm: number, plane: Plane, limits: CrankLimits) =>
  mm <= limits[`${plane}Plus`] && mm >= -limits[`${plane}Minus`];

export const isOverAllowance = (mm: number, { allowanceMm }: CrankSheet) => Math.abs(mm) > allowanceMm;

function deflectionOf({ X, P, T, S, Y }: Record<Position, number>, limits: CrankLimits, sheet: CrankSheet): Deflection {
  const bottom = (X + Y) / 2;
  const [v, h, closing, sum] = [T - bottom, P - S, Y - X, T + bottom - (P + S)].map(snap);
  return {
    ...{ v, h, closing, sum },
    isWithin: isWithinLimits(v, 'v', limits) && isWithinLimits(h, 'h', limits),
    isDoubtful: isOverAllowance(closing, sheet) || isOverAllowance(sum, sheet),
  };
}

export function crankResults(sheet: CrankSheet): CrankResult[] {
  const order = turningOrder(sheet);
  const sign = sheet.openingReads === 'plus' ? 1 : -1;
  return sheet.readings.map((taken, at) => {
    const number = at + 1;
    const limits = sheet.overrides.find(({ crank }) => crank === number)?.limits ?? sheet.limits;
    const entries = taken.map(({ value }, step) => [order[step], snap((value - taken[0].value) * sign)]);
    const values = Object.fromEntries(entries) as Record<Position, number>;
    return {
      number,
      values,
      typed: order.filter((_, step) => taken[step]?.trigger === 'typed'),
      limits,
      deflection: taken.length === POSITIONS.length ? deflectionOf(values, limits, sheet) : null,
    };
  });
}
