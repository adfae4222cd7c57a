import { getRowStyle, getStyleKey, hasSameStyle, type CharacterBox, type Row } from './row';
import { findMaximum, groupBy } from './statistics';

export interface StyledWord {
  text: string;
  rowIndex: number;
  start: number;
  end: number;
}

/** A style that fewer words have marks no chords. */
export const MIN_STYLED_CHORD_COUNT = 3;
/** A chord may take these from another font. */
const SIGN_PATTERN = /[#♯♭°Δ]/;

function findBodyBox(rows: Row[]): CharacterBox | undefined {
  const rowsByStyle = groupBy(rows, (row) => getRowStyle(row).styleKey);
  const countLetters = (styleRows: Row[]) =>
    styleRows.reduce((count, { text }) => count + text.replace(/ +/g, '').length, 0);
  const bodyRow = findMaximum(rowsByStyle.values(), countLetters)?.[0];
  return bodyRow && getRowStyle(bodyRow).style;
}

/** A superscript continues its word, so a word ends where the font or color changes, not the size. */
function findWordEnd({ text, boxes = [] }: Row, start: number, bodyBox: CharacterBox): number {
  const { font, color } = boxes[start] ?? bodyBox;
  let end = start + 1;
  for (let box = boxes[end]; box && text[end] !== ' '; box = boxes[++end]) {
    const continuesStyle = box.font.name === font.name && box.color === color && !hasSameStyle(box, bodyBox);
    if (!continuesStyle && !SIGN_PATTERN.test(text.charAt(end))) break;
  }
  return end;
}

/**
 * Lists the words that stand out from the body text in rows of mixed styles, as raised or colored inline chords do.
 * Each list holds the words of one style.
 */
export function groupStyledWords(rows: Row[]): StyledWord[][] {
  const bodyBox = rows.some((row) => getRowStyle(row).isMixed) ? findBodyBox(rows) : undefined;
  if (!bodyBox) return [];
  const words: (StyledWord & { styleKey: string })[] = [];
  rows.forEach((row, rowIndex) => {
    const { text, boxes = [] } = row;
    if (!getRowStyle(row).isMixed) return;
    for (let start = 0, box = boxes[0]; box; box = boxes[start]) {
      const isStyled = text[start] !== ' ' && !hasSameStyle(box, bodyBox);
      const end = isStyled ? findWordEnd(row, start, bodyBox) : start + 1;
      if (isStyled) words.push({ text: text.slice(start, end), rowIndex, start, end, styleKey: getStyleKey(box) });
      start = end;
    }
  });
  return [...groupBy(words, ({ styleKey }) => styleKey).values()].filter(
    ({ length }) => length >= MIN_STYLED_CHORD_COUNT,
  );
}
