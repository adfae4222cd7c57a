import { getStyleKey } from '../lines/row';
import { countWhere, groupBy } from '../lines/statistics';
import type { ChordWordTest } from './chordWords';
import type { Word } from './words';

/** A diagram takes at least this much room below its name. A lyric follows its chord more closely. */
const MIN_DIAGRAM_HEIGHT_EM = 2.7;
const MAX_DIAGRAM_HEIGHT_EM = 7;
const MAX_DIAGRAM_HALF_WIDTH_EM = 3.5;
const MIN_DIAGRAM_HALF_WIDTH_EM = 1.2;
/** A name in the style of the song's chords needs more evidence: more room, and more evenly spaced neighbors. */
const MIN_UNMARKED_DIAGRAM_HEIGHT_EM = 3.8;
const MIN_UNMARKED_NAME_COUNT = 3;
const SPACING_TOLERANCE_EM = 0.15;
const MAX_FRET_DIGIT_SIZE_RATIO = 0.9;
const DOT_PATTERN = /^[×◦•○●✕]+$/;
const FRET_PATTERN = /^(?:[\dxXoOT]{1,6}|\d{1,2} ?(?:fr\.?|ª)|fr\.?|[IVX]{1,4})$/;
/** A legend names each chord once. Names that repeat more than this are the song's chords, each with a diagram. */
const MAX_LEGEND_REPETITION = 1.3;

interface Candidate {
  word: Word;
  center: number;
  /** Ems of empty page below the word. */
  clearance: number;
  marks: Word[];
}

/** Looks below `words[index]`, where `words` are ordered from the top. Returns null if text follows it closely. */
function inspectBelow(words: Word[], index: number, bodyFontSize: number): Candidate | null {
  const word = words[index] as Word;
  const center = (word.left + word.right) / 2;
  const em = Math.max(word.fontSize, bodyFontSize * 0.8);
  const marks: Word[] = [];
  for (let otherIndex = index + 1; otherIndex < words.length; otherIndex++) {
    const other = words[otherIndex] as Word;
    const depth = (other.y - word.y) / em;
    if (depth > MAX_DIAGRAM_HEIGHT_EM) break;
    const distance = Math.max(other.left - center, center - other.right) / em;
    if (distance > MAX_DIAGRAM_HALF_WIDTH_EM || depth < 0.3) continue;
    const isSmall = other.fontSize < bodyFontSize * MAX_FRET_DIGIT_SIZE_RATIO;
    if (DOT_PATTERN.test(other.text) || (isSmall && FRET_PATTERN.test(other.text))) marks.push(other);
    else if (distance < MIN_DIAGRAM_HALF_WIDTH_EM && depth > 0.6) {
      return depth < MIN_DIAGRAM_HEIGHT_EM ? null : { word, center, clearance: depth, marks };
    }
  }
  return { word, center, clearance: MAX_DIAGRAM_HEIGHT_EM, marks };
}

function isEvenlySpaced(positions: number[], fontSize: number): boolean {
  const pitches = positions.slice(1).map((position, index) => position - (positions[index] ?? 0));
  const [pitch = 0] = pitches;
  const isEven = pitches.every((other) => Math.abs(other - pitch) < fontSize * SPACING_TOLERANCE_EM);
  return isEven && pitch > 2 * MIN_DIAGRAM_HALF_WIDTH_EM * fontSize;
}

/** Finds the names of diagrams that are drawn without text: an evenly spaced row or column of different chords. */
function findEvenlySpacedNames(candidates: Candidate[], isChordStyle: boolean): Candidate[] {
  const isLegend = (names: Candidate[], positions: number[]) =>
    names.length >= (isChordStyle ? MIN_UNMARKED_NAME_COUNT : 2) &&
    new Set(names.map(({ word }) => word.text)).size === names.length &&
    names.every(({ clearance }) => !isChordStyle || clearance >= MIN_UNMARKED_DIAGRAM_HEIGHT_EM) &&
    isEvenlySpaced(positions, names[0]?.word.fontSize ?? 0);
  const rows = [...groupBy(candidates, ({ word }) => Math.round(word.y)).values()];
  const columns = [...groupBy(candidates, ({ center }) => Math.round(center)).values()];
  return [
    ...rows.filter((names) =>
      isLegend(
        names,
        names.map(({ center }) => center),
      ),
    ),
    ...columns.filter((names) =>
      isLegend(
        names,
        names.map(({ word }) => word.y),
      ),
    ),
  ].flat();
}

/** Removes chord diagrams with their names, dots and fret digits. `words` are ordered from the top. */
export function removeDiagrams(words: Word[], bodyFontSize: number, isChordWord: ChordWordTest): Word[] {
  const candidates: Candidate[] = [];
  const songChords: Word[] = [];
  words.forEach((word, index) => {
    if (!isChordWord(word.text)) return;
    const candidate = /^[[(|]/.test(word.text) ? null : inspectBelow(words, index, bodyFontSize);
    if (candidate) candidates.push(candidate);
    else songChords.push(word);
  });
  if (candidates.length === 0) return words;

  const getWordStyle = (word: Word) => getStyleKey(word.glyphs[0]);
  const chordsByStyle = groupBy(songChords, getWordStyle);
  const names = new Set<Candidate>();
  for (const [styleKey, styleCandidates] of groupBy(candidates, ({ word }) => getWordStyle(word))) {
    const isChordStyle = (chordsByStyle.get(styleKey)?.length ?? 0) > songChords.length / 2;
    const markedNames = styleCandidates.filter(({ word, marks }) =>
      marks.some((mark) => mark.y > word.y + 1.2 * word.fontSize),
    );
    const certainNames = [...markedNames, ...findEvenlySpacedNames(styleCandidates, isChordStyle)];
    // The last row of a legend may hold a single name, and an open chord has no marks.
    const isBesideName = ({ word }: Candidate) =>
      certainNames.some((name) => !isChordStyle || Math.abs(name.word.y - word.y) < 1);
    styleCandidates.filter(isBesideName).forEach((name) => names.add(name));
  }

  const nameWords = [...names].map(({ word }) => word);
  const distinctCount = new Set(nameWords.map(({ text }) => text)).size;
  const areSongChords =
    nameWords.length > distinctCount * MAX_LEGEND_REPETITION && nameWords.length > countWhere(songChords, () => true);
  const removedWords = new Set([...names].flatMap(({ word, marks }) => (areSongChords ? marks : [word, ...marks])));
  return words.filter((word) => !removedWords.has(word));
}
