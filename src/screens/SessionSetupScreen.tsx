import { useEffect } from 'react';
import type { ScreenProps } from '../../types';
import { Page } from '../components/Page';
import { PillButton } from '../components/PillButton';
import { NewSessionFields } from '../components/SetupFields';
import { blankSetupForm, setupFormOf } from '../core/forms/setupForm';
import { useRuntime } from '../context/RuntimeContext';
import { useSetupForm } from '../hooks/useSetupForm';
import { useStartSession } from '../hooks/useStartSession';
import { useTask } from '../hooks/useTask';

export function SessionSetupScreen({ navigation, route }: ScreenProps<'SessionSetup'>) {
  const { name = '', like, scannedId } = route.params ?? {};
  const { settings, gauge } = useRuntime();
  const startSession = useStartSession();
  const starting = useTask('Could not start');
  const { state, dispatch, submit } = useSetupForm(() =>
    like ? setupFormOf(like) : { ...blankSetupForm(settings.current), name },
  );

  useEffect(() => {
    if (scannedId === undefined) return;
    dispatch({ type: 'changed', changes: { machineId: scannedId } });
    navigation.setParams({ scannedId: undefined });
  }, [scannedId, dispatch, navigation]);

  async function start() {
    const setup = submit();
    if (!setup) return;
    if (!state.form.typed && !gauge.activeDevice) return navigation.navigate('ConnectDevice');
    await settings.update({ lastOperator: setup.operator });
    await startSession(setup, state.form.typed, like);
  }

  return (
    <Page footer={<PillButton grows label="Start" isBusy={starting.isBusy} onPress={() => starting.run(start)} />}>
      <NewSessionFields {...state} onReuse={like ? undefined : (session) => dispatch({ type: 'reused', session })} />
    </Page>
  );
}
