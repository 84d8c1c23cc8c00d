import { openDatabaseAsync } from 'expo-sqlite';
import type { SqlConnection } from '../storage/Database';

export const openDatabase = (): Promise<SqlConnection> => openDatabaseAsync('runtrue.db');
