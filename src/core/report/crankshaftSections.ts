import { crankResults } from '../crankshaft/deflection';
import { POSITION_NAMES, POSITIONS } from '../crankshaft/sheet';
import {
  FORMULAS,
  OVER_NOTE,
  positionText,
  RESULT_KEYS,
  RESULT_LABELS,
  resultCell,
  TYPED_NOTE,
} from '../crankshaft/sheetText';
import { limitText } from '../describe/figures';
import { deflectionPlot, PLANES } from '../plot/deflectionPlot';
import type { CrankSession } from '../session';
import { formatExact } from '../units';
import { gridTable, judged, verdictBlock } from './blocks';
import { markup } from './markup';
import type { ReportOptions } from './report';
import { svgOf } from './svg';

const PLOT_SIZE = { width: 335, height: 190 };

export function crankshaftResult(session: CrankSession, previous: CrankSession | null, options: ReportOptions) {
  const { sheet, unit } = session;
  const cranks = crankResults(sheet);
  const rows = cranks.map((crank) => [
    crank.number,
    ...POSITIONS.map((position) => positionText(crank, position, session)),
    ...RESULT_KEYS.map((key) => {
      const { text, outcome } = resultCell(crank, key, sheet, session);
      return outcome ? judged(text, outcome) : text;
    }),
  ]);
  const plots = PLANES.map(
    ({ plane, title }) =>
      markup`<figure><h3>${title}</h3>${svgOf(deflectionPlot(session, previous, plane, PLOT_SIZE))}</figure>`,
  );
  const positions = POSITIONS.map((position) => `${position} ${POSITION_NAMES[position]}`).join(', ');
  return [
    verdictBlock(session, `Limits: ${limitText(session)}`, options.includeTir),
    gridTable(['Crank', ...POSITIONS, ...RESULT_KEYS.map((key) => RESULT_LABELS[key])], rows),
    markup`<p class="caption">Values in ${unit}, by crankpin position: ${positions}. ${FORMULAS}
      The checks allow ${formatExact(sheet.allowanceMm, session)} ${unit}. ${OVER_NOTE}
      ${cranks.some(({ typed }) => typed.length > 0) && TYPED_NOTE}</p>`,
    options.includeLine && markup`<div class="row whole plots">${plots}</div>`,
  ];
}
