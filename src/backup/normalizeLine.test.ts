import { normalizeLine } from './normalizeLine';

const toChords = (...pairs) => pairs.map(([pos, chord]) => ({ pos, chord }));
const toChordLine = (...pairs) => ({ type: 'chord', text: '', chords: toChords(...pairs) });

test('a chord line with its chords in text gets a token at each column', () => {
  expect(normalizeLine({ type: 'chord', text: 'G   D/F# x2', chords: [] })).toEqual([
    toChordLine([0, 'G'], [4, 'D/F#'], [9, 'x2']),
  ]);
});

test('chords between bar lines become tokens of their own', () => {
  expect(normalizeLine({ type: 'chord', text: '|:G|D:|', chords: [] })).toEqual([
    toChordLine([0, '|:'], [2, 'G'], [3, '|'], [4, 'D'], [5, ':|']),
  ]);
});

test('a chord in both text and chords is kept once, and one in either is kept', () => {
  expect(normalizeLine({ type: 'chord', text: 'G  G x2', chords: toChords([0, 'G'], [3, 'G'], [9, 'C']) })).toEqual([
    toChordLine([0, 'G'], [3, 'G'], [5, 'x2'], [9, 'C']),
  ]);
});

test.each(['chord', 'lyric'])('a %s line with words and chords becomes chordlyric', (type) => {
  const line = { text: 'A morning has come', chords: toChords([0, 'G']) };
  expect(normalizeLine({ ...line, type })).toEqual([{ ...line, type: 'chordlyric' }]);
});

test('the chords of a section line follow it on a line of their own', () => {
  expect(normalizeLine({ type: 'section', text: 'Intro', chords: toChords([6, 'G']) })).toEqual([
    { type: 'section', text: 'Intro', chords: [] },
    toChordLine([6, 'G']),
  ]);
});

test('chords are sorted by position', () => {
  const [line] = normalizeLine({ type: 'chordlyric', text: 'Morning', chords: toChords([4, 'D'], [0, 'G']) });
  expect(line.chords).toEqual(toChords([0, 'G'], [4, 'D']));
});
