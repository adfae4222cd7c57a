import { formatChord, type Chord } from '../../../music/chord';
import { formatKey } from '../../../music/key';
import { simplifyNote } from '../../../music/note';
import { formatScale, getTonicKey, type Scale } from '../../../music/scale';
import { createChordLyricLine, createTextLine, type Line } from '../../../song/line';
import { createSongContent, type SongContent } from '../../../song/song';

const CHORDS_PER_LINE = 4;
const COLUMNS_PER_CHORD = 9;

/** The chord grammar has no double accidental, and a token outside it would not transpose. */
function formatStoredChord(chord: Chord): string {
  const hasDoubleAccidental = Math.abs(chord.root.accidental) > 1;
  return formatChord(hasDoubleAccidental ? { ...chord, root: simplifyNote(chord.root) } : chord);
}

/** A song that holds `chords` as the chord lines of one verse. */
export function createProgressionSong(scale: Scale, chords: Chord[]): SongContent {
  const lines: Line[] = [createTextLine('section', 'Verse')];
  for (let startIndex = 0; startIndex < chords.length; startIndex += CHORDS_PER_LINE) {
    const placedChords = chords
      .slice(startIndex, startIndex + CHORDS_PER_LINE)
      .map((chord, index) => ({ pos: index * COLUMNS_PER_CHORD, chord: formatStoredChord(chord) }));
    lines.push(createChordLyricLine('', placedChords));
  }
  return createSongContent({
    title: `Song in ${formatScale(scale)}`,
    originalKey: formatKey(getTonicKey(scale)),
    lines,
  });
}
