import type { Cancel } from '../../core/clock';
import { Signal } from '../../core/signal';
import type { Link, LinkState } from './link';

/** One try at a connection, and its life. Once it is over, whatever its socket or radio still sends goes nowhere. */
export class Attempt {
  isOver = false;
  private cleanUps: Cancel[] = [];

  constructor(
    private readonly lines: Signal<string>,
    private readonly states: Signal<LinkState>,
  ) {}

  readonly sendLine = (line: string | null) => {
    if (!this.isOver && line !== null) this.lines.emit(line);
  };

  report(state: LinkState) {
    if (this.isOver) return;
    if (state.status === 'failed' || state.status === 'dropped') this.end();
    this.states.emit(state);
  }

  whenOver(cleanUp: Cancel) {
    if (this.isOver) cleanUp();
    else this.cleanUps.unshift(cleanUp);
  }

  end() {
    this.isOver = true;
    this.cleanUps.splice(0).forEach((cleanUp) => cleanUp());
  }
}

export abstract class AttemptLink implements Link {
  private readonly lines = new Signal<string>();
  private readonly states = new Signal<LinkState>();
  private attempt: Attempt | null = null;
  readonly onLine = this.lines.on;
  readonly onState = this.states.on;

  connect() {
    this.disconnect();
    const attempt = new Attempt(this.lines, this.states);
    this.attempt = attempt;
    attempt.report({ status: 'connecting' });
    this.open(attempt);
  }

  disconnect() {
    this.attempt?.end();
  }

  protected abstract open(attempt: Attempt): void;
}
