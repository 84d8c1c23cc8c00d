import type { Trigger } from '../session';

export const POSITIONS = ['X', 'P', 'T', 'S', 'Y'] as const;
export type Position = (typeof POSITIONS)[number];

export const POSITION_NAMES: Record<Position, string> = {
  X: 'just past bottom',
  P: 'port',
  T: 'top',
  S: 'starboard',
  Y: 'just before bottom',
};

export const LIMIT_KEYS = ['vPlus', 'vMinus', 'hPlus', 'hMinus'] as const;
export type LimitKey = (typeof LIMIT_KEYS)[number];
/** How far each deflection may go either way, in millimetres, without sign. */
export type CrankLimits = Record<LimitKey, number>;

export interface CrankReading {
  /** Millimetres, as the gauge gave it. */
  value: number;
  trigger: Trigger;
  /** Undefined for a typed reading. */
  deviceId?: string;
}

export interface CrankSheet {
  limits: CrankLimits;
  /** By crank number, which starts at 1. */
  overrides: { crank: number; limits: CrankLimits }[];
  allowanceMm: number;
  /** Which way the gauge goes when the webs open. */
  openingReads: 'plus' | 'minus';
  /** The side that the crankpin passes first, which follows from the turning direction. */
  firstSide: 'port' | 'starboard';
  conditions: { runningHours: string; engine: 'hot' | 'cold' | null; draught: string };
  /** For each crank, its readings in the order taken. */
  readings: CrankReading[][];
}

export interface Cell {
  crank: number;
  position: Position;
}

export const turningOrder = ({ firstSide }: CrankSheet): readonly Position[] =>
  firstSide === 'port' ? POSITIONS : ['X', 'S', 'T', 'P', 'Y'];

export const readingCount = (sheet: CrankSheet) => sheet.readings.flat().length;

/** The next empty cell of `crank` or, once that is full, of the next unfinished crank along the engine. */
export function nextCell(sheet: CrankSheet, crank: number): Cell | null {
  const count = sheet.readings.length;
  for (let ahead = 0; ahead < count; ahead++) {
    const at = (crank - 1 + ahead) % count;
    const taken = sheet.readings[at].length;
    if (taken < POSITIONS.length) return { crank: at + 1, position: turningOrder(sheet)[taken] };
  }
  return null;
}

/** Where work stopped: in a half-taken crank if there is one, since the gauge is still between its webs. */
export const crankInHand = ({ readings }: CrankSheet) =>
  readings.findIndex(({ length }) => length > 0 && length < POSITIONS.length) + 1 || 1;

export const withCrank = (
  sheet: CrankSheet,
  crank: number,
  change: (readings: CrankReading[]) => CrankReading[],
): CrankSheet => ({
  ...sheet,
  readings: sheet.readings.map((taken, at) => (at === crank - 1 ? change(taken) : taken)),
});
