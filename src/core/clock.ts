export type Cancel = () => void;

export interface Clock {
  /** Monotonic milliseconds: unaffected by changes to the phone's date. */
  now(): number;
  date(): Date;
  after(ms: number, run: () => void): Cancel;
}

export const sleep = (clock: Clock, ms: number) => new Promise<void>((resolve) => clock.after(ms, resolve));

/** Rejects with `error` unless `work` settles in time. */
export function withDeadline<T>(clock: Clock, ms: number, work: Promise<T>, error: Error): Promise<T> {
  return new Promise((resolve, reject) => {
    const cancel = clock.after(ms, () => reject(error));
    work.then(resolve, reject).finally(cancel);
  });
}

/** A timer with at most one pending call. */
export class Alarm {
  private cancel: Cancel | null = null;

  constructor(private readonly clock: Clock) {}

  get isSet() {
    return this.cancel !== null;
  }

  set(ms: number, run: () => void) {
    this.clear();
    this.cancel = this.clock.after(Math.max(0, ms), () => {
      this.cancel = null;
      run();
    });
  }

  clear() {
    this.cancel?.();
    this.cancel = null;
  }
}

/** Counts only the time for which it runs. */
export class Stopwatch {
  private bankedMs = 0;
  private runningSince: number | null = null;

  constructor(private readonly clock: Clock) {}

  get elapsedMs() {
    return this.bankedMs + (this.runningSince === null ? 0 : this.clock.now() - this.runningSince);
  }

  run() {
    this.runningSince ??= this.clock.now();
  }

  halt() {
    this.bankedMs = this.elapsedMs;
    this.runningSince = null;
  }
}
