import { createLongSong } from '../../../../tests/fixtures/sheets';
import { AMAZING_GRACE, SHENANDOAH } from '../../../../tests/fixtures/songs';
import { parseSheet } from '../../../../tests/support/seedLibrary';
import { arrangeSheet, getLongestLineLength } from './arrangeSheet';
import { createBlocks } from './blocks';

const TABLET = { width: 1024, height: 680 };

function arrangeSong(song, viewport, fontSize = 18) {
  const blocks = createBlocks(parseSheet(song.sheet), false);
  const displayToken = jest.fn((text) => ({ text, chord: null }));
  const space = { displayToken, fontSize, viewport, footerHeight: 60, longestLineLength: getLongestLineLength(blocks) };
  const { columnBreak } = arrangeSheet(blocks, space);
  return { secondColumnStart: blocks[columnBreak]?.line.text, displayedTokenCount: displayToken.mock.calls.length };
}

test('a song that fits in two columns is split evenly between stanzas', () => {
  expect(arrangeSong(AMAZING_GRACE, TABLET).secondColumnStart).toBe('Verse 3');
});

test.each([
  ['that fits in one column', SHENANDOAH, TABLET, 18],
  ['that would scroll in two columns', AMAZING_GRACE, TABLET, 28],
  ['on an upright phone', AMAZING_GRACE, { width: 430, height: 600 }, 12],
])('a song %s keeps one column', (_, song, viewport, fontSize) => {
  expect(arrangeSong(song, viewport, fontSize).secondColumnStart).toBeUndefined();
});

test('a song of 5,000 lines takes no more work than one of 50', () => {
  expect(arrangeSong(createLongSong(5000), TABLET)).toEqual(arrangeSong(createLongSong(50), TABLET));
});
