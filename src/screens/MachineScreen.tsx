import { useCallback } from 'react';
import type { ScreenProps } from '../../types';
import { Loaded } from '../components/Loaded';
import { MachineHistory } from '../components/MachineHistory';
import { StateMessage } from '../components/StateMessage';
import { useRuntime } from '../context/RuntimeContext';
import { useQuery } from '../hooks/useQuery';

export function MachineScreen({ route }: ScreenProps<'Machine'>) {
  const { machineId } = route.params;
  const { sessions } = useRuntime();
  return (
    <Loaded query={useQuery(useCallback(() => sessions.ofMachine(machineId), [sessions, machineId]))}>
      {(found) =>
        found.length > 0 ? (
          <MachineHistory sessions={found} />
        ) : (
          <StateMessage icon="engine-outline" text={`${machineId} has no sessions left.`} />
        )
      }
    </Loaded>
  );
}
