import { useCallback } from 'react';
import type { ScreenProps } from '../../types';
import { ReportViewer } from '../components/ReportViewer';
import { useDialogs } from '../context/DialogsContext';
import { useRuntime } from '../context/RuntimeContext';
import { useTask } from '../hooks/useTask';
import { deleteReport } from '../services/workflows/removal';
import { findPdf } from '../services/workflows/reports';

export function SavedReportScreen({ navigation, route }: ScreenProps<'SavedReport'>) {
  const { id, pdfPath } = route.params;
  const runtime = useRuntime();
  const { confirm } = useDialogs();
  const deleting = useTask('Could not delete the report');

  async function remove() {
    const message = 'The PDF, with its photo and signature, will be deleted for good. The readings stay.';
    if (!(await confirm({ title: 'Delete this report?', message, yes: 'Delete', isDestructive: true }))) return;
    await deleteReport(runtime, id);
    navigation.goBack();
  }

  return (
    <ReportViewer
      findFile={useCallback(() => findPdf(runtime.documents, pdfPath), [runtime, pdfPath])}
      lastAction={{ label: 'Delete', icon: 'delete-outline', onPress: () => deleting.run(remove) }}
    />
  );
}
