/** Where and how one character is printed, in points. A PDF glyph is one. */
export interface CharacterBox {
  x: number;
  width: number;
  fontSize: number;
  font: { name: string; isBold: boolean; isItalic: boolean };
  color: number;
  /** Set on a space that stands for a gap in which the page draws no space character. */
  isGap?: boolean;
}

/** One row of a chart in any format. A row without text separates stanzas. */
export interface Row {
  text: string;
  /** One box for each UTF-16 unit of `text`. Without boxes the row is monospaced and an index is a position. */
  boxes?: CharacterBox[];
  /** Points from the previous row's baseline. Absent at the top of a column and in plain text. */
  gapAbove?: number;
  /** Points from the row's end to the right edge of its column. Absent in plain text. */
  freeWidth?: number;
}

/** Bounds the spaces that stand for one gap, whatever the page's size. */
export const MAX_GAP_SPACE_COUNT = 120;
const MAX_SAME_SIZE_DIFFERENCE_POINTS = 0.25;

export function isBlankRow(row: Row): boolean {
  return row.text.trim() === '';
}

/** The left edge of the character at `index`. */
export function getLeft(row: Row, index: number): number {
  return row.boxes?.[index]?.x ?? index;
}

/** The right edge of the character at `index`. */
export function getRight(row: Row, index: number): number {
  const box = row.boxes?.[index];
  return box ? box.x + box.width : index + 1;
}

/** The first index from `startIndex` whose character ends right of `x`, or else the length of `boxes`. */
export function findIndexAt(boxes: CharacterBox[], x: number, startIndex: number): number {
  for (let index = startIndex; index < boxes.length; index++) {
    const box = boxes[index] as CharacterBox;
    if (box.x + box.width > x) return index;
  }
  return boxes.length;
}

/** The left edge of the first character that is not a space. */
export function getIndent(row: Row): number {
  return getLeft(row, Math.max(0, row.text.search(/\S/)));
}

/** Returns `row` without its first `length` characters. The other characters keep their positions. */
export function removePrefix(row: Row, length: number): Row {
  const rest = row.text.slice(length).trimStart();
  const restIndex = row.text.length - rest.length;
  if (!row.boxes) return { ...row, text: ' '.repeat(restIndex) + rest };
  return { ...row, text: rest, boxes: row.boxes.slice(restIndex) };
}

/** Returns a row of `text`, which is what remains of `row`. It keeps its boxes if it is one piece of `row`. */
export function keepText(row: Row, text: string): Row {
  const start = row.text.indexOf(text);
  return { text, boxes: start < 0 ? undefined : row.boxes?.slice(start, start + text.length) };
}

/** Equal for boxes that look alike. Empty for plain text. */
export function getStyleKey(box: CharacterBox | undefined): string {
  return box ? `${box.font.name}|${Number(box.font.isBold)}|${Math.round(box.fontSize * 2)}|${box.color}` : '';
}

export function hasSameStyle(a: CharacterBox, b: CharacterBox): boolean {
  const hasSameFont = a.font === b.font || (a.font.name === b.font.name && a.font.isBold === b.font.isBold);
  return hasSameFont && a.color === b.color && Math.abs(a.fontSize - b.fontSize) < MAX_SAME_SIZE_DIFFERENCE_POINTS;
}

export interface RowStyle {
  /** The box of a character in the style that most of the row has. Undefined in plain text. */
  style: CharacterBox | undefined;
  styleKey: string;
  isMixed: boolean;
}

const PLAIN_STYLE: RowStyle = { style: undefined, styleKey: '', isMixed: false };
/** Several stages ask for a row's style, and finding it visits every character. */
const stylesByBoxes = new WeakMap<CharacterBox[], RowStyle>();

/** Finds the main style by a majority vote. */
function findRowStyle(text: string, boxes: CharacterBox[]): RowStyle {
  let style = boxes[0];
  let voteCount = 0;
  let isMixed = false;
  for (let index = 0; style && index < boxes.length; index++) {
    if (text[index] === ' ') continue;
    const box = boxes[index] as CharacterBox;
    if (voteCount === 0) style = box;
    const isIdentical = box.font === style.font && box.fontSize === style.fontSize && box.color === style.color;
    const isSame = isIdentical || hasSameStyle(style, box);
    voteCount += isSame ? 1 : -1;
    isMixed ||= !isSame;
  }
  return { style, styleKey: getStyleKey(style), isMixed };
}

export function getRowStyle({ text, boxes }: Row): RowStyle {
  if (!boxes) return PLAIN_STYLE;
  let rowStyle = stylesByBoxes.get(boxes);
  if (!rowStyle) stylesByBoxes.set(boxes, (rowStyle = findRowStyle(text, boxes)));
  return rowStyle;
}
