import type { Services } from '..';
import { summarise } from '../../core/analysis/measurement';
import { sleep } from '../../core/clock';
import type { Session } from '../../core/session';
import { createRuntime, type Runtime } from '../runtime';
import { removeStrayFiles } from './removal';

/** The recordings that were under way when the app last closed. */
export interface Recovery {
  completed: Session[];
  /** Left for the user to discard. */
  empty: Session[];
}

async function recover({ sessions, clock }: Runtime): Promise<Recovery> {
  const recovery: Recovery = { completed: [], empty: [] };
  for (const session of await sessions.unfinishedRecordings()) {
    const series = await sessions.series(session.id, () => sleep(clock, 0));
    if (series.length === 0) {
      recovery.empty.push(session);
      continue;
    }
    const endedAt = new Date(Date.parse(session.startedAt) + session.durationMs).toISOString();
    await sessions.save({ ...session, ...summarise(series), state: 'complete', endReason: 'interrupted', endedAt });
    recovery.completed.push(session);
  }
  return recovery;
}

export type LaunchedRuntime = Runtime & { recovery: Recovery };

export async function launch(services: Services): Promise<LaunchedRuntime> {
  const runtime = await createRuntime(services);
  const recovery = await recover(runtime);
  // Tidying is tried again at each launch, and must never keep the user from their sessions.
  await removeStrayFiles(runtime).catch(() => {});
  services.onForeground((isForeground) => runtime.gauge.setForeground(isForeground));
  return { ...runtime, recovery };
}
