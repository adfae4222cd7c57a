import { parseChord } from '../../../music/chord';
import { CHORD_FORMATS } from '../../../music/chordFormat';
import { getDiatonicChords } from '../../../music/diatonicChords';
import { parseKey } from '../../../music/key';
import { SCALE_TYPES, spellScale } from '../../../music/scale';
import { createProgressionSong } from './createProgressionSong';

function createScaleSong(scale, format) {
  return createProgressionSong(
    scale,
    getDiatonicChords(scale, format).map(({ chord }) => chord),
  );
}

test('a line holds four chords', () => {
  const { lines } = createScaleSong(spellScale(1, 'major', 'auto'), 'triad');
  expect(lines.map(({ text, chords }) => text || chords.map(({ chord }) => chord).join(' '))).toEqual([
    'Verse',
    'G Am Bm C',
    'D Em F#°',
  ]);
});

test.each(SCALE_TYPES)('the key and every chord of a %s song parse, so the song transposes', (type) => {
  const scales = ['sharp', 'flat'].flatMap((accidentals) =>
    Array.from({ length: 12 }, (_, index) => spellScale(index, type, accidentals)),
  );
  const songs = scales.flatMap((scale) => CHORD_FORMATS.map((format) => createScaleSong(scale, format)));
  const tokens = songs.flatMap(({ lines }) => lines.flatMap(({ chords }) => chords.map(({ chord }) => chord)));
  expect(songs.map(({ originalKey }) => originalKey).filter((name) => !parseKey(name))).toEqual([]);
  expect(tokens.filter((token) => !parseChord(token))).toEqual([]);
});
