import { CommonActions } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import type { ScreenProps } from '../../types';
import { ReportViewer } from '../components/ReportViewer';
import { useDialogs } from '../context/DialogsContext';
import { useRuntime } from '../context/RuntimeContext';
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
    // The builder's work is done, so the way back leads past it.
    navigation.dispatch((state) => {
      const routes = state.routes.filter(({ name }) => name !== 'ReportBuilder');
      return CommonActions.reset({ ...state, routes, index: routes.length - 1 });
    });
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
