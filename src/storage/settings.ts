import type { SqlDatabase } from '../services/SqlDatabase';
import type { Settings } from '../song/settings';
import { queryOne } from './sql';
import type { Store } from './store';

export async function readSettings(database: SqlDatabase): Promise<Settings> {
  const row = await queryOne<Omit<Settings, 'isLyricsOnly'> & { isLyricsOnly: number }>(
    database,
    `SELECT default_chord_format AS defaultChordFormat, accidentals, default_font_size AS defaultFontSize, theme,
       instrument, is_lyrics_only AS isLyricsOnly
     FROM settings`,
  );
  return { ...row, isLyricsOnly: row.isLyricsOnly === 1 };
}

export function writeSettings(database: SqlDatabase, settings: Settings): Promise<void> {
  const { defaultChordFormat, accidentals, defaultFontSize, theme, instrument, isLyricsOnly } = settings;
  return database.run(
    `UPDATE settings
     SET default_chord_format = ?, accidentals = ?, default_font_size = ?, theme = ?, instrument = ?, is_lyrics_only = ?`,
    [defaultChordFormat, accidentals, defaultFontSize, theme, instrument, Number(isLyricsOnly)],
  );
}

export function getSettings(store: Store): Promise<Settings> {
  return store.read(readSettings);
}

export function updateSettings(store: Store, changes: Partial<Settings>): Promise<void> {
  return store.write(async (database) => writeSettings(database, { ...(await readSettings(database)), ...changes }));
}
