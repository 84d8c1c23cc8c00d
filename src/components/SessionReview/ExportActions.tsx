import { useRuntime } from '../../context/RuntimeContext';
import type { MeasuredSession } from '../../core/analysis/measurement';
import { useNavigator } from '../../hooks/useNavigator';
import { useTask } from '../../hooks/useTask';
import { exportCsv } from '../../services/workflows/exports';
import { PillButton } from '../PillButton';
import { Progress } from '../Progress';

export function ExportActions({ run }: { run: MeasuredSession }) {
  const runtime = useRuntime();
  const navigation = useNavigator();
  const exporting = useTask('Could not export the CSV');
  const shareCsv = () => exporting.run(async (breathe) => runtime.outbox.share(await exportCsv(runtime, run, breathe)));

  return (
    <>
      <Progress done={exporting.progress} />
      <PillButton grows mode="outlined" label="Export CSV" disabled={exporting.isBusy} onPress={shareCsv} />
      <PillButton
        grows
        label="Create Report"
        onPress={() => navigation.navigate('ReportBuilder', { sessionIds: [run.session.id] })}
      />
    </>
  );
}
