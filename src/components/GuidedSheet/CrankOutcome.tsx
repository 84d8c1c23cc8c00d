import { useDialogs } from '../../context/DialogsContext';
import { OUTCOME_LABELS } from '../../core/analysis/verdict';
import { crankResults } from '../../core/crankshaft/deflection';
import { RESULT_KEYS, RESULT_LABELS, resultText } from '../../core/crankshaft/sheetText';
import type { CrankSession } from '../../core/session';
import { Card } from '../Card';
import { FigureRow } from '../FigureRow';
import { Notice } from '../Notice';
import { PillButton } from '../PillButton';
import { VerdictBadge } from '../VerdictBadge';

interface Props {
  session: CrankSession;
  crank: number;
  onRetake(): void;
}

/** A finished crank's results, shown while the gauge is still in it. */
export function CrankOutcome({ session, crank, onRetake }: Props) {
  const { confirm } = useDialogs();
  const result = crankResults(session.sheet)[crank - 1];
  const outcome = result.deflection?.isWithin ? 'pass' : 'fail';
  const figures = RESULT_KEYS.map((key) => ({
    id: key,
    label: RESULT_LABELS[key],
    text: resultText(result, key, session.sheet, session).text,
  }));

  async function retake() {
    const question = { title: `Take crank ${crank} again?`, message: 'Its five readings will be cleared.' };
    if (await confirm({ ...question, yes: 'Clear', isDestructive: true })) onRetake();
  }

  return (
    <Card
      title={`Crank ${crank} (${session.unit})`}
      accessory={<VerdictBadge outcome={outcome} label={OUTCOME_LABELS[outcome]} />}
    >
      <FigureRow figures={figures} />
      {result.deflection?.isDoubtful && <Notice text="A check is over its allowance. The gauge may have slipped." />}
      <PillButton mode="outlined" icon="restart" label="Take Again" onPress={retake} />
    </Card>
  );
}
