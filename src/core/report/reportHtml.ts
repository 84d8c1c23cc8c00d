import type { MeasuredSession } from '../analysis/measurement';
import { formatZonedMoment } from '../dates';
import { reportSubject, sessionFacts, stationText, withText, type Fact } from '../describe/facts';
import { getPointName, isCrankSession, isDemo, type CrankSession, type Session } from '../session';
import type { AngleInterval } from '../settings';
import { joinDetails } from '../text';
import { factTable, flowingSection, isolated, section } from './blocks';
import { crankshaftResult } from './crankshaftSections';
import { markup, type Content } from './markup';
import type { Paper } from './paper';
import type { Position, ReportDraft } from './report';
import { batchReadings, runoutResult } from './runoutSections';
import { stylesheet } from './stylesheet';
import { summaryTable } from './summaryTable';

export interface ReportedRun extends MeasuredSession {
  /** For a crankshaft, the measurement before it. */
  previous: CrankSession | null;
}

export interface ReportContent {
  id: string;
  createdAt: string;
  runs: ReportedRun[];
  draft: ReportDraft;
  company: string;
  position: Position | null;
  intervalDeg: AngleInterval;
  paper: Paper;
}

const DEMO_WARNING = 'DEMO: simulated readings, not a measurement';

function titleOf(sessions: Session[]) {
  if (sessions.length > 1) return 'Machine Inspection Report';
  if (sessions[0].sheet) return 'Crankshaft Deflection Report';
  return sessions[0].sizeLimits ? 'Size Inspection Report' : 'Runout Inspection Report';
}

function positionText({ lat, lon, accuracyM }: Position) {
  const side = (deg: number, plus: string, minus: string) => `${Math.abs(deg).toFixed(5)}° ${deg < 0 ? minus : plus}`;
  const accuracy = accuracyM === null ? 'accuracy unknown' : `±${Math.ceil(accuracyM)} m`;
  return `${side(lat, 'N', 'S')}, ${side(lon, 'E', 'W')} (${accuracy})`;
}

const without = (facts: Fact[], ...stated: string[]) => facts.filter(([name]) => !stated.includes(name));

function factColumns(facts: Fact[], photo: string | null) {
  if (photo) {
    return markup`<div class="row"><div>${factTable(facts)}</div><img class="photo fixed" alt="Machine" src="${photo}"></div>`;
  }
  const half = Math.ceil(facts.length / 2);
  return markup`<div class="row"><div>${factTable(facts.slice(0, half))}</div><div>${factTable(facts.slice(half))}</div></div>`;
}

function summary({ runs, draft, position }: ReportContent) {
  const facts = withText([
    ...without(reportSubject(runs.map(({ session }) => session)), 'Company'),
    ['Gauge serial', draft.gaugeSerial],
    ['Calibrated', draft.gaugeCalibratedOn],
    ['Location', position ? positionText(position) : ''],
  ]);
  return section('Summary', factColumns(facts, draft.photo));
}

function results({ runs, draft, intervalDeg }: ReportContent): Content {
  return runs.map((run) => {
    const { session } = run;
    const isOneOfSeveral = runs.length > 1;
    const name = isOneOfSeveral ? stationText({ ...session, point: getPointName(session) }) : 'Result';
    const body = isCrankSession(session)
      ? crankshaftResult(session, run.previous, draft)
      : runoutResult(run, draft, intervalDeg);
    const facts = factColumns(without(sessionFacts(session), 'Company', 'Machine ID', 'Point'), null);
    return [
      section(isolated(joinDetails(name, isDemo(session) && 'DEMO')), [
        isOneOfSeveral && markup`<div style="padding-bottom: 8px">${facts}</div>`,
        body,
      ]),
      session.sizeLimits && batchReadings(run, session.sizeLimits),
    ];
  });
}

function renderNotesAndSignature({ draft: { notes, signature, signedBy }, createdAt, runs }: ReportContent) {
  // iOS may print the table header on the first page only, so the signature page gets its own DEMO label.
  const demoLabel = runs.some(({ session }) => isDemo(session)) && markup`<p class="demo">${DEMO_WARNING}</p>`;
  const paragraphs = notes.split(/\r\n?|\n/).map((line) => markup`<p class="lines" dir="auto">${line}</p>`);
  return markup`${notes !== '' && flowingSection('Notes', paragraphs)}
    <section class="whole">${demoLabel}<div class="row signature" style="min-height: 56px">
      <div>${signature && markup`<img alt="Signature" src="${signature}">`}<span class="caption">Signature</span></div>
      <div>${isolated(signedBy)}<span class="caption">Name</span></div>
      <div>${formatZonedMoment(createdAt)}<span class="caption">Date</span></div>
    </div></section>`;
}

export function reportHtml(content: ReportContent): string {
  const { id, runs, draft, company, paper } = content;
  const sessions = runs.map(({ session }) => session);
  const title = titleOf(sessions);
  // The page is one table, because a table's head is what repeats on every sheet.
  return markup`<!doctype html>
<html lang="en"><head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta http-equiv="Content-Security-Policy" content="default-src 'none'; img-src data:; style-src 'unsafe-inline'">
  <title>${title}</title>
  <style>${stylesheet(paper)}</style>
</head><body><table class="sheet">
  <thead><tr><td><div class="running">
    <span>Runtrue report ${id.slice(0, 8).toUpperCase()} &nbsp; ${isolated(sessions[0].machineId)}</span>
    ${sessions.some(isDemo) && markup`<span class="demo">${DEMO_WARNING}</span>`}
  </div></td></tr></thead>
  <tbody><tr><td>
    <header>
      <div><h1>${title}</h1><p class="company">${isolated(company)}</p></div>
      ${draft.logo && markup`<img alt="Logo" src="${draft.logo}">`}
    </header>
    ${summary(content)}
    ${runs.length > 1 && flowingSection('Results', summaryTable(sessions, draft.includeTir))}
    ${results(content)}
    ${renderNotesAndSignature(content)}
  </td></tr></tbody>
</table></body></html>`.text;
}
