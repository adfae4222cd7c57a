import fc from 'fast-check';
import { describeLines } from '../../../../tests/support/describeLines';
import {
  createChordGlyphs,
  createGlyphs,
  createPages,
  createSystemGlyphs,
  createTitleGlyphs,
  getNoteX,
} from '../../../../tests/support/engravedGlyphs';
import { importPdfPages } from '../importPdfPages';
import { DRAWN_FONT } from './drawnNotation';

const TITLE = createTitleGlyphs('Lantern Song');
const SYSTEM = createSystemGlyphs(140, 'G . . C', ['Lift the lan- tern']);

function importSongs(...glyphsByPage) {
  return importPdfPages(createPages(...glyphsByPage), 'score.pdf').songs.map(({ content }) => content);
}

function importLines(...glyphs) {
  return describeLines(importSongs([TITLE, ...glyphs])[0].lines);
}

describe('lyrics', () => {
  test.each([false, true])('syllables join into words that keep their chords (drawn hyphens: %s)', (drawsHyphens) => {
    const system = createSystemGlyphs(140, 'G . . C', ['Lift the lan- tern'], { drawsHyphens });
    expect(importLines(system)).toEqual(['[G]Lift the lan[C]tern']);
  });

  test('a hyphen in another size than the lyrics joins its syllables', () => {
    const system = SYSTEM.map((glyph) => (glyph.text === '-' ? { ...glyph, fontSize: 8 } : glyph));
    expect(importLines(system)).toEqual(['[G]Lift the lan[C]tern']);
  });

  test('a word continues in the next system', () => {
    const systems = [createSystemGlyphs(140, 'G', ['Lift the lan-']), createSystemGlyphs(240, 'C', ['tern high'])];
    expect(importLines(...systems)).toEqual(['[G]Lift the lan[C]tern high']);
  });

  test('a chord on a held note stands after its word', () => {
    expect(importLines(createSystemGlyphs(140, 'G C D', ['Lift . high']))).toEqual(['[G]Lift [C] [D]high']);
  });

  test('lines break at the end of a sentence', () => {
    const system = createSystemGlyphs(140, 'G . . . C', ['Lift the lan- tern. Sing it loud']);
    expect(importLines(system)).toEqual(['[G]Lift the lantern.', '[C]Sing it loud']);
  });

  test('stacked verses become separate verses with the same chords', () => {
    const system = createSystemGlyphs(140, 'G . C', ['1.Lift the lamp', '2.Ring the bell']);
    expect(importLines(system)).toEqual([
      'section: Verse 1',
      '[G]Lift the [C]lamp',
      '',
      'section: Verse 2',
      '[G]Ring the [C]bell',
    ]);
  });

  test('a refrain after stacked verses appears once', () => {
    const verses = createSystemGlyphs(140, 'G', ['Lift the lamp.', 'Ring the bell.']);
    const refrain = createSystemGlyphs(250, 'D', ['Sing it loud and sing it long']);
    expect(importLines(verses, refrain).slice(-3)).toEqual([
      '[G]Ring the bell.',
      '',
      '[D]Sing it loud and sing it long',
    ]);
  });

  test('a verse that is set as text follows the engraved one', () => {
    const verse = createGlyphs('Ring the bell across the bay', 80, 300);
    expect(importLines(SYSTEM, verse).at(-1)).toBe('Ring the bell across the bay');
  });

  test('a system without lyrics is a chord line', () => {
    expect(importLines(createSystemGlyphs(140, 'G . C . D'))).toEqual(['chord: G C D']);
  });
});

describe('chord symbols', () => {
  const [x, y] = [getNoteX(1), 132];
  const sign = (text, style) => createChordGlyphs(text, x + 6.5, y - 2, style);
  const importChord = (...glyphs) => importSongs([TITLE, SYSTEM, ...glyphs])[0].lines[0].chords[1].chord;

  test.each([
    ['SMuFL', sign('\ue260', { name: 'Bravura' }), 'Ab'],
    ['Opus', sign('#', { name: 'OpusStd' }), 'A#'],
    ['symbol-encoded', sign('\uf062', { name: 'Maestro' }), 'Ab'],
    ['Emmentaler flat', sign('\x01', { name: 'Emmentaler-20', widthEm: 0.2 }), 'Ab'],
    ['Emmentaler eighth-note flag', sign('\x01', { name: 'Emmentaler-20', widthEm: 0.207 }), 'A'],
    ['Emmentaler sharp', sign('\x01', { name: 'Emmentaler-20', widthEm: 0.275 }), 'A#'],
    ['drawn', sign('♯', { name: DRAWN_FONT.name }), 'A#'],
    ['MuseJazz', sign('\ue197', { name: 'MuseJazzText' }), 'A7'],
    ['superscript', sign('sus4', { fontSize: 8 }), 'Asus4'],
    ['small capitals', sign('MI7', { fontSize: 8 }), 'Ami7'],
  ])('a %s sign joins its root', (_, glyphs, expected) => {
    expect(importChord(createChordGlyphs('A', x, y), glyphs)).toBe(expected);
  });

  test.each([
    ['B¨‹7', 'Bbm7'],
    ['DŒ„Š7', 'Dmaj7'],
    ['F©“4', 'F#sus4'],
  ])('the Sibelius chord %s is %s', (text, expected) => {
    expect(importChord(createChordGlyphs(text, x, y))).toBe(expected);
  });

  test('a music-font accidental joins its root on a page without staves', () => {
    const chords = [createChordGlyphs('B', x, y), sign('\ue260', { name: 'Bravura' })];
    expect(importLines(...chords, createGlyphs('Lift the lantern high', x, y + 13))).toEqual([
      '[Bb]Lift the lantern high',
    ]);
  });
});

