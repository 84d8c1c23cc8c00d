import { crankResults } from '../crankshaft/deflection';
import { POSITIONS } from '../crankshaft/sheet';
import { RESULT_KEYS } from '../crankshaft/sheetText';
import type { CrankSession, Sample } from '../session';
import { formatExact, type Display } from '../units';

const LINE_END = '\r\n';
export const SAMPLES_HEADER = `index,t_ms,value,unit,angle_deg,trigger${LINE_END}`;
const CRANKS_HEADER = `crank,x,p,t,s,y,v,h,closing_check,sum_check,unit,verdict,typed${LINE_END}`;

export const sampleRows = (samples: Sample[], display: Display) =>
  samples
    .map(
      ({ index, tMs, value, angleDeg, trigger }) =>
        `${index},${tMs},${formatExact(value, display)},${display.unit},${angleDeg ?? ''},${trigger}${LINE_END}`,
    )
    .join('');

export function crankshaftCsv(session: CrankSession) {
  const rows = crankResults(session.sheet).map(({ number, values, deflection, typed }) => {
    const lengths = [...POSITIONS.map((position) => values[position]), ...RESULT_KEYS.map((key) => deflection?.[key])];
    const cells = lengths.map((mm) => (mm === undefined ? '' : formatExact(mm, session)));
    const verdict = deflection ? (deflection.isWithin ? 'within' : 'over') : 'unfinished';
    return [number, ...cells, session.unit, verdict, typed.join('')].join(',') + LINE_END;
  });
  return CRANKS_HEADER + rows.join('');
}
