import { backupDatabaseAsync, deserializeDatabaseAsync } from 'expo-sqlite';
import { openDatabase } from '../src/services/native/database';

/** Replaces the browser's database with the SQLite `file` and reloads the app. */
export async function importDatabase(file: File) {
  const sourceDatabase = await deserializeDatabaseAsync(new Uint8Array(await file.arrayBuffer()));
  await backupDatabaseAsync({ sourceDatabase, destDatabase: await openDatabase() });
  location.reload();
}
