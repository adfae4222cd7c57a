import { hasDirective } from '../chordpro/directive';
import { parseChordPro } from '../chordpro/parseChordPro';
import { MAX_TEXT_BYTE_COUNT, type ImportResult } from '../importResult';
import { normalizeText } from './normalizeText';
import { parsePlainText } from './parsePlainText';

/** No chart has a longer line; minified or encoded data has. The limit also bounds the work for one line. */
const MAX_LINE_LENGTH = 5000;
/** Binary data, or a document that is valid UTF-8 but in another format: RTF, HTML, XML, JSON or PDF. */
const OTHER_FORMAT_PATTERN = /\0|^\s*(?:\{\\rtf|<(?:!doctype|html|\?xml)|\{\s*"|%PDF-)/i;

/** Imports pasted or decoded text. Its content tells whether it is ChordPro, OnSong or chords over lyrics. */
export function importText(text: string, sourceFileName: string): ImportResult {
  if (text.length > MAX_TEXT_BYTE_COUNT) return { ok: false, failure: 'textTooLarge' };
  const normalizedText = normalizeText(text);
  const hasLongLine = normalizedText.split('\n').some((line) => line.length > MAX_LINE_LENGTH);
  if (hasLongLine || OTHER_FORMAT_PATTERN.test(text)) return { ok: false, failure: 'notText' };
  const parseSongs = hasDirective(normalizedText) ? parseChordPro : parsePlainText;
  const songs = parseSongs(normalizedText, sourceFileName).filter(({ content }) => content.lines.length > 0);
  return songs.length > 0 ? { ok: true, songs, unreadablePageNumbers: [] } : { ok: false, failure: 'emptyText' };
}

/** Imports a UTF-8 file. Any other encoding fails with `notText`, since a guess would silently change letters. */
export function importTextFile(bytes: Uint8Array, sourceFileName: string): ImportResult {
  if (bytes.length > MAX_TEXT_BYTE_COUNT) return { ok: false, failure: 'textTooLarge' };
  let text: string;
  try {
    text = new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    return { ok: false, failure: 'notText' };
  }
  return importText(text, sourceFileName);
}
