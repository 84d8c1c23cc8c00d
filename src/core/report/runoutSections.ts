import type { MeasuredSession } from '../analysis/measurement';
import { capabilityOf, classifySize, SIZE_LABELS } from '../analysis/sizeLimits';
import {
  capabilityFigures,
  extentFigures,
  limitText,
  readingText,
  runoutFigures,
  spreadFigures,
  tirFigure,
  tirText,
} from '../describe/figures';
import { exclusionFinding, hasRunoutToTell, readingNumber, runoutFinding } from '../describe/findings';
import { linePlot, usualXColumn } from '../plot/linePlot';
import { polarPlot } from '../plot/polarPlot';
import type { SizeLimits } from '../session';
import type { AngleInterval } from '../settings';
import { figureRow, flowingSection, gridTable, judged, verdictBlock } from './blocks';
import { markup } from './markup';
import type { ReportOptions } from './report';
import { svgOf } from './svg';

const FULL_WIDTH = 690;
const POLAR_WIDTH = 300;
const MOST_PRINTED_READINGS = 600;
const READING_COLUMNS = 3;

function plots(run: MeasuredSession, { includeLine, includePolar }: ReportOptions, intervalDeg: AngleInterval) {
  const { session, measurement } = run;
  const polar = includePolar ? polarPlot({ ...run, width: POLAR_WIDTH, intervalDeg }) : null;
  const size = polar ? { width: FULL_WIDTH - POLAR_WIDTH - 20, height: 285 } : { width: FULL_WIDTH, height: 200 };
  const xColumn = usualXColumn(session);
  const { unit, sizeLimits } = session;
  const line = includeLine && linePlot({ ...measurement, ...size, unit, sizeLimits, xColumn, zoom: null });
  return markup`<div class="row whole plots">
    ${line && markup`<figure><h3>Reading against ${xColumn === 'tMs' ? 'time' : 'sample'}</h3>${svgOf(line)}</figure>`}
    ${polar && markup`<figure class="fixed"><h3>Reading against angle</h3>${svgOf(polar)}</figure>`}
  </div>`;
}

export function runoutResult(run: MeasuredSession, options: ReportOptions, intervalDeg: AngleInterval) {
  const { session, measurement } = run;
  const { sizeLimits, unit } = session;
  const basis = sizeLimits
    ? `Size limits ${limitText(session)}`
    : `TIR ${tirText(session)} ${unit}, limit ${limitText(session)}`;
  const exclusion = exclusionFinding(run);

  return [
    verdictBlock(session, basis, options.includeTir),
    figureRow([tirFigure(session), ...spreadFigures(session), ...extentFigures(session)]),
    exclusion && markup`<p class="caveat">${exclusion}</p>`,
    sizeLimits && figureRow(capabilityFigures(capabilityOf(measurement.included, sizeLimits), session)),
    figureRow(runoutFigures(measurement.runout, session)),
    hasRunoutToTell(run) && markup`<p><b>${runoutFinding(measurement.runout, session)}</b></p>`,
    plots(run, options, intervalDeg),
  ];
}

export function batchReadings({ session, measurement: { included } }: MeasuredSession, limits: SizeLimits) {
  const rows = included.slice(0, Math.min(included.length, MOST_PRINTED_READINGS)).map(({ index, value }) => {
    const size = classifySize(value, limits);
    return [
      readingNumber(index),
      readingText(value, session),
      judged(SIZE_LABELS[size], size === 'good' ? 'pass' : 'fail'),
    ];
  });
  const perColumn = Math.ceil(rows.length / READING_COLUMNS);
  const columns = Array.from({ length: READING_COLUMNS }, (_, at) => rows.slice(at * perColumn, (at + 1) * perColumn));
  const tables = columns.map(
    (column) => markup`<div>${column.length > 0 && gridTable(['No.', session.unit, 'Size'], column)}</div>`,
  );
  const title =
    rows.length < included.length
      ? `First ${rows.length} of ${included.length} readings (the CSV has all)`
      : 'Readings';
  return flowingSection(title, markup`<div class="row">${tables}</div>`);
}
