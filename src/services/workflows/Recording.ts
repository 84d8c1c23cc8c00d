import type { Refusal } from '../../core/adapter/Feed';
import { summarise } from '../../core/analysis/measurement';
import type { Point } from '../../core/recording/Intake';
import { Recorder } from '../../core/recording/Recorder';
import { newSession, NO_DATUM } from '../../core/session';
import type { Datum, Origin, Session, SessionSetup, Stage, Summary, Trigger } from '../../core/session';
import type { Runtime } from '../runtime';
import { Job } from './Job';

export interface RecordingPlan {
  setup: SessionSetup;
  origin: Origin;
  datum?: Datum;
}

/** One session, from before Start until its last sample is stored. */
export class Recording extends Job {
  readonly recorder: Recorder;
  /** The session without what the recorder and the intake hold. */
  private row: Session;
  private summary: Summary | null = null;
  /** How many leading samples are known to be stored as they are in memory. */
  private storedCount = 0;
  private undoneTo = Infinity;

  constructor(runtime: Runtime, { setup, origin, datum = NO_DATUM }: RecordingPlan) {
    super(runtime);
    this.row = newSession(runtime.newId(), setup, origin, runtime.clock.date());
    this.intake.datum = datum;
    this.recorder = new Recorder(runtime.clock, setup, () => this.current());
    this.recorder.sampled.on(() => this.onSample());
    this.recorder.stateChanged.on(() => this.onStateChange());
  }

  get setup(): SessionSetup & Origin {
    return this.row;
  }

  get session(): Session {
    const { series, elapsedMs, endReason, maxStepDeg, missedMs, state } = this.recorder;
    const { datum, gaugeUnit, channel } = this.intake;
    this.summary ??= summarise(series);
    // An empty session is never stored as complete, so that a kill leaves it to the prompt at launch.
    const isComplete = state === 'complete' && this.hasReadings;
    return {
      ...this.row,
      ...this.summary,
      ...{ datum, gaugeUnit, channel, endReason },
      state: isComplete ? 'complete' : state === 'recording' ? 'recording' : 'paused',
      durationMs: elapsedMs,
      maxStepDeg,
      missedMs,
    };
  }

  get usesGauge() {
    return this.runtime.gauge.device?.id === this.row.deviceId;
  }

  get hasReadings() {
    return this.recorder.series.length > 0;
  }

  get hasDeviceReadings() {
    return this.usesGauge && this.hasReadings;
  }

  get takesSingles() {
    return this.recorder.takesSingles;
  }

  override get livePoint() {
    return this.row.source === 'typed' ? this.recorder.series.last : super.livePoint;
  }

  /** A press-only source has no current value, so continuous mode would never store a sample. */
  get needsSingleMode() {
    return this.row.mode === 'continuous' && this.usesGauge && this.runtime.gauge.feed.sendsOnlyPresses;
  }

  switchToSingleMode() {
    this.row = { ...this.row, mode: 'single', autoStopTurn: false };
    this.recorder.switchToSingleMode();
    this.changed.emit();
  }

  start(): Refusal | null {
    if (this.recorder.state !== 'ready') return null;
    const isConnected = this.usesGauge && this.runtime.gauge.status === 'connected';
    if (!isConnected && this.row.source !== 'typed') return { refusal: 'The gauge is not connected.' };
    this.row = { ...this.row, startedAt: this.runtime.clock.date().toISOString() };
    this.recorder.start();
    return null;
  }

  pause() {
    this.recorder.hold('user');
    this.changed.emit();
  }

  resume() {
    this.recorder.release('background');
    this.recorder.release('user');
    this.changed.emit();
  }

  stop() {
    this.recorder.finish('stopped');
  }

  undo() {
    this.recorder.undo();
    this.onSamplesRemoved();
  }

  /** Only before the first sample, since all of a session's samples must share one datum. */
  setDatum(changes: Partial<Datum>) {
    if (!this.hasReadings) this.intake.datum = { ...this.intake.datum, ...changes };
    this.changed.emit();
  }

  setStation(point: string, stage: Stage | null) {
    this.row = { ...this.row, point, stage };
    this.changed.emit();
  }

  protected subscribe() {
    const { gauge, demo, onForeground } = this.runtime;
    demo.play(this.row.mode);
    return [
      gauge.statusChanged.on(() => this.onGaugeStatus()),
      onForeground((isForeground) => {
        if (!isForeground && this.isUnderWay && !this.recorder.holds.has('user')) this.recorder.hold('background');
      }),
      // Reached if the screen is torn down without asking, such as by an error.
      () => this.isUnderWay && this.recorder.finish('interrupted'),
    ];
  }

  protected receive(point: Point, isPress: boolean) {
    this.recorder.receive(point, isPress);
  }

  protected takeSingle(point: Point, trigger: Trigger) {
    this.recorder.takeSingle(point, trigger);
  }

  protected storeBufferedPresses(points: Point[]) {
    for (const point of points) this.recorder.addBufferedPress(point);
    this.onGaugeStatus();
  }

  protected clearDeviceReadings() {
    this.recorder.clearSamples();
    this.onSamplesRemoved();
  }

  protected async write() {
    const { series } = this.recorder;
    const from = (this.storedCount = Math.min(this.storedCount, this.undoneTo));
    const to = series.length;
    this.undoneTo = Infinity;
    await this.runtime.sessions.save(this.session, { from, samples: series.slice(from, to) });
    this.storedCount = to;
  }

  private get isUnderWay() {
    return this.recorder.state === 'recording' || this.recorder.state === 'paused';
  }

  private onGaugeStatus() {
    if (this.row.source === 'typed' || !this.isUnderWay) return;
    const { status } = this.runtime.gauge;
    if (status === 'connected') this.recorder.release('dropout');
    // Completion is deferred while presses are buffered, so that the user can still confirm the unit or channel.
    else if (status === 'reconnecting' || this.intake.waitingPresses > 0) this.recorder.hold('dropout');
    else this.recorder.finish('dropout');
  }

  private onSamplesRemoved() {
    this.undoneTo = Math.min(this.undoneTo, this.recorder.series.length);
    this.summary = null;
    this.saver.saveNow();
    this.changed.emit();
  }

  private onSample() {
    this.summary = null;
    if (this.row.mode === 'single') {
      this.saver.saveNow();
      this.runtime.hapticTick();
      this.changed.emit();
    } else {
      // A line from another channel must not interrupt the sampling with a channel prompt.
      this.intake.selectChannel(this.intake.channel);
      // No redraw here: the next line or heartbeat draws this sample, which halves the renders at 10 Hz.
      this.saver.saveSoon();
    }
  }

  private onStateChange() {
    if (this.recorder.state === 'complete')
      this.row = { ...this.row, endedAt: this.runtime.clock.date().toISOString() };
    this.saver.saveNow();
    this.changed.emit();
  }
}
