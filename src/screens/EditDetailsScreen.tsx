import type { ScreenProps } from '../../types';
import { Page } from '../components/Page';
import { PillButton } from '../components/PillButton';
import { SavedSessionFields } from '../components/SetupFields';
import { useRuntime } from '../context/RuntimeContext';
import { editFormOf } from '../core/forms/setupForm';
import { useSetupForm } from '../hooks/useSetupForm';
import { useTask } from '../hooks/useTask';
import { saveDetails } from '../services/workflows/measured';

export function EditDetailsScreen({ navigation, route }: ScreenProps<'EditDetails'>) {
  const { session } = route.params;
  const runtime = useRuntime();
  const saving = useTask('Could not save');
  const { state, submit } = useSetupForm(() => editFormOf(session));

  async function save() {
    const edited = submit();
    if (!edited) return;
    await saveDetails(runtime, session.id, edited);
    navigation.goBack();
  }

  return (
    <Page footer={<PillButton grows label="Save" isBusy={saving.isBusy} onPress={() => saving.run(save)} />}>
      <SavedSessionFields {...state} />
    </Page>
  );
}
