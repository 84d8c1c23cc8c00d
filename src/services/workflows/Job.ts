import type { Refusal } from '../../core/adapter/Feed';
import { Alarm, type Cancel } from '../../core/clock';
import { Intake, type Point } from '../../core/recording/Intake';
import type { Session, Trigger } from '../../core/session';
import { RedrawSignal, type Signal } from '../../core/signal';
import type { Unit } from '../../core/units';
import type { Runtime } from '../runtime';
import { Saver } from './Saver';

/** Keeps the elapsed time and the age of a value up to date on screen while no line arrives. */
const HEARTBEAT_MS = 250;

/** What a recording and a crankshaft sheet share: taking points from the gauge, and keeping them stored. */
export abstract class Job {
  readonly changed: Signal;
  readonly intake = new Intake();
  readonly saver: Saver;

  constructor(protected readonly runtime: Runtime) {
    this.changed = new RedrawSignal(runtime.clock);
    this.saver = new Saver(
      runtime.clock,
      () => this.write(),
      () => this.changed.emit(),
    );
  }

  abstract get session(): Session;
  abstract get usesGauge(): boolean;
  abstract get hasReadings(): boolean;
  /** True if any reading came from the connected device. */
  abstract get hasDeviceReadings(): boolean;
  /** Whether a press, Take Reading or a typed value would be stored now. */
  abstract get takesSingles(): boolean;
  protected abstract receive(point: Point, isPress: boolean): void;
  protected abstract takeSingle(point: Point, trigger: Trigger): void;
  /** Stores presses that were buffered until the unit and the channel were known. */
  protected abstract storeBufferedPresses(points: Point[]): void;
  protected abstract clearDeviceReadings(): void;
  protected abstract write(): Promise<void>;
  protected abstract subscribe(): Cancel[];

  /** Follows the gauge until cancelled. */
  attach(): Cancel {
    const { gauge, clock, demo } = this.runtime;
    const heartbeat = new Alarm(clock);
    const beat = () => {
      this.changed.emit();
      heartbeat.set(HEARTBEAT_MS, beat);
    };
    const subscriptions = [
      gauge.arrived.on((arrival) => {
        if (!this.usesGauge) return;
        const point = this.intake.accept(arrival, this.takesSingles);
        if (point) this.receive(point, arrival.isPress);
        this.changed.emit();
      }),
      gauge.statusChanged.on(() => this.changed.emit()),
      ...this.subscribe(),
    ];
    this.learnSource();
    beat();
    return () => {
      subscriptions.forEach((cancel) => cancel());
      heartbeat.clear();
      demo.play('continuous');
    };
  }

  current(): Point | Refusal {
    return this.intake.pointOf(this.usesGauge ? this.runtime.gauge.current() : { refusal: 'No gauge is connected.' });
  }

  /** The current value without the datum. For a press-only source it is the last press during this job. */
  get rawPoint(): Point | null {
    const { gauge } = this.runtime;
    if (!this.usesGauge || gauge.status !== 'connected') return null;
    const reading = gauge.feed.sendsOnlyPresses ? this.intake.lastPress : gauge.current();
    if (!reading || 'refusal' in reading) return null;
    const point = this.intake.toRawPoint(reading);
    return 'refusal' in point ? null : point;
  }

  /** The point that the readout displays: `rawPoint` with the datum applied. */
  get livePoint(): Point | null {
    const { rawPoint } = this;
    return rawPoint && this.intake.fromDatum(rawPoint);
  }

  takeReading(): Refusal | null {
    const point = this.current();
    if ('refusal' in point) return point;
    this.takeSingle(point, 'app');
    return null;
  }

  typeReading(mm: number) {
    this.takeSingle(this.intake.fromDatum({ value: mm, angleDeg: null }), 'typed');
  }

  confirmUnit(unit: Unit) {
    this.intake.gaugeUnit = unit;
    this.flushBufferedPresses();
  }

  /** A change of `channel` clears the device's readings, because a session must not mix two channels. */
  chooseChannel(channel: string | null) {
    if (channel !== this.intake.channel && this.hasDeviceReadings) this.clearDeviceReadings();
    this.intake.selectChannel(channel);
    this.flushBufferedPresses();
  }

  async discard() {
    this.saver.abandon();
    await this.runtime.sessions.remove(this.session.id);
  }

  private flushBufferedPresses() {
    this.storeBufferedPresses(this.intake.releaseWaiting());
    this.changed.emit();
  }

  /** Recent lines show the gauge's channels and whether it states a unit, so the user can be asked up front. */
  private learnSource() {
    if (!this.usesGauge) return;
    for (const { parsed } of this.runtime.gauge.feed.log) {
      if (parsed.kind === 'reading') this.intake.accept({ reading: parsed.reading, isPress: false }, false);
    }
  }
}
