import type { ClassifiedRow } from './classifyRows';
import { countWhere, getQuantile } from './statistics';

const BLANK_ROW: ClassifiedRow = { kind: 'blank', row: { text: '' }, style: undefined, styleKey: '' };
/** The space beyond the usual line spacing that separates stanzas. */
const MIN_STANZA_GAP_EM = 0.4;
/** A chord row is torn from its lyric only by this much more than the usual distance. */
const MIN_DETACHED_CHORD_GAP_RATIO = 1.5;
/** Most rows follow at the usual spacing, so a low quantile finds it even in short stanzas. */
const USUAL_GAP_QUANTILE = 0.25;
const MIN_SAMPLE_COUNT = 3;
const GAP_TOLERANCE_EM = 0.15;
const DEFAULT_LINE_SPACING_EM = 1.5;

type Transition = 'chordsToLyric' | 'lyricToChords' | 'lyricToLyric' | 'other';

function isLyric(row: ClassifiedRow | undefined): row is ClassifiedRow {
  return row?.kind === 'text' || row?.kind === 'inline';
}

function getTransition(previous: ClassifiedRow | undefined, current: ClassifiedRow): Transition {
  if (previous?.kind === 'chords' && current.kind === 'text') return 'chordsToLyric';
  if (!isLyric(previous)) return 'other';
  if (current.kind === 'chords') return 'lyricToChords';
  return isLyric(current) && previous.styleKey === current.styleKey ? 'lyricToLyric' : 'other';
}

function isSameGap(fontSize: number, a = NaN, b = NaN): boolean {
  return Math.abs(a - b) < fontSize * GAP_TOLERANCE_EM;
}

/** Each pair of row kinds has its own usual gap, because some layouts reserve a chord row above every lyric. */
function findGapBreaks(rows: ClassifiedRow[]): boolean[] {
  const transitions = rows.map((row, index) => getTransition(rows[index - 1], row));
  function getUsualGap(transition: Transition, minSampleCount: number): number | undefined {
    const gaps = rows
      .filter((_, index) => transitions[index] === transition)
      .map(({ row }) => row.gapAbove)
      .filter((gap) => gap !== undefined);
    return gaps.length >= minSampleCount ? getQuantile(gaps, USUAL_GAP_QUANTILE) : undefined;
  }
  const chordsToLyric = getUsualGap('chordsToLyric', 1);
  // A single pair of rows does not show whether a wide gap is usual.
  const repeatedChordsToLyric = getUsualGap('chordsToLyric', 2);
  const lyricToLyric = getUsualGap('lyricToLyric', chordsToLyric ? MIN_SAMPLE_COUNT : 1);
  const lyricToChords = getUsualGap('lyricToChords', 2) ?? lyricToLyric;
  return rows.map(({ row: { gapAbove = 0 }, style }, index) => {
    const fontSize = style?.fontSize ?? 0;
    if (transitions[index] === 'chordsToLyric') {
      return (
        gapAbove >
        Math.max(fontSize, repeatedChordsToLyric ?? fontSize * DEFAULT_LINE_SPACING_EM) * MIN_DETACHED_CHORD_GAP_RATIO
      );
    }
    const isLyricPair = transitions[index] === 'lyricToLyric';
    // Where chord rows are lower than lyric rows, an empty one cannot be mistaken for an empty line.
    const hasEmptyChordRow =
      !isSameGap(fontSize, chordsToLyric, lyricToChords) &&
      isSameGap(fontSize, gapAbove - (chordsToLyric ?? NaN), lyricToChords);
    const usualGap = (isLyricPair ? lyricToLyric : undefined) ?? lyricToChords ?? fontSize * DEFAULT_LINE_SPACING_EM;
    return gapAbove > usualGap + fontSize * MIN_STANZA_GAP_EM && !(isLyricPair && hasEmptyChordRow);
  });
}

/**
 * Inserts a blank row wherever a page leaves more than its usual space. The top of a column shows no space, so a
 * stanza ends there if it is as long as an earlier one.
 */
export function insertStanzaBreaks(rows: ClassifiedRow[]): ClassifiedRow[] {
  const gapBreaks = findGapBreaks(rows);
  const stanzaLengths = new Set<number>();
  let lyricCount = 0;
  const spacedRows: ClassifiedRow[] = [];
  rows.forEach((classifiedRow, index) => {
    const { row, kind, leadingLabel } = classifiedRow;
    const startsColumn = row.boxes !== undefined && row.gapAbove === undefined && isLyric(rows[index - 1]);
    const hasBreak = gapBreaks[index] || (startsColumn && (kind === 'section' || stanzaLengths.has(lyricCount)));
    if (hasBreak || kind === 'section' || leadingLabel) {
      if (lyricCount > 1) stanzaLengths.add(lyricCount);
      lyricCount = 0;
    }
    if (isLyric(classifiedRow)) lyricCount++;
    if (hasBreak) spacedRows.push(BLANK_ROW);
    spacedRows.push(classifiedRow);
  });
  return spacedRows;
}

/** Text copied from a web page may have a blank row after every row. Then only two blank rows separate stanzas. */
export function removeDoubleSpacing(rows: ClassifiedRow[]): ClassifiedRow[] {
  const hasChordsAbove = (index: number, distance: number) =>
    rows[index]?.kind === 'text' && rows[index - distance]?.kind === 'chords';
  const adjacentCount = countWhere(rows, (_, index) => hasChordsAbove(index, 1));
  const spacedCount = countWhere(rows, (_, index) => hasChordsAbove(index, 2) && rows[index - 1]?.kind === 'blank');
  if (spacedCount < MIN_SAMPLE_COUNT || adjacentCount > 0) return rows;
  return rows.filter(({ kind }, index) => kind !== 'blank' || rows[index - 1]?.kind === 'blank');
}
