import { Feed, FRESH_MS, type Arrival, type Refusal } from '../../core/adapter/Feed';
import type { Reading } from '../../core/adapter/line';
import { Alarm, Stopwatch, type Cancel, type Clock } from '../../core/clock';
import { RedrawSignal, Signal } from '../../core/signal';
import type { Device, Failure, Link, LinkState } from './link';

export type GaugeStatus = 'idle' | 'connecting' | 'connected' | 'reconnecting' | 'failed';

const RECONNECT_MS = 10_000;
const RETRY_MS = 500;

/** The active source: one link, what it has sent, and getting it back when it drops. */
export class Gauge {
  readonly statusChanged = new Signal();
  readonly arrived = new Signal<Arrival>();
  /** For the screen: any line or change of status. */
  readonly changed: Signal;
  status: GaugeStatus = 'idle';
  device: Device | null = null;
  failure: Failure | null = null;
  feed = new Feed();
  private link: Link | null = null;
  private subscriptions: Cancel[] = [];
  private isForeground = true;
  private isLinkOpen = false;
  private heardAt = 0;
  private outage: Stopwatch;
  private readonly silence: Alarm;
  private readonly retry: Alarm;
  private readonly deadline: Alarm;

  constructor(
    private readonly clock: Clock,
    private readonly linkTo: (device: Device) => Link,
  ) {
    this.changed = new RedrawSignal(clock);
    this.outage = new Stopwatch(clock);
    this.silence = new Alarm(clock);
    this.retry = new Alarm(clock);
    this.deadline = new Alarm(clock);
  }

  /** The device, while it is connected or being won back. */
  get activeDevice() {
    return this.status === 'connected' || this.status === 'reconnecting' ? this.device : null;
  }

  /** Resolves to whether it connected. */
  connect(device: Device): Promise<boolean> {
    this.disconnect();
    const link = this.linkTo(device);
    this.link = link;
    this.device = device;
    this.feed = new Feed();
    this.subscriptions = [link.onLine((line) => this.onLine(line)), link.onState((state) => this.onState(state))];
    this.setStatus('connecting');
    return new Promise((resolve) => {
      const stopWaiting = this.statusChanged.on(() => {
        stopWaiting();
        resolve(this.status === 'connected');
      });
      link.connect();
    });
  }

  disconnect() {
    this.device = null;
    this.close('idle', null);
  }

  current(): Reading | Refusal {
    return this.status === 'connected' ? this.feed.current(this.clock.now()) : { refusal: 'No gauge is connected.' };
  }

  /** Timers and traffic stop in the background, so neither silence nor the deadline counts there. */
  setForeground(isForeground: boolean) {
    if (isForeground === this.isForeground) return;
    this.isForeground = isForeground;
    this.restartSilenceWatch();
    this.watchDeadline();
    // A socket can be lost in the background without an event, and a non-streaming source has no idle timeout.
    const isUnmonitoredSocket = this.device?.transport === 'wifi' && !this.feed.isStreaming;
    if (isForeground && this.status === 'connected' && isUnmonitoredSocket) this.reconnect();
  }

  private onLine(line: string) {
    const arrival = this.feed.accept(line, this.clock.now());
    if (arrival) {
      this.heardAt = this.clock.now();
      this.isLinkOpen = true;
      if (!this.silence.isSet) this.restartSilenceWatch();
      this.setStatus('connected');
      this.arrived.emit(arrival);
    }
    this.changed.emit();
  }

  private onState(state: LinkState) {
    if (state.status === 'connecting') return;
    if (state.status === 'connected') {
      this.isLinkOpen = true;
      this.restartSilenceWatch();
      // A streaming adapter is back when it sends a reading, not when its socket opens.
      if (!this.feed.isStreaming) this.setStatus('connected');
    } else if (this.status === 'connecting') {
      this.close('failed', state.status === 'failed' ? state : { message: 'The gauge closed the connection.' });
    } else {
      this.reconnect();
    }
  }

  private restartSilenceWatch() {
    this.heardAt = this.clock.now();
    this.silence.clear();
    if (this.isForeground && this.isLinkOpen && this.feed.isStreaming) this.checkSilence();
  }

  private checkSilence() {
    const leftMs = this.heardAt + FRESH_MS - this.clock.now();
    if (leftMs > 0) this.silence.set(leftMs, () => this.checkSilence());
    else this.reconnect();
  }

  private reconnect() {
    this.closeLink();
    this.retry.set(RETRY_MS, () => this.link?.connect());
    if (this.status !== 'reconnecting') this.outage = new Stopwatch(this.clock);
    this.setStatus('reconnecting');
  }

  private watchDeadline() {
    this.deadline.clear();
    if (this.status !== 'reconnecting' || !this.isForeground) return this.outage.halt();
    this.outage.run();
    const giveUp = () => this.close('failed', { message: 'The link to the gauge was lost.' });
    this.deadline.set(RECONNECT_MS - this.outage.elapsedMs, giveUp);
  }

  private closeLink() {
    this.link?.disconnect();
    this.isLinkOpen = false;
    this.feed.linkClosed();
    this.silence.clear();
    this.retry.clear();
  }

  private close(status: GaugeStatus, failure: Failure | null) {
    this.closeLink();
    this.subscriptions.splice(0).forEach((cancel) => cancel());
    this.link = null;
    this.failure = failure;
    this.setStatus(status);
  }

  private setStatus(status: GaugeStatus) {
    if (status === this.status) return;
    this.status = status;
    this.watchDeadline();
    this.statusChanged.emit();
    this.changed.emit();
  }
}
