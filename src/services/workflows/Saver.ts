import { Alarm, type Clock } from '../../core/clock';
import { messageOf } from '../../core/text';

/** Half of the one second that a kill may cost, which leaves the rest for the write itself. */
const BATCH_MS = 500;
const RETRY_MS = 1000;

/** Keeps calling `write` until what is in memory has been stored. One write runs at a time. */
export class Saver {
  failure: string | null = null;
  private isDirty = false;
  private isWriting = false;
  private isAbandoned = false;
  private readonly timer: Alarm;

  constructor(
    clock: Clock,
    private readonly write: () => Promise<void>,
    private readonly onSettled: () => void,
  ) {
    this.timer = new Alarm(clock);
  }

  get isSaved() {
    return !this.isDirty && !this.isWriting;
  }

  saveSoon() {
    this.isDirty = true;
    if (!this.timer.isSet) this.timer.set(BATCH_MS, () => void this.flush());
  }

  saveNow() {
    this.isDirty = true;
    this.timer.clear();
    void this.flush();
  }

  abandon() {
    this.isAbandoned = true;
    this.timer.clear();
  }

  private async flush() {
    if (this.isWriting || this.isAbandoned || !this.isDirty) return;
    this.isWriting = true;
    this.isDirty = false;
    try {
      await this.write();
      this.failure = null;
    } catch (error) {
      this.failure = messageOf(error);
      this.isDirty = true;
      this.timer.set(RETRY_MS, () => void this.flush());
    }
    this.isWriting = false;
    if (!this.timer.isSet) void this.flush();
    this.onSettled();
  }
}
