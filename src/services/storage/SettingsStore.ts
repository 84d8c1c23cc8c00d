import { DEFAULT_SETTINGS, type Settings } from '../../core/settings';
import { Signal } from '../../core/signal';
import { Queue } from '../Queue';
import type { Database } from './Database';
import { Table, type Row } from './Table';

const table = new Table<Settings & { id: 1 }>('settings', { locationInReports: 'boolean' });

export class SettingsStore {
  readonly changed = new Signal();
  current = DEFAULT_SETTINGS;
  private readonly queue = new Queue();

  constructor(private readonly database: Database) {}

  async load() {
    const [row] = await this.database.read<Row>('SELECT * FROM settings');
    if (row) this.current = table.fromRow(row);
  }

  /** Each change builds on the one before, and shows only once it is stored. */
  update(changes: Partial<Settings>) {
    return this.queue.run(async () => {
      const settings = { ...this.current, ...changes };
      await this.database.write((sql) => table.upsert(sql, { ...settings, id: 1 }));
      this.current = settings;
      this.changed.emit();
    });
  }
}
