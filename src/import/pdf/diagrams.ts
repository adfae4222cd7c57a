import { hasChordShape } from '../lines/chordRow';
import { getStyleKey } from '../lines/row';
import { groupBy } from '../lines/statistics';
import type { ChordWordTest } from './chordWords';
import {
  DOT_PATTERN,
  findDiagramCandidate,
  MIN_DIAGRAM_HALF_WIDTH_EM,
  type DiagramCandidate,
} from './diagramCandidates';
import type { Word } from './words';

/** A name in the style of the song's chords needs more evidence: more room, neighbors and digits. */
const CHORD_STYLE_MIN_CLEARANCE_EM = 3.8;
const CHORD_STYLE_MIN_NAME_COUNT = 3;
const CHORD_STYLE_MIN_DIGIT_COUNT = 3;
const SPACING_TOLERANCE_EM = 0.15;
/** Marks only this close below a chord are beat marks. */
const MAX_BEAT_MARK_DEPTH_EM = 1.2;
/** A legend names each chord once. Names that repeat more than this are the song's chords, each with a diagram. */
const MAX_LEGEND_REPETITION = 1.3;

/** A legend may have gaps, so each distance is a multiple of the smallest. */
function isEvenlySpaced(positions: number[], fontSize: number): boolean {
  const distances = positions.slice(1).map((position, index) => position - (positions[index] ?? 0));
  const pitch = distances.reduce((smallest, distance) => Math.min(smallest, distance), Infinity);
  const isMultiple = (distance: number) =>
    Math.abs(distance - Math.round(distance / pitch) * pitch) < fontSize * SPACING_TOLERANCE_EM;
  return pitch > 2 * MIN_DIAGRAM_HALF_WIDTH_EM * fontSize && distances.every(isMultiple);
}

/** Finds the names of diagrams that are drawn without text: an evenly spaced row or column of different chords. */
function findEvenlySpacedNames(
  candidates: DiagramCandidate[],
  songChords: Word[],
  isChordStyle: boolean,
): DiagramCandidate[] {
  function isLegend(names: DiagramCandidate[], getPosition: (name: DiagramCandidate) => number): boolean {
    return (
      names.length >= (isChordStyle ? CHORD_STYLE_MIN_NAME_COUNT : 2) &&
      new Set(names.map(({ word }) => word.text)).size === names.length &&
      names.every(({ clearance }) => !isChordStyle || clearance >= CHORD_STYLE_MIN_CLEARANCE_EM) &&
      isEvenlySpaced(names.map(getPosition), names[0]?.word.fontSize ?? 0)
    );
  }
  const chordRowYs = new Set(songChords.map(({ y }) => Math.round(y)));
  const rows = [...groupBy(candidates, ({ word }) => Math.round(word.y))].filter(([y]) => !chordRowYs.has(y));
  const columns = [...groupBy(candidates, ({ center }) => Math.round(center))];
  return [
    ...rows.flatMap(([, names]) => (isLegend(names, ({ center }) => center) ? names : [])),
    ...columns.flatMap(([, names]) => (isLegend(names, ({ word }) => word.y) ? names : [])),
  ];
}

/** Selects the names among candidates of one style. `songChords` are the other chords in that style. */
function selectNames(candidates: DiagramCandidate[], songChords: Word[], isChordStyle: boolean): DiagramCandidate[] {
  const markedNames = candidates.filter(({ word, marks }) => {
    const deepMarks = marks.filter((mark) => mark.y > word.y + MAX_BEAT_MARK_DEPTH_EM * word.fontSize);
    const minCount =
      isChordStyle && !deepMarks.some(({ text }) => DOT_PATTERN.test(text)) ? CHORD_STYLE_MIN_DIGIT_COUNT : 1;
    return deepMarks.length >= minCount;
  });
  const names = [...markedNames, ...findEvenlySpacedNames(candidates, songChords, isChordStyle)];
  // An open chord has no marks, and the last row of a legend may hold a single name.
  const rowYs = new Set(names.map(({ word }) => Math.round(word.y)));
  const centers = new Set(isChordStyle ? [] : names.map(({ center }) => Math.round(center)));
  return candidates.filter(({ word, center }) => rowYs.has(Math.round(word.y)) || centers.has(Math.round(center)));
}

/** Removes chord diagrams with their names, dots and fret digits. `words` are ordered from the top. */
export function removeDiagrams(words: Word[], bodyFontSize: number, isChordWord: ChordWordTest): Word[] {
  const candidates: DiagramCandidate[] = [];
  const songChords: Word[] = [];
  words.forEach((word, index) => {
    if (!isChordWord(word.text) && !hasChordShape(word.text)) return;
    const candidate = /^[[(|]/.test(word.text) ? null : findDiagramCandidate(words, index, bodyFontSize);
    if (candidate) candidates.push(candidate);
    else songChords.push(word);
  });
  if (candidates.length === 0) return words;

  const getWordStyle = (word: Word) => getStyleKey(word.glyphs[0]);
  const chordsByStyle = groupBy(songChords, getWordStyle);
  const names = [...groupBy(candidates, ({ word }) => getWordStyle(word))].flatMap(([styleKey, styleCandidates]) => {
    const styleChords = chordsByStyle.get(styleKey) ?? [];
    return selectNames(styleCandidates, styleChords, styleChords.length > songChords.length / 2);
  });
  const distinctCount = new Set(names.map(({ word }) => word.text)).size;
  const areSongChords = names.length > Math.max(distinctCount * MAX_LEGEND_REPETITION, songChords.length);
  const removedWords = new Set(names.flatMap(({ word, marks }) => (areSongChords ? marks : [word, ...marks])));
  return words.filter((word) => !removedWords.has(word));
}
