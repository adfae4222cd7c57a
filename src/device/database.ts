import { openDatabaseAsync } from 'expo-sqlite';
import type { SqlDatabase } from '../services/SqlDatabase';

/** Changing this name would hide every existing library. */
const DATABASE_FILE_NAME = 'library.db';
const BUSY_TIMEOUT_MS = 5000;

export async function openDatabase(): Promise<SqlDatabase> {
  // By default expo-sqlite reuses a cached connection, with any transaction that an earlier failure left open.
  const database = await openDatabaseAsync(DATABASE_FILE_NAME, { useNewConnection: true });
  // A connection that is still closing, as after Android recreated the activity, holds its lock for a moment.
  await database.execAsync(`PRAGMA busy_timeout = ${BUSY_TIMEOUT_MS}`);
  return {
    execute: (sql) => database.execAsync(sql),
    async run(sql, parameters = []) {
      await database.runAsync(sql, parameters);
    },
    query: (sql, parameters = []) => database.getAllAsync(sql, parameters),
    close: () => database.closeAsync(),
  };
}
