// Usage: restoreUntilKilled.ts DATABASE_PATH FATAL_SQL
// Replaces the library with 100 songs. The process is killed at the first statement with FATAL_SQL, or after the commit.
import { openNodeDatabase } from '../../dev/node/openNodeDatabase';
import { restoreBackup } from '../../src/storage/backup/restoreBackup';
import { addNumberedSongs, backUpStore, interceptWrites, openTestStore } from './testStore';

async function restoreUntilKilled(databasePath, fatalSql) {
  const sourceStore = await openTestStore();
  await addNumberedSongs(sourceStore, 100);
  const backup = await backUpStore(sourceStore);

  const database = await openNodeDatabase(databasePath);
  // A small cache makes SQLite write uncommitted pages to the log, as a large restore does.
  await database.execute('PRAGMA cache_size = 1');
  const killProcess = () => process.kill(process.pid, 'SIGKILL');
  const store = await openTestStore(interceptWrites(database, (sql) => sql.includes(fatalSql) && killProcess()));
  await restoreBackup(store, backup, 'replace');
  killProcess();
}

restoreUntilKilled(process.argv[2], process.argv[3]);
