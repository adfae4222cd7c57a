import fc from 'fast-check';
import { formatLine } from '../../../tests/support/pdfSheets';
import { isUnrecognizedToken } from '../../song/marker';
import { MAX_TITLE_LENGTH } from '../../song/song';
import { importRows } from './importRows';

const importSheet = (text) =>
  importRows(
    text.split('\n').map((row) => ({ text: row })),
    'harbor_song.txt',
  );
const importContent = (text) => importSheet(text).content;
const importBody = (text) => importContent(`Title\n\n${text}`).lines.map(formatLine);
const listTokens = (text) => importContent(text).lines.flatMap(({ chords }) => chords.map(({ chord }) => chord));

describe('chord rows', () => {
  test('a chord row merges with the lyric below it', () => {
    expect(importBody('G        C\nlift the lamp')).toEqual(['[G]lift the [C]lamp']);
  });

  test('a row with 60% chords is a chord row', () => {
    expect(importBody('G C D very softly')).toEqual(['[G] [C] [D] [very] [softly]']);
  });

  test.each([
    'A day will come',
    'Am I awake',
    "C'est le soir",
    'Go Dad Go',
    'Chorus of the frogs',
    'Repeat the sounding joy',
    'La la la',
  ])('"%s" is a lyric', (lyric) => {
    expect(importBody(`G\nlift\n${lyric}`)[1]).toBe(lyric);
  });

  test('markers do not count against a chord row', () => {
    expect(importBody('|: G / / / | % :| x2 (a little slower)')).toEqual([
      '[|:] [G] [/] [/] [/] [|] [%] [:|] [x2] [(a little slower)]',
    ]);
  });

  test.each([
    ['G-D', 'G - D'],
    ['|G', '| G'],
    ['C///', 'C ///'],
    ['Am(G)', 'Am (G)'],
    ['D7(softly)', 'D7 (softly)'],
    ['G, D.', 'G D'],
    ['C7m Bm7(5b) F#7/5b G#o Cm(7m/9)', 'C7M Bm7(b5) F#7/b5 G#° Cm(7M/9)'],
    ['B Em <-- first time only', 'B Em <-- first time only'],
    ['G C Dem', 'G C Dem'],
    ['G C GD', 'G C G D'],
    ['G C em', 'G C Em'],
    ['G D/f#', 'G D/F#'],
    ['G Аm', 'G Am'],
    ['E⁷ Ａｍ', 'E7 Am'],
  ])('the row "%s" has the tokens "%s"', (row, expected) => {
    expect(listTokens(row).join(' ')).toBe(expected);
  });

  test('a chord that does not parse stays in its row as an unrecognized token', () => {
    expect(listTokens('G     Am7(ad4)\nlift the lamp').filter(isUnrecognizedToken)).toEqual(['Am7(ad4)']);
  });

  test('a repeat count under a chord row is a comment', () => {
    expect(importBody('G C D\nx4')).toEqual(['[G] [C] [D]', '{comment: x4}']);
  });

  test('a grid is not merged with the remark below it', () => {
    expect(importBody('| G C |\n(Lick 1)')).toEqual(['[|] [G] [C] [|]', '(Lick 1)']);
  });

  test('a chord after a glued bar line lands on the letter under the bar line', () => {
    expect(importBody('     |G\nlift lamps')).toEqual(['lift [|][G]lamps']);
  });

  test('chords in a column beside short lyrics follow their lyric', () => {
    expect(importBody('lift it     D A h G\nover the water     h Fis7\ncarry us home     D')).toEqual([
      'lift it [D] [A] [Bm] [G]',
      'over the water [Bm] [F#7]',
      'carry us home [D]',
    ]);
  });

  test('an intro is not merged with the lyric after it', () => {
    expect(importBody('Intro: G C\nlift the lamp')).toEqual(['[Intro:] [G] [C]', 'lift the lamp']);
  });

  test('chords keep their beats in a grid', () => {
    expect(importBody('G       C\n| . . . | . . .')).toEqual(['[G]| . . . [C]| . . .']);
  });

  test('double-spaced text is read like single-spaced text', () => {
    expect(importBody('G\n\none\n\nC\n\ntwo\n\n\n\nD\n\nthree')).toEqual(['[G]one', '[C]two', '', '[D]three']);
  });

  test.each(['Tuning: E A D G B E', 'Afinação: E A D G B E', 'G 320003   C x32010'])('"%s" is dropped', (row) => {
    expect(importBody(`${row}\nG\nlift`)).toEqual(['[G]lift']);
  });

  test('the order of the sections is a comment', () => {
    expect(importBody('G\nlift\nV1, C, V2, C, B, C')[1]).toBe('{comment: V1, C, V2, C, B, C}');
  });

  test('tablature is kept as written', () => {
    expect(importBody('G|--2/4--5--|')).toEqual(['{tab: G|--2/4--5--|}']);
  });
});

