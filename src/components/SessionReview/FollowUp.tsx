import { View } from 'react-native';
import { Shared } from '../../constants/Theme';
import { useRuntime } from '../../context/RuntimeContext';
import { checkSetup, setupFormOf } from '../../core/forms/setupForm';
import { nextPointName } from '../../core/machine';
import type { Session } from '../../core/session';
import { useNavigator } from '../../hooks/useNavigator';
import { useStartSession } from '../../hooks/useStartSession';
import { useTask } from '../../hooks/useTask';
import { Card } from '../Card';
import { PillButton } from '../PillButton';

/** Starts the next session of a job with this one's setup. */
export function FollowUp({ session }: { session: Session }) {
  const { gauge, sessions } = useRuntime();
  const navigation = useNavigator();
  const startSession = useStartSession();
  const { run } = useTask('Could not start');

  async function follow(changes: Partial<Session>) {
    const like = { ...session, ...changes };
    const setup = checkSetup(setupFormOf(like)).value;
    const isTyped = session.source === 'typed';
    // With another gauge or none, Session Setup shows the source before anything is recorded.
    if (setup && (isTyped || gauge.activeDevice?.id === session.deviceId)) await startSession(setup, isTyped, like);
    else navigation.replace('SessionSetup', { like });
  }

  const nextPoint = async () => follow({ point: nextPointName(session, await sessions.ofMachine(session.machineId)) });
  return (
    <Card title="Go on measuring" hint="With the same setup and the same 0° mark.">
      <View style={Shared.wrap}>
        <PillButton grows mode="outlined" label="Next point" onPress={() => run(nextPoint)} />
        <PillButton grows mode="outlined" label="Measure again" onPress={() => run(() => follow({}))} />
        {session.stage === 'as-found' && (
          <PillButton
            grows
            mode="outlined"
            label="Measure as left"
            onPress={() => run(() => follow({ stage: 'as-left' }))}
          />
        )}
      </View>
    </Card>
  );
}
