import { TURN_DEG } from '../angles';

export const WIDEST_GAP_DEG = 45;
const FEWEST_EQUAL_STEPS = 4;

export interface Coverage {
  /** The gap from each measured angle to the next, round the circle. */
  gaps: number[];
  /** No gap is wide enough to hide the part's shape. */
  isDense: boolean;
  isFull: boolean;
  coveredDeg: number;
}

/** `degrees` are distinct and rising. */
export function coverageOf(degrees: { deg: number }[]): Coverage {
  const gaps = degrees.map(({ deg }, at) => (degrees[at + 1]?.deg ?? degrees[0].deg + TURN_DEG) - deg);
  const measuredDeg = gaps.reduce((sum, gap) => (gap <= WIDEST_GAP_DEG ? sum + gap : sum), 0);
  const isDense = measuredDeg === TURN_DEG;
  // Angles are whole degrees, so equal steps can be one degree off.
  const isStepped =
    gaps.length >= FEWEST_EQUAL_STEPS && gaps.every((gap) => Math.abs(gap - TURN_DEG / gaps.length) <= 1);
  const isFull = isDense || isStepped;
  return { gaps, isDense, isFull, coveredDeg: isFull ? TURN_DEG : measuredDeg };
}