describe('inline chords', () => {
  test.each([
    ['[G] lift the [C] lamp', '[G]lift the [C]lamp'],
    ['(G)lift the (C)lamp (so high)', '[G]lift the [C]lamp (so high)'],
    ["(G)lift (don't (C)drop it)", "[G]lift (don't [C]drop it)"],
    ['[G]to-[C]-gether', '[G]to[C]gether'],
    ['lift the lamp    G D7', 'lift the lamp [G] [D7]'],
  ])('"%s" is read as "%s"', (row, expected) => {
    expect(importBody(row)).toEqual([expected]);
  });
});

describe('split words', () => {
  test.each([
    ['G    C', 'as - surance', '[G]as[C]surance'],
    ['Cmaj7 G', 'a-----bove', '[Cmaj7]a[G]bove'],
    ['G     C', 'night-time', '[G]night-[C]time'],
    ['G     C', 'sin - yet free', '[G]sin - [C]yet free'],
    ['G      C', 'home - Evening', '[G]home - [C]Evening'],
  ])('"%s" over "%s" is "%s"', (chords, lyric, expected) => {
    expect(importBody(`${chords}\n${lyric}`)).toEqual([expected]);
  });
});

describe('sections', () => {
  test('part letters in brackets before a remark are no chords', () => {
    expect(listTokens('Title\n\n[solo A B] on violin')).toEqual([]);
  });

  test.each([
    ['Verse 1', 'Verse 1'],
    ['[Bridge]', 'Bridge'],
    ['(Chorus)', 'Chorus'],
    ['PRE-CHORUS:', 'PRE-CHORUS'],
    ['Chorus (x2)', 'Chorus (x2)'],
    ['B R I D G E', 'BRIDGE'],
    ['V1 VERSE 1', 'VERSE 1'],
    ['Estribillo', 'Estribillo'],
    ['[Primeira Parte]', 'Primeira Parte'],
    ['Couplet 2', 'Couplet 2'],
    ['2. Strophe', '2. Strophe'],
    ['Ritornello:', 'Ritornello'],
    ['2Verse 1', 'Verse 1'],
    ['[Form A]', 'Form A'],
    ['[solo A B]', 'solo A B'],
  ])('"%s" is the section "%s"', (row, label) => {
    expect(importBody(`${row}\nG\nlift`)).toEqual([`{section: ${label}}`, '[G]lift']);
  });

  test.each([
    ['        G\nChorus: lift', 'Chorus'],
    ['   G\n2. lift', 'Verse 2'],
    ['    G\nR1: lift', 'R1'],
  ])('the label on the lyric row of %j starts a section', (text, label) => {
    expect(importBody(text)).toEqual([`{section: ${label}}`, '[G]lift']);
  });
});

describe('notation', () => {
  test.each([
    ['G H7 e\nF B C', 'german', 'G B7 Em F Bb C'],
    ['D fis A\nG a e', 'german', 'D F#m A G Am Em'],
    ['F B C\nich hebe das Glas', 'german', 'F Bb C'],
    ['F B C\nlift the lamp', 'english', 'F B C'],
    ['E B7 A\nE H B7', 'english', 'E B7 A E B B7'],
    ['Do La- Sol7\nRE/FA# MIm', 'latin', 'C Am G7 D/F# Em'],
    ['do lam fa sol', 'latin', 'C Am F G'],
  ])('%j is %s', (text, notation, expected) => {
    expect([importContent(text).notation, listTokens(text).join(' ')]).toEqual([notation, expected]);
  });

  test('a sung la under Latin chords is a lyric', () => {
    expect(importBody('Do    Sol\nLa La La')).toEqual(['[C]La La [G]La']);
  });
});

