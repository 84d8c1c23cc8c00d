import { WIDEST_GAP_DEG } from '../analysis/coverage';
import type { MeasuredSession } from '../analysis/measurement';
import type { Runout } from '../analysis/runout';
import { verdictOf } from '../analysis/verdict';
import { isDemo, type Arc, type Session } from '../session';
import { countOf } from '../text';
import { formatLength, formatWithUnit, type Display } from '../units';
import { tirText } from './figures';

const MOST_LISTED = 20;

/** One sentence on what dominates the runout, or on why that cannot be said. */
export function runoutFinding({ coverage, offset, form }: Runout, display: Display) {
  if (coverage.gaps.length === 0) return 'No angle data, so the cause of the runout cannot be told.';
  if (!offset) {
    const widest = Math.max(...coverage.gaps);
    return `Too little of the turn is covered: it has a gap of ${widest}°, and the analysis allows ${WIDEST_GAP_DEG}°.`;
  }
  const length = (mm: number) => formatWithUnit(mm, display);
  const offCentre =
    length(offset.eccentricity) + (offset.highSpotDeg === null ? '' : ` towards ${offset.highSpotDeg}°`);
  if (!form) return `Off centre by ${offCentre}. Ovality and roundness need a reading every ${WIDEST_GAP_DEG}°.`;

  // Each cause is weighed by how far it alone would swing the needle.
  const largest = Math.max(2 * offset.eccentricity, form.ovality, form.irregularity);
  if (Number(formatLength(largest, display)) === 0) return 'No eccentricity or ovality shows at this resolution.';
  if (largest === 2 * offset.eccentricity) return `Mostly off centre: ${offCentre}.`;
  if (largest === form.ovality) return `Mostly oval: ${length(form.ovality)} on the dial.`;
  return `Mostly irregular: ${length(form.irregularity)} is neither off centre nor oval.`;
}

/** A batch of parts has no runout to explain, unless it was also measured round a full turn. */
export const hasRunoutToTell = ({ session, measurement }: MeasuredSession) =>
  session.sizeLimits === null || measurement.runout.offset !== null;

/** What must stand beside a session's figures in a table. */
export function remarksOn(session: Session) {
  const excluded = session.sampleCount - session.includedCount;
  return [
    ...(isDemo(session) ? ['DEMO'] : []),
    ...(verdictOf(session)?.caveats ?? []),
    ...(excluded > 0 ? [`${countOf(excluded, 'reading')} excluded`] : []),
  ];
}

export const arcText = ({ fromDeg, toDeg }: Arc) => `${fromDeg}° to ${toDeg}°`;

/** People count readings from 1. */
export const readingNumber = (index: number) => index + 1;

export function exclusionFinding({ session, measurement: { all, excluded } }: MeasuredSession) {
  if (excluded.length === 0) return null;
  const { indexes, arcs } = session.exclusions;
  const numbers = indexes.slice(0, MOST_LISTED).map((index) => `no. ${readingNumber(index)}`);
  if (indexes.length > MOST_LISTED) numbers.push(`${indexes.length - MOST_LISTED} more`);
  const what = [...arcs.map(arcText), ...numbers].join(', ');
  const wholeTir = `${tirText({ ...session, ...all.statistics })} ${session.unit}`;
  return `${countOf(excluded.length, 'reading')} of ${all.length} excluded (${what}). With all included, TIR is ${wholeTir}.`;
}
