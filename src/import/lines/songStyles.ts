import type { ClassifiedRow } from './classifyRows';
import type { CharacterBox } from './row';
import { findMaximum, groupBy } from './statistics';

/** What each style means in one song. In plain text all rows have one style, which is the lyric style. */
export interface SongStyles {
  mainLyricStyle: CharacterBox | undefined;
  lyricKeys: Set<string>;
  /** The styles that only chord rows have. */
  chordKeys: Set<string>;
  /** The styles that only section labels have. */
  sectionKeys: Set<string>;
}

/** A style is a lyric style if this share of its text rows has chords. */
const MIN_SUNG_ROW_SHARE = 0.4;
/** A style is a chord style if it has this many times as many chord rows as sung rows. */
const MIN_CHORD_ROW_RATIO = 4;
const MAX_EMPHASIS_SIZE_DIFFERENCE = 0.05;

function groupByStyle(rows: ClassifiedRow[]): Map<string, ClassifiedRow[]> {
  return groupBy(rows, ({ styleKey }) => styleKey);
}

export function collectStyles(rows: ClassifiedRow[]): SongStyles {
  const textRows = groupByStyle(rows.filter(({ kind }) => kind === 'text' || kind === 'inline'));
  const sungRows = groupByStyle(
    rows.filter(({ kind }, index) => kind === 'inline' || (kind === 'text' && rows[index - 1]?.kind === 'chords')),
  );
  const countRows = (rowsByStyle: Map<string, ClassifiedRow[]>, key: string) => rowsByStyle.get(key)?.length ?? 0;
  const mainKey =
    findMaximum([...textRows.keys()].reverse(), (key) => 3 * countRows(sungRows, key) + countRows(textRows, key)) ?? '';

  const chordRows = groupByStyle(rows.filter(({ kind }) => kind === 'chords'));
  const isChordKey = (key: string) =>
    key !== mainKey && countRows(chordRows, key) > MIN_CHORD_ROW_RATIO * countRows(sungRows, key);
  const mainLyricStyle = textRows.get(mainKey)?.[0]?.style;
  function isLyricKey(key: string): boolean {
    const style = textRows.get(key)?.[0]?.style;
    // Italic or bold of the same size and color is a chorus, however few of its rows have chords.
    const sizeRatio = (style?.fontSize ?? 1) / (mainLyricStyle?.fontSize ?? 1);
    const isEmphasis = style?.color === mainLyricStyle?.color && Math.abs(sizeRatio - 1) < MAX_EMPHASIS_SIZE_DIFFERENCE;
    return (
      !isChordKey(key) && (isEmphasis || countRows(sungRows, key) >= countRows(textRows, key) * MIN_SUNG_ROW_SHARE)
    );
  }
  const lyricKeys = new Set([mainKey, ...[...sungRows.keys()].filter(isLyricKey)]);
  const sectionKeys = [...groupByStyle(rows.filter(({ kind }) => kind === 'section')).keys()];
  return {
    mainLyricStyle,
    lyricKeys,
    chordKeys: new Set([...chordRows.keys()].filter(isChordKey)),
    sectionKeys: new Set(sectionKeys.filter((key) => !lyricKeys.has(key))),
  };
}