describe('header', () => {
  test('the year and the remark after a writer stay in a comment, outside the artist', () => {
    const credit = 'Words by Isaac Watts, 1719. (original key E)';
    const { artist, lines } = importContent(`Title\n${credit}\n\nG\nlift`);
    expect([artist, formatLine(lines[0])]).toEqual(['Isaac Watts', `{comment: ${credit}}`]);
  });

  test.each([
    ['Isaac Watts', { artist: 'Isaac Watts' }],
    ['Words and music by Isaac Watts', { artist: 'Isaac Watts' }],
    ['Words: Isaac Watts    Music: Lowell Mason', { artist: 'Isaac Watts, Lowell Mason' }],
    ['Words: Isaac Watts    Music:', { artist: 'Isaac Watts' }],
    ['Words:    Music:', { artist: '' }],
    ['Key - G | Tempo - 66 | Time - 9/8', { originalKey: 'G', tempo: 66, timeSignature: '9/8' }],
    ['Tonalità Mi-', { originalKey: 'Em' }],
    ['Capo 3rd fret', { originalCapo: 3 }],
    ['Capo: IV', { originalCapo: 4 }],
    ['E Minor', { originalKey: 'Em' }],
    ['Capo: no capo', { originalCapo: 0 }],
    ['Capo 40', { originalCapo: 0 }],
    ['© Public Domain', { copyright: '© Public Domain' }],
  ])('"%s" under the title gives %j', (row, fields) => {
    const content = importContent(`Harbor Song\n${row}\n\nG C D Em\nlift the lamp`);
    expect(content).toMatchObject({ title: 'Harbor Song', ...fields, lines: [{ type: 'chordlyric' }] });
  });

  test('an artist after a dash is not part of the title', () => {
    expect(importContent('Harbor Song - Isaac Watts\n\nG\nlift')).toMatchObject({
      title: 'Harbor Song',
      artist: 'Isaac Watts',
    });
  });

  test('fields in brackets after the title are not part of it', () => {
    expect(importContent('Harbor Song [Em, 72 bpm, 6/8]\n\nG C D G\nlift')).toMatchObject({
      title: 'Harbor Song',
      originalKey: 'Em',
      tempo: 72,
      timeSignature: '6/8',
    });
  });

  test('a writer beside an artist is kept as a comment', () => {
    expect(importContent('Harbor Song\nTraditional\nWords by Isaac Watts\n\nG\nlift').lines[0].text).toBe(
      'Words by Isaac Watts',
    );
  });

  test('the title falls back to the file name', () => {
    expect(importContent('G\nlift the lamp').title).toBe('harbor song');
  });

  test('a long title is truncated', () => {
    expect(importContent(`Title: ${'a'.repeat(200)}\nG\nlift`).title).toHaveLength(MAX_TITLE_LENGTH);
  });

  test('a second key is a comment', () => {
    expect(importBody('Key: G\nG\nlift\nKey: A\nA\nlamp')).toEqual(['[G]lift', '{comment: Key: A}', '[A]lamp']);
  });
});

describe('key', () => {
  test.each([
    ['a printed key wins over the detected one', 'Key: Em\nG C D G', 'Em', 'printed'],
    ['a printed key with a borrowed chord stands', 'Key: D\nD C G D C G', 'D', 'printed'],
    ['a printed key that the chords contradict loses', 'Key: Eb\nG C D G', 'G', 'detected'],
    ['a printed sounding key gives the key of the shapes', 'Key: A\nCapo 2\nG C D G', 'G', 'printed'],
  ])('%s', (_, text, originalKey, keySource) => {
    expect(importSheet(text)).toMatchObject({ content: { originalKey }, keySource });
  });
});

test('any rows give a titled song with sorted chords', () => {
  const word = fc.oneof(
    fc.constantFrom('G', 'Am7', 'G-D', '[C]', '(D)', 'Do', 'H', '|', '-', ' ', 'Verse', '1.', 'Key:', 'lift', '(', ']'),
    fc.string({ unit: 'binary' }),
  );
  const row = fc.array(word).map((words) => ({ text: words.join(' ') }));
  fc.assert(
    fc.property(fc.array(row, { size: 'medium' }), (rows) => {
      const { title, lines } = importRows(rows, '').content;
      expect(title).not.toBe('');
      for (const { chords } of lines) {
        expect(chords.every(({ pos, chord }, index) => chord !== '' && pos >= (chords[index - 1]?.pos ?? 0))).toBe(
          true,
        );
      }
    }),
  );
});

test.each([
  ['Am7(addD)', 'Am7(add4)'],
  ['CaddD', 'Cadd9'],
  ['EaddF#/B', 'Eadd9/B'],
])('the added note of %s becomes a degree: %s', (printed, expected) => {
  expect(listTokens(`G     ${printed}\nlift the lamp`)).toEqual(['G', expected]);
});
