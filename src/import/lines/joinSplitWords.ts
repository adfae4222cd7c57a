import { createChordLyricLine, type Line } from '../../song/line';
import type { PlacedRow } from './placeChords';

/** Spaces and hyphens between two characters of a lyric, and the indentation before it. */
const FILLER_PATTERN = /[ -]{2,}| /g;
const LETTER_PATTERN = /[\p{L}\p{M}'’]/u;
const CLOSING_PUNCTUATION_PATTERN = /[,.;:!?)]/;

/** Whether `after` can continue the word that ends in `before`: it is no capital after a small letter. */
function continuesWord(before: string, after: string): boolean {
  const startsSentence = after !== after.toLowerCase() && before !== before.toUpperCase();
  return LETTER_PATTERN.test(before) && LETTER_PATTERN.test(after) && !startsSentence;
}

/** Returns what stays of the filler at `start`. `chordCount` counts the chords in it; `hasChordAfter` the one after. */
function reduceFiller(
  row: PlacedRow,
  filler: string,
  start: number,
  chordCount: number,
  hasChordAfter: boolean,
  drawsSpaces: boolean,
): string {
  const before = row.text.charAt(start - 1);
  const after = row.text.charAt(start + filler.length);
  const isWordSplit = (hasChordAfter || chordCount > 0) && continuesWord(before, after);
  if (isWordSplit && /^ +-[ -]*$/.test(filler)) return filler.endsWith(' ') ? '' : '-';
  if (isWordSplit && filler.startsWith('-')) return row.boxes || filler.endsWith(' ') ? '-' : filler;
  if (!row.boxes) return filler;
  const isUndrawn = row.boxes.slice(start, start + filler.length).every((box) => box.isGap);
  if (isUndrawn && ((isWordSplit && drawsSpaces) || (hasChordAfter && CLOSING_PUNCTUATION_PATTERN.test(after))))
    return '';
  return chordCount > 0 ? filler : filler.replace(/ +/g, ' ');
}

/**
 * Creates the line for a lyric and its chords. A word that was split to make room for a chord is joined again
 * (`as - surance`), and a page's padding is reduced to one space. Where the page `drawsSpaces` between its words,
 * a gap without a space character is inside a word.
 */
export function joinSplitWords(row: PlacedRow, drawsSpaces: boolean): Line {
  const chords = row.chords.map((chord) => ({ ...chord }));
  let text = '';
  let copiedLength = 0;
  let chordIndex = 0;
  /** Moves the chords before `end` to their place in `text`, which holds the row up to `copiedLength`. */
  function moveChords(end: number, maxPos: number): void {
    for (let chord = chords[chordIndex]; chord && chord.pos < end; chord = chords[++chordIndex]) {
      chord.pos = Math.min(chord.pos - copiedLength + text.length, maxPos);
    }
  }
  for (const { 0: filler, index: start } of row.text.matchAll(FILLER_PATTERN)) {
    const end = start + filler.length;
    moveChords(start, Infinity);
    let chordCount = 0;
    while ((chords[chordIndex + chordCount]?.pos ?? Infinity) < end) chordCount++;
    const hasChordAfter = chords[chordIndex + chordCount]?.pos === end;
    const keptFiller = reduceFiller(row, filler, start, chordCount, hasChordAfter, drawsSpaces);
    const keptText = row.text.slice(copiedLength, start) + keptFiller;
    moveChords(end, text.length + keptText.length);
    text += keptText;
    copiedLength = end;
  }
  moveChords(Infinity, Infinity);
  text += row.text.slice(copiedLength);

  const indent = Math.min(Math.max(0, text.search(/\S/)), chords[0]?.pos ?? Infinity);
  return createChordLyricLine(
    text.slice(indent).trimEnd(),
    chords.map(({ pos, chord }) => ({ pos: pos - indent, chord })),
  );
}

/** Whether the page draws a space character before the words that carry a chord, as opposed to leaving a gap. */
export function drawsSpacesBeforeChords(rows: PlacedRow[]): boolean {
  let drawnCount = 0;
  let gapCount = 0;
  for (const { text, boxes, chords } of rows) {
    for (const { pos } of chords) {
      if (pos >= text.length || text[pos - 1] !== ' ') continue;
      if (boxes?.[pos - 1]?.isGap) gapCount++;
      else drawnCount++;
    }
  }
  return drawnCount > gapCount;
}
