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

/** Equal for boxes that look alike. Empty for plain text. */
export function getStyleKey(box: CharacterBox | undefined): string {
  return box ? `${box.font.name}|${Number(box.font.isBold)}|${Math.round(box.fontSize * 2)}|${box.color}` : '';
}

export function hasSameStyle(a: CharacterBox, b: CharacterBox): boolean {
  return a.color === b.color && Math.abs(a.fontSize - b.fontSize) < 0.25 && a.font.name === b.font.name;
}

/** The box of a character in the style that most of the row has, found by a majority vote. */
export function getMainBox({ text, boxes = [] }: Row): CharacterBox | undefined {
  let candidate = boxes[0];
  let voteCount = 0;
  boxes.forEach((box, index) => {
    if (text[index] === ' ') return;
    if (voteCount === 0) candidate = box;
    voteCount += candidate && hasSameStyle(candidate, box) ? 1 : -1;
  });
  return candidate;
}
