import { formatChord, parseChord } from './chord';

const CHORDS = `C Am CM7 Cmaj9 CΔ7 Cmi7 C-7 C2 C5 Csus C7sus4 Cadd4 Cm(maj7) C6/9 F6/9/A E7(#9) F#7-5 F#m7(5-) C7M Bø7
  B°7 Bo7 Ab+ Cb C#/E# (G) G* (E7(#9)) A7(b9,#11) G7/9 D7/4 Emin7 Aadd9 Faug G7alt C(no3) D7+ Am7b5 C69 Gsus2/B`;
const WORDS = `Go Add Bad Dad Ebb C'est Do Be Ab1 Ama Emma Bass Face Amen a am H7 G/ C/G/E A1 D3`;

test.each(CHORDS.split(/\s+/))('%s is parsed and formatted unchanged', (token) => {
  expect(formatChord(parseChord(token))).toBe(token);
});

test.each(WORDS.split(' '))('%s is not a chord', (token) => {
  expect(parseChord(token)).toBeNull();
});

test.each([
  ['B♭', 'Bb'],
  ['F♯m', 'F#m'],
  ['D/F♯', 'D/F#'],
])('%s is read as %s', (token, expected) => {
  expect(formatChord(parseChord(token))).toBe(expected);
});

test('the slash of a six-nine chord is not a bass', () => {
  expect(parseChord('F6/9/A')).toMatchObject({ suffix: '6/9', bass: { letter: 'A', accidental: 0 } });
});

test.each(['D7(stop)', 'Am(Hold)', 'G-hold'])('the cue of %s is not part of its suffix', (token) => {
  expect(parseChord(token).closing).toMatch(/stop|hold/i);
});
