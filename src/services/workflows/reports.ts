import { withDeadline } from '../../core/clock';
import { fileNameFor } from '../../core/report/fileName';
import { paperFor } from '../../core/report/paper';
import { PICTURE_KINDS, type Position, type ReportDraft } from '../../core/report/report';
import { reportHtml, type ReportedRun } from '../../core/report/reportHtml';
import type { Session } from '../../core/session';
import type { Breather } from '../../core/slices';
import type { Folder } from '../folder';
import type { SharedFile } from '../output';
import type { Runtime } from '../runtime';
import { writeOutgoing } from './exports';
import { REPORTS } from './folders';
import { loadMeasured, loadPreviousSheet } from './measured';
import { loadLogo, savePicture } from './pictures';

const PDF = 'application/pdf';
const FIX_WAIT_MS = 10_000;

/** A PDF in the cache, with all that is needed to save it. */
export interface GeneratedReport {
  id: string;
  createdAt: string;
  sessions: Session[];
  draft: ReportDraft;
  position: Position | null;
  file: SharedFile & { path: string };
}

const hasSingleGauge = (sessions: Session[]) =>
  sessions.every(({ deviceId, channel }) => deviceId === sessions[0].deviceId && channel === sessions[0].channel);

export async function startingDraft(runtime: Runtime, sessions: Session[]): Promise<ReportDraft> {
  const gaugeRecord = hasSingleGauge(sessions) ? await runtime.devices.getGaugeRecord(sessions[0]) : null;
  return {
    gaugeSerial: gaugeRecord?.gaugeSerial ?? '',
    gaugeCalibratedOn: gaugeRecord?.gaugeCalibratedOn ?? '',
    photo: null,
    logo: await loadLogo(runtime, runtime.settings.current.logoPath),
    signature: null,
    notes: '',
    signedBy: sessions[sessions.length - 1].operator,
    includeLine: true,
    includePolar: true,
    includeTir: true,
    includeLocation: false,
  };
}

/** The wait starts once the permission is answered. Without a fix the report goes on without one. */
async function findPosition({ locator, clock }: Runtime) {
  if (!(await locator.requestAccess())) return null;
  return withDeadline(clock, FIX_WAIT_MS, locator.locate(), new Error('No fix')).catch(() => null);
}

export async function generateReport(
  runtime: Runtime,
  sessionIds: string[],
  draft: ReportDraft,
  breathe: Breather,
): Promise<GeneratedReport> {
  const settings = runtime.settings.current;
  const position = draft.includeLocation && settings.locationInReports ? await findPosition(runtime) : null;
  const runs: ReportedRun[] = [];
  for (const [at, id] of sessionIds.entries()) {
    const run = await loadMeasured(runtime, id, (done) => breathe((at + done) / sessionIds.length));
    runs.push({ ...run, previous: await loadPreviousSheet(runtime, run.session) });
  }
  const sessions = runs.map(({ session }) => session);
  const stamp = { id: runtime.newId(), createdAt: runtime.clock.date().toISOString(), draft, position };
  const paper = paperFor(runtime.region);
  const company = sessions.find((session) => session.company !== '')?.company ?? settings.company;
  const html = reportHtml({ ...stamp, runs, company, paper, intervalDeg: settings.polarIntervalDeg });
  const pdf = { name: fileNameFor(sessions, 'pdf'), mimeType: PDF };
  const file = await writeOutgoing(runtime, pdf, await runtime.renderPdf(html, paper), { encoding: 'base64' });
  return { ...stamp, sessions, file };
}

/** Files go first and the row follows, so a listed report always has its PDF. */
export async function saveReport(
  runtime: Runtime,
  { id, createdAt, sessions, draft, position, file }: GeneratedReport,
) {
  const { documents, cache } = runtime;
  const pdfPath = `${REPORTS}/${id}/${file.name}`;
  await documents.write(pdfPath, await cache.readBase64(file.path), { encoding: 'base64' });
  const [photoPath, logoPath, signaturePath] = await Promise.all(
    PICTURE_KINDS.map((kind) => draft[kind] && savePicture(documents, `${REPORTS}/${id}/${kind}`, draft[kind])),
  );
  const { photo: _photo, logo: _logo, signature: _signature, ...options } = draft;
  const place = position ?? { lat: null, lon: null, accuracyM: null };
  await runtime.reports.save(
    { ...options, ...place, id, createdAt, sessionId: sessions[0].id, pdfPath, photoPath, logoPath, signaturePath },
    sessions.map((session) => session.id),
  );
}

export async function rememberGauge({ devices }: Runtime, { sessions, draft }: GeneratedReport) {
  if (hasSingleGauge(sessions)) await devices.saveGaugeRecord(sessions[0], draft);
}

/** Checks that the file is there, because printing a missing one crashes Android. */
export async function findPdf(folder: Folder, path: string): Promise<SharedFile> {
  if (!(await folder.exists(path))) throw new Error('This report’s PDF is no longer on the phone.');
  return { uri: folder.uri(path), name: path.slice(path.lastIndexOf('/') + 1), mimeType: PDF };
}
