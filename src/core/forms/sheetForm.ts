import { Limits } from '../../constants/Limits';
import { LIMIT_KEYS, type CrankLimits, type CrankSheet, type LimitKey } from '../crankshaft/sheet';
import type { Unit } from '../units';
import { convertTyped, lengthAsTyped, parseLength, parsePositiveLength, parseWhole, type FormCheck } from './fields';

export type LimitsForm = Record<LimitKey, string>;

export interface SheetForm extends Pick<CrankSheet, 'openingReads' | 'firstSide' | 'conditions'> {
  cranks: string;
  limits: LimitsForm;
  overrides: { crank: string; limits: LimitsForm }[];
  allowance: string;
}

const USUAL_ALLOWANCE_MM = 0.03;

const eachLimit = <T>(make: (key: LimitKey) => T) =>
  Object.fromEntries(LIMIT_KEYS.map((key) => [key, make(key)])) as Record<LimitKey, T>;

export const blankSheetForm = (unit: Unit): SheetForm => ({
  cranks: '',
  limits: eachLimit(() => ''),
  overrides: [],
  allowance: lengthAsTyped(USUAL_ALLOWANCE_MM, unit),
  openingReads: 'plus',
  firstSide: 'port',
  conditions: { runningHours: '', engine: null, draught: '' },
});

/** The conditions start blank: they belong to one day's measurement. */
export function sheetFormOf(sheet: CrankSheet, unit: Unit): SheetForm {
  const typed = (limits: CrankLimits) => eachLimit((key) => lengthAsTyped(limits[key], unit));
  return {
    ...blankSheetForm(unit),
    cranks: String(sheet.readings.length),
    limits: typed(sheet.limits),
    overrides: sheet.overrides.map(({ crank, limits }) => ({ crank: String(crank), limits: typed(limits) })),
    allowance: lengthAsTyped(sheet.allowanceMm, unit),
    openingReads: sheet.openingReads,
    firstSide: sheet.firstSide,
  };
}

export function convertSheetForm(form: SheetForm, from: Unit, to: Unit): SheetForm {
  const converted = (limits: LimitsForm) => eachLimit((key) => convertTyped(limits[key], from, to));
  return {
    ...form,
    limits: converted(form.limits),
    overrides: form.overrides.map(({ crank, limits }) => ({ crank, limits: converted(limits) })),
    allowance: convertTyped(form.allowance, from, to),
  };
}

export function readSheetForm(form: SheetForm, unit: Unit, check: FormCheck): CrankSheet {
  const readLimits = (group: string, limits: LimitsForm) =>
    eachLimit((key) => {
      const limit = check.number(`${group}.${key}`, parseLength(limits[key], unit));
      if (limit < 0 && key.endsWith('Plus')) check.refuse(`${group}.${key}`, 'A plus limit cannot be negative.');
      // A minus limit means the same with or without its sign.
      return Math.abs(limit);
    });
  const cranks = check.number('cranks', parseWhole(form.cranks, 1, Limits.cranks));
  const overrides = form.overrides.map((override, at) => ({
    crank: check.number(`override${at}.crank`, parseWhole(override.crank, 1, cranks || Limits.cranks)),
    limits: readLimits(`override${at}`, override.limits),
  }));
  overrides.forEach(({ crank }, at) => {
    const repeated = overrides.slice(0, at).some((earlier) => earlier.crank === crank);
    if (repeated) check.refuse(`override${at}.crank`, 'This crank already has its own limits.');
  });
  return {
    limits: readLimits('limits', form.limits),
    overrides,
    allowanceMm: check.number('allowance', parsePositiveLength(form.allowance, unit)),
    openingReads: form.openingReads,
    firstSide: form.firstSide,
    conditions: {
      runningHours: check.text('runningHours', form.conditions.runningHours),
      engine: form.conditions.engine,
      draught: check.text('draught', form.conditions.draught),
    },
    readings: Array.from({ length: cranks }, () => []),
  };
}
