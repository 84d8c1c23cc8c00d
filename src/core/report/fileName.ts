import { formatFileMoment } from '../dates';
import { isDemo, type Session } from '../session';
import { countOf } from '../text';

/** Two such parts and the date stay under the 255 bytes of a file name, in any script. */
const PART_CHARACTERS = 26;

function safePart(text: string) {
  const words = text.normalize('NFC').replace(/[^\p{L}\p{M}\p{N}]+/gu, '-');
  return [...words].slice(0, PART_CHARACTERS).join('').replace(/^-|-$/g, '');
}

/** Machine, session and date, such as `PUMP-07_Drive-end_2027-01-07_0930.pdf`. */
export function fileNameFor(sessions: Session[], extension: string) {
  const [{ machineId, name, startedAt }] = sessions;
  const subject = sessions.length === 1 ? name : countOf(sessions.length, 'session');
  const parts = [sessions.some(isDemo) && 'DEMO', safePart(machineId), safePart(subject), formatFileMoment(startedAt)];
  return `${parts.filter(Boolean).join('_')}.${extension}`;
}
