import { useMemo, useSyncExternalStore } from 'react';
import type { Signal } from '../core/signal';

/** Redraws when `read` gives another value after the signal. */
export const useWatch = <T>(signal: Signal, read: () => T) => useSyncExternalStore(signal.on, read);

/** For small plain data that is built anew on each read. */
export function useWatchData<T extends object | null>(signal: Signal, read: () => T): T {
  const json = useWatch(signal, () => JSON.stringify(read()));
  return useMemo(() => JSON.parse(json), [json]);
}
