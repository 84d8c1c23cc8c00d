import { Stopwatch } from '../../core/clock';
import { crankInHand, nextCell, readingCount, withCrank, type CrankReading } from '../../core/crankshaft/sheet';
import type { Point } from '../../core/recording/Intake';
import { isCrankSession, isDemo, type CrankSession, type Trigger } from '../../core/session';
import { originOf, type Device } from '../adapter/link';
import type { Runtime } from '../runtime';
import { Job } from './Job';

/** Fills a crankshaft sheet. Each change is saved immediately, and only the last reading completes the session. */
export class SheetJob extends Job {
  /** The number of the crank that was last changed or selected. Its results are displayed. */
  crank: number;
  private row: CrankSession;
  /** The crank number of each reading that this instance added. The order of earlier readings is not stored. */
  private undoStack: number[] = [];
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

  /** A demo sheet accepts only the demo device, any other sheet only real devices, and a typed sheet none. */
  get usesGauge() {
    const { device } = this.runtime.gauge;
    if (device === null || this.row.source === 'typed') return false;
    return (device.transport === 'demo') === isDemo(this.row);
  }

  /** True if the current crank has readings from a device other than the connected one. Their zeros would differ. */
  get hasDeviceMismatch() {
    const { next } = this;
    const device = this.runtime.gauge.activeDevice;
    if (!next || !device || !this.usesGauge) return false;
    return this.row.sheet.readings[next.crank - 1].some(
      ({ deviceId }) => deviceId !== undefined && deviceId !== device.id,
    );
  }

  get hasReadings() {
    return this.row.sampleCount > 0;
  }

  get hasDeviceReadings() {
    return this.findDeviceCranks().length > 0;
  }

  get takesSingles() {
    return this.next !== null && !this.hasDeviceMismatch;
  }

  get canUndo() {
    return this.undoStack.length > 0;
  }

  selectCrank(crank: number) {
    this.crank = crank;
    this.cueDemo();
    this.changed.emit();
  }

  undoReading() {
    const crank = this.undoStack.pop();
    if (crank === undefined) return;
    this.updateCrank(crank, (readings) => readings.slice(0, -1));
  }

  retakeCrank(crank: number) {
    this.undoStack = this.undoStack.filter((entry) => entry !== crank);
    this.updateCrank(crank, () => []);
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
    if (!next || this.hasDeviceMismatch) return;
    const device = trigger === 'typed' ? null : this.runtime.gauge.device;
    if (device) this.setSourceDevice(device);
    this.undoStack.push(next.crank);
    this.updateCrank(next.crank, (readings) => [...readings, { value, trigger, deviceId: device?.id }]);
    this.runtime.hapticTick();
  }

  protected storeBufferedPresses(points: Point[]) {
    for (const point of points) this.takeSingle(point, 'device');
  }

  protected clearDeviceReadings() {
    // In descending order, so that the first cleared crank ends up selected.
    for (const crank of this.findDeviceCranks().reverse()) this.retakeCrank(crank);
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
    if (channel !== null) this.intake.selectChannel(channel);
  }

  /** Returns the numbers of the cranks that have a reading from the connected device. */
  private findDeviceCranks() {
    const { device } = this.runtime.gauge;
    if (!device) return [];
    return this.row.sheet.readings.flatMap((readings, index) =>
      readings.some(({ deviceId }) => deviceId === device.id) ? [index + 1] : [],
    );
  }

  /** `deviceName` lists every device that supplied readings, because the report prints it as the source. */
  private setSourceDevice(device: Device) {
    const { gaugeUnit, channel } = this.intake;
    let deviceName = this.hasReadings ? this.row.deviceName : device.name;
    if (this.hasReadings && device.id !== this.row.deviceId) deviceName += `, ${device.name}`;
    this.row = { ...this.row, ...originOf(device), deviceName, gaugeUnit, channel };
  }

  private updateCrank(crank: number, updateReadings: (readings: CrankReading[]) => CrankReading[]) {
    const sheet = withCrank(this.row.sheet, crank, updateReadings);
    const isComplete = nextCell(sheet, crank) === null;
    this.row = {
      ...this.row,
      sheet,
      sampleCount: readingCount(sheet),
      includedCount: readingCount(sheet),
      durationMs: this.earlierMs + Math.round(this.stopwatch.elapsedMs),
      state: isComplete ? 'complete' : 'paused',
      endReason: isComplete ? 'sheet-full' : null,
      endedAt: isComplete ? this.runtime.clock.date().toISOString() : null,
    };
    this.saver.saveNow();
    this.selectCrank(crank);
  }

  private cueDemo() {
    this.runtime.demo.play(this.next ?? 'continuous');
  }
}

/** Reuses a job with unsaved readings, because a new job would overwrite them with the older stored row. */
export async function openSheetJob(runtime: Runtime, sessionId: string): Promise<SheetJob> {
  const previousJob = runtime.sheetJobs.get(sessionId);
  if (previousJob && !previousJob.saver.isSaved) return previousJob;
  const session = await runtime.sessions.get(sessionId);
  if (!isCrankSession(session)) throw new Error(`Session ${sessionId} has no crankshaft sheet`);
  const job = new SheetJob(runtime, session);
  runtime.sheetJobs.set(sessionId, job);
  return job;
}
