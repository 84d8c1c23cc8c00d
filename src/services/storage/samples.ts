import { NO_ANGLE, Series } from '../../core/recording/Series';
import { TRIGGERS, type Sample } from '../../core/session';
import { inSlices, type Breather } from '../../core/slices';
import { toNm } from '../../core/units';
import type { Database, SqlConnection } from './Database';

/** The samples from index `from` on, which replace whatever is stored from there. */
export interface SampleTail {
  from: number;
  samples: Sample[];
}

// Samples cross to and from SQLite as JSON of whole numbers: one call for any count, and no rounding on the way.
const INSERT = `
  INSERT INTO samples (session_id, "index", t_ms, value, angle_deg, "trigger")
  SELECT ?, value ->> 0, value ->> 1, (value ->> 2) / 1e6, value ->> 3, value ->> 4 FROM json_each(?)`;

const SELECT = `
  SELECT json_array(
    json_group_array("index"),
    json_group_array(t_ms),
    json_group_array(CAST(round(value * 1e6) AS INTEGER)),
    json_group_array(coalesce(angle_deg, ${NO_ANGLE})),
    json_group_array(CASE "trigger" ${TRIGGERS.map((name, code) => `WHEN '${name}' THEN ${code}`).join(' ')} END)
  ) AS columns
  FROM (SELECT * FROM samples WHERE session_id = ? AND "index" >= ? AND "index" < ? ORDER BY "index")`;

export async function writeTail(sql: SqlConnection, sessionId: string, { from, samples }: SampleTail) {
  await sql.runAsync('DELETE FROM samples WHERE session_id = ? AND "index" >= ?', [sessionId, from]);
  const rows = samples.map(({ index, tMs, value, angleDeg, trigger }) => [index, tMs, toNm(value), angleDeg, trigger]);
  await sql.runAsync(INSERT, [sessionId, JSON.stringify(rows)]);
}

export async function loadSeries(database: Database, sessionId: string, breathe: Breather): Promise<Series> {
  const [{ count }] = await database.read<{ count: number }>(
    'SELECT coalesce(max("index") + 1, 0) AS count FROM samples WHERE session_id = ?',
    sessionId,
  );
  const series = new Series(count);
  await inSlices(count, breathe, async (from, to) => {
    const [{ columns }] = await database.read<{ columns: string }>(SELECT, sessionId, from, to);
    const [index, tMs, nm, angleDeg, trigger] = JSON.parse(columns) as number[][];
    for (let at = 0; at < index.length; at++)
      series.addRow(index[at], tMs[at], nm[at] / 1e6, angleDeg[at], trigger[at]);
    series.updatePyramid();
  });
  return series;
}
