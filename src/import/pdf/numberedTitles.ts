import { getRowStyle, getStyleKey, type CharacterBox, type Row } from '../lines/row';
import { parseSectionLabel } from '../lines/sectionLabel';
import { countWhere, groupBy } from '../lines/statistics';

const SONG_NUMBER_PATTERN = /^#?(\d{1,4})(?:\.\d+)?([.)]?) +\S/;
/** More than a song has verses. */
const MIN_BOLD_TITLE_COUNT = 8;
const MIN_RISING_SHARE = 0.85;

interface NumberedRow {
  row: Row;
  number: number;
  punctuation: string;
  /** The first letter after the number. */
  box: CharacterBox;
  /** Whether the next row has the same style, as the second line of a verse does. */
  isContinued: boolean;
}

function readNumberedRow(row: Row, nextRow: Row | undefined): NumberedRow | null {
  const match = SONG_NUMBER_PATTERN.exec(row.text);
  const box = match && row.boxes?.[row.text.search(/\p{L}{2}/u)];
  if (!box || parseSectionLabel(row.text) !== null) return null;
  const isContinued = nextRow !== undefined && getRowStyle(nextRow).styleKey === getStyleKey(box);
  return { row, number: Number(match[1]), punctuation: match[2] ?? '', box, isContinued };
}

/** Finds the titles that start with a song number: large ones that stand alone, or a long rising series in bold. */
export function findNumberedTitles(rows: Row[], minLargeSize: number): Row[] {
  const numberedRows = rows.map((row, index) => readNumberedRow(row, rows[index + 1])).filter((row) => row !== null);
  const groups = groupBy(numberedRows, ({ box, punctuation }) => getStyleKey(box) + punctuation);
  return [...groups.values()].flatMap((group) => {
    const { fontSize, font } = (group[0] as NumberedRow).box;
    const standsAlone = countWhere(group, ({ isContinued }) => isContinued) < group.length / 2;
    const risingCount = countWhere(group, ({ number }, index) => number > (group[index - 1]?.number ?? -1));
    const isLarge = fontSize >= minLargeSize && group.length > 1 && standsAlone;
    const isBoldSeries = font.isBold && risingCount >= Math.max(MIN_BOLD_TITLE_COUNT, group.length * MIN_RISING_SHARE);
    return isLarge || isBoldSeries ? group.map(({ row }) => row) : [];
  });
}
