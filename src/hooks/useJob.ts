import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useRuntime } from '../context/RuntimeContext';
import type { Runtime } from '../services/runtime';
import type { Job } from '../services/workflows/Job';

/** A job that follows the gauge, and keeps the phone awake, while its screen is in front. */
export function useJob<T extends Job>(create: (runtime: Runtime) => T) {
  const runtime = useRuntime();
  const [job] = useState(() => create(runtime));
  useFocusEffect(useCallback(() => job.attach(), [job]));
  useFocusEffect(runtime.keepAwake);
  return job;
}
