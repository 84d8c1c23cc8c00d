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

const TRIGGER_CASES = TRIGGERS.map((name, code) => `WHEN '${name}' THEN ${code}`).join(' ');
const SELECT = `
  SELECT
    json_group_array("index") AS indexes,
    json_group_array(t_ms) AS timesMs,
    json_group_array(CAST(round(value * 1e6) AS INTEGER)) AS valuesNm,
    json_group_array(coalesce(angle_deg, ${NO_ANGLE})) AS anglesDeg,
    json_group_array(CASE "trigger" ${TRIGGER_CASES} END) AS triggerCodes
  FROM (SELECT * FROM samples WHERE session_id = ? AND "index" >= ? AND "index" < ? ORDER BY "index")`;

export async function writeTail(sql: SqlConnection, sessionId: string, { from, samples }: SampleTail) {
  await sql.runAsync('DELETE FROM samples WHERE session_id = ? AND "index" >= ?', [sessionId, from]);
  const rows = samples.map(({ index, tMs, value, angleDeg, trigger }) => [index, tMs, toNm(value), angleDeg, trigger]);
  await sql.runAsync(INSERT, [sessionId, JSON.stringify(rows)]);
}

/** `batch` is a result row of `SELECT`, with one JSON array per column. */
function appendBatch(series: Series, batch: Record<string, string>) {
  const indexes: number[] = JSON.parse(batch.indexes);
  const timesMs: number[] = JSON.parse(batch.timesMs);
  const valuesNm: number[] = JSON.parse(batch.valuesNm);
  const anglesDeg: number[] = JSON.parse(batch.anglesDeg);
  const triggerCodes: number[] = JSON.parse(batch.triggerCodes);
  for (let row = 0; row < indexes.length; row++) {
    series.addRow(indexes[row], timesMs[row], valuesNm[row] / 1e6, anglesDeg[row], triggerCodes[row]);
  }
}

export async function loadSeries(database: Database, sessionId: string, breathe: Breather): Promise<Series> {
  const [{ count }] = await database.read<{ count: number }>(
    'SELECT coalesce(max("index") + 1, 0) AS count FROM samples WHERE session_id = ?',
    sessionId,
  );
  const series = new Series(count);
  await inSlices(count, breathe, async (from, to) => {
    const [batch] = await database.read<Record<string, string>>(SELECT, sessionId, from, to);
    appendBatch(series, batch);
    series.updatePyramid();
  });
  return series;
}
