import { isExists } from 'date-fns/isExists';
import { Limits } from '../../constants/Limits';
import type { ReportDraft } from '../report/report';
import { FormCheck, type Parsed } from './fields';

/** Year first only: 01/02/2026 is January in some countries and February in others. */
export function parseDay(typed: string): Parsed<string> {
  if (typed.trim() === '') return { value: '' };
  const parts = /^(\d{4})[-./ ]+(\d{1,2})[-./ ]+(\d{1,2})$/.exec(typed.trim());
  if (!parts) return { error: 'Write the year first, as in 2026-11-30, so that day and month cannot be confused.' };
  const [, year, month, day] = parts;
  if (!isExists(Number(year), Number(month) - 1, Number(day))) return { error: 'The calendar has no such day.' };
  return { value: `${year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}` };
}

export function checkDraft(draft: ReportDraft) {
  const check = new FormCheck();
  const calibrated = parseDay(draft.gaugeCalibratedOn);
  check.refuse('gaugeCalibratedOn', calibrated.error);
  return check.result<ReportDraft>({
    ...draft,
    notes: check.text('notes', draft.notes, Limits.notesLength),
    signedBy: check.text('signedBy', draft.signedBy),
    gaugeSerial: check.text('gaugeSerial', draft.gaugeSerial),
    gaugeCalibratedOn: calibrated.value ?? '',
  });
}
