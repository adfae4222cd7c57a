import { createExportedSong } from '../../tests/support/exportedSongs';
import { formatPlainText } from './plainText';

function format(fields, options = {}) {
  return formatPlainText([createExportedSong({ title: 'Lantern', originalKey: 'G', ...fields }, options)]);
}

test('a song has its header, its chords over the lyrics and its copyright', () => {
  expect(format({ artist: 'Anonymous', copyright: '© 2026', sheet: '# Verse\nA[G]bide with [C]me' })).toBe(`Lantern
Anonymous
Key: G

[Verse]
 G         C
Abide with me

© 2026
`);
});

test('with a capo the header names the sounding key and the shapes', () => {
  expect(format({ originalCapo: 2 }, { transposeSteps: 5 })).toContain('Key: D · Capo 2 (C shapes)');
});

test('words move apart so that chords do not touch', () => {
  expect(format({ sheet: '[Gmaj7]I [C]go' })).toContain('Gmaj7 C\nI     go');
});

test('a word that chords push apart gets a hyphen', () => {
  expect(format({ sheet: '[Gmaj7]a[C]rise' })).toContain('Gmaj7 C\na -   rise');
});

test('a CJK character counts as two columns', () => {
  expect(format({ sheet: '[G]さくら[C]さくら' })).toContain('G     C\nさくらさくら');
});

test('chords are in the notation on screen', () => {
  expect(format({ sheet: '[G]Lift the [B7]lamp', notation: 'german' })).toContain('G        H7');
});

test('a notice without a copyright sign is labeled', () => {
  expect(format({ copyright: 'Public domain' })).toContain('Copyright: Public domain');
});

test('an empty row keeps an instrumental line apart from plain words below it', () => {
  expect(format({ sheet: '[G]\nSing on' })).toContain('G\n\nSing on');
});
