import { useDialogs } from '../../context/DialogsContext';
import type { SheetJob } from '../../services/workflows/SheetJob';
import { PillButton } from '../PillButton';

interface Props {
  job: SheetJob;
  crank: number;
  label: string;
}

export function RetakeButton({ job, crank, label }: Props) {
  const { confirm } = useDialogs();

  async function confirmRetake() {
    const question = { title: `Take crank ${crank} again?`, message: 'Its readings will be cleared.' };
    if (await confirm({ ...question, yes: 'Clear', isDestructive: true })) job.retakeCrank(crank);
  }

  return <PillButton mode="outlined" icon="restart" label={label} onPress={confirmRetake} />;
}
