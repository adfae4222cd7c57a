import { expect, test } from '@playwright/test';
import { extractGlyphsInNode } from '../../dev/node/extractGlyphsInNode';
import { exportSongs } from '../../src/export/exportSongs';
import { importPdfPages } from '../../src/import/pdf/importPdfPages';
import { AMAZING_GRACE, SONGS } from '../fixtures/songs';
import { describeLines } from '../support/describeLines';
import { createExportedSong } from '../support/exportedSongs';

const LONG_LINE =
  'A[G]long the winding [G/B]river where the [Cadd9]evening lanterns [D]glow, we [Em7]wander through the ' +
  'mea[Am7]dow and we [Dsus4]listen to the [D]water as it [G]carries every [C]story down to [D7]everlasting [G]seas';
const TIGHT_LINE = '[Gmaj7]Hal[F#m7b5]le[B7sus4]lu[Em7]jah, [Cadd9]I [D/F#]a[G]rise [Am7]in [Bm7]it';
const WIDE_SONG = {
  title: 'River Road',
  originalKey: 'G',
  sheet: `# Verse 1\n${LONG_LINE}\n${TIGHT_LINE}\n${LONG_LINE}`,
};
const LONG_SONG = {
  title: 'Long Road',
  originalKey: 'G',
  sheet: Array(40).fill(`${LONG_LINE}\n${TIGHT_LINE}`).join('\n'),
};

async function printPages(page, songs, format = 'A4') {
  await page.setContent(exportSongs({ format: 'pdf', title: 'Sunday', songs }).content);
  const path = test.info().outputPath('sheet.pdf');
  return (await extractGlyphsInNode(await page.pdf({ format, path }))).pages;
}

async function printAndImport(page, songs, format = 'A4') {
  return importPdfPages(await printPages(page, songs, format), 'sheet.pdf').songs.map(({ content }) => content);
}

/** The lyrics with each chord before its letter. Spaces and line breaks are left out, since printing wraps lines. */
function spellOut({ lines }) {
  const sungLines = lines.filter(({ type }) => type !== 'section');
  return describeLines(sungLines).join('').replace(/ /g, '');
}

for (const format of ['A4', 'Letter']) {
  test(`a song printed on ${format} imports with the same lines`, async ({ page }) => {
    const song = createExportedSong(AMAZING_GRACE);
    const [imported] = await printAndImport(page, [song], format);
    expect(imported.lines).toEqual(song.content.lines);
  });
}

test('a printed song imports with its fields', async ({ page }) => {
  const fields = {
    artist: 'John Newton',
    originalKey: 'G',
    originalCapo: 2,
    tempo: 84,
    copyright: '© 2026 Example Music',
  };
  const [imported] = await printAndImport(page, [createExportedSong({ ...AMAZING_GRACE, ...fields })]);
  expect(imported).toMatchObject({ ...fields, title: 'Amazing Grace', timeSignature: '3/4' });
});

test('wrapped lines and tightly packed chords import with every chord on its syllable', async ({ page }) => {
  const song = createExportedSong(WIDE_SONG);
  const [imported] = await printAndImport(page, [song]);
  expect(spellOut(imported)).toBe(spellOut(song.content));
});

test('a word that wide chords push apart imports whole', async ({ page }) => {
  const [imported] = await printAndImport(page, [createExportedSong(WIDE_SONG)]);
  expect(imported.lines.map(({ text }) => text)).toContain('Hallelujah, I arise in it');
});

test('a printed set imports as its songs, with every chord on its syllable', async ({ page }) => {
  const songs = [...SONGS, LONG_SONG, WIDE_SONG].map((fields) => createExportedSong(fields));
  const describeSong = (content) => [content.title, content.originalKey, spellOut(content)];
  const importedSongs = await printAndImport(page, songs);
  expect(importedSongs.map(describeSong)).toEqual(songs.map(({ content }) => describeSong(content)));
});

test('a song printed in two columns fits one page and imports in order', async ({ page }) => {
  const song = createExportedSong({
    ...AMAZING_GRACE,
    sheet: `${AMAZING_GRACE.sheet}\n\n# Chorus\n[C]Lift the [G]lamp\n[D]Lift it [G]high`,
  });
  const pages = await printPages(page, [song]);
  expect(pages).toHaveLength(1);
  expect(spellOut(importPdfPages(pages, 'sheet.pdf').songs[0].content)).toBe(spellOut(song.content));
});

test('no page ends with a row of chords', async ({ page }) => {
  const pages = await printPages(page, [createExportedSong(LONG_SONG)]);
  const endsInBoldText = ({ glyphs }) =>
    glyphs.reduce((lowest, glyph) => (glyph.y > lowest.y ? glyph : lowest)).font.isBold;
  expect(pages.length).toBeGreaterThan(3);
  expect(pages.filter(endsInBoldText)).toHaveLength(0);
});

test('markup in a title or lyric is displayed as text', async ({ page }) => {
  const markup = '<img src=x onerror="alert(1)"> & </style>';
  const songs = [createExportedSong({ title: markup, sheet: markup })];
  await page.setContent(exportSongs({ format: 'pdf', title: markup, songs }).content);
  await expect(page.locator('h1, .line')).toHaveText([markup, markup]);
});

test('an instrumental line above plain words stays apart from them', async ({ page }) => {
  const song = createExportedSong({
    ...AMAZING_GRACE,
    sheet: `${AMAZING_GRACE.sheet}
[G] [C] [D]
And all sing on`,
  });
  const [imported] = await printAndImport(page, [song]);
  expect(imported.lines.at(-1)).toEqual({ type: 'lyric', text: 'And all sing on', chords: [] });
});

test('a right-to-left line imports with its words in order and its chords on their letters', async ({ page }) => {
  const song = createExportedSong({ ...AMAZING_GRACE, sheet: `${AMAZING_GRACE.sheet}\n[G]אורות [C]הנמל [D]בגשם` });
  const [imported] = await printAndImport(page, [song]);
  expect(imported.lines.at(-1)).toEqual(song.content.lines.at(-1));
});
