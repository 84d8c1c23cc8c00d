import { Database } from 'node-sqlite3-wasm';

/** Real SQLite behind the async API of expo-sqlite, with fault injection. */
export class TestSqlite {
  /** Receives the SQL. Returns 'before' or 'after' to reject the call before or after it executes, or null. */
  getFault = () => null;

  constructor(database = new Database()) {
    this.database = database;
    // The default in expo-sqlite is OFF; in node-sqlite3-wasm it is ON.
    database.exec('PRAGMA foreign_keys = OFF');
  }

  execAsync = (sql) => this.executeCall(sql, () => this.database.exec(sql));
  runAsync = (sql, params) => this.executeCall(sql, () => this.database.run(sql, params));
  getAllAsync = (sql, params) => this.executeCall(sql, () => this.database.all(sql, params));

  /** Disables this connection, rolls back its open transaction, and returns a new connection. */
  simulateCrash() {
    this.getFault = () => 'before';
    if (this.database.inTransaction) this.database.exec('ROLLBACK');
    return new TestSqlite(this.database);
  }

  async executeCall(sql, operation) {
    await Promise.resolve();
    const fault = this.getFault(sql);
    const result = fault === 'before' ? null : operation();
    if (fault) throw new Error('database or disk is full');
    return result;
  }
}
