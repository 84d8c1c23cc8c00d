import { Alarm, type Clock } from '../../src/core/clock';
import { AttemptLink, type Attempt } from '../../src/services/adapter/AttemptLink';
import type { DemoLink, DemoScene } from '../../src/services/adapter/link';
import { crankshaftAt } from './crankshaft';
import { adapterLine, shaftAt } from './shaft';

/** Twice the fastest sampling rate, so that no sample repeats the one before. */
const LINE_MS = 50;
const PRESS_MS = 5000;

export class DemoAdapter extends AttemptLink implements DemoLink {
  private scene: DemoScene = 'continuous';
  private startedAt = 0;
  private presses = 0;
  private sendLine: ((line: string) => void) | null = null;

  constructor(private readonly clock: Clock) {
    super();
  }

  play(scene: DemoScene) {
    this.scene = scene;
    if (typeof scene === 'string') return;
    // Each crank position shows at once, and then gets its full time before the trigger takes it.
    this.restart();
    this.clock.after(0, () => this.sendNext());
  }

  protected open(attempt: Attempt) {
    const timer = new Alarm(this.clock);
    const tick = () => {
      timer.set(LINE_MS, tick);
      this.sendNext();
    };
    this.restart();
    this.sendLine = attempt.sendLine;
    attempt.whenOver(() => timer.clear());
    attempt.report({ status: 'connected' });
    tick();
  }

  private restart() {
    this.startedAt = this.clock.now();
    this.presses = 0;
  }

  private sendNext() {
    const { scene } = this;
    const elapsedMs = this.clock.now() - this.startedAt;
    const due = Math.floor(elapsedMs / PRESS_MS);
    const isPressed = due > this.presses && scene !== 'continuous';
    this.presses = due;
    const state = typeof scene === 'string' ? shaftAt(isPressed ? due * PRESS_MS : elapsedMs) : crankshaftAt(scene);
    this.sendLine?.(adapterLine(state, isPressed));
  }
}
