import type { SqlDatabase, SqlValue } from '../services/SqlDatabase';

/** Matches an escaped backslash too, so that the text `\\u0000` is not taken for an escape. */
const UNSTORABLE_ESCAPE_PATTERN = /\\(?:\\|u0000|ud[89a-f][0-9a-f]{2})/g;
/** SQLite rolls back by itself after some errors, such as a full disk, and then refuses ROLLBACK with this message. */
const ALREADY_ROLLED_BACK_MESSAGE = 'no transaction is active';

/**
 * Encodes `value` as one SQL parameter, so that many rows cross the native bridge in one call.
 * NUL and unpaired surrogates become U+FFFD, since drivers truncate or garble text at them. U+FEFF becomes the
 * equivalent U+2060, since decoders drop it as a byte order mark. Lengths stay, and so do chord positions.
 */
export function encodeJson(value: unknown): string {
  return JSON.stringify(value)
    .replace(UNSTORABLE_ESCAPE_PATTERN, (escape) => (escape === '\\\\' ? escape : '\ufffd'))
    .replaceAll('\ufeff', '\u2060');
}

/** Runs a query that always has a row. */
export async function queryOne<Row>(database: SqlDatabase, sql: string, parameters: SqlValue[] = []): Promise<Row> {
  const [row] = await database.query<Row>(sql, parameters);
  if (!row) throw new Error(`Expected a row for parameters ${JSON.stringify(parameters)} from: ${sql}`);
  return row;
}

async function rollBackTransaction(database: SqlDatabase): Promise<void> {
  try {
    await database.execute('ROLLBACK');
  } catch (error) {
    if (!String(error).includes(ALREADY_ROLLED_BACK_MESSAGE)) throw error;
  }
}

export async function runInTransaction<Result>(
  database: SqlDatabase,
  operation: () => Promise<Result>,
): Promise<Result> {
  await database.execute('BEGIN IMMEDIATE');
  try {
    const result = await operation();
    await database.execute('COMMIT');
    return result;
  } catch (error) {
    await rollBackTransaction(database);
    throw error;
  }
}
