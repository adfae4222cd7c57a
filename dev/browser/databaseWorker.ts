// Runs SQLite on the browser's private file system, whose synchronous access exists only in a worker.
import initializeSqlite, { type Database } from '@sqlite.org/sqlite-wasm';
import type { DatabaseCommand, DatabaseResponse } from './databaseProtocol';

const DATABASE_PATH = '/library.db';
let database: Database | undefined;

/** File handles are exclusive, so this waits until the worker of the previous page load has ended. */
function acquireLockUntilExit(): Promise<void> {
  return new Promise((resolve) => void navigator.locks.request(DATABASE_PATH, () => new Promise(() => resolve())));
}

async function openDatabase(seedUrl?: string): Promise<Database> {
  const [sqlite] = await Promise.all([initializeSqlite(), acquireLockUntilExit()]);
  const pool = await sqlite.installOpfsSAHPoolVfs({});
  if (seedUrl && !pool.getFileNames().includes(DATABASE_PATH)) {
    await pool.importDb(DATABASE_PATH, await (await fetch(seedUrl)).arrayBuffer());
  }
  return new pool.OpfsSAHPoolDb(DATABASE_PATH);
}

async function runCommand(command: DatabaseCommand): Promise<unknown[]> {
  if (command.type === 'open') {
    database = await openDatabase(command.seedUrl);
    return [];
  }
  if (!database) throw new Error(`The database is not open for sql "${command.sql}"`);
  const bind = command.parameters?.length ? command.parameters : undefined;
  return database.exec(command.sql, { bind, rowMode: 'object', returnValue: 'resultRows' });
}

onmessage = ({ data, ports: [replyPort] }: MessageEvent<DatabaseCommand>) => {
  const reply = (response: DatabaseResponse) => replyPort?.postMessage(response);
  runCommand(data).then(
    (rows) => reply({ rows }),
    (error: Error) => reply({ errorMessage: error.message }),
  );
};
