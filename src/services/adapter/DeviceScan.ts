import { Alarm, type Cancel, type Clock } from '../../core/clock';
import { Signal } from '../../core/signal';
import { messageOf } from '../../core/text';
import { isLikelyGauge } from './profiles';
import type { Advertisement, Radio, RadioState } from './radio';

export interface NearbyDevice extends Advertisement {
  isLikelyGauge: boolean;
  seenAt: number;
}

const REDRAW_MS = 500;
const GONE_AFTER_MS = 15_000;
/** Android silently ignores a sixth scan start within 30 s. */
const START_LIMIT = { starts: 5, withinMs: 31_000 };

/** Scans while it is wanted and the radio allows, and gathers results outside React. */
export class DeviceScan {
  readonly changed = new Signal();
  /** In the order first heard, so that rows do not move under a finger. */
  devices: NearbyDevice[] = [];
  error: string | null = null;
  private power: RadioState = 'waiting';
  private hasAccess: boolean | null = null;
  private isWanted = false;
  private stopScan: Cancel | null = null;
  private startTimes: number[] = [];
  private readonly heard = new Map<string, NearbyDevice>();
  private readonly timer: Alarm;

  constructor(
    private readonly radio: Radio,
    private readonly clock: Clock,
  ) {
    this.timer = new Alarm(clock);
  }

  get state(): RadioState {
    if (this.hasAccess === null) return 'waiting';
    return this.hasAccess || this.power === 'unsupported' ? this.power : 'denied';
  }

  /** Asks for the permission, and follows the radio until cancelled. */
  watch(): Cancel {
    void this.learnAccess(this.radio.requestAccess());
    const stopWatching = this.radio.onState((power) => {
      this.power = power;
      this.update();
    });
    return () => {
      stopWatching();
      this.power = 'waiting';
      this.heard.clear();
      this.devices = [];
      this.update();
    };
  }

  /** Android tells of no change in permissions, so this is called on return from Settings. */
  recheckAccess() {
    void this.learnAccess(this.radio.hasAccess());
  }

  setWanted(isWanted: boolean) {
    this.isWanted = isWanted;
    this.update();
  }

  private async learnAccess(answer: Promise<boolean>) {
    this.hasAccess = await answer.catch(() => false);
    this.update();
  }

  private update() {
    if (!this.isWanted || this.state !== 'on') this.stop();
    else if (!this.stopScan) this.start();
    this.changed.emit();
  }

  private start() {
    const now = this.clock.now();
    this.startTimes = this.startTimes.filter((at) => now - at < START_LIMIT.withinMs);
    if (this.startTimes.length >= START_LIMIT.starts) {
      return this.timer.set(this.startTimes[0] + START_LIMIT.withinMs - now, () => this.update());
    }
    this.startTimes.push(now);
    this.error = null;
    this.stopScan = this.radio.scan(
      (found) => this.hear(found),
      (error) => {
        this.stop();
        this.error = messageOf(error);
        this.changed.emit();
      },
    );
    this.publish();
  }

  private stop() {
    this.stopScan?.();
    this.stopScan = null;
    this.timer.clear();
  }

  private hear(found: Advertisement) {
    const known = this.heard.get(found.id);
    this.heard.set(found.id, {
      ...found,
      // The name and the services come in different packets.
      name: found.name ?? known?.name ?? null,
      isLikelyGauge: known?.isLikelyGauge || isLikelyGauge(found),
      seenAt: this.clock.now(),
    });
  }

  private publish() {
    for (const { id, seenAt } of this.heard.values()) {
      if (this.clock.now() - seenAt > GONE_AFTER_MS) this.heard.delete(id);
    }
    this.devices = [...this.heard.values()];
    this.timer.set(REDRAW_MS, () => this.publish());
    this.changed.emit();
  }
}
