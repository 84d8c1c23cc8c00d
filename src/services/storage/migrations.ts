import type { Database } from './Database';

/** Entry n takes the database from version n to n + 1. A released entry is never edited: add another. */
export const MIGRATIONS = [
  `
CREATE TABLE sessions (
  id TEXT PRIMARY KEY,
  name TEXT NOT NULL,
  machine_id TEXT NOT NULL,
  operator TEXT NOT NULL,
  company TEXT NOT NULL,
  point TEXT NOT NULL,
  stage TEXT,
  mode TEXT NOT NULL,
  rate_hz INTEGER NOT NULL,
  unit TEXT NOT NULL,
  decimals INTEGER NOT NULL,
  threshold_tir REAL NOT NULL,
  auto_stop_turn INTEGER NOT NULL,
  steps INTEGER,
  size_limits TEXT,
  sheet TEXT,
  source TEXT NOT NULL,
  device_id TEXT NOT NULL,
  device_name TEXT NOT NULL,
  gauge_unit TEXT,
  channel TEXT,
  datum TEXT NOT NULL,
  exclusions TEXT NOT NULL,
  state TEXT NOT NULL,
  started_at TEXT NOT NULL,
  ended_at TEXT,
  end_reason TEXT,
  duration_ms INTEGER NOT NULL,
  max_step_deg INTEGER NOT NULL,
  missed_ms INTEGER NOT NULL,
  sample_count INTEGER NOT NULL,
  included_count INTEGER NOT NULL,
  max REAL,
  min REAL,
  avg REAL,
  tir REAL,
  angle_start_deg INTEGER,
  covered_deg INTEGER,
  eccentricity REAL,
  high_spot_deg INTEGER,
  machine_key TEXT NOT NULL,
  search_text TEXT NOT NULL
);
CREATE INDEX sessions_listed ON sessions (started_at, search_text) WHERE state = 'complete' OR sheet IS NOT NULL;
CREATE INDEX sessions_unfinished ON sessions (id) WHERE state <> 'complete';
CREATE INDEX sessions_by_machine ON sessions (machine_key, started_at);

CREATE TABLE samples (
  id INTEGER PRIMARY KEY,
  session_id TEXT NOT NULL REFERENCES sessions ON DELETE CASCADE,
  "index" INTEGER NOT NULL,
  t_ms INTEGER NOT NULL,
  value REAL NOT NULL,
  angle_deg INTEGER,
  "trigger" TEXT NOT NULL,
  UNIQUE (session_id, "index")
);

CREATE TABLE reports (
  id TEXT PRIMARY KEY,
  session_id TEXT NOT NULL REFERENCES sessions ON DELETE CASCADE,
  created_at TEXT NOT NULL,
  pdf_path TEXT NOT NULL,
  photo_path TEXT,
  logo_path TEXT,
  signature_path TEXT,
  notes TEXT NOT NULL,
  signed_by TEXT NOT NULL,
  include_line INTEGER NOT NULL,
  include_polar INTEGER NOT NULL,
  include_tir INTEGER NOT NULL,
  include_location INTEGER NOT NULL,
  lat REAL,
  lon REAL,
  accuracy_m REAL,
  gauge_serial TEXT NOT NULL,
  gauge_calibrated_on TEXT NOT NULL
);

CREATE TABLE report_sessions (
  session_id TEXT NOT NULL REFERENCES sessions ON DELETE CASCADE,
  report_id TEXT NOT NULL REFERENCES reports ON DELETE CASCADE,
  PRIMARY KEY (session_id, report_id)
);
CREATE INDEX report_sessions_by_report ON report_sessions (report_id);

CREATE TABLE devices (
  id TEXT PRIMARY KEY,
  name TEXT NOT NULL,
  transport TEXT NOT NULL,
  host TEXT,
  port INTEGER,
  last_connected_at TEXT NOT NULL
);

CREATE TABLE gauge_records (
  device_id TEXT NOT NULL,
  channel TEXT NOT NULL,
  gauge_serial TEXT NOT NULL,
  gauge_calibrated_on TEXT NOT NULL,
  PRIMARY KEY (device_id, channel)
);

CREATE TABLE settings (
  id INTEGER PRIMARY KEY CHECK (id = 1),
  unit TEXT NOT NULL,
  decimals INTEGER NOT NULL,
  default_rate_hz INTEGER NOT NULL,
  default_threshold_mm REAL NOT NULL,
  logo_path TEXT,
  company TEXT NOT NULL,
  polar_interval_deg INTEGER NOT NULL,
  location_in_reports INTEGER NOT NULL,
  last_operator TEXT NOT NULL
);`,
];

export const migrate = (database: Database, migrations = MIGRATIONS) =>
  database.write(async (sql) => {
    const [{ user_version: version }] = await sql.getAllAsync<{ user_version: number }>('PRAGMA user_version', []);
    if (version > migrations.length) throw new Error('These sessions were saved by a newer Runtrue. Update the app.');
    for (const migration of migrations.slice(version)) await sql.execAsync(migration);
    if (version < migrations.length) await sql.execAsync(`PRAGMA user_version = ${migrations.length}`);
  });
