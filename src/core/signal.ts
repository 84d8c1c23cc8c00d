import { Alarm, type Cancel, type Clock } from './clock';

export class Signal<T = void> {
  private readonly listeners = new Set<(value: T) => void>();

  readonly on = (listener: (value: T) => void): Cancel => {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  };

  emit(value: T) {
    for (const listener of [...this.listeners]) listener(value);
  }
}

const THROTTLE_WINDOW_MS = 50;
/** Allows a line, a completed save and a heartbeat to coincide without delaying each other. */
const MAX_EMITS_PER_WINDOW = 3;

/** A throttled signal, so that a high line rate cannot starve the UI. Excess emits merge into one at the window's end. */
export class RedrawSignal extends Signal {
  private readonly windowTimer: Alarm;
  private emitCount = 0;

  constructor(clock: Clock) {
    super();
    this.windowTimer = new Alarm(clock);
  }

  override emit() {
    if (!this.windowTimer.isSet) this.windowTimer.set(THROTTLE_WINDOW_MS, () => this.closeWindow());
    this.emitCount++;
    if (this.emitCount <= MAX_EMITS_PER_WINDOW) super.emit();
  }

  private closeWindow() {
    const hasSuppressedEmits = this.emitCount > MAX_EMITS_PER_WINDOW;
    this.emitCount = 0;
    if (hasSuppressedEmits) this.emit();
  }
}
