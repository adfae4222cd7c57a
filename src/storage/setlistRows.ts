import type { SqlDatabase } from '../services/SqlDatabase';
import type { Setlist } from '../song/setlist';
import { encodeJson } from './sql';

/** An SQL expression for the current row of `setlists` as a `Setlist` in JSON. */
const SETLIST_JSON = `json_object(
  'id', setlists.id, 'name', setlists.name, 'createdAt', setlists.created_at, 'updatedAt', setlists.updated_at,
  'entries', json((
    SELECT json_group_array(
      json_object('id', id, 'songId', song_id, 'transposeSteps', transpose_steps, 'capo', capo) ORDER BY "order"
    )
    FROM setlist_entries WHERE setlist_id = setlists.id
  ))
)`;

const UPSERT_SETLISTS = `
  INSERT INTO setlists (id, name, created_at, updated_at)
  SELECT value ->> 'id', value ->> 'name', value ->> 'createdAt', value ->> 'updatedAt' FROM json_each(?) WHERE true
  ON CONFLICT (id) DO UPDATE SET name = excluded.name, created_at = excluded.created_at, updated_at = excluded.updated_at`;

const INSERT_ENTRIES = `
  INSERT INTO setlist_entries (setlist_id, id, song_id, "order", transpose_steps, capo)
  SELECT setlist.value ->> 'id', entry.value ->> 'id', entry.value ->> 'songId', entry.key,
    entry.value ->> 'transposeSteps', entry.value ->> 'capo'
  FROM json_each(?) AS setlist, json_each(setlist.value, '$.entries') AS entry`;

/** Inserts or overwrites `setlists` with their entries. */
export async function writeSetlists(database: SqlDatabase, setlists: Setlist[]): Promise<void> {
  const json = encodeJson(setlists);
  await database.run(`DELETE FROM setlist_entries WHERE setlist_id IN (SELECT value ->> 'id' FROM json_each(?))`, [
    json,
  ]);
  await database.run(UPSERT_SETLISTS, [json]);
  await database.run(INSERT_ENTRIES, [json]);
}

export async function readSetlist(database: SqlDatabase, id: string): Promise<Setlist | null> {
  const [row] = await database.query<{ json: string }>(`SELECT ${SETLIST_JSON} AS json FROM setlists WHERE id = ?`, [
    id,
  ]);
  return row ? (JSON.parse(row.json) as Setlist) : null;
}

export async function requireSetlist(database: SqlDatabase, id: string): Promise<Setlist> {
  const setlist = await readSetlist(database, id);
  if (!setlist) throw new Error(`id must identify a setlist, got "${id}"`);
  return setlist;
}

export async function readAllSetlists(database: SqlDatabase): Promise<Setlist[]> {
  const rows = await database.query<{ json: string }>(`SELECT ${SETLIST_JSON} AS json FROM setlists ORDER BY rowid`);
  return rows.map((row) => JSON.parse(row.json) as Setlist);
}
