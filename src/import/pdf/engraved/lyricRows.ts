import type { Glyph } from '../glyph';
import { findMostCommon, groupByBaseline, isSeparator, type Fragment } from './fragments';
import type { Staff } from './pageParts';

export interface Syllable {
  text: string;
  left: number;
  right: number;
  fontSize: number;
  hasHyphenBefore: boolean;
  hasHyphenAfter: boolean;
}

/** The space below a staff in which its lyrics stand. */
export interface LyricArea {
  staff: Staff;
  /** Text that starts lower belongs to the next system. */
  maxFirstBaseline: number;
  maxBaseline: number;
}

const MAX_FIRST_ROW_DISTANCE_IN_STAFF_HEIGHTS = 2.5;
const MAX_ROW_DISTANCE_EM = 1.6;
const FONT_SIZE_TOLERANCE_RATIO = 0.06;
const MIN_SIZE_SAMPLE_COUNT = 5;
const MIN_PROSE_WORD_COUNT = 3;
const MIN_PROSE_SPACE_SHARE = 0.6;
/** The height of a hyphen above the baseline. An extender line is lower. */
const HYPHEN_HEIGHT_EM = { min: 0.12, max: 0.55 };
/** A longer dash is a ledger line. */
const MAX_HYPHEN_LENGTH_EM = 0.7;
/** LilyPond omits the hyphen where syllables touch. */
const MAX_TOUCHING_GAP_EM = 0.04;
const LIGATURE_PATTERN = /[\ufb00-\ufb06]/g;

function hasLetter({ text }: Fragment): boolean {
  return /\p{L}/u.test(text);
}

/** Syllables are positioned one by one, while the words of running text are separated by drawn spaces. */
function isProse(row: Fragment[]): boolean {
  const spacedCount = row.filter(({ followsSpace }) => followsSpace).length;
  return row.length >= MIN_PROSE_WORD_COUNT && spacedCount >= MIN_PROSE_SPACE_SHARE * row.length;
}

function selectStackedRows({ staff, maxFirstBaseline, maxBaseline }: LyricArea, rows: Fragment[][]): Fragment[][] {
  const staffHeight = staff.bottom - staff.top;
  let nextMaxY = Math.min(maxFirstBaseline, staff.bottom + MAX_FIRST_ROW_DISTANCE_IN_STAFF_HEIGHTS * staffHeight);
  const stackedRows: Fragment[][] = [];
  for (const row of rows) {
    const word = row.find(hasLetter);
    if (!word || word.y <= staff.bottom) continue;
    if (word.y > Math.min(nextMaxY, maxBaseline) || isProse(row)) break;
    stackedRows.push(row);
    nextMaxY = word.y + MAX_ROW_DISTANCE_EM * word.fontSize;
  }
  return stackedRows;
}

function getCommonFontSize(words: Fragment[]): number {
  return findMostCommon(words.map(({ fontSize }) => fontSize)) ?? 0;
}

/**
 * Returns the rows of lyrics in each of `areas`, one a verse. The lyrics of a system share one font size, which tells
 * them from directions. A system with few words has the size of the page's other lyrics.
 */
export function findLyricRows(areas: LyricArea[], fragments: Fragment[]): Fragment[][][] {
  const allRows = groupByBaseline(fragments);
  const wordsByArea = areas.map((area) => selectStackedRows(area, allRows).flat().filter(hasLetter));
  const pageFontSize = getCommonFontSize(wordsByArea.flat());
  return areas.map((area, index) => {
    const words = wordsByArea[index] ?? [];
    const fontSize = words.length >= MIN_SIZE_SAMPLE_COUNT ? getCommonFontSize(words) : pageFontSize;
    // Hyphens and verse numbers may have a size of their own.
    const isLyric = ({ text, fontSize: size }: Fragment) =>
      Math.abs(size - fontSize) <= FONT_SIZE_TOLERANCE_RATIO * fontSize || isSeparator(text) || /^\d+\.$/.test(text);
    const rows = allRows.map((row) => row.filter(isLyric));
    return selectStackedRows(area, rows);
  });
}

/** `dashes` is null on a page whose hyphens are text. */
export function readSyllables(row: Fragment[], dashes: Glyph[] | null): Syllable[] {
  const words = row.filter(({ text }) => !isSeparator(text));
  const [firstWord] = words;
  if (!firstWord) return [];
  const { y, fontSize } = firstWord;
  const drawnHyphens = (dashes ?? []).filter((dash) => {
    const heightEm = (y - dash.y) / fontSize;
    const isHyphenHeight = heightEm >= HYPHEN_HEIGHT_EM.min && heightEm <= HYPHEN_HEIGHT_EM.max;
    return isHyphenHeight && dash.width <= MAX_HYPHEN_LENGTH_EM * fontSize;
  });
  const hyphenCenters = [
    ...row.filter(({ text }) => isSeparator(text) && text !== '_').map(({ left, right }) => (left + right) / 2),
    ...drawnHyphens.map(({ x, width }) => x + width / 2),
  ];
  const isJoined = (left: number, right: number) =>
    (dashes !== null && right - left <= MAX_TOUCHING_GAP_EM * fontSize) ||
    hyphenCenters.some((x) => x > left && x < right);
  return words.map(({ text, left, right }, index) => ({
    text: text.replace(LIGATURE_PATTERN, (ligature) => ligature.normalize('NFKC')).normalize('NFC'),
    left,
    right,
    fontSize,
    hasHyphenBefore: isJoined(words[index - 1]?.right ?? -Infinity, left),
    hasHyphenAfter: isJoined(right, words[index + 1]?.left ?? Infinity),
  }));
}
