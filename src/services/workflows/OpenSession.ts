import { measure, summarise, type Measurement } from '../../core/analysis/measurement';
import type { ReportedRun } from '../../core/report/reportHtml';
import type { Exclusions } from '../../core/session';
import type { Breather } from '../../core/slices';
import { Queue } from '../Queue';
import type { Runtime } from '../runtime';
import type { ListedReport } from '../storage/ReportStore';
import { loadMeasured, loadPreviousSheet } from './measured';

export type ReviewedSession = ReportedRun & { reports: ListedReport[] };

/** A saved session under review. Its samples are read once, however often its row changes. */
export class OpenSession {
  private measurement: Measurement | null = null;
  private readonly queue = new Queue();

  constructor(
    private readonly runtime: Runtime,
    private readonly id: string,
  ) {}

  readonly load = (breathe: Breather) =>
    this.queue.run(async (): Promise<ReviewedSession> => {
      const run = await this.read(breathe);
      const previous = await loadPreviousSheet(this.runtime, run.session);
      return { ...run, previous, reports: await this.runtime.reports.ofSession(this.id) };
    });

  changeExclusions(change: (exclusions: Exclusions) => Exclusions, breathe: Breather) {
    return this.queue.run(async () => {
      const run = await this.read(breathe);
      const exclusions = change(run.session.exclusions);
      const measurement = await measure(run.measurement.all, exclusions, breathe);
      if (measurement.included.length === 0) throw new Error('That would leave no reading included.');
      await this.runtime.sessions.save({
        ...run.session,
        exclusions,
        ...summarise(measurement.all, measurement.included),
      });
      this.measurement = measurement;
    });
  }

  private async read(breathe: Breather) {
    const { measurement, runtime, id } = this;
    const run = measurement
      ? { measurement, session: await runtime.sessions.get(id) }
      : await loadMeasured(runtime, id, breathe);
    this.measurement = run.measurement;
    return run;
  }
}
