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

const REDRAW_GAP_MS = 30;

/** Tells the screen at once, then at most once per gap, so that a flood of lines cannot starve the controls. */
export class RedrawSignal extends Signal {
  private readonly gap: Alarm;
  private missed = false;

  constructor(clock: Clock) {
    super();
    this.gap = new Alarm(clock);
  }

  override emit() {
    this.missed = this.gap.isSet;
    if (this.missed) return;
    this.gap.set(REDRAW_GAP_MS, () => this.missed && this.emit());
    super.emit();
  }
}
