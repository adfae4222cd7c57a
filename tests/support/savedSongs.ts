import { SONG_JSON } from '../../src/storage/songRows';
import { formatInlineLine } from './inlineLines';

/** Reads the songs of a rendered app from its database, with each line as formatInlineLine writes it. */
export async function readSavedSongs(app) {
  const rows = await app.queryDatabase(`SELECT ${SONG_JSON} AS json FROM songs`);
  return rows.map(({ json }) => JSON.parse(json)).map((song) => ({ ...song, lines: song.lines.map(formatInlineLine) }));
}

/** Makes every save of a song fail halfway, as on a full disk, until the returned function is called. */
export async function blockSongWrites(app) {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  await app.queryDatabase(
    "CREATE TRIGGER full_disk BEFORE INSERT ON lines BEGIN SELECT RAISE(ABORT, 'disk full'); END",
  );
  return () => app.queryDatabase('DROP TRIGGER full_disk');
}
