import { createExportedSong } from '../../tests/support/exportedSongs';
import { createChordLyricLine, createTextLine } from '../song/line';
import { formatChordPro, formatChordProSongs } from './chordPro';

function format(fields, displayOptions = {}) {
  const { content, options } = createExportedSong({ title: 'Lantern', originalKey: 'G', ...fields }, displayOptions);
  return formatChordPro(content, options);
}

test('a song has its fields as directives and its sections as environments', () => {
  const fields = { artist: 'Anonymous', originalCapo: 2, tempo: 80, timeSignature: '3/4', copyright: '© 2026' };
  expect(format({ ...fields, sheet: '# Verse 1\nA[G]bide with [C]me\n\n# Chorus\n[D]Sing' })).toBe(`{title: Lantern}
{artist: Anonymous}
{key: G}
{capo: 2}
{tempo: 80}
{time: 3/4}
{copyright: © 2026}
{meta: notation english}

{start_of_verse: Verse 1}
A[G]bide with [C]me
{end_of_verse}

{start_of_chorus: Chorus}
[D]Sing
{end_of_chorus}
`);
});

test('the key and the chords are those on screen', () => {
  const text = format({ sheet: '[Gmaj7]Lift the [D/F#]lamp' }, { transposeSteps: 2, chordFormat: 'triad' });
  expect(text).toMatch(/\{key: A\}[^]*\[A\]Lift the \[E\/G#\]lamp/);
});

test.each(['german', 'latin', 'nashville'])('chords have English letters in %s notation', (notation) => {
  expect(format({ sheet: '[B7]Lift', notation })).toContain(`{meta: notation ${notation}}\n\n[B7]Lift`);
});

test('a token that is not a chord is an annotation', () => {
  expect(format({ sheet: '[N.C.]Lift' })).toContain('[*N.C.]Lift');
});

test('bar lines of a chord-only line stay outside brackets', () => {
  const chords = ['|', 'G', '|', 'x2'].map((chord, index) => ({ pos: 2 * index, chord }));
  expect(format({ lines: [createChordLyricLine('', chords)] })).toContain('| [G] | [*x2]');
});

test('brackets, braces and a leading number sign in a lyric are escaped', () => {
  expect(format({ lines: [createTextLine('lyric', '#1 [G] {soc}')] })).toContain(String.raw`\#1 \[G\] \{soc\}`);
});

test('tablature ends the environment of its section', () => {
  const lines = [createTextLine('section', 'Intro'), createTextLine('tab', 'e|--3--|')];
  expect(format({ lines })).toContain('{end_of_verse}\n{start_of_tab}\ne|--3--|\n{end_of_tab}');
});

test('songs are separated by {new_song}', () => {
  const songs = ['One', 'Two'].map((title) => createExportedSong({ title, sheet: 'La' }));
  expect(formatChordProSongs(songs)).toContain('La\n\n{new_song}\n{title: Two}');
});

test.each([
  ['R', 'chorus'],
  ['Ref.', 'chorus'],
  ['Rit. 2', 'chorus'],
  ['Riff', 'verse'],
])('the section %s is a %s', (label, expected) => {
  expect(
    format({
      sheet: `# ${label}
[G]Sing`,
    }),
  ).toContain(`{start_of_${expected}: ${label}}`);
});

test('a chord in a remark is exported in the key on screen', () => {
  expect(format({ sheet: '[G]Sing [(or Em)]on' }, { transposeSteps: 2 })).toContain('[A]Sing [*(or F#m)]on');
});
