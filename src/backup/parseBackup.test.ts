import fc from 'fast-check';
import { decodeSong } from './format';
import { parseBackup } from './parseBackup';

const LINE = { type: 'chordlyric', text: 'Café 🎸', chords: [{ pos: 0, chord: 'Em' }] };
const SONG = { id: 'a', title: 'Hymn', originalKey: 'G', lines: [LINE] };
const FILE = { format: 'leadsheet-backup', version: 1, createdAt: '2026-03-01T10:00:00Z', songs: [SONG] };
const FILE_TEXT = JSON.stringify(FILE);

/** Parses text, bytes or a JSON value in chunks small enough to split every token and character. */
function parseFile(content) {
  const bytes = Buffer.from(
    typeof content === 'string' || Buffer.isBuffer(content) ? content : JSON.stringify(content),
  );
  let offset = 0;
  return parseBackup(async () => bytes.subarray(offset, (offset += 3)));
}

function withSecondSong(fields) {
  return { ...FILE, songs: [SONG, { ...SONG, id: 'b', ...fields }] };
}

async function parseSong(fields) {
  return decodeSong((await parseFile(withSecondSong(fields))).backup.songs[1]);
}

test('a valid file gives its date and its songs', async () => {
  const { backup } = await parseFile(FILE);
  expect(backup.createdAt).toBe(Date.UTC(2026, 2, 1, 10));
  expect(backup.songs.map(decodeSong)).toMatchObject([SONG]);
});

test.each([
  ['a byte order mark', `\ufeff${FILE_TEXT}`],
  ['indentation and CRLF', `\r\n${JSON.stringify(FILE, null, '\t').replaceAll('\n', '\r\n')}\r\n\r\n`],
  ['its fields in another order', Object.fromEntries(Object.entries(FILE).reverse())],
  ['unknown fields', { ...FILE, app: { songs: [1] }, songs: [{ ...SONG, color: 1, lines: [{ ...LINE, id: 'x' }] }] }],
  ['null for absent fields', { ...FILE, settings: null, songs: [{ ...SONG, artist: null, capo: null }] }],
])('a file with %s gives the same songs', async (_, content) => {
  const [{ backup }, { backup: expectedBackup }] = [await parseFile(content), await parseFile(FILE)];
  expect(backup.songs.map(decodeSong)).toEqual(expectedBackup.songs.map(decodeSong));
});

test.each([
  ['nothing', '', { reason: 'empty' }],
  ['accents in a legacy encoding', Buffer.from(FILE_TEXT, 'latin1'), { reason: 'notText' }],
  ['UTF-16', Buffer.from(`\ufeff${FILE_TEXT}`, 'utf16le'), { reason: 'notText' }],
  ['plain text', 'Morning has come', { reason: 'wrongFormat' }],
  ['other JSON', { name: 'package', songs: [SONG] }, { reason: 'wrongFormat' }],
  ['a JSON array', [FILE], { reason: 'wrongFormat' }],
  ['a JSON number', '12', { reason: 'wrongFormat' }],
  ['a newer version', { ...FILE, version: 2, songs: [{ name: 'Hymn' }] }, { reason: 'newerVersion' }],
  ['version 0', { ...FILE, version: 0 }, { reason: 'invalidField', path: ['version'] }],
  ['no songs', { ...FILE, songs: undefined }, { reason: 'missingField', path: ['songs'] }],
  ['songs that are no list', { ...FILE, songs: { a: SONG } }, { reason: 'invalidField', path: ['songs'] }],
  ['a stray character', FILE_TEXT.replace(/]}$/, ',?]}'), { reason: 'invalidJson', validSongCount: 1 }],
  ['a second backup appended', FILE_TEXT + FILE_TEXT, { reason: 'invalidJson', validSongCount: 1 }],
  ['a null song', { ...FILE, songs: [null] }, { reason: 'missingField', path: ['songs', 0] }],
  ['a song without title', withSecondSong({ title: '' }), { reason: 'missingField', path: ['songs', 1, 'title'] }],
  [
    'an unknown key',
    withSecondSong({ originalKey: 'X' }),
    { reason: 'invalidField', path: ['songs', 1, 'originalKey'] },
  ],
  [
    'a negative chord position',
    withSecondSong({ lines: [{ ...LINE, chords: [{ pos: -1, chord: 'G' }] }] }),
    { reason: 'invalidField', path: ['songs', 1, 'lines', 0, 'chords', 0, 'pos'] },
  ],
  ['a repeated id', withSecondSong({ id: 'a' }), { reason: 'duplicateId', list: 'songs', indexes: [0, 1] }],
  [
    'a nameless setlist',
    { ...FILE, setlists: [{ id: 's' }] },
    { reason: 'missingField', path: ['setlists', 0, 'name'] },
  ],
])('a file with %s is refused with its cause', async (_, content, problem) => {
  expect(await parseFile(content)).toEqual({ ok: false, problem });
});

test('a file that ends anywhere after its format is cut short', async () => {
  const bytes = Buffer.from(FILE_TEXT);
  for (let byteCount = FILE_TEXT.indexOf(','); byteCount < bytes.length; byteCount++) {
    expect((await parseFile(bytes.subarray(0, byteCount))).problem).toEqual({ reason: 'cutShort' });
  }
});

test('text in front of a backup makes it a damaged backup, not another kind of file', async () => {
  const { problem } = await parseBackup(async () => Buffer.from(`My songs:\n${FILE_TEXT}`));
  expect(problem).toEqual({ reason: 'invalidJson', validSongCount: 0 });
});

test('no damaged byte makes the parser throw', async () => {
  const property = fc.asyncProperty(fc.nat(FILE_TEXT.length), fc.nat(255), async (index, byte) => {
    const bytes = Buffer.from(FILE_TEXT).fill(byte, index, index + 1);
    expect(await parseFile(bytes)).toHaveProperty('ok');
  });
  await fc.assert(property, { numRuns: 500 });
});

test('lines are sorted by their order', async () => {
  const lines = [1, 0].map((order) => ({ order, type: 'lyric', text: `Line ${order}` }));
  expect((await parseSong({ lines })).lines.map((line) => line.text)).toEqual(['Line 0', 'Line 1']);
});

test.each([
  ['a missing key is detected', { originalKey: undefined }, { originalKey: 'Em' }],
  ['a missing capo is the printed one', { originalCapo: 3 }, { capo: 3 }],
  ['a numeric id becomes text', { id: 7 }, { id: '7' }],
  ['steps beyond an octave wrap', { transposeSteps: 14 }, { transposeSteps: 2 }],
  ['a font size is clamped', { fontSize: 99 }, { fontSize: 32 }],
])('%s', async (_, fields, expectedFields) => {
  expect(await parseSong(fields)).toMatchObject(expectedFields);
});

test('a setlist loses an entry whose song is not in the file', async () => {
  const entries = ['a', 'absent'].map((songId) => ({ id: songId, songId }));
  const { backup } = await parseFile({ ...FILE, setlists: [{ id: 's', name: 'Sunday', entries }] });
  expect(backup.setlists[0].entries).toMatchObject([{ songId: 'a' }]);
});
