import { useCallback } from 'react';
import type { ScreenProps } from '../../types';
import { GuidedSheet } from '../components/GuidedSheet';
import { Loaded } from '../components/Loaded';
import { useRuntime } from '../context/RuntimeContext';
import { useQuery } from '../hooks/useQuery';
import { openSheetJob } from '../services/workflows/SheetJob';

export function CrankshaftScreen({ route }: ScreenProps<'Crankshaft'>) {
  const { sessionId } = route.params;
  const runtime = useRuntime();
  const loadJob = useCallback(() => openSheetJob(runtime, sessionId), [runtime, sessionId]);
  return <Loaded query={useQuery(loadJob, 'once')}>{(job) => <GuidedSheet job={job} />}</Loaded>;
}
