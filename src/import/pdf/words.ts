import type { Glyph } from './glyph';

/** Glyphs that are drawn one after the other with no gap, superscripts included. */
export interface Word {
  text: string;
  glyphs: Glyph[];
  left: number;
  right: number;
  /** The baseline and size of its largest glyph. */
  y: number;
  fontSize: number;
  /** Its position in the page's drawing order. */
  drawIndex: number;
  /** Whether the page draws a space character between this word and the one to its left. */
  followsSpace: boolean;
}

export interface WordPage {
  width: number;
  height: number;
  /** Ordered from the top. */
  words: Word[];
}

/** A wider gap is a space. Kerning stays below it, and the narrowest spaces of justified text above it. */
export const MIN_SPACE_WIDTH_EM = 0.14;
/** How far a superscript or subscript is from its baseline at most. A chord above a lyric is farther. */
export const MAX_SCRIPT_OFFSET_EM = 0.55;
const MAX_KERNING_OVERLAP_EM = 0.3;
const BASELINE_TOLERANCE_EM = 0.15;
/** Bold by overprinting draws the text again, offset by at most this much. */
const MAX_OVERPRINT_OFFSET_EM = 0.1;

function continuesWord(word: Word, glyph: Glyph): boolean {
  const fontSize = Math.max(word.fontSize, glyph.fontSize);
  const gap = glyph.x - word.right;
  return (
    (glyph.text === ' ') === (word.text === ' ') &&
    gap < fontSize * MIN_SPACE_WIDTH_EM &&
    gap > -fontSize * MAX_KERNING_OVERLAP_EM &&
    Math.abs(glyph.y - word.y) < fontSize * MAX_SCRIPT_OFFSET_EM
  );
}

function isOverprint(glyph: Glyph | undefined, copy: Glyph | undefined): boolean {
  if (!glyph || glyph.text !== copy?.text) return false;
  const maxOffset = glyph.fontSize * MAX_OVERPRINT_OFFSET_EM;
  return glyph.width > maxOffset && Math.abs(glyph.x - copy.x) < maxOffset && Math.abs(glyph.y - copy.y) < maxOffset;
}

/** A run of space characters becomes one word with the text ' '. */
function joinGlyphs(glyphs: Glyph[]): Word[] {
  const words: Word[] = [];
  let word: Word | undefined;
  for (const glyph of glyphs) {
    const { text, x, y, width, fontSize } = glyph;
    if (word && isOverprint(word.glyphs[word.glyphs.length - 1], glyph)) continue;
    if (word && continuesWord(word, glyph)) {
      if (text !== ' ') word.text += text;
      word.glyphs.push(glyph);
      word.right = Math.max(word.right, x + width);
      if (fontSize > word.fontSize) Object.assign(word, { y, fontSize });
    } else {
      word = {
        text,
        glyphs: [glyph],
        left: x,
        right: x + width,
        y,
        fontSize,
        drawIndex: words.length,
        followsSpace: false,
      };
      words.push(word);
    }
  }
  return words;
}

const getY = (word: Word) => word.y;
const getLeft = (word: Word) => word.left;

/** Sorts in place. Most stages pass words that are in order already, and checking is much faster than sorting. */
function sortBy(words: Word[], getValue: (word: Word) => number): Word[] {
  const isSorted = words.every((word, index) => index === 0 || getValue(words[index - 1] as Word) <= getValue(word));
  return isSorted ? words : words.sort((a, b) => getValue(a) - getValue(b));
}

/** Groups `words` whose baselines are within `toleranceEm`, top to bottom and each group left to right. */
export function groupByBaseline(words: Word[], toleranceEm = BASELINE_TOLERANCE_EM): Word[][] {
  const baselines: Word[][] = [];
  let baseline: Word[] = [];
  for (const word of sortBy([...words], getY)) {
    const first = baseline[0];
    if (!first || word.y - first.y > Math.min(first.fontSize, word.fontSize) * toleranceEm)
      baselines.push((baseline = []));
    baseline.push(word);
  }
  return baselines.map((baselineWords) => sortBy(baselineWords, getLeft));
}

/** Returns the page's words, by baseline from the top and then from the left. Overprinted copies are dropped. */
export function findWords(glyphs: Glyph[]): Word[] {
  const words: Word[] = [];
  for (const baseline of groupByBaseline(joinGlyphs(glyphs))) {
    let previous: Word | undefined;
    let followsSpace = false;
    for (const word of baseline) {
      if (word.text === ' ') followsSpace = true;
      else if (previous?.text !== word.text || !isOverprint(previous.glyphs[0], word.glyphs[0])) {
        word.followsSpace = followsSpace;
        followsSpace = false;
        words.push((previous = word));
      }
    }
  }
  return words;
}

/** The font size of most of the text. */
export function getBodyFontSize(words: Word[]): number {
  const letterCounts = new Map<number, number>();
  let bodyFontSize = 0;
  for (const { fontSize, text } of words) {
    // Single characters are chords or the parts of diagrams.
    const letterCount = (letterCounts.get(fontSize) ?? 0) + text.length - 1;
    letterCounts.set(fontSize, letterCount);
    if (letterCount > (letterCounts.get(bodyFontSize) ?? -1)) bodyFontSize = fontSize;
  }
  return bodyFontSize;
}
