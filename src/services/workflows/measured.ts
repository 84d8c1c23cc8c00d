import { measure, type MeasuredSession } from '../../core/analysis/measurement';
import { previousSheet } from '../../core/machine';
import { isCrankSession, type Session, type SessionSetup } from '../../core/session';
import type { Breather } from '../../core/slices';
import type { Runtime } from '../runtime';

export async function loadMeasured({ sessions }: Runtime, id: string, breathe: Breather): Promise<MeasuredSession> {
  const session = await sessions.get(id);
  const series = await sessions.series(id, breathe);
  return { session, measurement: await measure(series, session.exclusions, () => breathe(1)) };
}

export const loadPreviousSheet = async ({ sessions }: Runtime, session: Session) =>
  isCrankSession(session) ? previousSheet(session, await sessions.ofMachine(session.machineId)) : null;

/** Changes how a session is named, shown and judged. What was measured, and how, stays. */
export async function saveDetails({ sessions }: Runtime, id: string, edited: SessionSetup) {
  const session = await sessions.get(id);
  const { mode, rateHz, autoStopTurn, steps, sheet } = session;
  await sessions.save({
    ...session,
    ...edited,
    ...{ mode, rateHz, autoStopTurn, steps },
    sheet: sheet && edited.sheet && { ...edited.sheet, readings: sheet.readings },
  });
}
