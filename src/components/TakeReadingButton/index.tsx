import { useDialogs } from '../../context/DialogsContext';
import { useWatch } from '../../hooks/useWatch';
import type { Job } from '../../services/workflows/Job';
import { RoundButton } from '../RoundButton';

export function TakeReadingButton({ job }: { job: Job }) {
  const { notify } = useDialogs();
  const isOpen = useWatch(job.changed, () => job.takesSingles);

  function take() {
    const refused = job.takeReading();
    if (refused) notify(`No reading was taken. ${refused.refusal}`);
  }

  return <RoundButton isMain label="Take Reading" icon="plus" disabled={!isOpen} onPress={take} />;
}
