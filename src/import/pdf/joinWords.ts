import { MAX_GAP_SPACE_COUNT, type CharacterBox, type Row } from '../lines/row';
import { countWhere, getQuantile } from '../lines/statistics';
import type { Glyph } from './glyph';
import { MIN_SPACE_WIDTH_EM, type Word } from './words';

const MIN_LETTER_SPACED_LENGTH = 4;
const MIN_SINGLE_LETTER_SHARE = 0.8;
const MAX_LETTER_SPACING_EM = 0.5;
/** A space in letter-spaced text is at least this many times as wide as the gaps between its letters. */
const MIN_SPACE_TO_LETTER_SPACING_RATIO = 1.5;
const MIN_CHARACTER_WIDTH_EM = 0.3;
const MAX_SUFFIX_GAP_EM = 0.3;
const ROOT_PATTERN = /(?:^|\/)(?:[A-H]|Do|Re|Mi|Fa|Sol|La|Si)[#b♯♭]?m?$|^[♯♭]$/;
const SUFFIX_PATTERN = /^(?:[#♯♭\d(+°ø]|m|sus|add|dim)/;

/** The gap between the letters of a letter-spaced heading, or 0. Single chord names are spaced like one. */
function getLetterSpacing(words: Word[], fontSize: number): number {
  const letters = words.filter(({ glyphs }) => glyphs.length === 1);
  if (letters.length < Math.max(MIN_LETTER_SPACED_LENGTH, words.length * MIN_SINGLE_LETTER_SHARE)) return 0;
  if (countWhere(letters, ({ text }) => /[^\P{L}A-Ha-h]/u.test(text)) < 2) return 0;
  const gaps = words.slice(1).map((word, index) => word.left - (words[index] as Word).right);
  const letterSpacing = getQuantile(gaps, 0.5) ?? 0;
  return letterSpacing < fontSize * MAX_LETTER_SPACING_EM ? letterSpacing : 0;
}

/** A superscript or an accidental from another font may stand a little apart from its root. */
function isSuffix(previous: Word, word: Word): boolean {
  return (
    !word.followsSpace &&
    word.left - previous.right < previous.fontSize * MAX_SUFFIX_GAP_EM &&
    (word.fontSize < previous.fontSize || /[♯♭]/.test(previous.text + word.text)) &&
    ROOT_PATTERN.test(previous.text) &&
    SUFFIX_PATTERN.test(word.text)
  );
}

/** The letters of a ligature share its width. */
function appendLigature(boxes: CharacterBox[], glyph: Glyph): void {
  const { length } = glyph.text;
  const width = glyph.width / length;
  for (let index = 0; index < length; index++) {
    boxes.push({ ...glyph, x: glyph.x + index * width, width });
  }
}

/**
 * Joins the words of one row, which run from the left. A gap becomes as many spaces as average characters fit in it,
 * so that tablature and grids keep their shape.
 */
export function joinWords(words: Word[], fontSize: number): Row {
  const glyphCount = words.reduce((count, word) => count + word.glyphs.length, 0);
  const inkWidth = words.reduce((width, word) => width + word.right - word.left, 0);
  const characterWidth = Math.max(inkWidth / glyphCount, fontSize * MIN_CHARACTER_WIDTH_EM);
  const minLetterSpacedGap = getLetterSpacing(words, fontSize) * MIN_SPACE_TO_LETTER_SPACING_RATIO;
  const boxes: CharacterBox[] = [];
  let text = '';
  let previous: Word | undefined;
  for (const word of words) {
    const gap = word.left - (previous?.right ?? word.left);
    const minGap = Math.max(minLetterSpacedGap, word.fontSize * MIN_SPACE_WIDTH_EM) / (word.followsSpace ? 2 : 1);
    if (previous && gap >= minGap && !isSuffix(previous, word)) {
      const spaceCount = Math.min(MAX_GAP_SPACE_COUNT, Math.max(1, Math.round(gap / characterWidth)));
      const { font, fontSize: size, color } = boxes[boxes.length - 1] as CharacterBox;
      const width = gap / spaceCount;
      for (let index = 0; index < spaceCount; index++) {
        boxes.push({
          x: previous.right + index * width,
          width,
          fontSize: size,
          font,
          color,
          isGap: !word.followsSpace,
        });
      }
      text += ' '.repeat(spaceCount);
    }
    for (const glyph of word.glyphs) {
      if (glyph.text.length === 1) boxes.push(glyph);
      else appendLigature(boxes, glyph);
    }
    text += word.text;
    previous = word;
  }
  return { text, boxes };
}
