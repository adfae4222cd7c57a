import fc from 'fast-check';
import { describeLines } from '../../../tests/support/describeLines';
import { MAX_TEXT_BYTE_COUNT } from '../importResult';
import { importText, importTextFile } from './importText';

const CHART = 'Lantern Song\nAnonymous\n\n[Verse 1]\nG       C\nCafé of light\n';
const importSong = (text) => importText(text, 'lantern.txt').songs[0].content;
const importBody = (text) => describeLines(importSong(`Lantern Song\n\n${text}`).lines);

test('chords over lyrics import with their title and artist', () => {
  const { title, artist, lines } = importSong(CHART);
  expect([title, artist, ...describeLines(lines)]).toEqual([
    'Lantern Song',
    'Anonymous',
    'section: Verse 1',
    '[G]Café of [C]light',
  ]);
});

test.each([
  ['CRLF', CHART.replaceAll('\n', '\r\n')],
  ['CR', CHART.replaceAll('\n', '\r')],
  ['a byte order mark', `\ufeff${CHART}`],
  ['decomposed accents', CHART.normalize('NFD')],
  ['no-break spaces', CHART.replaceAll(' ', '\u00a0')],
  ['a tab', CHART.replace('G       C', 'G\tC')],
  ['trailing spaces', CHART.replaceAll('\n', '  \n')],
  ['a zero-width space', CHART.replace('Café', 'Ca\u200bfé')],
  ['Markdown headings', `# ${CHART}`.replace('[Verse 1]', '## Verse 1')],
  ['a code fence', `\`\`\`\n${CHART}\`\`\``],
  [
    'Ultimate Guitar tags',
    CHART.replace('G       C', '[tab][ch]G[/ch]       [ch]C[/ch]').replace('light', 'light[/tab]'),
  ],
])('a file with %s imports as the clean one', (_, text) => {
  expect(importTextFile(Buffer.from(text), 'lantern.txt')).toEqual(importText(CHART, 'lantern.txt'));
});

test('a CJK character counts as two columns', () => {
  expect(importBody('G     C\nさくらさくら')).toEqual(['[G]さくら[C]さくら']);
});

test('ChordPro is recognized by its content', () => {
  expect(importSong('{title: Lantern}\n[G]Lift').title).toBe('Lantern');
});

test('a lyric above the first bracketed chord is not the title', () => {
  expect(describeLines(importSong('Lift the lamp\nAnd [G]sing').lines)).toEqual(['Lift the lamp', 'And [G]sing']);
});

describe('OnSong', () => {
  const ONSONG_CHART = 'Lantern Song\nAnonymous\nKey: [G]\nTempo: 80\nFlow: V1 C\n\nVerse 1:\n&red:[G]Lift the [C]lamp';

  test('the header gives the fields', () => {
    expect(importSong(ONSONG_CHART)).toMatchObject({
      title: 'Lantern Song',
      artist: 'Anonymous',
      originalKey: 'G',
      tempo: 80,
    });
  });

  test('tags and colors stay out of the lines', () => {
    expect(describeLines(importSong(ONSONG_CHART).lines)).toEqual(['section: Verse 1', '[G]Lift the [C]lamp']);
  });

  test('the period before a chord row takes a column', () => {
    expect(importBody('.G   C\nAbide with me')).toEqual(['A[G]bide[C] with me']);
  });
});

test.each([
  ['an empty file', Buffer.from(''), 'emptyText'],
  ['blank lines', Buffer.from(' \n\n'), 'emptyText'],
  ['directives without a song', Buffer.from('{title: Lantern}'), 'emptyText'],
  ['an oversized file', Buffer.alloc(MAX_TEXT_BYTE_COUNT + 1, 'a'), 'textTooLarge'],
  ['Latin-1', Buffer.from(CHART, 'latin1'), 'notText'],
  ['UTF-16', Buffer.from(`\ufeff${CHART}`, 'utf16le'), 'notText'],
  ['UTF-16 without a byte order mark', Buffer.from('G C D', 'utf16le'), 'notText'],
  ['RTF', Buffer.from('{\\rtf1\\ansi G C D}'), 'notText'],
  ['HTML', Buffer.from('<!DOCTYPE html>\n<pre>G C D</pre>'), 'notText'],
  ['JSON', Buffer.from('{\n  "format": "leadsheet-backup"\n}'), 'notText'],
  ['one very long line', Buffer.from('la '.repeat(5000)), 'notText'],
])('%s is refused', (_, bytes, failure) => {
  expect(importTextFile(bytes, 'lantern.txt')).toEqual({ ok: false, failure });
});

test('any bytes give a result', () => {
  fc.assert(fc.property(fc.uint8Array(), (bytes) => typeof importTextFile(bytes, '').ok === 'boolean'));
});
