import { SONG_SEPARATOR } from '../../export/plainText';
import { parseChordPro } from '../chordpro/parseChordPro';
import type { ImportedSong } from '../importResult';
import { importRows } from '../lines/importRows';
import { parseSectionLabel } from '../lines/sectionLabel';
import { countWhere } from '../lines/statistics';
import { createRows } from './createRows';

/** The separator of an exported set, before a title, an optional artist and a key. */
const SONG_SEPARATOR_PATTERN = new RegExp(String.raw`\n\n${SONG_SEPARATOR}\n\n(?=(?:.+\n){1,2}Key: )`);
/** The header tags of OnSong for which a song has no field. */
const UNUSED_TAG_PATTERN =
  /^(?:album|book|ccli|duration|flow|keywords|midi(?:-index)?|number|original key|pitch|presets?|restrictions|scripture|topics?|transposed ?key|year) *:/i;
/** OnSong forces a chord row with a leading period or backtick, which takes a column. */
const CHORD_ROW_PREFIX_PATTERN = /^[.`](?= *[A-H])/;
const CODE_FENCE_PATTERN = /^```\w*\s*$/;
const MARKDOWN_HEADING_PATTERN = /^#{1,3} +/;
/** A short bracket that touches a letter, as in `A[G]bide`. */
const INLINE_CHORD_PATTERN = /\[[A-HLMRS][^\] ]{0,8}\]\p{L}/u;
const MIN_INLINE_CHORD_ROW_SHARE = 0.2;

function listRowTexts(songText: string): string[] {
  const texts = songText.trimEnd().split('\n');
  const startIndex = texts.findIndex((text) => text.trim() !== '');
  const headerEndIndex = texts.findIndex((text, index) => index > startIndex && text.trim() === '');
  const isHeading = (text: string, index: number) =>
    text.startsWith('#') && (index === startIndex || parseSectionLabel(text) !== null);
  return texts
    .map((text, index) => (isHeading(text, index) ? text.replace(MARKDOWN_HEADING_PATTERN, '') : text))
    .filter(
      (text, index) => !CODE_FENCE_PATTERN.test(text) && !(index < headerEndIndex && UNUSED_TAG_PATTERN.test(text)),
    )
    .map((text) => text.replace(CHORD_ROW_PREFIX_PATTERN, ' ').trimEnd());
}

/** A chart with its chords in brackets is ChordPro without directives. */
function parseSong(texts: string[], sourceFileName: string): ImportedSong[] {
  const inlineRowCount = countWhere(texts, (text) => INLINE_CHORD_PATTERN.test(text));
  return inlineRowCount >= MIN_INLINE_CHORD_ROW_SHARE * texts.length
    ? parseChordPro(texts.join('\n'), sourceFileName)
    : [importRows(createRows(texts), sourceFileName)];
}

/** Parses a plain-text or OnSong chart, with chords over the lyrics or in brackets. A song may have no lines. */
export function parsePlainText(text: string, sourceFileName: string): ImportedSong[] {
  return text.split(SONG_SEPARATOR_PATTERN).flatMap((songText) => parseSong(listRowTexts(songText), sourceFileName));
}
