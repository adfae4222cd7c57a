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
  const fontSize = glyph.fontSize > word.fontSize ? glyph.fontSize : word.fontSize;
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
    if (word && x < word.right && isOverprint(word.glyphs[word.glyphs.length - 1], glyph)) continue;
    if (word && continuesWord(word, glyph)) {
      if (text !== ' ') word.text += text;
      word.glyphs.push(glyph);
      if (x + width > word.right) word.right = x + width;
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

/** Sorts in place. Most baselines are in order already, and checking is much faster than sorting. */
function sortFromLeft(words: Word[]): Word[] {
  let previousLeft = -Infinity;
  for (const { left } of words) {
    if (left < previousLeft) return words.sort((a, b) => a.left - b.left);
    previousLeft = left;
  }
  return words;
}

/** Lists the runs of consecutive words with equal `y`, from the top. There are far fewer runs to sort than words. */
function listRunsFromTop(words: Word[]): { y: number; start: number; end: number }[] {
  const runs = [];
  for (let start = 0, end = 1; start < words.length; start = end++) {
    const { y } = words[start] as Word;
    while (end < words.length && (words[end] as Word).y === y) end++;
    runs.push({ y, start, end });
  }
  return runs.sort((a, b) => a.y - b.y);
}

/** Groups `words` whose baselines are within `toleranceEm`, top to bottom and each group left to right. */
export function groupByBaseline(words: Word[], toleranceEm = BASELINE_TOLERANCE_EM): Word[][] {
  const baselines: Word[][] = [];
  let baseline: Word[] = [];
  let first: Word | undefined;
  for (const { y, start, end } of listRunsFromTop(words)) {
    for (let index = start; index < end; index++) {
      const word = words[index] as Word;
      if (!first || (y !== first.y && y - first.y > Math.min(first.fontSize, word.fontSize) * toleranceEm)) {
        first = word;
        baselines.push((baseline = []));
      }
      baseline.push(word);
    }
  }
  return baselines.map(sortFromLeft);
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
export function getBodyFontSize(pages: Pick<WordPage, 'words'>[]): number {
  const tallies = new Map<number, { fontSize: number; letterCount: number }>();
  let bodyTally = { fontSize: 0, letterCount: -1 };
  let tally = bodyTally;
  for (const { words } of pages) {
    for (const { fontSize, text } of words) {
      if (fontSize !== tally.fontSize)
        tallies.set(fontSize, (tally = tallies.get(fontSize) ?? { fontSize, letterCount: 0 }));
      // Single characters are chords or the parts of diagrams.
      tally.letterCount += text.length - 1;
      if (tally.letterCount > bodyTally.letterCount) bodyTally = tally;
    }
  }
  return bodyTally.fontSize;
}
