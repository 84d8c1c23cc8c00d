import { joinDetails } from '../text';
import type { Feed, LoggedLine } from './Feed';

/** Shows control and non-ASCII characters, which are the usual sign of a wrong baud rate. */
export const visibleText = (raw: string) =>
  raw.replace(/[^ -~]/g, (character) => `\\x${character.charCodeAt(0).toString(16).padStart(2, '0')}`);

export function describeLine({ parsed }: LoggedLine) {
  if (parsed.kind !== 'reading') return joinDetails(parsed.kind === 'bad' ? 'Bad line' : parsed.format, parsed.note);
  const { value, unit, angleDeg, channel, pressed } = parsed.reading;
  return joinDetails(
    parsed.format,
    `${value} ${unit ?? '(no unit)'}`,
    angleDeg !== null && `${angleDeg}°`,
    channel !== null && `channel ${channel}`,
    pressed && 'trigger',
  );
}

export function monitorText(deviceName: string, { log, quality }: Feed) {
  const rows = log.map((line) =>
    [((line.atMs - log[0].atMs) / 1000).toFixed(3), visibleText(line.raw), describeLine(line)].join('\t'),
  );
  return [`Device ${deviceName}: ${quality.totalLines} lines, ${quality.totalBad} bad`, ...rows, ''].join('\n');
}
