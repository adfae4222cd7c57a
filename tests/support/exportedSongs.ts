import { createSongContent } from '../../src/song/song';
import { parseSheet } from './seedLibrary';

/** Creates a song to export from SongContent fields and a `sheet`. It is displayed as written unless `options` differ. */
export function createExportedSong({ id: _id, sheet, ...fields }, options = {}) {
  const content = createSongContent({ lines: sheet ? parseSheet(sheet) : [], ...fields });
  const { originalKey, notation } = content;
  const asWritten = { originalKey, notation, transposeSteps: 0, chordFormat: 'original', accidentals: 'auto' };
  return { content, options: { ...asWritten, ...options } };
}
