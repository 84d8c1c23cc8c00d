import { useCallback } from 'react';
import type { ScreenProps } from '../../types';
import { Loaded } from '../components/Loaded';
import { ReportForm } from '../components/ReportForm';
import { useRuntime } from '../context/RuntimeContext';
import { useQuery } from '../hooks/useQuery';
import { startingDraft } from '../services/workflows/reports';

export function ReportBuilderScreen({ route }: ScreenProps<'ReportBuilder'>) {
  const { sessionIds } = route.params;
  const runtime = useRuntime();
  const load = useCallback(async () => {
    const sessions = await Promise.all(sessionIds.map((id) => runtime.sessions.get(id)));
    return { sessions, initial: await startingDraft(runtime, sessions) };
  }, [runtime, sessionIds]);
  return <Loaded query={useQuery(load, 'once')}>{(loaded) => <ReportForm {...loaded} />}</Loaded>;
}
