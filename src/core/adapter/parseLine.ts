import { Limits } from '../../constants/Limits';
import { toMm } from '../units';
import { digimatic } from './formats/digimatic';
import { multiplexer } from './formats/multiplexer';
import { sylvac } from './formats/sylvac';
import { tiltAdapter } from './formats/tiltAdapter';
import { uWave } from './formats/uWave';
import { bad, type LineFormat, type ParsedLine } from './line';

const FORMATS: LineFormat[] = [tiltAdapter, digimatic, multiplexer, uWave, sylvac];

export type RecognisedLine = ParsedLine & { format?: string };

export function parseLine(raw: string): RecognisedLine {
  if (raw.length > Limits.lineLength) return bad(`The line is over ${Limits.lineLength} bytes`);
  const line = raw.trim().toUpperCase();
  for (const format of FORMATS) {
    const parsed = format.parse(line);
    if (!parsed) continue;
    const mm = parsed.kind === 'reading' ? toMm(parsed.reading.value, parsed.reading.unit ?? 'mm') : 0;
    return Math.abs(mm) > Limits.readingMm ? bad('The reading is over 10,000 mm') : { ...parsed, format: format.name };
  }
  return bad('Not a known format');
}

export const isReadingLine = (line: string) => parseLine(line).kind === 'reading';
