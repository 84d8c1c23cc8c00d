import { Limits } from '../../constants/Limits';
import { TURN_DEG } from '../angles';
import type { Mode, RateHz, Session, SessionDetails, SessionSetup, SizeLimits } from '../session';
import { ANGLE_INTERVALS, DEFAULT_SETTINGS, type AngleInterval, type Settings } from '../settings';
import type { Display } from '../units';
import { FormCheck, lengthAsTyped, parseLength, parsePositiveLength, parseWhole } from './fields';
import { blankSheetForm, readSheetForm, sheetFormOf, type SheetForm } from './sheetForm';

/** A session's setup as typed. Session Setup and Edit Details share it, so each field has one rule. */
export interface SetupForm extends SessionDetails, Display {
  job: 'runout' | 'crankshaft';
  typed: boolean;
  mode: Mode;
  rateHz: RateHz;
  autoStopTurn: boolean;
  threshold: string;
  stepping: 'off' | AngleInterval | 'count';
  stepCount: string;
  hasSizeLimits: boolean;
  lower: string;
  upper: string;
  sheet: SheetForm;
}

export const blankSetupForm = (settings: Settings): SetupForm => ({
  name: '',
  machineId: '',
  operator: settings.lastOperator,
  company: settings.company,
  point: '',
  stage: null,
  unit: settings.unit,
  decimals: settings.decimals,
  job: 'runout',
  typed: false,
  mode: 'continuous',
  rateHz: settings.defaultRateHz,
  autoStopTurn: true,
  threshold: lengthAsTyped(settings.defaultThresholdMm, settings.unit),
  stepping: 'off',
  stepCount: '',
  hasSizeLimits: false,
  lower: '',
  upper: '',
  sheet: blankSheetForm(settings.unit),
});

export function setupFormOf(session: Session): SetupForm {
  const { name, machineId, operator, company, point, stage, unit, decimals, steps, sizeLimits, sheet } = session;
  return {
    ...{ name, machineId, operator, company, point, stage, unit, decimals },
    job: sheet ? 'crankshaft' : 'runout',
    typed: session.source === 'typed',
    mode: session.mode,
    rateHz: session.rateHz,
    autoStopTurn: session.autoStopTurn,
    threshold: lengthAsTyped(session.thresholdMm, unit),
    stepping: steps === null ? 'off' : (ANGLE_INTERVALS.find((deg) => deg * steps === TURN_DEG) ?? 'count'),
    stepCount: String(steps ?? ''),
    hasSizeLimits: sizeLimits !== null,
    lower: sizeLimits ? lengthAsTyped(sizeLimits.lowerMm, unit) : '',
    upper: sizeLimits ? lengthAsTyped(sizeLimits.upperMm, unit) : '',
    sheet: sheet ? sheetFormOf(sheet, unit) : blankSheetForm(unit),
  };
}

/** Unlike a new session set up after it, a session being edited keeps its day's conditions. */
export function editFormOf(session: Session): SetupForm {
  const form = setupFormOf(session);
  return session.sheet ? { ...form, sheet: { ...form.sheet, conditions: session.sheet.conditions } } : form;
}

export const modeOf = (form: SetupForm): Mode => (form.typed || form.job === 'crankshaft' ? 'single' : form.mode);
export const isSingleRunout = (form: SetupForm) => form.job === 'runout' && modeOf(form) === 'single';
export const usesSizeLimits = (form: SetupForm) => isSingleRunout(form) && form.hasSizeLimits;
export const usesThreshold = (form: SetupForm) => form.job === 'runout' && !usesSizeLimits(form);

function readSteps(form: SetupForm, check: FormCheck) {
  if (!isSingleRunout(form) || form.stepping === 'off') return null;
  if (form.stepping !== 'count') return TURN_DEG / form.stepping;
  return check.number('stepCount', parseWhole(form.stepCount, 2, Limits.steps));
}

function readSizeLimits(form: SetupForm, check: FormCheck): SizeLimits {
  const lowerMm = check.number('lower', parseLength(form.lower, form.unit));
  const upperMm = check.number('upper', parseLength(form.upper, form.unit));
  if (upperMm <= lowerMm) check.refuse('upper', 'It must be above the lower limit.');
  return { lowerMm, upperMm };
}

export function checkSetup(form: SetupForm) {
  const check = new FormCheck();
  const mode = modeOf(form);
  const threshold = parsePositiveLength(form.threshold, form.unit);
  if (usesThreshold(form)) check.refuse('threshold', threshold.error);
  if (form.name.trim() === '') check.refuse('name', 'Enter a session name.');
  return check.result<SessionSetup>({
    name: check.text('name', form.name),
    machineId: check.text('machineId', form.machineId),
    operator: check.text('operator', form.operator),
    company: check.text('company', form.company),
    point: check.text('point', form.point),
    stage: form.stage,
    unit: form.unit,
    decimals: form.decimals,
    mode,
    rateHz: form.rateHz,
    autoStopTurn: mode === 'continuous' && form.autoStopTurn,
    thresholdMm: threshold.value ?? DEFAULT_SETTINGS.defaultThresholdMm,
    steps: readSteps(form, check),
    sizeLimits: usesSizeLimits(form) ? readSizeLimits(form, check) : null,
    sheet: form.job === 'crankshaft' ? readSheetForm(form.sheet, form.unit, check) : null,
  });
}
