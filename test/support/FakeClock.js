const flushMicrotasks = () => new Promise(setImmediate);

/** Implements `Clock` with a time that only the test advances. */
export class FakeClock {
  timeMs = 0;
  /** Added to the delay of every timer, to simulate Android's timer drift. */
  timerLatencyMs = 0;
  timers = new Set();

  now = () => this.timeMs;
  date = () => new Date(Date.UTC(2027, 0, 7, 9, 30) + this.timeMs);
  after = (delayMs, callback) => {
    const timer = { dueMs: this.timeMs + delayMs + this.timerLatencyMs, callback };
    this.timers.add(timer);
    return () => this.timers.delete(timer);
  };

  async advanceTime(durationMs) {
    const endMs = this.timeMs + durationMs;
    await flushMicrotasks();
    for (let timer = this.getNextTimer(); timer && timer.dueMs <= endMs; timer = this.getNextTimer()) {
      this.timers.delete(timer);
      this.timeMs = Math.max(this.timeMs, timer.dueMs);
      timer.callback();
      await flushMicrotasks();
    }
    this.timeMs = endMs;
  }

  /** Simulates a suspended process or a blocked thread. */
  advanceTimeWithoutTimers(durationMs) {
    this.timeMs += durationMs;
  }

  getNextTimer() {
    return [...this.timers].sort((left, right) => left.dueMs - right.dueMs)[0];
  }
}
