import { useCallback } from 'react';
import type { ScreenProps } from '../../types';
import { GuidedSheet } from '../components/GuidedSheet';
import { Loaded } from '../components/Loaded';
import { useRuntime } from '../context/RuntimeContext';
import { isCrankSession } from '../core/session';
import { useQuery } from '../hooks/useQuery';

export function CrankshaftScreen({ route }: ScreenProps<'Crankshaft'>) {
  const { sessionId } = route.params;
  const { sessions } = useRuntime();
  const query = useQuery(
    useCallback(() => sessions.get(sessionId), [sessions, sessionId]),
    'once',
  );
  return <Loaded query={query}>{(session) => isCrankSession(session) && <GuidedSheet saved={session} />}</Loaded>;
}
