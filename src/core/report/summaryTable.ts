import { verdictOf } from '../analysis/verdict';
import { formatDay } from '../dates';
import { angleText, lengthText, limitText, tirText } from '../describe/figures';
import { remarksOn } from '../describe/findings';
import { commonDisplay } from '../machine';
import { getPointName, STAGE_LABELS, type Session } from '../session';
import { NO_FIGURE } from '../text';
import { gridTable, isolated, judged } from './blocks';
import { markup } from './markup';

/** One row a session, all in one unit so that they compare. */
export function summaryTable(sessions: Session[], showsVerdict: boolean) {
  const display = commonDisplay(sessions);
  const { unit } = display;
  const rows = sessions.map((session) => {
    const verdict = verdictOf(session);

    return [
      [
        isolated(getPointName(session)),
        remarksOn(session).map((remark) => markup`<span class="caption">${remark}</span>`),
      ],
      session.stage ? STAGE_LABELS[session.stage] : NO_FIGURE,
      formatDay(session.startedAt),
      tirText(session, display),
      session.sheet ? 'See its sheet' : limitText(session, display),
      lengthText(session.eccentricity, display),
      angleText(session.highSpotDeg),
      showsVerdict && verdict && judged(verdict.label, verdict.outcome),
    ];
  });
  const headings = ['Point', 'Stage', 'Date', `TIR, ${unit}`, 'Limit', `Eccentricity, ${unit}`, 'High spot'];
  return gridTable([...headings, showsVerdict ? 'Verdict' : ''], rows);
}
