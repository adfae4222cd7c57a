import { createChordLyricLine, createTextLine, isStanzaBreak, type Line } from '../../song/line';
import { centersChords, type ChordPair } from './centeredChords';
import type { Token } from './chordReader';
import type { ClassifiedRow } from './classifyRows';
import { drawsSpacesBeforeChords, joinSplitWords } from './joinSplitWords';
import { placeChords } from './placeChords';
import { isInstrumentalLabel } from './sectionLabel';
import { joinWrappedLines, type SourcedLine } from './wrappedLines';

/** A chord row belongs to the lyric below it, unless it is instrumental: `Intro: G C`, or bars above a remark. */
function isAboveLyric(tokens: Token[], nextRow: ClassifiedRow): boolean {
  const firstToken = tokens[0]?.text ?? '';
  const isLabeledInstrumental = firstToken.endsWith(':') && isInstrumentalLabel(firstToken);
  const isGridAboveRemark = firstToken.includes('|') && /^\s*\([^()]*\)\s*$/.test(nextRow.row.text);
  return nextRow.kind === 'text' && !isLabeledInstrumental && !isGridAboveRemark;
}

function createChordLine(tokens: Token[]): Line {
  const indent = tokens[0]?.start ?? 0;
  let minPos = 0;
  const chords = tokens.map(({ text, start }) => {
    const pos = Math.max(minPos, start - indent);
    minPos = pos + text.length;
    return { pos, chord: text };
  });
  return createChordLyricLine('', chords);
}

function createUnpairedLine(classifiedRow: ClassifiedRow): Line {
  const { text } = classifiedRow.row;
  switch (classifiedRow.kind) {
    case 'blank':
      return createTextLine('lyric', '');
    case 'section':
      return createTextLine('section', classifiedRow.label);
    case 'tab':
      return createTextLine('tab', text.trimEnd());
    case 'chords':
      return createChordLine(classifiedRow.tokens);
    case 'inline':
      return classifiedRow.line;
    case 'comment':
      return createTextLine('comment', text.trim().replace(/\s+/g, ' '));
    case 'text':
      return createTextLine('lyric', text.trim().replace(/\s+/g, ' '));
  }
}

/** Keeps one stanza break between two stanzas, and none at either end or after a section label. */
export function removeRedundantBreaks(lines: Line[]): Line[] {
  const keptLines: Line[] = [];
  for (const line of lines) {
    const previous = keptLines.at(-1);
    const needsBreak = previous !== undefined && previous.type !== 'section' && !isStanzaBreak(previous);
    if (needsBreak || !isStanzaBreak(line)) keptLines.push(line);
  }
  const lastLine = keptLines.at(-1);
  return lastLine && isStanzaBreak(lastLine) ? keptLines.slice(0, -1) : keptLines;
}

/** Merges each chord row with the lyric below it and turns the other rows into lines of their own. */
export function assembleLines(rows: ClassifiedRow[]): Line[] {
  const pairsByLyricIndex = new Map<number, ChordPair>();
  rows.forEach((chordRow, index) => {
    const lyricRow = rows[index + 1];
    if (chordRow.kind === 'chords' && lyricRow && isAboveLyric(chordRow.tokens, lyricRow)) {
      pairsByLyricIndex.set(index + 1, { chordRow: chordRow.row, tokens: chordRow.tokens, lyricRow: lyricRow.row });
    }
  });
  const isCentered = centersChords([...pairsByLyricIndex.values()]);
  const placedRows = new Map([...pairsByLyricIndex].map(([index, pair]) => [index, placeChords(pair, isCentered)]));
  const drawsSpaces = drawsSpacesBeforeChords([...placedRows.values()]);

  const lines: SourcedLine[] = [];
  rows.forEach((classifiedRow, index) => {
    const { kind, row, leadingLabel } = classifiedRow;
    if (leadingLabel) lines.push({ line: createTextLine('section', leadingLabel) });
    if (placedRows.has(index + 1)) return;
    const placedRow = placedRows.get(index);
    const line = placedRow ? joinSplitWords(placedRow, drawsSpaces) : createUnpairedLine(classifiedRow);
    lines.push(line.text !== '' && (kind === 'text' || kind === 'inline') ? { line, lyricRow: row } : { line });
  });
  return removeRedundantBreaks(joinWrappedLines(lines));
}
