import { REPEAT_COUNT_PATTERN } from '../../song/marker';
import type { ChordReader } from './chordReader';
import { countTokens, hasChordShape, rereadWords, tokenizeRow } from './chordRow';
import type { ClassifiedRow } from './classifyRows';
import { getIndent, getRight } from './row';
import { collectStyles, type SongStyles } from './songStyles';

/** Chord names that are also words or sung syllables. */
const WORD_LIKE_ROW_PATTERN = /^\s*(?:(?:[ae][hms]?|des|do|re|mi|fa|sol|l[aà]|si|dom|sim|mim)[.,!-]*(?: |$))+\s*$/i;
/** Section names that are also words. Under a chord row they are sung. */
const SUNG_LABEL_PATTERN = /^\s*(?:\p{Ll}+\.?|Turn|End|Break|Solo|Final)\s*$/u;
const REPEAT_OBJECT =
  'verse|chorus|bridge|refrain|intro|riff|line|last|from|to|and|until|twice|once|all|above|[x×]? ?\\d';
const INSTRUCTION_PATTERN = new RegExp(
  String.raw`^\s*(?:\(repeat|\(?(?:repeat(?: (?:the )?(?:${REPEAT_OBJECT}).{0,30}|\W*)|key change)\W*$|https?:)`,
  'i',
);
const SHORT_HEADING_PATTERN = /^\s*(\p{Lu}[\p{L}\d.]*(?: [\p{L}\d.]+){0,2}):\s*$/u;
const SMALL_PRINT_MAX_SIZE_RATIO = 0.85;
const MAX_STYLED_LABEL_LENGTH = 30;
/** Five words before a colon introduce what follows, and name no section. */
const INTRODUCTION_PATTERN = /^(?:\S+ +){4}.*:$/;

interface RowContext {
  previous: ClassifiedRow | undefined;
  next: ClassifiedRow | undefined;
  styles: SongStyles;
}

/** `La la la` and `A` parse as chords. They are lyrics in the lyric style, or as one syllable under a chord row. */
function isSungChordName({ row, styleKey }: ClassifiedRow, { previous, styles }: RowContext): boolean {
  if (!WORD_LIKE_ROW_PATTERN.test(row.text) || /^\s*[AE]m?(?: [AE]m?)+\s*$/.test(row.text)) return false;
  if (styles.chordKeys.size > 0) return styles.lyricKeys.has(styleKey);
  const words = row.text.toLowerCase().match(/\p{L}+/gu) ?? [];
  return previous?.kind === 'chords' && words.length > 1 && words.every((word) => word === words[0] && word.length > 1);
}

function isSungLabel({ row, styleKey }: ClassifiedRow, { previous, styles }: RowContext): boolean {
  return previous?.kind === 'chords' && SUNG_LABEL_PATTERN.test(row.text) && styles.lyricKeys.has(styleKey);
}

/** Small print is a remark, and so is a single row in a style that no lyric has. Several may be a chorus. */
function hasCommentStyle({ style, styleKey }: ClassifiedRow, { previous, next, styles }: RowContext): boolean {
  if (!style || !styles.mainLyricStyle || styles.lyricKeys.has(styleKey)) return false;
  const isSingle = [previous, next].every((other) => other?.kind !== 'text' || other.styleKey !== styleKey);
  return isSingle || style.fontSize <= styles.mainLyricStyle.fontSize * SMALL_PRINT_MAX_SIZE_RATIO;
}

function refineTextRow(textRow: ClassifiedRow, context: RowContext, reader: ChordReader): ClassifiedRow {
  const { row, styleKey } = textRow;
  const { previous, next, styles } = context;
  const isLyricStyle = styles.lyricKeys.has(styleKey);
  // A repeat count is not sung, but after the last chord of the row above it continues that row.
  const followsChords =
    previous?.kind === 'chords' && getIndent(row) >= getRight(previous.row, previous.row.text.length - 1);
  if (REPEAT_COUNT_PATTERN.test(row.text.trim()) && !followsChords) return { ...textRow, kind: 'comment' };
  if (previous?.kind === 'chords' && isLyricStyle) return textRow;
  if (styles.chordKeys.has(styleKey) || (next?.kind === 'text' && hasChordShape(row.text.trim()))) {
    const tokens = rereadWords(tokenizeRow(row.text, reader), reader);
    const words = tokens.filter(({ kind }) => kind === 'word');
    const hasOnlyChordShapes = words.length > 0 && words.every(({ text }) => hasChordShape(text));
    const hasChords =
      styles.chordKeys.has(styleKey) &&
      tokens.some(({ kind, start }) => kind === 'chord' && !/[a-z]/.test(row.text.charAt(start)));
    if (hasOnlyChordShapes || (hasChords && (next?.kind === 'text' || countTokens(tokens, 'chord') > 1)))
      return { ...textRow, kind: 'chords', tokens };
  }
  const heading = SHORT_HEADING_PATTERN.exec(row.text)?.[1];
  if (heading && previous?.kind !== 'text') return { ...textRow, kind: 'section', label: heading };
  if (!INSTRUCTION_PATTERN.test(row.text) && !hasCommentStyle(textRow, context)) return textRow;
  const isLabel =
    styles.sectionKeys.has(styleKey) &&
    row.text.length <= MAX_STYLED_LABEL_LENGTH &&
    /^\p{Lu}/u.test(row.text) &&
    !INTRODUCTION_PATTERN.test(row.text);
  if (!isLabel) return { ...textRow, kind: 'comment' };
  return { ...textRow, kind: 'section', label: row.text.replace(/\s+/g, ' ').replace(/:$/, '') };
}

/** Corrects the roles that a row's own text leaves in doubt, from its neighbors and from the song's styles. */
export function refineRoles(rows: ClassifiedRow[], reader: ChordReader): ClassifiedRow[] {
  const styles = collectStyles(rows);
  const refinedRows: ClassifiedRow[] = [];
  rows.forEach((row, index) => {
    const context = { previous: refinedRows.at(-1), next: rows[index + 1], styles };
    const isSung =
      row.kind === 'section' ? isSungLabel(row, context) : row.kind === 'chords' && isSungChordName(row, context);
    if (isSung) refinedRows.push({ ...row, kind: 'text' });
    else refinedRows.push(row.kind === 'text' ? refineTextRow(row, context, reader) : row);
  });
  return refinedRows;
}
