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

async function startRuntime(services: Services): Promise<LaunchedRuntime> {
  const runtime = await createRuntime(services);
  const recovery = await recover(runtime);
  // A failed cleanup must not block startup. It runs again at the next launch.
  await removeStrayFiles(runtime).catch(() => {});
  services.onForeground((isForeground) => runtime.gauge.setForeground(isForeground));
  return { ...runtime, recovery };
}

const runtimeCache = new WeakMap<Services, Promise<LaunchedRuntime>>();

/**
 * Starts one runtime per `services` object; a failed start is not cached. Android remounts the React tree when it
 * recreates the activity, and a second runtime would leak the gauge connection of the first.
 */
export function getRuntime(services: Services): Promise<LaunchedRuntime> {
  const cachedRuntime = runtimeCache.get(services);
  if (cachedRuntime) return cachedRuntime;
  const runtime = startRuntime(services);
  runtimeCache.set(services, runtime);
  runtime.catch(() => runtimeCache.delete(services));
  return runtime;
}
