import type { SqlDatabase } from '../services/SqlDatabase';
import { runInTransaction } from './sql';

const CREATE_LIBRARY = `
  CREATE TABLE songs (
    id TEXT NOT NULL PRIMARY KEY,
    title TEXT NOT NULL CHECK (title <> ''),
    artist TEXT NOT NULL,
    original_key TEXT NOT NULL,
    original_capo INTEGER NOT NULL CHECK (original_capo BETWEEN 0 AND 11),
    tempo REAL,
    time_signature TEXT NOT NULL,
    copyright TEXT NOT NULL,
    notation TEXT NOT NULL,
    source_file_name TEXT NOT NULL,
    transpose_steps INTEGER NOT NULL,
    chord_format TEXT NOT NULL,
    font_size INTEGER NOT NULL,
    created_at INTEGER NOT NULL,
    updated_at INTEGER NOT NULL
  );
  CREATE INDEX songs_by_updated_at ON songs (updated_at);

  CREATE TABLE lines (
    song_id TEXT NOT NULL REFERENCES songs (id) ON DELETE CASCADE,
    "order" INTEGER NOT NULL,
    type TEXT NOT NULL,
    text TEXT NOT NULL,
    chords TEXT NOT NULL,
    id TEXT GENERATED ALWAYS AS (song_id || ':' || "order") VIRTUAL,
    PRIMARY KEY (song_id, "order")
  ) WITHOUT ROWID;

  CREATE TABLE settings (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    default_chord_format TEXT NOT NULL,
    accidentals TEXT NOT NULL,
    default_font_size INTEGER NOT NULL,
    theme TEXT NOT NULL
  );
  INSERT INTO settings VALUES (1, 'original', 'auto', 18, 'system');

  CREATE TABLE search_documents (
    id INTEGER PRIMARY KEY,
    song_id TEXT NOT NULL UNIQUE REFERENCES songs (id) ON DELETE CASCADE,
    title TEXT NOT NULL,
    artist TEXT NOT NULL,
    lyrics TEXT NOT NULL
  );
  CREATE INDEX search_documents_by_title ON search_documents (title);
  CREATE VIRTUAL TABLE heading_index USING fts5 (
    title, artist,
    content = '', contentless_delete = 1, tokenize = 'trigram case_sensitive 1'
  );
  CREATE VIRTUAL TABLE full_text_index USING fts5 (
    title, artist, lyrics,
    content = '', contentless_delete = 1, tokenize = 'trigram case_sensitive 1'
  );
  -- Merging more segments at a time rewrites the index less often during a large restore.
  INSERT INTO full_text_index (full_text_index, rank) VALUES ('automerge', 12);
  CREATE TRIGGER index_search_document AFTER INSERT ON search_documents BEGIN
    INSERT INTO heading_index (rowid, title, artist) VALUES (new.id, new.title, new.artist);
    INSERT INTO full_text_index (rowid, title, artist, lyrics) VALUES (new.id, new.title, new.artist, new.lyrics);
  END;
  CREATE TRIGGER unindex_search_document AFTER DELETE ON search_documents BEGIN
    DELETE FROM heading_index WHERE rowid = old.id;
    DELETE FROM full_text_index WHERE rowid = old.id;
  END;`;

const ADD_SETLISTS_AND_DISPLAY = `
  ALTER TABLE songs ADD COLUMN capo INTEGER NOT NULL DEFAULT 0 CHECK (capo BETWEEN 0 AND 11);
  UPDATE songs SET capo = original_capo;
  ALTER TABLE songs ADD COLUMN scroll_speed REAL;
  ALTER TABLE settings ADD COLUMN instrument TEXT NOT NULL DEFAULT 'guitar';
  ALTER TABLE settings ADD COLUMN is_lyrics_only INTEGER NOT NULL DEFAULT 0;

  CREATE TABLE setlists (
    id TEXT NOT NULL PRIMARY KEY,
    name TEXT NOT NULL,
    created_at INTEGER NOT NULL,
    updated_at INTEGER NOT NULL
  );
  CREATE TABLE setlist_entries (
    setlist_id TEXT NOT NULL REFERENCES setlists (id) ON DELETE CASCADE,
    id TEXT NOT NULL,
    song_id TEXT NOT NULL REFERENCES songs (id) ON DELETE CASCADE,
    "order" INTEGER NOT NULL,
    transpose_steps INTEGER NOT NULL,
    capo INTEGER NOT NULL CHECK (capo BETWEEN 0 AND 11),
    PRIMARY KEY (setlist_id, id)
  );
  CREATE INDEX setlist_entries_by_song ON setlist_entries (song_id);`;

const ADD_BACKUP_STATE = `
  CREATE TABLE backup_state (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    last_backup_at INTEGER
  );
  INSERT INTO backup_state VALUES (1, NULL);

  CREATE TABLE snapshots (
    id INTEGER PRIMARY KEY,
    operation TEXT NOT NULL,
    created_at INTEGER NOT NULL,
    settings TEXT NOT NULL,
    setlists TEXT NOT NULL
  );
  CREATE TABLE snapshot_songs (
    id INTEGER PRIMARY KEY,
    snapshot_id INTEGER NOT NULL REFERENCES snapshots (id) ON DELETE CASCADE,
    song TEXT NOT NULL
  );
  CREATE INDEX snapshot_songs_by_snapshot ON snapshot_songs (snapshot_id);`;

/** The migration at index N leads from `user_version` N to N + 1. A released migration is never edited. */
const MIGRATIONS = [CREATE_LIBRARY, ADD_SETLISTS_AND_DISPLAY, ADD_BACKUP_STATE];
export const SCHEMA_VERSION = MIGRATIONS.length;

/** Applies the migrations after `version` in one transaction. */
export async function migrateDatabase(database: SqlDatabase, version: number): Promise<void> {
  if (version === SCHEMA_VERSION) return;
  await runInTransaction(database, async () => {
    for (const migration of MIGRATIONS.slice(version)) await database.execute(migration);
    await database.execute(`PRAGMA user_version = ${SCHEMA_VERSION}`);
  });
}
