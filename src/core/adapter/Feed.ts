import type { Reading } from './line';
import { LineQuality } from './LineQuality';
import { parseLine, type RecognisedLine } from './parseLine';

export const FRESH_MS = 2000;
const STREAMING_RUN = 5;
const LOGGED_LINES = 200;

export type Refusal = { refusal: string };

export interface Arrival {
  reading: Reading;
  /** True once for each press of the trigger. */
  isPress: boolean;
}

export interface LoggedLine {
  number: number;
  atMs: number;
  raw: string;
  parsed: RecognisedLine;
}

/** What one source has sent since the user connected it, and what follows from that. It outlives dropouts. */
export class Feed {
  readonly quality = new LineQuality();
  readonly log: LoggedLine[] = [];
  isStreaming = false;
  sendsOnlyPresses = false;
  /** Why the gauge says that it has no value. */
  unusable: string | null = null;
  batteryPercent: number | null = null;
  private latest: { reading: Reading; at: number } | null = null;
  private sentUnpressed = false;
  private unpressedRun = 0;
  private triggerDown = false;
  private atFirstLine = true;

  /** A value from before a gap in the link says nothing about now. */
  linkClosed() {
    this.latest = null;
    this.unusable = null;
    this.atFirstLine = true;
  }

  accept(raw: string, now: number): Arrival | null {
    let parsed = parseLine(raw);
    if (parsed.kind === 'bad' && this.atFirstLine) parsed = { kind: 'status', note: 'Joined in mid-line' };
    this.atFirstLine = false;
    this.quality.count(now, parsed.kind === 'bad');
    if (this.log.push({ number: this.quality.totalLines, atMs: now, raw, parsed }) > LOGGED_LINES) this.log.shift();

    if (parsed.kind === 'status') this.batteryPercent = parsed.batteryPercent ?? this.batteryPercent;
    if (parsed.kind === 'unusable') {
      this.unusable = parsed.note;
      this.latest = null;
    }
    return parsed.kind === 'reading' ? this.arrive(parsed.reading, now) : null;
  }

  current(now: number): Reading | Refusal {
    if (this.unusable) return { refusal: this.unusable };
    if (this.sendsOnlyPresses) return { refusal: 'This gauge sends only when its own button is pressed. Press that.' };
    if (!this.latest) return { refusal: 'The gauge has sent no reading yet.' };
    const { reading, at } = this.latest;
    return reading.onChange || now - at <= FRESH_MS ? reading : { refusal: 'The gauge has been silent for over 2 s.' };
  }

  private arrive(reading: Reading, now: number): Arrival {
    const { pressed, onChange, channel } = reading;
    // Formats with channels send one line a press, also where they share a link with a stream.
    const isPress = pressed && !(this.isStreaming && this.triggerDown && channel === null);
    const continuesRun = this.latest !== null && now - this.latest.at <= FRESH_MS;
    this.unpressedRun = pressed || onChange ? 0 : continuesRun ? this.unpressedRun + 1 : 1;
    this.isStreaming ||= this.unpressedRun >= STREAMING_RUN;
    this.triggerDown = pressed;
    this.sentUnpressed ||= !pressed;
    this.sendsOnlyPresses = !this.sentUnpressed;
    this.unusable = null;
    // An on-change gauge's button repeats its value at the display's coarser resolution.
    if (!(onChange && pressed)) this.latest = { reading, at: now };
    return { reading, isPress };
  }
}
