import { clamp } from '../plot/viewport';

const WINDOW_MS = 5000;
const SLOT_MS = 100;
const SLOTS = WINDOW_MS / SLOT_MS;
const MIN_RATE_INTERVAL_MS = 1000;
const FEWEST_LINES = 5;
const WORST_BAD_SHARE = 0.2;

/** Counts lines over the last five seconds, in slots, so that a flood costs no memory. */
export class LineQuality {
  totalLines = 0;
  totalBad = 0;
  private firstLineMs: number | null = null;
  private readonly slots = Array.from({ length: SLOTS }, () => ({ number: -Infinity, lines: 0, bad: 0 }));

  count(now: number, isBad: boolean) {
    this.firstLineMs ??= now;
    const number = Math.floor(now / SLOT_MS);
    if (this.slots[number % SLOTS].number !== number) this.slots[number % SLOTS] = { number, lines: 0, bad: 0 };
    const slot = this.slots[number % SLOTS];
    slot.lines++;
    this.totalLines++;
    if (!isBad) return;
    slot.bad++;
    this.totalBad++;
  }

  isPoor(now: number) {
    const lines = this.recent(now, 'lines');
    return lines >= FEWEST_LINES && this.recent(now, 'bad') / lines > WORST_BAD_SHARE;
  }

  /** Averages over `WINDOW_MS`, or over the time since the first line while that is shorter. */
  getLinesPerSecond(now: number) {
    const elapsedMs = now - (this.firstLineMs ?? now);
    const intervalMs = clamp(elapsedMs, MIN_RATE_INTERVAL_MS, WINDOW_MS);
    return (this.recent(now, 'lines') * 1000) / intervalMs;
  }

  private recent(now: number, counter: 'lines' | 'bad') {
    const expired = Math.floor(now / SLOT_MS) - SLOTS;
    return this.slots.reduce((sum, slot) => (slot.number > expired ? sum + slot[counter] : sum), 0);
  }
}
