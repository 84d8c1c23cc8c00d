import { OUTCOME_LABELS } from '../../core/analysis/verdict';
import { crankResults } from '../../core/crankshaft/deflection';
import { RESULT_KEYS, RESULT_LABELS, resultText } from '../../core/crankshaft/sheetText';
import type { SheetJob } from '../../services/workflows/SheetJob';
import { Card } from '../Card';
import { FigureRow } from '../FigureRow';
import { Notice } from '../Notice';
import { VerdictBadge } from '../VerdictBadge';
import { RetakeButton } from './RetakeButton';

/** A finished crank's results, shown while the gauge is still in it. */
export function CrankOutcome({ job, crank }: { job: SheetJob; crank: number }) {
  const { session } = job;
  const result = crankResults(session.sheet)[crank - 1];
  const outcome = result.deflection?.isWithin ? 'pass' : 'fail';
  const figures = RESULT_KEYS.map((key) => ({
    id: key,
    label: RESULT_LABELS[key],
    text: resultText(result, key, session.sheet, session).text,
  }));

  return (
    <Card
      title={`Crank ${crank} (${session.unit})`}
      accessory={<VerdictBadge outcome={outcome} label={OUTCOME_LABELS[outcome]} />}
    >
      <FigureRow figures={figures} />
      {result.deflection?.isDoubtful && <Notice text="A check is over its allowance. The gauge may have slipped." />}
      <RetakeButton job={job} crank={crank} label="Take Again" />
    </Card>
  );
}
