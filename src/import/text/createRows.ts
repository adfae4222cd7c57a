import { getCharacterWidth, getTextWidth } from '../../export/columnWidth';
import type { CharacterBox, Row } from '../lines/row';

/** Any size serves, as long as a column is half an em as in a monospace font. */
const COLUMN_STYLE = { fontSize: 2, font: { name: 'monospace', isBold: false, isItalic: false }, color: 0 };

function createBoxes(text: string): CharacterBox[] {
  const boxes: CharacterBox[] = [];
  let x = 0;
  for (const character of text) {
    const width = getCharacterWidth(character);
    for (let unit = 0; unit < character.length; unit++) boxes.push({ ...COLUMN_STYLE, x, width });
    x += width;
  }
  return boxes;
}

/** Rows get boxes only if some character is not one column wide, as in CJK lyrics. Otherwise an index is a column. */
export function createRows(texts: string[]): Row[] {
  const needsBoxes = texts.some((text) => getTextWidth(text) !== text.length);
  return texts.map((text) => (needsBoxes ? { text, boxes: createBoxes(text) } : { text }));
}
