import type { Runtime } from '../runtime';
import { OUTGOING, REPORTS } from './folders';

/** Rows go first and files follow, so a kill in between leaves only files, which the next launch removes. */
export async function removeStrayFiles({ documents, cache, reports }: Runtime) {
  const kept = new Set(await reports.ids());
  for (const id of await documents.list(REPORTS)) {
    if (!kept.has(id)) await documents.removeFolder(`${REPORTS}/${id}`);
  }
  await cache.removeFolder(OUTGOING);
}

export async function deleteSession(runtime: Runtime, id: string) {
  await runtime.sessions.remove(id);
  await removeStrayFiles(runtime);
}

export async function deleteReport(runtime: Runtime, id: string) {
  await runtime.reports.remove(id);
  await removeStrayFiles(runtime);
}
