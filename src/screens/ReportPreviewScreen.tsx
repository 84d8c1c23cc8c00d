import { useCallback, useState } from 'react';
import type { ScreenProps } from '../../types';
import { ReportViewer } from '../components/ReportViewer';
import { useDialogs } from '../context/DialogsContext';
import { useRuntime } from '../context/RuntimeContext';
import { removePreviousRoute } from '../hooks/useNavigator';
import { useTask } from '../hooks/useTask';
import { findPdf, saveReport } from '../services/workflows/reports';

export function ReportPreviewScreen({ navigation, route }: ScreenProps<'ReportPreview'>) {
  const { report } = route.params;
  const runtime = useRuntime();
  const { notify } = useDialogs();
  const saving = useTask('Could not save the report');
  const [isSaved, setSaved] = useState(false);

  async function save() {
    await saveReport(runtime, report);
    setSaved(true);
    notify('The report is saved with its session.');
    if (navigation.isFocused()) removePreviousRoute(navigation);
  }

  return (
    <ReportViewer
      findFile={useCallback(() => findPdf(runtime.cache, report.file.path), [runtime, report])}
      lastAction={
        isSaved
          ? { isMain: true, label: 'Done', icon: 'check', onPress: navigation.goBack }
          : { isMain: true, label: 'Save', icon: 'content-save-outline', onPress: () => saving.run(save) }
      }
    />
  );
}