describe('labels', () => {
  test('a rehearsal mark is a section, not a chord', () => {
    expect(importLines(SYSTEM, createGlyphs('A', 70, 115))).toEqual(['section: A', '[G]Lift the lan[C]tern']);
  });

  test('a section takes the pickup before its label', () => {
    const system = createSystemGlyphs(140, 'G . . . C', ['Lift it high. We sing']);
    const label = createGlyphs('CHORUS', getNoteX(4), 115);
    expect(importLines(system, label)).toEqual(['[G]Lift it high.', '', 'section: CHORUS', 'We [C]sing']);
  });

  test('a jump is a remark in the chord row', () => {
    expect(importLines(SYSTEM, createGlyphs('D.C. al Fine', 400, 115))).toEqual([
      '[G]Lift the lan[C]tern [(D.C. al Fine)]',
    ]);
  });
});

describe('songs', () => {
  test('the header and footer give the fields', () => {
    const texts = [
      createGlyphs('Music by Anonymous', 470, 70),
      createGlyphs('= 84', 70, 110),
      createGlyphs('© 2026 Example Music', 250, 810),
    ];
    const expected = { title: 'Lantern Song', artist: 'Anonymous', tempo: 84, copyright: '© 2026 Example Music' };
    expect(importSongs([TITLE, SYSTEM, ...texts])[0]).toMatchObject(expected);
  });

  test('a page with only a running header continues the song', () => {
    expect(importSongs([TITLE, SYSTEM], [createGlyphs('Lantern Song - 2', 470, 30), SYSTEM])).toHaveLength(1);
  });

  test('a book is split at its titles and loses its cover', () => {
    const secondSong = [createTitleGlyphs('Bell Song', 300), createSystemGlyphs(380, 'D', ['Ring the bell'])];
    const cover = [createTitleGlyphs('Evening Songs'), createGlyphs('for voice and guitar', 230, 300)];
    const songs = importSongs(cover, [TITLE, SYSTEM, ...secondSong], [createTitleGlyphs('Road Song'), SYSTEM]);
    expect(songs.map(({ title }) => title)).toEqual(['Lantern Song', 'Bell Song', 'Road Song']);
  });

  test('a chord chart with a riff on a staff keeps its chords over its lyrics', () => {
    const chart = [0, 1, 2, 3].flatMap((index) => [
      createChordGlyphs('G', 80, 220 + 30 * index),
      createChordGlyphs('C', 125, 220 + 30 * index),
      createGlyphs('Lift the lantern', 80, 233 + 30 * index),
    ]);
    expect(importLines(createSystemGlyphs(140, 'G . C'), ...chart).at(-1)).toBe('[G]Lift the [C]lantern');
  });
});

test('any glyphs around a staff give a result', () => {
  const coordinate = fc.oneof(fc.integer({ min: 60, max: 260 }), fc.double());
  const text = fc.constantFrom('A', 'Bb7', '-', '_', '1.', 'la', 'Chorus', '(', ' ', '\ue260', '\u{1d11a}');
  const style = fc.record({
    name: fc.constantFrom('Times', 'Helvetica', 'Bravura', DRAWN_FONT.name),
    fontSize: fc.constantFrom(0, 10, 12, 20),
  });
  const glyphs = fc.array(
    fc.tuple(text, coordinate, coordinate, style).map((values) => createGlyphs(...values)),
    { maxLength: 60, size: 'max' },
  );
  fc.assert(
    fc.property(glyphs, (extraGlyphs) => {
      const result = importPdfPages(createPages([SYSTEM, ...extraGlyphs]), 'score.pdf');
      return !result.ok || result.songs.length > 0;
    }),
    { numRuns: 500 },
  );
});
