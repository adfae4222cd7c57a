import { createChordLyricLine, type Line, type PlacedChord } from '../../song/line';
import type { PlacedRow } from './placeChords';

const FILLER_PATTERN = /[ -]+/g;
const LETTER_PATTERN = /[\p{L}\p{M}'’]/u;
const CLOSING_PUNCTUATION_PATTERN = /[,.;:!?)]/;
/** A dash before one of these is punctuation: no word ends in such a syllable. */
const CLAUSE_START_PATTERN = /^(?:and|but|yet|the|you|your|that|this|with|when|who|what|oh|we|she|they)(?!\p{L})/u;

/** A run of spaces and hyphens in a lyric, with the chords around it. */
interface Filler {
  text: string;
  start: number;
  previousChord: PlacedChord | undefined;
  hasChordInside: boolean;
  hasChordAfter: boolean;
}

/** Whether a chord interrupts a word at `filler`: letters on both sides, and no new sentence or clause. */
function splitsWord({ text }: PlacedRow, filler: Filler): boolean {
  const end = filler.start + filler.text.length;
  const [before, after] = [text.charAt(filler.start - 1), text.charAt(end)];
  const startsSentence = after !== after.toLowerCase() && before !== before.toUpperCase();
  const startsClause = filler.text.startsWith(' ') && CLAUSE_START_PATTERN.test(text.slice(end, end + 5));
  return (
    (filler.hasChordAfter || filler.hasChordInside) &&
    LETTER_PATTERN.test(before) &&
    LETTER_PATTERN.test(after) &&
    !startsSentence &&
    !startsClause
  );
}

/** A spaced or repeated hyphen is padding, as is a printed one under a chord that is longer than its syllable. */
function reduceHyphens({ boxes }: PlacedRow, { text, start, previousChord, hasChordAfter }: Filler): string {
  if (text.startsWith(' ')) return text.endsWith(' ') ? '' : '-';
  const isUnderChord = previousChord !== undefined && start - previousChord.pos <= previousChord.chord.length;
  const isPadding = text.lastIndexOf('-') > 0 || (boxes !== undefined && hasChordAfter && isUnderChord);
  return isPadding ? '' : '-';
}

function reduceFiller(row: PlacedRow, filler: Filler, drawsSpaces: boolean): string {
  const { text, start, hasChordInside, hasChordAfter } = filler;
  if (text === ' ' && !hasChordAfter) return text;
  const isInsideWord = splitsWord(row, filler);
  if (isInsideWord && text.includes('-')) return reduceHyphens(row, filler);
  if (!row.boxes) return text;
  const isUndrawn = row.boxes.slice(start, start + text.length).every((box) => box.isGap);
  const isBeforePunctuation = CLOSING_PUNCTUATION_PATTERN.test(row.text.charAt(start + text.length));
  if (isUndrawn && ((isInsideWord && drawsSpaces) || (hasChordAfter && isBeforePunctuation))) return '';
  return hasChordInside ? text : text.replace(/ +/g, ' ');
}

function reduceFillers(row: PlacedRow, drawsSpaces: boolean): PlacedRow {
  const movedChords: PlacedChord[] = [];
  let text = '';
  let copiedLength = 0;
  /** Moves the chords before `end` to their place in `text`, which holds the row up to `copiedLength`. */
  function moveChords(end: number, maxPos: number): void {
    for (let next = row.chords[movedChords.length]; next && next.pos < end; next = row.chords[movedChords.length]) {
      movedChords.push({ pos: Math.min(next.pos - copiedLength + text.length, maxPos), chord: next.chord });
    }
  }
  for (const { 0: fillerText, index: start } of row.text.matchAll(FILLER_PATTERN)) {
    const end = start + fillerText.length;
    moveChords(start, Infinity);
    let afterIndex = movedChords.length;
    while ((row.chords[afterIndex]?.pos ?? Infinity) < end) afterIndex++;
    const filler = {
      text: fillerText,
      start,
      previousChord: row.chords[movedChords.length - 1],
      hasChordInside: afterIndex > movedChords.length,
      hasChordAfter: row.chords[afterIndex]?.pos === end,
    };
    const keptText = row.text.slice(copiedLength, start) + reduceFiller(row, filler, drawsSpaces);
    moveChords(end, text.length + keptText.length);
    text += keptText;
    copiedLength = end;
  }
  moveChords(Infinity, Infinity);
  return { text: text + row.text.slice(copiedLength), chords: movedChords };
}

function removeIndent(text: string, chords: PlacedChord[]): Line {
  const indent = Math.min(Math.max(0, text.search(/\S/)), chords[0]?.pos ?? Infinity);
  return createChordLyricLine(
    text.slice(indent).trimEnd(),
    indent === 0 ? chords : chords.map(({ pos, chord }) => ({ pos: pos - indent, chord })),
  );
}

/** Single spaces stay as they are, unless one stands for a gap before a chord. */
function hasReducibleFiller({ text, boxes, chords }: PlacedRow): boolean {
  return text.includes('-') || text.includes('  ') || chords.some(({ pos }) => boxes?.[pos - 1]?.isGap);
}

/**
 * Creates the line for a lyric and its chords. A word that was split to make room for a chord is joined again
 * (`as - surance`), and a page's padding is reduced to one space. Where the page `drawsSpaces` between its words,
 * a gap without a space character is inside a word.
 */
export function joinSplitWords(row: PlacedRow, drawsSpaces: boolean): Line {
  const { text, chords } = hasReducibleFiller(row) ? reduceFillers(row, drawsSpaces) : row;
  return removeIndent(text, chords);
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
