import { createExportedSong } from '../../tests/support/exportedSongs';
import { exportSongs } from './exportSongs';

const SONG = createExportedSong({ title: 'Lantern', sheet: '# Intro\n[Am7] [F]\n\n# Verse\n[Am7]  Lift the [F]lamp' });

function createHtml(fields) {
  return exportSongs({ format: 'pdf', title: 'Sunday', songs: [createExportedSong(fields)] }).content;
}

function createStanzas(stanzaCount, line) {
  return Array(stanzaCount).fill(Array(4).fill(line).join('\n')).join('\n\n');
}

test.each([
  ['pdf', 'Sunday.pdf', 'application/pdf'],
  ['text', 'Sunday.txt', 'text/plain'],
  ['chordpro', 'Sunday.cho', 'text/plain'],
])('%s is shared as %s', (format, fileName, mimeType) => {
  expect(exportSongs({ format, title: 'Sunday', songs: [SONG] })).toMatchObject({ fileName, mimeType });
});

test.each(['pdf', 'text', 'chordpro'])('lyrics only leaves the chords out of %s', (format) => {
  expect(exportSongs({ format, title: 'Sunday', songs: [SONG], isLyricsOnly: true }).content).not.toContain('Am7');
});

test('lyrics only keeps the sections and removes the padding for chords', () => {
  const { content } = exportSongs({ format: 'text', title: 'Sunday', songs: [SONG], isLyricsOnly: true });
  expect(content).toContain('[Verse]\nLift the lamp');
});

test('markup in any field stays text in the HTML', () => {
  const markup = '<script>';
  const sheet = `# ${markup}\n[${markup}]${markup}\n[${markup}]`;
  expect(createHtml({ title: markup, artist: markup, copyright: markup, timeSignature: markup, sheet })).not.toContain(
    markup,
  );
});

test.each([
  ['a narrow song that is longer than a page', createStanzas(6, '[G]Lift the lamp'), true],
  ['a song that fits a page', createStanzas(3, '[G]Lift the lamp'), false],
  ['a song that is longer than two columns', createStanzas(12, '[G]Lift the lamp'), false],
  ['a song with long lines', createStanzas(6, '[G]Lift the lamp '.repeat(4)), false],
])('the column count suits %s', (_, sheet, expected) => {
  expect(createHtml({ sheet }).includes('class="columns"')).toBe(expected);
});
