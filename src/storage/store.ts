import type { Services } from '../services/Services';
import type { SqlDatabase } from '../services/SqlDatabase';
import { migrateDatabase, SCHEMA_VERSION } from './migrations';
import { queryOne, runInTransaction } from './sql';

type Operation<Result> = (database: SqlDatabase) => Promise<Result>;

/**
 * The app's one database connection. Operations run one at a time in call order, so no read sees half a transaction.
 * An operation must not wait for another call to `read` or `write`: that call is queued behind it.
 */
export interface Store {
  read<Result>(operation: Operation<Result>): Promise<Result>;
  /** Runs `operation` in a transaction, which is rolled back if it rejects. */
  write<Result>(operation: Operation<Result>): Promise<Result>;
  generateId(): string;
  /** Closes the connection after the queued operations. */
  close(): Promise<void>;
}

export type OpenStoreFailure = { reason: 'newerVersion' } | { reason: 'cannotOpen'; error: unknown };
export type OpenStoreResult = { ok: true; store: Store } | { ok: false; failure: OpenStoreFailure };

function createStore(database: SqlDatabase, generateId: () => string): Store {
  let queueTail: Promise<unknown> = Promise.resolve();

  function enqueueOperation<Result>(operation: Operation<Result>): Promise<Result> {
    const result = queueTail.then(() => operation(database));
    // The caller receives the rejection through `result`; the queue only waits for it to settle.
    queueTail = result.catch(() => undefined);
    return result;
  }

  return {
    read: enqueueOperation,
    write: (operation) => enqueueOperation(() => runInTransaction(database, () => operation(database))),
    generateId,
    close: () => enqueueOperation(() => database.close()),
  };
}

/** Returns false, having changed nothing, if the database has a schema newer than `SCHEMA_VERSION`. */
async function prepareDatabase(database: SqlDatabase): Promise<boolean> {
  const { user_version: version } = await queryOne<{ user_version: number }>(database, 'PRAGMA user_version');
  if (version > SCHEMA_VERSION) return false;
  await database.execute('PRAGMA journal_mode = WAL; PRAGMA foreign_keys = ON;');
  await migrateDatabase(database, version);
  return true;
}

/** Opens and migrates the database. On a failure its contents stay as they were. */
export async function openStore(services: Pick<Services, 'openDatabase' | 'generateId'>): Promise<OpenStoreResult> {
  try {
    const database = await services.openDatabase();
    let isReady = false;
    try {
      isReady = await prepareDatabase(database);
    } finally {
      if (!isReady) await database.close();
    }
    if (!isReady) return { ok: false, failure: { reason: 'newerVersion' } };
    return { ok: true, store: createStore(database, () => services.generateId()) };
  } catch (error) {
    return { ok: false, failure: { reason: 'cannotOpen', error } };
  }
}
