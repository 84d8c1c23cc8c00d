import { monitorText } from '../../core/adapter/monitorText';
import type { MeasuredSession } from '../../core/analysis/measurement';
import { formatFileMoment } from '../../core/dates';
import { crankshaftCsv, sampleRows, SAMPLES_HEADER } from '../../core/report/csv';
import { fileNameFor } from '../../core/report/fileName';
import { isCrankSession } from '../../core/session';
import { inSlices, type Breather } from '../../core/slices';
import type { WriteOptions } from '../folder';
import type { SharedFile } from '../output';
import type { Runtime } from '../runtime';
import { OUTGOING } from './folders';

/** Each file gets a folder of its own, since another app may still be reading an earlier one of the same name. */
export async function writeOutgoing(
  { cache, newId }: Runtime,
  { name, mimeType }: Omit<SharedFile, 'uri'>,
  content: string | Uint8Array,
  options?: WriteOptions,
) {
  const path = `${OUTGOING}/${newId()}/${name}`;
  await cache.write(path, content, options);
  return { path, name, mimeType, uri: cache.uri(path) };
}

const datedName = ({ clock }: Runtime, subject: string, extension: string) =>
  `Runtrue_${subject}_${formatFileMoment(clock.date().toISOString())}.${extension}`;

export async function exportCsv(runtime: Runtime, { session, measurement }: MeasuredSession, breathe: Breather) {
  const csv = { name: fileNameFor([session], 'csv'), mimeType: 'text/csv' };
  if (isCrankSession(session)) return writeOutgoing(runtime, csv, crankshaftCsv(session));
  const { included } = measurement;
  const file = await writeOutgoing(runtime, csv, SAMPLES_HEADER);
  await inSlices(included.length, breathe, (from, to) =>
    runtime.cache.write(file.path, sampleRows(included.slice(from, to), session), { append: true }),
  );
  return file;
}

export async function exportDatabase(runtime: Runtime) {
  const name = datedName(runtime, 'database', 'sqlite');
  return writeOutgoing(runtime, { name, mimeType: 'application/vnd.sqlite3' }, await runtime.database.snapshot());
}

export function exportMonitorLog(runtime: Runtime) {
  const { device, feed } = runtime.gauge;
  const name = datedName(runtime, 'monitor', 'txt');
  return writeOutgoing(runtime, { name, mimeType: 'text/plain' }, monitorText(device?.name ?? '', feed));
}
