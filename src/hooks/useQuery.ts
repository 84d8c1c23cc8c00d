import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useRuntime } from '../context/RuntimeContext';
import { sleep } from '../core/clock';
import { Signal } from '../core/signal';
import type { Breather } from '../core/slices';
import { messageOf } from '../core/text';

export interface Query<T> {
  data?: T;
  error?: string;
  progress?: number;
  retry(): void;
}

/**
 * Loads while the screen is in front: on arrival, on return, and after each write. `load` must be stable. `once` is
 * for a screen that goes on from what it loaded, whose work a failed reload must not take away.
 */
export function useQuery<T>(load: (breathe: Breather) => Promise<T>, when: 'always' | 'once' = 'always'): Query<T> {
  const { database, clock } = useRuntime();
  const [state, setState] = useState<Omit<Query<T>, 'retry'>>({});
  const [retried] = useState(() => new Signal());

  const isSettled = when === 'once' && state.data !== undefined;

  useFocusEffect(
    useCallback(() => {
      if (isSettled) return;
      let latest = 0;
      const run = () => {
        const turn = ++latest;
        const show: typeof setState = (next) => turn === latest && setState(next);
        const breathe = (progress: number) => {
          show((before) => ({ ...before, progress }));
          return sleep(clock, 0);
        };
        load(breathe).then(
          (data) => show({ data }),
          (error) => show({ error: messageOf(error) }),
        );
      };
      run();
      const subscriptions = [database.written.on(run), retried.on(run), () => latest++];
      return () => subscriptions.forEach((cancel) => cancel());
    }, [load, database, clock, retried, isSettled]),
  );

  return { ...state, retry: () => retried.emit() };
}
