import type { Session } from '../../core/session';
import type { Breather } from '../../core/slices';
import { fold } from '../../core/text';
import { fromMm, toMm } from '../../core/units';
import type { Database, SqlValue } from './Database';
import { loadSeries, writeTail, type SampleTail } from './samples';
import { Table, type Row } from './Table';

type SessionRecord = Omit<Session, 'thresholdMm'> & { thresholdTir: number; machineKey: string; searchText: string };

const table = new Table<SessionRecord>('sessions', {
  autoStopTurn: 'boolean',
  sizeLimits: 'json',
  sheet: 'json',
  datum: 'json',
  exclusions: 'json',
});

/** A crankshaft sheet is listed while unfinished, so that it can be resumed. */
const LISTED = "(state = 'complete' OR sheet IS NOT NULL)";

const toRecord = ({ thresholdMm, ...session }: Session): SessionRecord => ({
  ...session,
  thresholdTir: fromMm(thresholdMm, session.unit),
  machineKey: fold(session.machineId),
  searchText: fold([session.machineId, session.name, session.point, session.operator].join(' ')),
});

function fromRow(row: Row): Session {
  const { thresholdTir, machineKey: _key, searchText: _text, ...session } = table.fromRow(row);
  return { ...session, thresholdMm: toMm(thresholdTir, session.unit) };
}

export class SessionStore {
  constructor(private readonly database: Database) {}

  /** The row and its samples go in one transaction, so the stored figures always match the stored samples. */
  save(session: Session, tail?: SampleTail) {
    return this.database.write(async (sql) => {
      await table.upsert(sql, toRecord(session));
      if (tail) await writeTail(sql, session.id, tail);
    });
  }

  async get(id: string) {
    const [session] = await this.select('id = ?', id);
    if (!session) throw new Error('This session has been deleted.');
    return session;
  }

  series(id: string, breathe: Breather) {
    return loadSeries(this.database, id, breathe);
  }

  /** The newest sessions that have every word of `search` in their machine ID, name, point or operator. */
  async list(search: string, limit: number) {
    const words = fold(search).split(' ').filter(Boolean);
    const condition = [LISTED, ...words.map(() => 'instr(search_text, ?)')].join(' AND ');
    const [sessions, [{ total }]] = await Promise.all([
      this.select(`${condition} ORDER BY started_at DESC LIMIT ?`, ...words, limit),
      this.database.read<{ total: number }>(`SELECT count(*) AS total FROM sessions WHERE ${condition}`, ...words),
    ]);
    return { sessions, total };
  }

  /** Newest first. Sessions without a machine ID are of no one machine. */
  ofMachine(machineId: string, limit = -1) {
    const condition = `machine_key = ? AND machine_key <> '' AND ${LISTED}`;
    return this.select(`${condition} ORDER BY started_at DESC LIMIT ?`, fold(machineId), limit);
  }

  unfinishedRecordings() {
    return this.select("state <> 'complete' AND sheet IS NULL");
  }

  /** With its samples, and every report that covers it. */
  remove(id: string) {
    return this.database.write(async (sql) => {
      await sql.runAsync(
        'DELETE FROM reports WHERE id IN (SELECT report_id FROM report_sessions WHERE session_id = ?)',
        [id],
      );
      await sql.runAsync('DELETE FROM sessions WHERE id = ?', [id]);
    });
  }

  private async select(condition: string, ...params: SqlValue[]) {
    return (await this.database.read<Row>(`SELECT * FROM sessions WHERE ${condition}`, ...params)).map(fromRow);
  }
}
