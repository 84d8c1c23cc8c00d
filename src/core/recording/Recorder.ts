import { Limits } from '../../constants/Limits';
import type { Refusal } from '../adapter/Feed';
import { steppedAngle } from '../angles';
import { Alarm, Stopwatch, type Clock } from '../clock';
import type { EndReason, SessionSetup, Trigger } from '../session';
import { Signal } from '../signal';
import type { Point } from './Intake';
import { Series } from './Series';
import { TurnCounter } from './TurnCounter';

/** Each reason to be paused is lifted apart, so that a link coming back never undoes the user's own pause. */
export type Hold = 'user' | 'background' | 'dropout';
export type RecorderState = 'ready' | 'recording' | 'paused' | 'complete';
type Plan = Pick<SessionSetup, 'mode' | 'rateHz' | 'autoStopTurn' | 'steps'>;

const STUCK_AFTER_MS = 3000;
const SENSOR_JITTER_DEG = 2;

/** Decides which points become samples, and when a recording ends. */
export class Recorder {
  readonly sampled = new Signal();
  readonly stateChanged = new Signal();
  readonly holds = new Set<Hold>();
  readonly turn = new TurnCounter();
  series = new Series();
  endReason: EndReason | null = null;
  /** The largest rotation between consecutive samples, summed over the lines received while recording. */
  maxStepDeg = 0;
  private lastSampleTurnDeg = 0;
  private emptyTickCount = 0;
  private started = false;
  private nextTick = 0;
  private readonly stopwatch: Stopwatch;
  private readonly dropoutStopwatch: Stopwatch;
  private readonly ticker: Alarm;

  constructor(
    clock: Clock,
    private plan: Plan,
    private readonly current: () => Point | Refusal,
  ) {
    this.stopwatch = new Stopwatch(clock);
    this.dropoutStopwatch = new Stopwatch(clock);
    this.ticker = new Alarm(clock);
  }

  get state(): RecorderState {
    if (this.endReason) return 'complete';
    if (!this.started) return 'ready';
    return this.holds.size > 0 ? 'paused' : 'recording';
  }

  get elapsedMs() {
    return Math.round(this.stopwatch.elapsedMs);
  }

  /** The time for which a continuous recording had no value to sample, excluding user and background pauses. */
  get missedMs() {
    if (this.plan.mode !== 'continuous') return 0;
    return Math.round(this.dropoutStopwatch.elapsedMs + (this.emptyTickCount * 1000) / this.plan.rateHz);
  }

  get takesSingles() {
    return this.state === 'recording' && this.plan.mode === 'single';
  }

  get nextStepDeg() {
    const { steps } = this.plan;
    return steps === null ? null : steppedAngle(this.series.length, steps);
  }

  get isAutoStopStuck() {
    const waited = this.plan.autoStopTurn && this.elapsedMs > STUCK_AFTER_MS;
    return waited && this.turn.sweptDeg <= SENSOR_JITTER_DEG && (this.series.statistics?.tir ?? 0) > 0;
  }

  start() {
    this.transition(() => (this.started = true));
  }

  hold(reason: Hold) {
    this.transition(() => this.holds.add(reason));
  }

  release(reason: Hold) {
    this.transition(() => this.holds.delete(reason));
  }

  finish(reason: EndReason) {
    this.transition(() => (this.endReason ??= reason));
  }

  /** Takes every point that arrives, since the turn is counted on all of them. */
  receive(point: Point, isPress: boolean) {
    if (isPress) this.takeSingle(point, 'device');
    if (this.state !== 'recording' || this.plan.mode !== 'continuous' || point.angleDeg === null) return;
    // A source that sends only presses has no current value, and its presses make no turn.
    if (isPress && 'refusal' in this.current()) return;
    this.turn.advanceTo(point.angleDeg);
    if (!this.plan.autoStopTurn || !this.turn.isComplete) return;
    this.addSample(point, 'timer');
    this.finish('turn');
  }

  takeSingle(point: Point, trigger: Trigger) {
    if (this.takesSingles) this.addSample(point, trigger);
  }

  /** Also stores while paused, because the press happened while recording. */
  addBufferedPress(point: Point) {
    if (this.state !== 'complete') this.addSample(point, 'device');
  }

  clearSamples() {
    this.series = new Series();
  }

  switchToSingleMode() {
    this.plan = { ...this.plan, mode: 'single', autoStopTurn: false };
    this.ticker.clear();
  }

  undo() {
    if (this.plan.mode === 'single' && this.state !== 'complete') this.series = this.series.withoutLast();
  }

  private transition(change: () => unknown) {
    const before = this.state;
    change();
    const isPausedOnlyByDropout = this.state === 'paused' && this.holds.size === 1 && this.holds.has('dropout');
    if (isPausedOnlyByDropout) this.dropoutStopwatch.run();
    else this.dropoutStopwatch.halt();
    if (this.state === before) return;
    if (this.state === 'recording') {
      const point = this.current();
      this.turn.resumeAt('refusal' in point ? null : point.angleDeg);
      this.stopwatch.run();
      if (this.plan.mode === 'continuous') this.awaitTick();
    } else {
      this.stopwatch.halt();
      this.ticker.clear();
    }
    this.stateChanged.emit();
  }

  /** Each tick aims at a multiple of the period, so lateness never adds up; a tick that was missed is skipped. */
  private awaitTick() {
    const periodMs = 1000 / this.plan.rateHz;
    this.ticker.set(this.nextTick * periodMs - this.stopwatch.elapsedMs, () => {
      this.nextTick = Math.max(this.nextTick, Math.floor(this.stopwatch.elapsedMs / periodMs)) + 1;
      this.awaitTick();
      const point = this.current();
      if ('refusal' in point) this.emptyTickCount++;
      else this.addSample(point, 'timer');
    });
  }

  private addSample({ value, angleDeg }: Point, trigger: Trigger) {
    this.maxStepDeg = Math.max(this.maxStepDeg, Math.abs(this.turn.sumDeg - this.lastSampleTurnDeg));
    this.lastSampleTurnDeg = this.turn.sumDeg;
    const index = this.series.length;
    this.series.add({ index, tMs: this.elapsedMs, value, angleDeg: this.nextStepDeg ?? angleDeg, trigger });
    this.sampled.emit();
    if (this.series.length >= Limits.samples) this.finish('limit');
  }
}
