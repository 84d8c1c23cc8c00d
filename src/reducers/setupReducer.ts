import { convertTyped } from '../core/forms/fields';
import { setupFormOf, type SetupForm } from '../core/forms/setupForm';
import { convertSheetForm } from '../core/forms/sheetForm';
import type { Session } from '../core/session';
import type { Unit } from '../core/units';

export type SetupAction = { type: 'changed'; changes: Partial<SetupForm> } | { type: 'reused'; session: Session };

function inUnit(form: SetupForm, unit: Unit): SetupForm {
  const convert = (typed: string) => convertTyped(typed, form.unit, unit);
  return {
    ...form,
    threshold: convert(form.threshold),
    lower: convert(form.lower),
    upper: convert(form.upper),
    sheet: convertSheetForm(form.sheet, form.unit, unit),
  };
}

export function setupReducer(form: SetupForm, action: SetupAction): SetupForm {
  if (action.type === 'changed') {
    const { changes } = action;
    return { ...(changes.unit ? inUnit(form, changes.unit) : form), ...changes };
  }
  // Who measures, with what, and at which stage belong to today, not to the earlier session.
  const earlier = setupFormOf(action.session);
  return {
    ...earlier,
    name: form.name || earlier.name,
    point: form.point || earlier.point,
    operator: form.operator,
    typed: form.typed,
    stage: form.stage,
  };
}
