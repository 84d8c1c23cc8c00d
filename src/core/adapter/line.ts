import type { Unit } from '../units';

export interface Reading {
  value: number;
  /** Null where the format carries none: the user must then say. */
  unit: Unit | null;
  angleDeg: number | null;
  pressed: boolean;
  channel: string | null;
  /** The gauge sends only on change, so the value stays true for as long as the link is up. */
  onChange: boolean;
}

export type ParsedLine =
  | { kind: 'reading'; reading: Reading }
  | { kind: 'status'; note: string; batteryPercent?: number }
  /** The gauge says that it has no usable value now. */
  | { kind: 'unusable'; note: string }
  | { kind: 'bad'; note: string };

export interface LineFormat {
  name: string;
  /** Gets a trimmed, upper-case line, and returns null if it is not in this format. */
  parse(line: string): ParsedLine | null;
}

export const reading = (value: number, unit: Unit | null, rest?: Partial<Reading>): ParsedLine => ({
  kind: 'reading',
  reading: { value, unit, angleDeg: null, pressed: false, channel: null, onChange: false, ...rest },
});

export const bad = (note: string): ParsedLine => ({ kind: 'bad', note });
