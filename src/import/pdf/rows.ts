import { MAX_GAP_SPACE_COUNT, type CharacterBox, type Row } from '../lines/row';
import { countWhere, findMaximum, getQuantile } from '../lines/statistics';
import { PICTOGRAM_TEXT } from './normalizeGlyphs';
import { groupByBaseline, MAX_SCRIPT_OFFSET_EM, MIN_SPACE_WIDTH_EM, type Word } from './words';

const MAX_SCRIPT_OVERLAP_EM = 0.25;
const MAX_SCRIPT_GAP_EM = 0.4;
const MAX_DETACHED_OFFSET_EM = 0.3;
const MIN_LETTER_SPACED_LENGTH = 4;
const MAX_LETTER_SPACING_EM = 0.5;

const MIN_CHARACTER_WIDTH_EM = 0.3;

interface Baseline {
  words: Word[];
  y: number;
  fontSize: number;
}

function createBaseline(words: Word[]): Baseline {
  const { y, fontSize } = findMaximum(words, (word) => word.fontSize) as Word;
  return { words, y, fontSize };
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
    const [previous, next] = [merged.at(-1), baselines[index + 1]];
    const isNearerToNext =
      previous && next && next.y - baseline.y < baseline.y - previous.y && isSameRow(baseline, next);
    if (previous && !isNearerToNext && isSameRow(previous, baseline))
      merged[merged.length - 1] = createBaseline(mergeWords(previous, baseline));
    else merged.push(baseline);
  });
  return merged;
}

/** The smallest gap that is a space. In a letter-spaced heading it exceeds the gaps between the letters. */
function getMinSpaceWidth({ words, fontSize }: Baseline): number {
  const letters = words.filter(({ glyphs }) => glyphs.length === 1);
  const isHeading =
    letters.length >= Math.max(MIN_LETTER_SPACED_LENGTH, words.length * 0.8) &&
    countWhere(letters, ({ text }) => /[^\P{L}A-Ha-h]/u.test(text)) > 1;
  const letterSpacing = isHeading
    ? (getQuantile(
        words.slice(1).map((word, index) => word.left - (words[index] as Word).right),
        0.5,
      ) ?? 0)
    : 0;
  return Math.max(
    fontSize * MIN_SPACE_WIDTH_EM,
    letterSpacing < fontSize * MAX_LETTER_SPACING_EM ? letterSpacing * 1.5 : 0,
  );
}

/** Writes a gap as the number of average characters that fit in it, so that tablature and grids keep their shape. */
function createRow(baseline: Baseline): Row {
  const { words, fontSize } = baseline;
  const glyphCount = words.reduce((count, word) => count + word.glyphs.length, 0);
  const inkWidth = words.reduce((width, word) => width + word.right - word.left, 0);
  const characterWidth = Math.max(inkWidth / glyphCount, fontSize * MIN_CHARACTER_WIDTH_EM);
  const minSpaceWidth = getMinSpaceWidth(baseline);
  const boxes: CharacterBox[] = [];
  let text = '';
  let right = Infinity;
  for (const word of words) {
    const gap = word.left - right;
    const previousBox = boxes.at(-1);
    if (
      previousBox &&
      gap >= (word.followsSpace ? minSpaceWidth / 2 : minSpaceWidth * Math.min(1, word.fontSize / fontSize))
    ) {
      const spaceCount = Math.min(MAX_GAP_SPACE_COUNT, Math.max(1, Math.round(gap / characterWidth)));
      const { font, color } = previousBox;
      const width = gap / spaceCount;
      for (let index = 0; index < spaceCount; index++) {
        boxes.push({
          x: right + index * width,
          width,
          fontSize: previousBox.fontSize,
          font,
          color,
          isGap: !word.followsSpace,
        });
      }
      text += ' '.repeat(spaceCount);
    }
    for (const glyph of word.glyphs) {
      const { length } = glyph.text;
      if (length === 1) boxes.push(glyph);
      else
        for (let index = 0; index < length; index++)
          boxes.push({ ...glyph, x: glyph.x + (index * glyph.width) / length, width: glyph.width / length });
    }
    text += word.text;
    right = previousBox ? Math.max(right, word.right) : word.right;
  }
  return { text, boxes };
}

/** Turns the words of one column into rows, from the top. Text could have run up to `minColumnRight` unwrapped. */
export function createRows(words: Word[], minColumnRight = 0): Row[] {
  const textWords = words.filter(
    ({ text }) => !text.startsWith(PICTOGRAM_TEXT) || text.replaceAll(PICTOGRAM_TEXT, '') !== '',
  );
  const baselines = mergeScriptBaselines(groupByBaseline(textWords).map(createBaseline));
  const getRight = (rowWords: Word[]) => rowWords.reduce((right, word) => Math.max(right, word.right), -Infinity);
  const columnRight = Math.max(minColumnRight, getRight(textWords));
  return baselines.map((baseline, index) => {
    const previous = baselines[index - 1];
    const gapAbove = previous && baseline.y - previous.y;
    const { text, boxes } = createRow(baseline);
    return { text, boxes, gapAbove, freeWidth: columnRight - getRight(baseline.words) };
  });
}
