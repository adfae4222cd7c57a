import { isChordInAnyNotation } from '../lines/detectDialect';
import { getLeft, getRight, type CharacterBox, type Row } from '../lines/row';
import { countWhere } from '../lines/statistics';

/** The letters of Hebrew and Arabic, without their digits and vowel points. */
const LETTERS = String.raw`\u05d0-\u05f2\u0620-\u064a\u066e-\u06d3\u06fa-\u06ff\u0750-\u077f`;
const RIGHT_TO_LEFT_PATTERN = new RegExp(`[${LETTERS}]`);
const RIGHT_TO_LEFT_RUN_PATTERN = new RegExp(String.raw`[${LETTERS}\p{M}]+(?: [${LETTERS}\p{M}]+)*`, 'gu');
const LEFT_TO_RIGHT_CHARACTER = String.raw`(?![${LETTERS}])[\p{L}\p{N}]`;
/** A unit keeps its inner order when its row is mirrored: a number, an inline chord or a phrase in another script. */
const LYRIC_UNIT_PATTERN = new RegExp(
  `${LEFT_TO_RIGHT_CHARACTER}(?:[^${LETTERS}]*${LEFT_TO_RIGHT_CHARACTER})?[#♯♭+°]*|.`,
  'gu',
);
const CHORD_UNIT_PATTERN = /\S+|\s/g;
const MIRRORED_BRACKETS: Partial<Record<string, string>> = { '(': ')', ')': '(', '[': ']', ']': '[' };

/** Reverses each run of right-to-left letters, which turns visual order into logical order, or back. */
export function reverseRightToLeftRuns(text: string): string {
  return text.replace(RIGHT_TO_LEFT_RUN_PATTERN, (run) => [...run].reverse().join(''));
}

function isRightToLeftRow({ text }: Row): boolean {
  if (!RIGHT_TO_LEFT_PATTERN.test(text)) return false;
  // Inline chords have Latin letters in any language.
  const letters = text.replace(/[[(][A-H]\S{0,10}?[\])]/g, '').match(/\p{L}/gu) ?? [];
  return countWhere(letters, (letter) => RIGHT_TO_LEFT_PATTERN.test(letter)) >= letters.length / 2;
}

function holdsMostlyChords({ text }: Row): boolean {
  const words = text.match(/[^\s|]*\p{L}[^\s|]*/gu) ?? [];
  return countWhere(words, isChordInAnyNotation) > words.length / 2;
}

/** Flips `row` about x = 0, so that its right end is its start. */
function mirrorRow(row: Row, unitPattern: RegExp): Row {
  const boxes: CharacterBox[] = [];
  let text = '';
  for (const { 0: unit, index } of [...row.text.matchAll(unitPattern)].reverse()) {
    const end = index + unit.length;
    const offset = getLeft(row, index) + getRight(row, end - 1);
    for (const box of row.boxes?.slice(index, end) ?? []) boxes.push({ ...box, x: box.x - offset });
    text += MIRRORED_BRACKETS[unit] ?? unit;
  }
  return { text, boxes, gapAbove: row.gapAbove };
}

/**
 * A page gives Hebrew and Arabic in visual order. This mirrors each such row together with the chord row above it,
 * after which the later stages read both from the left, like any other pair.
 */
export function restoreLogicalOrder(rows: Row[]): Row[] {
  if (!rows.some(({ text }) => RIGHT_TO_LEFT_PATTERN.test(text))) return rows;
  const isRightToLeft = rows.map(isRightToLeftRow);
  return rows.map((row, index) => {
    if (isRightToLeft[index]) return mirrorRow(row, LYRIC_UNIT_PATTERN);
    if (isRightToLeft[index + 1] && holdsMostlyChords(row)) return mirrorRow(row, CHORD_UNIT_PATTERN);
    return { ...row, text: reverseRightToLeftRuns(row.text) };
  });
}
