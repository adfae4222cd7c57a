import type { Word } from './words';

/** A chord name with room for a diagram below it. */
export interface DiagramCandidate {
  word: Word;
  center: number;
  /** Ems of page below the name that hold no text. */
  clearance: number;
  /** The dots and fret digits below it. */
  marks: Word[];
}

/** A diagram takes at least this much room below its name. A lyric follows its chord more closely. */
const MIN_DIAGRAM_HEIGHT_EM = 2.7;
const MAX_DIAGRAM_HEIGHT_EM = 7;
export const MIN_DIAGRAM_HALF_WIDTH_EM = 1.2;
const MAX_DIAGRAM_HALF_WIDTH_EM = 3.5;
/** Words closer than this are running text. */
const MAX_WORD_GAP_EM = 0.65;
const MAX_MARK_SIZE_RATIO = 0.9;
/** Bounds the search on a page that is crowded with text. */
const MAX_INSPECTED_WORD_COUNT = 600;
export const DOT_PATTERN = /^[×◦•○●✕]+$/;
const PROSE_WORD_PATTERN = /^\p{Ll}{2,}$/u;
const SMALL_MARK_PATTERN = /^(?:[\dxXoOT]{1,6}|\d{1,2} ?(?:fr\.?|ª)|fr\.?|[IVX]{1,4}|[^\p{L}\d]{1,6})$/u;

function listNeighbors(words: Word[], index: number): Word[] {
  const { left, right, y, fontSize } = words[index] as Word;
  return [words[index - 1], words[index + 1]].filter(
    (other): other is Word =>
      other !== undefined &&
      Math.abs(other.y - y) < fontSize / 4 &&
      Math.max(other.left - right, left - other.right) < fontSize * MAX_WORD_GAP_EM,
  );
}

function hasMarkText({ text, fontSize }: Word, bodyFontSize: number): boolean {
  return DOT_PATTERN.test(text) || (fontSize < bodyFontSize * MAX_MARK_SIZE_RATIO && SMALL_MARK_PATTERN.test(text));
}

function isMark(words: Word[], index: number, bodyFontSize: number): boolean {
  return (
    hasMarkText(words[index] as Word, bodyFontSize) &&
    listNeighbors(words, index).every((neighbor) => hasMarkText(neighbor, bodyFontSize))
  );
}

/** Returns `words[index]` as a candidate if it stands alone with no text close below. `words` run from the top. */
export function findDiagramCandidate(words: Word[], index: number, bodyFontSize: number): DiagramCandidate | null {
  const word = words[index] as Word;
  const center = (word.left + word.right) / 2;
  const em = Math.max(word.fontSize, bodyFontSize * 0.8);
  const candidate: DiagramCandidate = { word, center, clearance: MAX_DIAGRAM_HEIGHT_EM, marks: [] };
  const endIndex = Math.min(words.length, index + MAX_INSPECTED_WORD_COUNT);
  for (let otherIndex = index + 1; otherIndex < endIndex; otherIndex++) {
    const other = words[otherIndex] as Word;
    const depth = (other.y - word.y) / em;
    const distance = Math.max(other.left - center, center - other.right) / em;
    if (depth > MAX_DIAGRAM_HEIGHT_EM) break;
    if (distance > MAX_DIAGRAM_HALF_WIDTH_EM || depth < 0.3) continue;
    if (isMark(words, otherIndex, bodyFontSize)) candidate.marks.push(other);
    else if (distance < MIN_DIAGRAM_HALF_WIDTH_EM) {
      candidate.clearance = depth;
      break;
    }
  }
  const hasRoom = candidate.clearance >= MIN_DIAGRAM_HEIGHT_EM;
  if (!hasRoom) return null;
  const neighbors = listNeighbors(words, index);
  const isInSentence = neighbors.some(({ text, left }) => left < word.left && PROSE_WORD_PATTERN.test(text));
  return neighbors.length === 0 || (candidate.marks.length > 0 && !isInSentence) ? candidate : null;
}
