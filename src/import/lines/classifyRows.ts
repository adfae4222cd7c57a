import type { Line } from '../../song/line';
import { readAnnotatedChords } from './annotatedChords';
import type { ChordReader, Token } from './chordReader';
import { hasNoChordMarker, isChordRow, isPlainWord, rereadWords, tokenizeRow } from './chordRow';
import { findEdgeRanges, findSideRanges } from './edgeChords';
import { findInlineRanges } from './inlineChords';
import { createInlineLine } from './inlineLine';
import { parseMetadataRow } from './metadata';
import { getRowStyle, isBlankRow, type CharacterBox, type Row } from './row';
import { isBareLabel, parseSectionLabel } from './sectionLabel';
import { isRule, isTablature } from './specialRows';
import { splitLabel } from './splitLabel';
import { countWhere } from './statistics';

export type RowRole =
  | { kind: 'blank' | 'text' | 'comment' | 'tab' }
  | { kind: 'section'; label: string }
  | { kind: 'chords'; tokens: Token[] }
  | { kind: 'inline'; line: Line };

export type ClassifiedRow = RowRole & {
  row: Row;
  /** The row's main style. Undefined in plain text. */
  style: CharacterBox | undefined;
  styleKey: string;
  /** A section label that stood at the start of the row and is no longer in its text. */
  leadingLabel?: string;
};

/** Any name in brackets that fills a row is a section: `[Spoken]`. */
const BRACKETED_NAME_PATTERN = /^\s*\[(\p{L}[^[\]]{0,80})\]:?\s*$/u;

/** The order of the sections by their initials, of which C and B look like chords: `Intro, V1, C, V2, C, B`. */
const SONG_MAP_PATTERN = /^\s*(?:\p{Lu}[\p{L}\d×]{0,9}[\s,>–-]+){3,}\S{1,10}\s*$/u;

const MIN_SIDE_COLUMN_ROW_COUNT = 3;

/** The letters in `[solo A B]` name parts of the song, and are no chords. */
function isLabelWithLetters(name: string): boolean {
  return isBareLabel(name.replace(/(?: [A-D])+$/, ''));
}

function classifyRow(row: Row, tokens: Token[], reader: ChordReader): RowRole {
  // Nearly every second row is chords alone, which none of the other roles can be.
  const hasOnlyChords = tokens.length > 0 && tokens.every(({ kind }) => kind === 'chord');
  if (hasOnlyChords && !parseMetadataRow(row.text)) return { kind: 'chords', tokens };
  if (isBlankRow(row) || isRule(row.text)) return { kind: 'blank' };
  if (isTablature(row.text)) return { kind: 'tab' };
  const label = parseSectionLabel(row.text);
  if (label !== null) return { kind: 'section', label };
  if (/\bV\d/.test(row.text) && SONG_MAP_PATTERN.test(row.text)) return { kind: 'comment' };
  const bracketedName = BRACKETED_NAME_PATTERN.exec(row.text)?.[1];
  if (bracketedName && isLabelWithLetters(bracketedName)) return { kind: 'section', label: bracketedName };
  const annotatedTokens = readAnnotatedChords(row, tokens, reader);
  if (annotatedTokens) return { kind: 'chords', tokens: annotatedTokens };
  if (isChordRow(tokens) || hasNoChordMarker(tokens)) {
    // `Key: G` is a label and a chord by its tokens.
    return parseMetadataRow(row.text) ? { kind: 'text' } : { kind: 'chords', tokens: rereadWords(tokens, reader) };
  }
  return bracketedName ? { kind: 'section', label: bracketedName } : { kind: 'text' };
}

/** Gives each row its role, judging by its own text and by the way in which the song marks inline chords. */
export function classifyRows(sourceRows: Row[], reader: ChordReader): ClassifiedRow[] {
  const tokenizedRows = sourceRows.map((sourceRow, index) => {
    const { row, label } = splitLabel(sourceRow, sourceRows.slice(index + 1, index + 3), reader);
    const tokens = tokenizeRow(row.text, reader);
    return { row, leadingLabel: label, tokens, role: classifyRow(row, tokens, reader) };
  });
  const isLyricRow = tokenizedRows.map(
    ({ role, tokens }) => role.kind === 'text' || (role.kind === 'chords' && tokens.some(isPlainWord)),
  );
  const rangesByRow = findInlineRanges(
    tokenizedRows.map(({ row }) => row),
    isLyricRow,
    reader,
  );

  const sideRangesByRow = tokenizedRows.map(({ row, tokens }, index) =>
    isLyricRow[index] ? findSideRanges(row.text, tokens) : [],
  );
  const hasSideColumn = countWhere(sideRangesByRow, (ranges) => ranges.length > 0) >= MIN_SIDE_COLUMN_ROW_COUNT;

  return tokenizedRows.map(({ row, leadingLabel, tokens, role }, index) => {
    const { style, styleKey } = getRowStyle(row);
    let ranges = role.kind === 'tab' ? [] : (rangesByRow[index] ?? []);
    const isUnderChords = tokenizedRows[index - 1]?.role.kind === 'chords';
    if (ranges.length === 0 && hasSideColumn) ranges = sideRangesByRow[index] ?? [];
    if (ranges.length === 0 && role.kind === 'text' && !isUnderChords) ranges = findEdgeRanges(row.text, tokens);
    if (ranges.length === 0 || parseMetadataRow(row.text)?.remainder === '')
      return { row, leadingLabel, style, styleKey, ...role };
    return { row, leadingLabel, style, styleKey, kind: 'inline', line: createInlineLine(row.text, ranges, reader) };
  });
}
