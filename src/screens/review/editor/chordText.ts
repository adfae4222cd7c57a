import { assembleLines } from '../../../import/lines/assembleLines';
import { createChordReader } from '../../../import/lines/chordReader';
import { rereadWords, tokenizeRow } from '../../../import/lines/chordRow';
import { classifyRows } from '../../../import/lines/classifyRows';
import type { Notation } from '../../../music/notation';
import { createTokenDisplay, type DisplayToken } from '../../../song/chordDisplay';
import type { ChordRowCodec } from '../../../song/editing/changeLineType';
import type { Line } from '../../../song/line';

const EXAMPLE_CHORDS = ['Bm7', 'Dsus4', 'C/E'];

/** Reads and writes chords as the user types them: in the song's notation, by the rules of import. */
export interface ChordText extends ChordRowCodec {
  notation: Notation;
  displayToken: DisplayToken;
  /** A few chords in this notation, for hints. */
  examples: string;
  /** Tells sections, chord rows, tablature and lyrics apart, and puts chord rows on the lyrics below them. */
  classify(texts: string[]): Line[];
}

export function createChordText(songNotation: Notation): ChordText {
  // Numbers depend on the key, which Review may be about to correct, so a Nashville song is edited in letters.
  const notation = songNotation === 'nashville' ? 'english' : songNotation;
  const reader = createChordReader({ notation, allowsLowercase: false });
  const typedReader = createChordReader({ notation, allowsLowercase: true });
  const displayToken = createTokenDisplay({
    originalKey: 'C',
    transposeSteps: 0,
    chordFormat: 'original',
    accidentals: 'auto',
    notation,
  });
  return {
    notation,
    displayToken,
    examples: EXAMPLE_CHORDS.map((chord) => displayToken(chord).text).join(', '),
    parse: (text) =>
      rereadWords(tokenizeRow(text, typedReader), typedReader).map((token) => ({
        pos: token.start,
        chord: token.text,
      })),
    format: (chords) =>
      chords.reduce((row, { pos, chord }) => (row === '' ? row : `${row} `).padEnd(pos) + displayToken(chord).text, ''),
    classify: (texts) =>
      assembleLines(
        classifyRows(
          texts.map((text) => ({ text })),
          reader,
        ),
      ),
  };
}
