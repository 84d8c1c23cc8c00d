import type { Report } from '../../core/report/report';
import type { Database } from './Database';
import { Table, type Row } from './Table';

export type ListedReport = Report & { sessionCount: number };

const table = new Table<Report>('reports', {
  includeLine: 'boolean',
  includePolar: 'boolean',
  includeTir: 'boolean',
  includeLocation: 'boolean',
});

export class ReportStore {
  constructor(private readonly database: Database) {}

  save(report: Report, sessionIds: string[]) {
    return this.database.write(async (sql) => {
      await table.upsert(sql, report);
      await sql.runAsync('INSERT OR IGNORE INTO report_sessions SELECT value, ? FROM json_each(?)', [
        report.id,
        JSON.stringify(sessionIds),
      ]);
    });
  }

  async ofSession(sessionId: string) {
    const rows = await this.database.read<Row>(
      `SELECT reports.*, (SELECT count(*) FROM report_sessions WHERE report_id = reports.id) AS session_count
       FROM reports JOIN report_sessions AS link ON link.report_id = reports.id
       WHERE link.session_id = ? ORDER BY created_at DESC`,
      sessionId,
    );
    return rows.map(table.fromRow) as ListedReport[];
  }

  async ids() {
    return (await this.database.read<{ id: string }>('SELECT id FROM reports')).map(({ id }) => id);
  }

  remove(id: string) {
    return this.database.write((sql) => sql.runAsync('DELETE FROM reports WHERE id = ?', [id]));
  }
}
