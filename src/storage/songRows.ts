import type { SqlDatabase } from '../services/SqlDatabase';
import type { Line } from '../song/line';
import type { Song } from '../song/song';
import { foldText } from './foldText';
import { encodeJson } from './sql';

const COLUMN_BY_FIELD: Record<Exclude<keyof Song, 'lines'>, string> = {
  id: 'id',
  title: 'title',
  artist: 'artist',
  originalKey: 'original_key',
  originalCapo: 'original_capo',
  tempo: 'tempo',
  timeSignature: 'time_signature',
  copyright: 'copyright',
  notation: 'notation',
  sourceFileName: 'source_file_name',
  transposeSteps: 'transpose_steps',
  capo: 'capo',
  chordFormat: 'chord_format',
  fontSize: 'font_size',
  scrollSpeed: 'scroll_speed',
  createdAt: 'created_at',
  updatedAt: 'updated_at',
};
const FIELDS = Object.keys(COLUMN_BY_FIELD) as (keyof typeof COLUMN_BY_FIELD)[];
const COLUMNS = Object.values(COLUMN_BY_FIELD);

/** Selects a `SongSummary` from `songs`. */
export const SONG_SUMMARY_COLUMNS = `songs.id, songs.title, songs.artist, songs.original_key AS originalKey,
  songs.transpose_steps AS transposeSteps, songs.capo, songs.notation, songs.updated_at AS updatedAt`;

/** An SQL expression for the current row of `songs` as a `Song` in JSON: one value crosses the bridge, not a row a line. */
export const SONG_JSON = `json_object(
  ${FIELDS.map((field) => `'${field}', songs.${COLUMN_BY_FIELD[field]}`).join(', ')},
  'lines', json((
    SELECT json_group_array(json_object('type', type, 'text', text, 'chords', json(chords)) ORDER BY "order")
    FROM lines WHERE song_id = songs.id
  ))
)`;

// An upsert, since REPLACE would delete the row and cascade to its setlist entries.
const UPSERT_SONGS = `
  INSERT INTO songs (${COLUMNS.join(', ')})
  SELECT ${FIELDS.map((field) => `value ->> '${field}'`).join(', ')} FROM json_each(?) WHERE true
  ON CONFLICT (id) DO UPDATE SET ${COLUMNS.filter((column) => column !== 'id')
    .map((column) => `${column} = excluded.${column}`)
    .join(', ')}`;

const INSERT_LINES = `
  INSERT INTO lines (song_id, "order", type, text, chords)
  SELECT song.key, line.key, line.value ->> 'type', line.value ->> 'text', line.value -> 'chords'
  FROM json_each(?) AS song, json_each(song.value) AS line`;

const INSERT_SEARCH_DOCUMENTS = `
  INSERT INTO search_documents (song_id, title, artist, lyrics)
  SELECT value ->> 'songId', value ->> 'title', value ->> 'artist', value ->> 'lyrics' FROM json_each(?)`;

function foldLyric({ type, text }: Line): string {
  return type === 'lyric' || type === 'chordlyric' ? foldText(text) : '';
}

/** `lyrics` has one row for every line, so that a row's index is the line's `order`. */
function createSearchDocument({ id, title, artist, lines }: Song) {
  return { songId: id, title: foldText(title), artist: foldText(artist), lyrics: lines.map(foldLyric).join('\n') };
}

/** Inserts or overwrites `songs`, with their lines and search documents, in five statements. */
export async function writeSongs(database: SqlDatabase, songs: Song[]): Promise<void> {
  const songIds = encodeJson(songs.map((song) => song.id));
  await database.run('DELETE FROM lines WHERE song_id IN (SELECT value FROM json_each(?))', [songIds]);
  await database.run('DELETE FROM search_documents WHERE song_id IN (SELECT value FROM json_each(?))', [songIds]);
  await database.run(UPSERT_SONGS, [encodeJson(songs.map((song) => ({ ...song, lines: undefined })))]);
  await database.run(INSERT_LINES, [encodeJson(Object.fromEntries(songs.map((song) => [song.id, song.lines])))]);
  await database.run(INSERT_SEARCH_DOCUMENTS, [encodeJson(songs.map(createSearchDocument))]);
}

export async function readSong(database: SqlDatabase, id: string): Promise<Song | null> {
  const [row] = await database.query<{ json: string }>(`SELECT ${SONG_JSON} AS json FROM songs WHERE id = ?`, [id]);
  return row ? (JSON.parse(row.json) as Song) : null;
}

/** Overwrites the given columns of one song. Its lines and search document stay. */
export async function writeSongFields(
  database: SqlDatabase,
  id: string,
  values: Partial<Omit<Song, 'id' | 'title' | 'artist' | 'lines'>>,
): Promise<void> {
  const assignments = FIELDS.filter((field) => field in values).map(
    (field) => `${COLUMN_BY_FIELD[field]} = ?1 ->> '${field}'`,
  );
  await database.run(`UPDATE songs SET ${assignments.join(', ')} WHERE id = ?2`, [encodeJson(values), id]);
}
