import { describeLines } from '../../../tests/support/describeLines';
import { MAX_RECALLED_LINE_COUNT } from './choruses';
import { parseChordPro } from './parseChordPro';

const parseSong = (text) => parseChordPro(text, 'lantern.cho')[0].content;
const parseBody = (text) => describeLines(parseSong(`{title: Lantern}\n${text}`).lines);

describe('fields', () => {
  test.each([
    ['{t:Lantern Song}', { title: 'Lantern Song' }],
    ['{TITLE Lantern Song}', { title: 'Lantern Song' }],
    ['{artist: Watts}\n{artist: Mason}', { artist: 'Watts, Mason' }],
    ['{st: Anonymous}', { artist: 'Anonymous' }],
    ['{composer: Anonymous}', { artist: 'Anonymous' }],
    ['{meta: artist Anonymous}', { artist: 'Anonymous' }],
    ['{capo: 2}{tempo: 80}{time: 6/8}', { originalCapo: 2, tempo: 80, timeSignature: '6/8' }],
    ['{copyright: 2026 Example Music}', { copyright: '2026 Example Music' }],
    ['{c: Capo 3}', { originalCapo: 3 }],
    ['{key: Bb}\n{capo: 3}', { originalKey: 'G' }],
    ['Lantern Song\nAnonymous\n\n{soc}', { title: 'Lantern Song', artist: 'Anonymous' }],
    ['{key: G}', { title: 'lantern' }],
  ])('%j gives %j', (header, expected) => {
    expect(parseSong(`${header}\n[G]Lift the [C]lamp and [D]sing [G]now`)).toMatchObject(expected);
  });
});

describe('lines', () => {
  test.each([
    ['a chord inside a word', 'A[G]bide with me [C]', ['A[G]bide with me [C]']],
    ['a chord-only line', '|: [G] [C] :| x2', ['chord: |: G C :| x2']],
    ['several chords in one bracket', '[G C]Lift', ['[G][C]Lift']],
    ['an annotation', '[*Rit.]Lift', ['[(Rit.)]Lift']],
    ['a misspelled chord', '[Gxyz7]Lift', ['[Gxyz7]Lift']],
    ['empty brackets', '[]Lift [G]it', ['Lift [G]it']],
    ['escape sequences', String.raw`[G]\[Lift\] caf\u00e9`, ['[G][Lift] café']],
    ['markup', '[<b>G</b>]<i>Lift</i>', ['[G]Lift']],
    ['a continued line', '[G]Lift \\\n  the lamp', ['[G]Lift the lamp']],
    ['chords over lyrics', 'G        C\nLift the lamp', ['[G]Lift the [C]lamp']],
    ['a chord row with a remark', 'G C D Em play softly', ['chord: G C D Em play softly']],
    ['German names', '[G]Hebt [H7]das [e]Glas', ['[G]Hebt [B7]das [Em]Glas']],
    ['Latin names', '[Do]Alza [La-]la [Sol7]voce', ['[C]Alza [Am]la [G7]voce']],
    ['a phrase in braces', '[G]Lift {oh yes}', ['[G]Lift {oh yes}']],
    ['a comment', '{ci: Softly}', ['comment: Softly']],
    ['a comment with chords', '{c: Intro: [G] [C]}', ['chord: Intro: G C']],
    ['tablature', '{sot}\ne|--3\\2--0--|\n{eot}', ['tab: e|--3\\2--0--|']],
    ['chords in a tab environment', '{sot}\nG    C\nLift it\n{eot}', ['[G]Lift [C]it']],
    ['a grid', '{start_of_grid 4x4}\n| G . | C . |\n{end_of_grid}', ['chord: | G . | C . |']],
  ])('%s', (_, text, expected) => {
    expect(parseBody(text)).toEqual(expected);
  });

  test.each([
    '# remark',
    '{define: G base-fret 1 frets 3 2 0 0 0 3}',
    '{column_break}',
    '{start_of_abc}\nK:G\n{end_of_abc}',
  ])('%j is dropped', (text) => {
    expect(parseBody(`${text}\n[G]Lift`)).toEqual(['[G]Lift']);
  });
});

describe('sections', () => {
  test.each([
    ['{soc}', 'Chorus'],
    ['{start_of_bridge}', 'Bridge'],
    ['{start_of_verse: 2}', 'Verse 2'],
    ['{start_of_verse label="Last time"}', 'Last time'],
    ['{comment: Verse 1:}', 'Verse 1'],
    ['{c: Chorus}\n{soc}', 'Chorus'],
    ['{soc}\n{c: Refrain}', 'Refrain'],
    ['[Spoken]', 'Spoken'],
    ['Bridge:', 'Bridge'],
  ])('%j starts the section %j', (text, label) => {
    expect(parseBody(`${text}\n[G]Lift`)).toEqual([`section: ${label}`, '[G]Lift']);
  });

  test('the end of an environment separates stanzas', () => {
    expect(parseBody('{soc}\n[G]Sing\n{eoc}\n[C]Lift')).toEqual(['section: Chorus', '[G]Sing', '', '[C]Lift']);
  });

  test('{chorus} repeats the latest chorus', () => {
    expect(parseBody('{soc}\n[G]Sing\n{eoc}\n[C]Lift\n{chorus}').slice(-2)).toEqual(['section: Chorus', '[G]Sing']);
  });

  test('{chorus} without a chorus is a comment', () => {
    expect(parseBody('[C]Lift\n{chorus}')).toEqual(['[C]Lift', 'comment: Chorus']);
  });

  test('{chorus} adds a bounded number of lines', () => {
    const text = `{soc}\n${'[G]Sing\n'.repeat(1000)}{eoc}\n${'{chorus}\n'.repeat(1000)}`;
    expect(parseSong(text).lines.length).toBeLessThan(2 * MAX_RECALLED_LINE_COUNT);
  });
});

test('{transpose} moves the chords after it', () => {
  expect(parseBody('[G]Lift [D]it\n{transpose: 2}\n[G]Lift [D]it')).toEqual(['[G]Lift [D]it', '[A]Lift [E]it']);
});

test('{transpose} before the first chord moves the key', () => {
  expect(parseSong('{key: G}\n{transpose: 2}\n[G]Lift [D]it').originalKey).toBe('A');
});

test.each(['{new_song}\n', '{ns}\n', ''])('a second song starts after %j and a title', (separator) => {
  const songs = parseChordPro(`{t: One}\n[G]Lift\n${separator}{t: Two}\n[C]Sing`, '');
  expect(songs.map(({ content }) => content.title)).toEqual(['One', 'Two']);
});
