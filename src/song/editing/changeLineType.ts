import { parseChord } from '../../music/chord';
import { createChordLyricLine, createTextLine, type Line, type LineType, type PlacedChord } from '../line';
import { isUnrecognizedToken } from '../marker';
import { createSpacedLine } from './editChords';

/** Converts between a row of text in the song's notation and its stored tokens. */
export interface ChordRowCodec {
  parse(text: string): PlacedChord[];
  format(chords: PlacedChord[]): string;
}

/** `lines` take the place of `removedCount` lines, starting `offset` lines from the changed one. */
export interface LineReplacement {
  offset: -1 | 0;
  removedCount: number;
  lines: Line[];
}

function replaceLine(...lines: Line[]): LineReplacement {
  return { offset: 0, removedCount: 1, lines };
}

function createChordLine(chords: PlacedChord[]): Line {
  return { type: 'chord', text: '', chords };
}

function isLyric(line: Line | undefined): line is Line {
  return line?.type === 'lyric' && line.text !== '';
}

/** Chords and a lyric come from two lines: a row of chords takes the lyric below it, and a lyric the chords above it. */
function joinChordsAndLyric(
  previousLine: Line | undefined,
  line: Line,
  nextLine: Line | undefined,
  codec: ChordRowCodec,
): LineReplacement {
  const tokens = line.type === 'chord' ? line.chords : codec.parse(line.text);
  const chordCount = tokens.filter(({ chord }) => parseChord(chord)).length;
  const isChordRow =
    line.type === 'chord' || chordCount > tokens.filter(({ chord }) => isUnrecognizedToken(chord)).length;
  if (isChordRow && isLyric(nextLine)) {
    return { offset: 0, removedCount: 2, lines: [createSpacedLine(nextLine.text, tokens)] };
  }
  if (line.type !== 'chord' && previousLine?.type === 'chord') {
    return { offset: -1, removedCount: 2, lines: [createSpacedLine(line.text, previousLine.chords)] };
  }
  return replaceLine(createChordLyricLine(line.text, line.chords));
}

/**
 * Gives the line at `index` another type without losing text or chords. Chords that the new type cannot hold become
 * a line of their own above it, so the changed line is always the last of the replacement.
 */
export function changeLineType(lines: Line[], index: number, type: LineType, codec: ChordRowCodec): LineReplacement {
  const line = lines[index];
  if (!line) throw new RangeError(`index must be below ${lines.length}, got ${index}`);
  if (type === line.type) return replaceLine(line);
  if (type === 'chordlyric') return joinChordsAndLyric(lines[index - 1], line, lines[index + 1], codec);

  const text = line.type === 'chord' ? codec.format(line.chords) : line.text;
  const changedLine = type === 'chord' ? createChordLine(codec.parse(text)) : createTextLine(type, text);
  return line.type === 'chordlyric' ? replaceLine(createChordLine(line.chords), changedLine) : replaceLine(changedLine);
}
