import { SONG_SEPARATOR } from '../../export/plainText';
import type { ImportedSong } from '../importResult';
import { importRows } from '../lines/importRows';
import { createRows } from './createRows';

/** The separator of an exported set, before a title, an optional artist and a key. */
const SONG_SEPARATOR_PATTERN = new RegExp(String.raw`\n\n${SONG_SEPARATOR}\n\n(?=(?:.+\n){1,2}Key: )`);
/** The header tags of OnSong for which a song has no field. */
const UNUSED_TAG_PATTERN =
  /^(?:album|book|ccli|duration|flow|keywords|midi(?:-index)?|number|original key|pitch|presets?|restrictions|scripture|topics?|transposed ?key|year) *:/i;

/** OnSong forces a chord row with a leading period or backtick, which takes a column. */
const CHORD_ROW_PREFIX_PATTERN = /^[.`](?= *[A-H])/;
const CODE_FENCE_PATTERN = /^```\w*\s*$/;

function listRowTexts(songText: string): string[] {
  const texts = songText.trimEnd().split('\n');
  const startIndex = texts.findIndex((text) => text.trim() !== '');
  const headerEndIndex = texts.findIndex((text, index) => index > startIndex && text.trim() === '');
  return texts
    .filter(
      (text, index) => !CODE_FENCE_PATTERN.test(text) && !(index < headerEndIndex && UNUSED_TAG_PATTERN.test(text)),
    )
    .map((text) => text.replace(CHORD_ROW_PREFIX_PATTERN, ' ').trimEnd());
}

/** Parses a plain-text or OnSong chart, with chords over the lyrics or in brackets. A song may have no lines. */
export function parsePlainText(text: string, sourceFileName: string): ImportedSong[] {
  return text
    .split(SONG_SEPARATOR_PATTERN)
    .map((songText) => importRows(createRows(listRowTexts(songText)), sourceFileName));
}
