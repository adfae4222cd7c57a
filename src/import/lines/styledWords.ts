import { getMainBox, getStyleKey, hasSameStyle, type Row } from './row';
import { groupBy } from './statistics';

/** A style that fewer words have marks no chords. */
export const MIN_STYLED_CHORD_COUNT = 3;

export interface StyledWord {
  text: string;
  start: number;
  end: number;
  styleKey: string;
}

/** Lists the words of a row that are printed in another style than the rest, as raised or colored chords are. */
export function listStyledWords(row: Row): StyledWord[] {
  const { text, boxes = [] } = row;
  const mainBox = getMainBox(row);
  const isStyled = (index: number) => {
    const box = boxes[index];
    return box !== undefined && mainBox !== undefined && text[index] !== ' ' && !hasSameStyle(box, mainBox);
  };
  const words: StyledWord[] = [];
  for (let start = 0; start < boxes.length; start++) {
    if (!isStyled(start)) continue;
    let end = start + 1;
    while (isStyled(end)) end++;
    words.push({ text: text.slice(start, end), start, end, styleKey: getStyleKey(boxes[start]) });
    start = end;
  }
  return words;
}

/** Returns one text for each style, with all its styled words. For the style of inline chords that is a chord row. */
export function joinStyledWords(rows: Row[]): string[] {
  const wordsByStyle = groupBy(rows.flatMap(listStyledWords), ({ styleKey }) => styleKey);
  return [...wordsByStyle.values()]
    .filter((words) => words.length >= MIN_STYLED_CHORD_COUNT)
    .map((words) => words.map(({ text }) => text).join(' '));
}
