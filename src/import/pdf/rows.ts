import type { Row } from '../lines/row';
import { findMaximum } from '../lines/statistics';
import { joinWords } from './joinWords';
import { PICTOGRAM_TEXT } from './normalizeGlyphs';
import { groupByBaseline, MAX_SCRIPT_OFFSET_EM, type Word } from './words';

const MAX_SCRIPT_OVERLAP_EM = 0.25;
const MAX_SCRIPT_GAP_EM = 0.4;
const MAX_DETACHED_OFFSET_EM = 0.3;

interface Baseline {
  words: Word[];
  y: number;
  fontSize: number;
}

function createBaseline(words: Word[]): Baseline {
  const { y, fontSize } = findMaximum(words, (word) => word.fontSize) as Word;
  return { words, y, fontSize };
}

function getRight(words: Word[]): number {
  return words.reduce((right, word) => Math.max(right, word.right), -Infinity);
}

function mergeWords(a: Baseline, b: Baseline): Word[] {
  return [...a.words, ...b.words].sort((first, second) => first.left - second.left);
}

/**
 * Two baselines are one row when they are close and their words interlock. A superscript is farther from its row than
 * some chord rows are from the lyric above them, but it touches the word that it belongs to.
 */
function isSameRow(upper: Baseline, lower: Baseline): boolean {
  const fontSize = Math.max(upper.fontSize, lower.fontSize);
  const offsetEm = (lower.y - upper.y) / fontSize;
  if (offsetEm > MAX_SCRIPT_OFFSET_EM) return false;
  const words = mergeWords(upper, lower);
  const mixedGapsEm = words.flatMap((word, index) => {
    const next = words[index + 1];
    return next && Math.abs(next.y - word.y) > (lower.y - upper.y) / 2 ? (next.left - word.right) / fontSize : [];
  });
  const isTouching = mixedGapsEm.some((gapEm) => gapEm < MAX_SCRIPT_GAP_EM);
  return (
    mixedGapsEm.every((gapEm) => gapEm > -MAX_SCRIPT_OVERLAP_EM) && (offsetEm < MAX_DETACHED_OFFSET_EM || isTouching)
  );
}

function mergeScriptBaselines(baselines: Baseline[]): Baseline[] {
  const merged: Baseline[] = [];
  baselines.forEach((baseline, index) => {
    const previous = merged.at(-1);
    const next = baselines[index + 1];
    const isNearerToNext =
      previous && next && next.y - baseline.y < baseline.y - previous.y && isSameRow(baseline, next);
    if (previous && !isNearerToNext && isSameRow(previous, baseline))
      merged[merged.length - 1] = createBaseline(mergeWords(previous, baseline));
    else merged.push(baseline);
  });
  return merged;
}

/** Turns the words of one column into rows, from the top. Text could have run up to `minColumnRight` unwrapped. */
export function createRows(words: Word[], minColumnRight = 0): Row[] {
  const textWords = words.filter(
    ({ text }) => !text.startsWith(PICTOGRAM_TEXT) || text.replaceAll(PICTOGRAM_TEXT, '') !== '',
  );
  const baselines = mergeScriptBaselines(groupByBaseline(textWords).map(createBaseline));
  const columnRight = Math.max(minColumnRight, getRight(textWords));
  return baselines.map((baseline, index) => {
    const previous = baselines[index - 1];
    const gapAbove = previous && baseline.y - previous.y;
    const { text, boxes } = joinWords(baseline.words, baseline.fontSize);
    return { text, boxes, gapAbove, freeWidth: columnRight - getRight(baseline.words) };
  });
}
