import type { Runout } from '../analysis/runout';
import { classifySize, type Capability } from '../analysis/sizeLimits';
import { limitLines } from '../crankshaft/sheetText';
import { formatDuration } from '../dates';
import type { Session, SessionSetup } from '../session';
import { NO_FIGURE } from '../text';
import { formatExact, formatJudged, formatLength, type Display } from '../units';

/** One number as the screen and the PDF both show it. */
export interface Figure {
  id: string;
  label: string;
  text: string;
  unit?: string;
}

export const lengthText = (mm: number | null, display: Display) =>
  mm === null ? NO_FIGURE : formatLength(mm, display);
export const angleText = (deg: number | null) => (deg === null ? NO_FIGURE : `${deg}°`);

export function readingText(mm: number | null, setup: SessionSetup) {
  const { sizeLimits } = setup;
  if (mm === null || !sizeLimits) return lengthText(mm, setup);
  return formatJudged(mm, setup, (shown) => classifySize(shown, sizeLimits));
}

export function tirText(session: Session, display: Display = session) {
  const { tir, thresholdMm, sizeLimits } = session;
  if (tir === null || sizeLimits) return lengthText(tir, display);
  return formatJudged(tir, display, (shown) => shown <= thresholdMm);
}

/** Limits are never rounded: they are the user's own words. */
export function limitText(setup: SessionSetup, display: Display = setup) {
  const { sheet, sizeLimits, thresholdMm } = setup;
  if (sheet) return limitLines(sheet, display).join('\n');
  const limits = sizeLimits ? [sizeLimits.lowerMm, sizeLimits.upperMm] : [thresholdMm];
  return `${limits.map((mm) => formatExact(mm, display)).join(' to ')} ${display.unit}`;
}

export const tirFigure = (session: Session): Figure => ({
  id: 'tir',
  label: 'TIR',
  text: tirText(session),
  unit: session.unit,
});

export const spreadFigures = (session: Session): Figure[] => [
  { id: 'max', label: 'Max', text: readingText(session.max, session), unit: session.unit },
  { id: 'min', label: 'Min', text: readingText(session.min, session), unit: session.unit },
  { id: 'avg', label: 'Avg', text: lengthText(session.avg, session), unit: session.unit },
];

export const extentFigures = ({ includedCount, durationMs }: Session): Figure[] => [
  { id: 'count', label: 'Samples', text: String(includedCount) },
  { id: 'duration', label: 'Time', text: formatDuration(durationMs) },
];

/** Only those that the turn's coverage allows. */
export function runoutFigures({ offset, form }: Runout, display: Display): Figure[] {
  const length = (id: string, label: string, mm: number) => ({
    ...{ id, label },
    text: lengthText(mm, display),
    unit: display.unit,
  });
  const figures: Figure[] = [];
  if (offset) {
    figures.push(length('eccentricity', 'Eccentricity', offset.eccentricity));
    figures.push({ id: 'high-spot', label: 'High spot', text: angleText(offset.highSpotDeg) });
  }
  if (form) {
    figures.push(length('ovality', 'Ovality', form.ovality));
    figures.push(length('roundness-ls', 'Roundness, least squares', form.roundnessLs));
    figures.push(length('roundness-mz', 'Roundness, minimum zone', form.roundnessMz));
  }
  return figures;
}

function formatRatio(ratio: number | null) {
  if (ratio === null) return NO_FIGURE;
  const text = ratio.toFixed(2);
  return text === '-0.00' ? '0.00' : text;
}

export const capabilityFigures = ({ low, high, s, pp, ppk }: Capability, { unit, decimals }: Display): Figure[] => [
  { id: 'out', label: 'Out of limits', text: String(low + high) },
  { id: 'low', label: 'Low', text: String(low) },
  { id: 'high', label: 'High', text: String(high) },
  // A spread is often finer than the gauge's last digit.
  { id: 's', label: 's', text: lengthText(s, { unit, decimals: decimals + 1 }), unit },
  { id: 'pp', label: 'Pp', text: formatRatio(pp) },
  { id: 'ppk', label: 'Ppk', text: formatRatio(ppk) },
];
