import type { SqlConnection, SqlValue } from './Database';

export type Row = Record<string, SqlValue>;

const toColumn = (field: string) => field.replace(/[A-Z]/g, '_$&').toLowerCase();
const toField = (column: string) => column.replace(/_(.)/g, (_, letter: string) => letter.toUpperCase());

/** Maps objects with an `id` to rows whose columns are their fields in snake case. */
export class Table<T extends object> {
  constructor(
    private readonly name: string,
    private readonly kinds: Partial<Record<keyof T, 'boolean' | 'json'>> = {},
  ) {}

  readonly fromRow = (row: Row): T => {
    const fields = Object.entries(row).map(([column, value]) => {
      const field = toField(column);
      const kind = value === null ? undefined : this.kinds[field as keyof T];
      return [field, kind === 'json' ? JSON.parse(String(value)) : kind === 'boolean' ? value === 1 : value];
    });
    return Object.fromEntries(fields) as T;
  };

  /** Updates in place, because `INSERT OR REPLACE` would cascade to the row's children. */
  upsert(sql: SqlConnection, record: T) {
    const columns = Object.keys(record).map(toColumn);
    const values = Object.values(record).map((value: unknown) => {
      if (typeof value === 'boolean') return Number(value);
      return typeof value === 'object' && value !== null ? JSON.stringify(value) : (value as SqlValue);
    });
    const updates = columns.filter((column) => column !== 'id').map((column) => `${column} = excluded.${column}`);
    return sql.runAsync(
      `INSERT INTO ${this.name} (${columns}) VALUES (${columns.map(() => '?')})
       ON CONFLICT (id) DO UPDATE SET ${updates}`,
      values,
    );
  }
}
