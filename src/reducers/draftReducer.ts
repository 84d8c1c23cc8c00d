import type { ReportDraft } from '../core/report/report';

export type DraftAction = { type: 'changed'; changes: Partial<ReportDraft> } | { type: 'dictated'; phrase: string };

export function draftReducer(draft: ReportDraft, action: DraftAction): ReportDraft {
  if (action.type === 'changed') return { ...draft, ...action.changes };
  const gap = /\S$/.test(draft.notes) ? ' ' : '';
  return { ...draft, notes: draft.notes + gap + action.phrase.trim() };
}
