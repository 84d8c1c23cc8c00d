import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useRuntime } from '../context/RuntimeContext';
import type { Job } from '../services/workflows/Job';

/** Attaches `job` to the gauge and prevents display sleep while the screen is focused. */
export function useJob(job: Job) {
  const { keepAwake } = useRuntime();
  useFocusEffect(useCallback(() => job.attach(), [job]));
  useFocusEffect(keepAwake);
}
