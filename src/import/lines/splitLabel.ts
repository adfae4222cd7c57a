import type { ChordReader } from './chordReader';
import { isChordRow, tokenizeRow } from './chordRow';
import { getIndent, getLeft, getRight, hasSameStyle, isBlankRow, removePrefix, type Row } from './row';
import {
  isBareLabel,
  isInstrumentalLabel,
  parseLabelPrefix,
  parseSectionLabel,
  startsWithBareLabel,
  type LabelPrefix,
} from './sectionLabel';

const VERSE_NUMBER_PATTERN = /^\s*(\d{1,2})(?:([.)]{1,2})\s*|\s+)(?=[^\s\d.)/x×-]|\/:)/;
const LEADING_WORDS_PATTERN = /^\s*(\S+)(?: (\S+))?(?=\s+\S)/;
const MAX_ALIGNMENT_ERROR = 0.5;

/** A bare number is a verse number when it hangs in the margin: a following row starts where its text does. */
function findVerseNumber(row: Row, nextRows: Row[]): LabelPrefix | null {
  const match = VERSE_NUMBER_PATTERN.exec(row.text);
  if (!match) return null;
  const textLeft = getLeft(row, match[0].length);
  const isHanging = nextRows.some((nextRow) => Math.abs(getIndent(nextRow) - textLeft) < MAX_ALIGNMENT_ERROR);
  return match[2] || isHanging ? { label: `Verse ${match[1]}`, length: match[0].length } : null;
}

/** A label without punctuation is set apart by a wide gap, by its own style, or by the chords that follow it. */
function findBareLabel(row: Row, reader: ChordReader): LabelPrefix | null {
  const match = startsWithBareLabel(row.text) && LEADING_WORDS_PATTERN.exec(row.text);
  if (!match) return null;
  const [leadingWords, firstWord = '', secondWord = ''] = match;
  // The letter in `Intro A D E` is a chord.
  const hasTwoWords = secondWord.length > 0 && !/^[A-D]$/.test(secondWord) && isBareLabel(leadingWords.trim());
  if (!hasTwoWords && !isBareLabel(firstWord)) return null;
  const length = hasTwoWords ? leadingWords.length : leadingWords.indexOf(firstWord) + firstWord.length;
  const rest = removePrefix(row, length);
  const [labelBox, restBox] = [row.boxes?.[0], rest.boxes?.[0]];
  const isSetApart =
    row.text.startsWith('   ', length) ||
    (labelBox !== undefined && restBox !== undefined && !hasSameStyle(labelBox, restBox)) ||
    isChordRow(tokenizeRow(rest.text, reader));
  const isSungWord = /^(?:turn|end|break|link|hook|tag|solo|ponte?|vers|parte|final|coro)$/i.test(
    leadingWords.slice(0, length).trim(),
  );
  return isSetApart && (!isSungWord || isChordRow(tokenizeRow(rest.text, reader)))
    ? { label: row.text.slice(0, length).trim(), length }
    : null;
}

/** `Intro: G C D` keeps its label as a marker of the chord line, unless the label hangs in the margin of a lyric. */
function staysInChordLine(row: Row, prefix: LabelPrefix, nextRow: Row | undefined, reader: ChordReader): boolean {
  const tokens = tokenizeRow(row.text, reader);
  if (!isInstrumentalLabel(prefix.label) || tokens[0]?.end !== prefix.length || !tokens[0].text.endsWith(':'))
    return false;
  const hangsInMargin =
    nextRow !== undefined &&
    !isBlankRow(nextRow) &&
    getIndent(nextRow) >= getRight(row, prefix.length - 1) &&
    !isChordRow(tokenizeRow(nextRow.text, reader));
  return isChordRow(tokens) && !hangsInMargin;
}

/** Separates a section label or verse number from the lyrics or chords that follow it in the same row. */
export function splitLabel(row: Row, nextRows: Row[], reader: ChordReader): { row: Row; label?: string } {
  const prefix = parseLabelPrefix(row.text) ?? findVerseNumber(row, nextRows) ?? findBareLabel(row, reader);
  if (!prefix || parseSectionLabel(row.text) !== null || staysInChordLine(row, prefix, nextRows[0], reader))
    return { row };
  return { row: removePrefix(row, prefix.length), label: prefix.label };
}
