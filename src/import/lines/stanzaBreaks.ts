import type { ClassifiedRow } from './classifyRows';
import { countWhere, getQuantile } from './statistics';

const BLANK_ROW: ClassifiedRow = { kind: 'blank', row: { text: '' }, style: undefined };
/** The space beyond the usual line spacing that separates stanzas. */
const MIN_STANZA_GAP_EM = 0.4;
/** Most rows follow at the usual spacing, so a low quantile finds it even in short stanzas. */
const USUAL_GAP_QUANTILE = 0.25;
const MIN_SAMPLE_COUNT = 3;
const DEFAULT_LINE_SPACING_EM = 1.5;

type Transition = 'chordsToLyric' | 'lyricToChords' | 'lyricToLyric' | 'other';

function getTransition(previous: ClassifiedRow | undefined, current: ClassifiedRow): Transition {
  const isLyric = (row?: ClassifiedRow) => row?.kind === 'text' || row?.kind === 'inline';
  if (previous?.kind === 'chords' && current.kind === 'text') return 'chordsToLyric';
  if (isLyric(previous) && current.kind === 'chords') return 'lyricToChords';
  return isLyric(previous) && isLyric(current) ? 'lyricToLyric' : 'other';
}

/**
 * Inserts a blank row wherever a page leaves more than its usual space. Each pair of row kinds has its own usual
 * space, because some layouts reserve a chord row above every lyric and others do not.
 */
export function insertStanzaBreaks(rows: ClassifiedRow[]): ClassifiedRow[] {
  const transitions = rows.map((row, index) => getTransition(rows[index - 1], row));
  function getUsualGap(transition: Transition, quantile: number, minSampleCount: number): number | undefined {
    const gaps = rows.flatMap(({ row }, index) => (transitions[index] === transition ? (row.gapAbove ?? []) : []));
    return gaps.length >= minSampleCount ? getQuantile(gaps, quantile) : undefined;
  }
  const chordsToLyric = getUsualGap('chordsToLyric', 0.5, 1);
  const lyricToLyric = getUsualGap('lyricToLyric', USUAL_GAP_QUANTILE, chordsToLyric ? MIN_SAMPLE_COUNT : 1);
  const lyricToChords = getUsualGap('lyricToChords', USUAL_GAP_QUANTILE, 2) ?? lyricToLyric;
  const usualGaps = { chordsToLyric, lyricToChords, lyricToLyric: lyricToLyric ?? lyricToChords, other: lyricToChords };

  return rows.flatMap((classifiedRow, index) => {
    const { row, style } = classifiedRow;
    const transition = transitions[index] ?? 'other';
    const fontSize = style?.fontSize ?? 0;
    const usualGap = usualGaps[transition] ?? fontSize * DEFAULT_LINE_SPACING_EM;
    // A chord row is torn from its lyric only by a whole empty line.
    const minExtraGap = fontSize * (transition === 'chordsToLyric' ? 2 * MIN_STANZA_GAP_EM : MIN_STANZA_GAP_EM);
    return (row.gapAbove ?? 0) > usualGap + minExtraGap ? [BLANK_ROW, classifiedRow] : [classifiedRow];
  });
}

/** Text copied from a web page may have a blank row after every row. Then only two blank rows separate stanzas. */
export function removeDoubleSpacing(rows: ClassifiedRow[]): ClassifiedRow[] {
  const isChordRowAbove = (index: number, distance: number) =>
    rows[index]?.kind === 'text' && rows[index - distance]?.kind === 'chords';
  const adjacentCount = countWhere(rows, (_, index) => isChordRowAbove(index, 1));
  const spacedCount = countWhere(rows, (_, index) => isChordRowAbove(index, 2) && rows[index - 1]?.kind === 'blank');
  if (spacedCount < MIN_SAMPLE_COUNT || adjacentCount > 0) return rows;
  return rows.filter(({ kind }, index) => kind !== 'blank' || rows[index - 1]?.kind === 'blank');
}
