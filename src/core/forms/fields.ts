import { Limits } from '../../constants/Limits';
import { formatExact, toMm, type Unit } from '../units';

export type Parsed<T> = { value: T; error?: undefined } | { value?: undefined; error: string };

const DECIMAL = /^[+-]?(\d+[.,]?\d*|[.,]\d+)$/;

export function parseDecimal(typed: string): Parsed<number> {
  const text = typed
    .normalize('NFKC')
    .trim()
    .replace(/^[−–]/, '-')
    .replace(/^([+-])\s+/, '$1');
  if (text === '') return { error: 'Enter a number.' };
  if (text.length > Limits.fieldLength) return { error: 'That is too long for a number.' };
  if (DECIMAL.test(text)) return { value: Number(text.replace(',', '.')) };
  if (/\de[+-]?\d/i.test(text)) return { error: 'Write the number out, without an exponent.' };
  if (/^[+-]?\d[\d.,' ]+$/.test(text)) return { error: 'Use one decimal mark and no thousands separator.' };
  return { error: 'Use digits only, such as 0.05.' };
}

export function parseLength(typed: string, unit: Unit): Parsed<number> {
  const number = parseDecimal(typed);
  if (number.error !== undefined) return number;
  const value = toMm(number.value, unit);
  return Math.abs(value) <= Limits.readingMm ? { value } : { error: 'That is over the limit of 10,000 mm.' };
}

export function parsePositiveLength(typed: string, unit: Unit): Parsed<number> {
  const length = parseLength(typed, unit);
  return length.error !== undefined || length.value > 0 ? length : { error: 'It must be greater than 0.' };
}

export function parseWhole(typed: string, least: number, most: number): Parsed<number> {
  const { value = NaN } = parseDecimal(typed);
  const fits = !/[.,]/.test(typed) && value >= least && value <= most;
  return fits ? { value } : { error: `Enter a whole number from ${least} to ${most}.` };
}

export function parseText(typed: string, most: number = Limits.fieldLength): Parsed<string> {
  const value = typed.trim();
  const length = [...value].length;
  return length <= most ? { value } : { error: `Use at most ${most} characters; this has ${length}.` };
}

export const lengthAsTyped = (mm: number, unit: Unit) => formatExact(mm, { unit, decimals: 0 });

/** Keeps a typed length the same length when its unit changes. Text that is no length stays for the user to mend. */
export function convertTyped(typed: string, from: Unit, to: Unit) {
  const { value } = parseLength(typed, from);
  return value === undefined || from === to ? typed : lengthAsTyped(value, to);
}

export type FieldErrors = Partial<Record<string, string>>;
export type Checked<T> = { value: T | null; errors: FieldErrors };

/** Gathers the errors of a whole form, so that every faulty field is marked at once. */
export class FormCheck {
  private readonly errors: FieldErrors = {};

  number(field: string, parsed: Parsed<number>) {
    this.refuse(field, parsed.error);
    return parsed.value ?? NaN;
  }

  text(field: string, typed: string, most?: number) {
    const parsed = parseText(typed, most);
    this.refuse(field, parsed.error);
    return parsed.value ?? '';
  }

  refuse(field: string, error: string | undefined) {
    if (error) this.errors[field] ??= error;
  }

  result<T>(value: T): Checked<T> {
    return { value: Object.keys(this.errors).length === 0 ? value : null, errors: this.errors };
  }
}
