import { useRef, useState } from 'react';
import { useDialogs } from '../context/DialogsContext';
import { useRuntime } from '../context/RuntimeContext';
import { sleep } from '../core/clock';
import type { Breather } from '../core/slices';
import { messageOf } from '../core/text';

/** Runs what a button starts: once at a time, with its progress, and never failing in silence. */
export function useTask(failureTitle: string) {
  const { clock } = useRuntime();
  const { confirm } = useDialogs();
  const [progress, setProgress] = useState<number | null>(null);
  const isRunning = useRef(false);

  async function run(work: (breathe: Breather) => Promise<unknown>) {
    if (isRunning.current) return;
    isRunning.current = true;
    setProgress(0);
    try {
      await work((done) => {
        setProgress(done);
        return sleep(clock, 0);
      });
    } catch (error) {
      void confirm({ title: failureTitle, message: messageOf(error), yes: 'OK', no: null });
    }
    isRunning.current = false;
    setProgress(null);
  }

  return { run, progress, isBusy: progress !== null };
}
