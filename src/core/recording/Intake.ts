import { Limits } from '../../constants/Limits';
import type { Arrival, Refusal } from '../adapter/Feed';
import type { Reading } from '../adapter/line';
import { wrapDeg } from '../angles';
import { NO_DATUM, type Datum } from '../session';
import { snap, toMm, type Unit } from '../units';

export interface Point {
  value: number;
  angleDeg: number | null;
}

const MOST_WAITING_PRESSES = 10_000;

/** Turns a source's readings into one session's points: one channel, a known unit, and the user's datum. */
export class Intake {
  datum: Datum = NO_DATUM;
  gaugeUnit: Unit | null = null;
  channel: string | null = null;
  private readonly latestByChannel = new Map<string | null, Reading>();
  private readonly lastPressByChannel = new Map<string | null, Reading>();
  private isChannelSelected = false;
  /** Presses that came before the user could say which unit or channel. */
  private waiting: Reading[] = [];

  get channels() {
    return [...this.latestByChannel.keys()];
  }

  get needsChannel() {
    return !this.isChannelSelected && this.latestByChannel.size > 1;
  }

  get needsUnit() {
    const unitless = (reading?: Reading) => reading?.unit === null && reading.channel === this.channel;
    return this.gaugeUnit === null && (unitless(this.latest) || this.waiting.some(unitless));
  }

  get waitingPresses() {
    return this.waiting.length;
  }

  /** The last press on the selected channel since this intake was created. */
  get lastPress(): Reading | undefined {
    return this.lastPressByChannel.get(this.channel);
  }

  forgetSource() {
    this.gaugeUnit = null;
    this.channel = null;
    this.isChannelSelected = false;
    this.latestByChannel.clear();
    this.lastPressByChannel.clear();
    this.waiting = [];
  }

  /** Readings from other channels are then ignored. A change of channel resets `zeroMm`, which is specific to a gauge. */
  selectChannel(channel: string | null) {
    if (channel !== this.channel) this.datum = { ...this.datum, zeroMm: null };
    this.channel = channel;
    this.isChannelSelected = true;
  }

  /** `keepsPresses` says whether a press would be stored now, and so is worth holding for the user's answer. */
  accept({ reading, isPress }: Arrival, keepsPresses: boolean): Point | null {
    if (this.latestByChannel.size === 0 && !this.isChannelSelected) this.channel = reading.channel;
    this.latestByChannel.set(reading.channel, reading);
    if (isPress) this.lastPressByChannel.set(reading.channel, reading);
    if (isPress && (this.needsChannel || this.needsUnit)) {
      if (keepsPresses && this.waiting.length < MOST_WAITING_PRESSES) this.waiting.push(reading);
      return null;
    }
    const point = this.pointOf(reading);
    return 'refusal' in point ? null : point;
  }

  /** The presses that waited, once nothing is left to ask. */
  releaseWaiting(): Point[] {
    if (this.needsChannel || this.needsUnit) return [];
    const points = this.waiting.map((reading) => this.pointOf(reading));
    this.waiting = [];
    return points.filter((point): point is Point => !('refusal' in point));
  }

  pointOf(reading: Reading | Refusal): Point | Refusal {
    const raw = 'refusal' in reading ? reading : this.toRawPoint(reading);
    return 'refusal' in raw ? raw : this.fromDatum(raw);
  }

  fromDatum({ value, angleDeg }: Point): Point {
    const { zeroMm, markDeg, reversed } = this.datum;
    return {
      value: snap((value - (zeroMm ?? 0)) * (reversed ? -1 : 1)),
      angleDeg: angleDeg === null ? null : wrapDeg(angleDeg - (markDeg ?? 0)),
    };
  }

  private get latest() {
    return this.latestByChannel.get(this.channel);
  }

  /** Converts `reading` to millimetres without applying the datum. */
  toRawPoint(reading: Reading): Point | Refusal {
    if (this.needsChannel) return { refusal: 'Choose a channel first.' };
    if (reading.channel !== this.channel) return { refusal: 'The last reading came from another channel.' };
    const unit = reading.unit ?? this.gaugeUnit;
    if (unit === null) return { refusal: 'Say which unit the gauge shows first.' };
    const value = toMm(reading.value, unit);
    if (Math.abs(value) > Limits.readingMm) return { refusal: 'The reading is over 10,000 mm.' };
    return { value, angleDeg: reading.angleDeg };
  }
}
