import { Stopwatch } from '../../core/clock';
import { crankInHand, nextCell, readingCount, withCrank, type CrankReading } from '../../core/crankshaft/sheet';
import type { Point } from '../../core/recording/Intake';
import { isDemo, type CrankSession, type Trigger } from '../../core/session';
import { originOf } from '../adapter/link';
import type { Runtime } from '../runtime';
import { Job } from './Job';

/** Fills a crankshaft sheet. Each change is stored at once, and nothing but a full sheet ends it. */
export class SheetJob extends Job {
  /** The crank last worked on, whose results stay in view until the next one is begun. */
  crank: number;
  private row: CrankSession;
  private readonly earlierMs: number;
  private readonly stopwatch: Stopwatch;

  constructor(runtime: Runtime, session: CrankSession) {
    super(runtime);
    this.row = session;
    this.crank = nextCell(session.sheet, crankInHand(session.sheet))?.crank ?? 1;
    this.earlierMs = session.durationMs;
    this.stopwatch = new Stopwatch(runtime.clock);
  }

  get session() {
    return this.row;
  }

  get next() {
    return nextCell(this.row.sheet, this.crank);
  }

  /** Simulated and real readings never meet in one sheet, whatever is connected when it is resumed. */
  get usesGauge() {
    const { device } = this.runtime.gauge;
    return device !== null && (device.transport === 'demo') === isDemo(this.row);
  }

  get hasReadings() {
    return this.row.sampleCount > 0;
  }

  get takesSingles() {
    return this.next !== null;
  }

  selectCrank(crank: number) {
    this.crank = crank;
    this.cueDemo();
    this.changed.emit();
  }

  undo() {
    this.change(this.crank, (readings) => readings.slice(0, -1));
  }

  retake(crank: number) {
    this.change(crank, () => []);
  }

  protected subscribe() {
    const { gauge, onForeground } = this.runtime;
    this.restoreAnswers();
    this.stopwatch.run();
    this.cueDemo();
    return [
      gauge.statusChanged.on(() => gauge.status === 'connecting' && this.restoreAnswers()),
      onForeground((isForeground) => (isForeground ? this.stopwatch.run() : this.stopwatch.halt())),
      () => this.stopwatch.halt(),
    ];
  }

  protected receive(point: Point, isPress: boolean) {
    if (isPress) this.takeSingle(point, 'device');
  }

  protected takeSingle({ value }: Point, trigger: Trigger) {
    const { next } = this;
    const { device } = this.runtime.gauge;
    if (!next) return;
    if (trigger !== 'typed' && device) {
      this.intake.settleChannel();
      this.row = { ...this.row, ...originOf(device), gaugeUnit: this.intake.gaugeUnit, channel: this.intake.channel };
    }
    this.change(next.crank, (readings) => [...readings, { value, trigger }]);
    this.runtime.hapticTick();
  }

  protected write() {
    return this.runtime.sessions.save(this.row);
  }

  /** The unit and channel that the user gave hold only for the gauge that they were given for. */
  private restoreAnswers() {
    const { deviceId, gaugeUnit, channel } = this.row;
    this.intake.forgetSource();
    if (this.runtime.gauge.device?.id !== deviceId) return;
    this.intake.gaugeUnit = gaugeUnit;
    if (channel !== null) this.intake.settleChannel(channel);
  }

  private change(crank: number, edit: (readings: CrankReading[]) => CrankReading[]) {
    const sheet = withCrank(this.row.sheet, crank, edit);
    const isFull = nextCell(sheet, crank) === null;
    this.row = {
      ...this.row,
      sheet,
      sampleCount: readingCount(sheet),
      includedCount: readingCount(sheet),
      durationMs: this.earlierMs + Math.round(this.stopwatch.elapsedMs),
      state: isFull ? 'complete' : 'paused',
      endReason: isFull ? 'sheet-full' : null,
      endedAt: isFull ? this.runtime.clock.date().toISOString() : null,
    };
    this.saver.saveNow();
    this.selectCrank(crank);
  }

  private cueDemo() {
    this.runtime.demo.play(this.next ?? 'continuous');
  }
}
