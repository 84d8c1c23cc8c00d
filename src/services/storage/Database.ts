import { Signal } from '../../core/signal';
import { Queue } from '../Queue';

export type SqlValue = string | number | null;

/** The part of expo-sqlite's database that the app uses. */
export interface SqlConnection {
  execAsync(sql: string): Promise<void>;
  runAsync(sql: string, params: SqlValue[]): Promise<unknown>;
  getAllAsync<Row>(sql: string, params: SqlValue[]): Promise<Row[]>;
  serializeAsync(): Promise<Uint8Array>;
}

/** One connection behind one queue: overlapping transactions would roll back each other's rows. */
export class Database {
  readonly written = new Signal();
  private readonly queue = new Queue();
  private mayBeInTransaction = false;

  constructor(private readonly connection: SqlConnection) {}

  read<Row>(sql: string, ...params: SqlValue[]) {
    return this.inTurn(() => this.connection.getAllAsync<Row>(sql, params));
  }

  /** `work` may run twice, so it must be harmless to repeat. */
  async write(work: (sql: SqlConnection) => Promise<unknown>) {
    await this.inTurn(async () => {
      this.mayBeInTransaction = true;
      await this.connection.execAsync('BEGIN IMMEDIATE');
      await work(this.connection);
      await this.connection.execAsync('COMMIT');
      this.mayBeInTransaction = false;
    });
    this.written.emit();
  }

  /** A consistent copy of the whole database file. */
  snapshot() {
    return this.inTurn(() => this.connection.serializeAsync());
  }

  /** Calls can fail for no reason on Android, so each job gets a second try. */
  private inTurn<T>(job: () => Promise<T>) {
    const tryOnce = async () => {
      try {
        return await job();
      } catch (error) {
        // This fails too where SQLite has already rolled back, and the first error is the one to tell.
        if (this.mayBeInTransaction) await this.connection.execAsync('ROLLBACK').catch(() => {});
        throw error;
      }
    };
    return this.queue.run(() => tryOnce().catch(tryOnce));
  }
}
