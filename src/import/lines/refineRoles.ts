import type { ClassifiedRow } from './classifyRows';
import type { ChordReader } from './chordReader';
import { countTokens, rereadWords, tokenizeRow } from './chordRow';
import { getStyleKey, type CharacterBox } from './row';
import { findMaximum, groupBy } from './statistics';

/** Chord names that are also words or sung syllables. */
const WORD_LIKE_ROW_PATTERN =
  /^\s*(?:(?:[AaEe]|[Aa][ms]|[Ee][ms]|[Dd]es|do|re|mi|fa|sol|l[aà]|si|dom|sim|mim)[.,!]*(?: |$))+\s*$/i;
/** Section names that are also words. Under a chord row they are sung. */
const SUNG_LABEL_PATTERN = /^\s*(?:\p{Ll}+\.?|Turn|End|Break|Solo|Final)\s*$/u;
const INSTRUCTION_PATTERN =
  /^\s*[([]?(?:repeat|repetir|repete|ripeti|wiederholen|fade out|key change|[x×] ?\d+\W*$|\d+ ?[x×]\W*$)/i;
const SHORT_HEADING_PATTERN = /^\s*(\p{Lu}[\p{L}\d.]*(?: [\p{L}\d.]+){0,2}):\s*$/u;
const SMALL_PRINT_MAX_SIZE_RATIO = 0.85;
const MAX_STYLED_LABEL_LENGTH = 30;

interface SongStyles {
  lyricStyle: CharacterBox | undefined;
  lyricKeys: Set<string>;
  /** The styles that only chord rows have. */
  chordKeys: Set<string>;
  /** The styles that only section labels have. */
  sectionKeys: Set<string>;
}

function collectStyles(rows: ClassifiedRow[]): SongStyles {
  const sungRows = rows.filter(
    ({ kind }, index) => kind === 'inline' || (kind === 'text' && rows[index - 1]?.kind === 'chords'),
  );
  const lyricRows = sungRows.length > 0 ? sungRows : rows.filter(({ kind }) => kind === 'text');
  const rowsByStyle = groupBy(lyricRows, ({ style }) => getStyleKey(style));
  const lyricStyle = findMaximum(rowsByStyle.values(), (styleRows) => styleRows.length)?.[0]?.style;
  const chordRows = rows.filter(({ kind, row }) => kind === 'chords' && !WORD_LIKE_ROW_PATTERN.test(row.text));
  const chordRowsByStyle = groupBy(chordRows, ({ style }) => getStyleKey(style));
  const chordKeys = new Set<string>();
  for (const [key, styleRows] of chordRowsByStyle) {
    const lyricRowCount = rowsByStyle.get(key)?.length ?? 0;
    if (key !== getStyleKey(lyricStyle) && styleRows.length > 4 * lyricRowCount) chordKeys.add(key);
  }
  const lyricKeys = new Set([...rowsByStyle.keys()].filter((key) => !chordKeys.has(key)));
  const sectionKeys = rows.filter(({ kind }) => kind === 'section').map(({ style }) => getStyleKey(style));
  return { lyricStyle, lyricKeys, chordKeys, sectionKeys: new Set(sectionKeys.filter((key) => !lyricKeys.has(key))) };
}

/** `La la la` and `A` parse as chords. They are lyrics in the lyric style, or in plain text between two chord rows. */
function isSungChordName(rows: ClassifiedRow[], index: number, styles: SongStyles): boolean {
  const { row, style } = rows[index] as ClassifiedRow;
  if (!WORD_LIKE_ROW_PATTERN.test(row.text)) return false;
  if (styles.chordKeys.size > 0) return styles.lyricKeys.has(getStyleKey(style));
  const words = row.text.toLowerCase().match(/\p{L}+/gu) ?? [];
  const isRepeatedSyllable = words.length > 1 && words.every((word) => word === words[0] && word.length > 1);
  return isRepeatedSyllable && rows[index - 1]?.kind === 'chords';
}

/** An isolated row in a style that no lyric has is a remark. Italics alone mark a chorus as often as a remark. */
function hasCommentStyle(rows: ClassifiedRow[], index: number, { lyricStyle, lyricKeys }: SongStyles): boolean {
  const style = rows[index]?.style;
  const styleKey = getStyleKey(style);
  if (!style || !lyricStyle || lyricKeys.has(styleKey)) return false;
  if (style.fontSize <= lyricStyle.fontSize * SMALL_PRINT_MAX_SIZE_RATIO) return true;
  return [rows[index - 1], rows[index + 1]].every(
    (other) => other?.kind !== 'text' || getStyleKey(other.style) !== styleKey,
  );
}

function refineTextRow(rows: ClassifiedRow[], index: number, styles: SongStyles, reader: ChordReader): ClassifiedRow {
  const classifiedRow = rows[index] as ClassifiedRow;
  const { row, style } = classifiedRow;
  const styleKey = getStyleKey(style);
  if (styles.chordKeys.has(styleKey)) {
    const tokens = rereadWords(tokenizeRow(row.text, reader), reader);
    const isAboveLyric = rows[index + 1]?.kind === 'text' && !styles.sectionKeys.has(styleKey);
    const hasChordShape = tokens.every(({ kind, text }) =>
      kind === 'word' ? /^[A-H].*[\d#/]/.test(text) : !text.startsWith('('),
    );
    if (countTokens(tokens, 'chord') > 0 || (isAboveLyric && hasChordShape))
      return { ...classifiedRow, kind: 'chords', tokens };
  }
  if (rows[index - 1]?.kind === 'chords' && styles.lyricKeys.has(styleKey)) return classifiedRow;
  const heading = SHORT_HEADING_PATTERN.exec(row.text)?.[1];
  if (heading && rows[index - 1]?.kind !== 'text') return { ...classifiedRow, kind: 'section', label: heading };
  if (!INSTRUCTION_PATTERN.test(row.text) && !hasCommentStyle(rows, index, styles)) return classifiedRow;
  const isLabel =
    styles.sectionKeys.has(styleKey) && row.text.length <= MAX_STYLED_LABEL_LENGTH && /^\p{Lu}/u.test(row.text);
  return isLabel
    ? { ...classifiedRow, kind: 'section', label: row.text.replace(/\s+/g, ' ').replace(/:$/, '') }
    : { ...classifiedRow, kind: 'comment' };
}

/** Corrects the roles that a row's own text leaves in doubt, from its neighbors and from the song's styles. */
export function refineRoles(rows: ClassifiedRow[], reader: ChordReader): ClassifiedRow[] {
  const styles = collectStyles(rows);
  return rows.map((classifiedRow, index) => {
    const { kind, row, style } = classifiedRow;
    if (kind === 'text') return refineTextRow(rows, index, styles, reader);
    const isSungLabel =
      kind === 'section' &&
      rows[index - 1]?.kind === 'chords' &&
      SUNG_LABEL_PATTERN.test(row.text) &&
      styles.lyricKeys.has(getStyleKey(style));
    return isSungLabel || (kind === 'chords' && isSungChordName(rows, index, styles))
      ? { ...classifiedRow, kind: 'text' }
      : classifiedRow;
  });
}
