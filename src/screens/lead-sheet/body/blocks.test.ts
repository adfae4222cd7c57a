import { parseSheet } from '../../../../tests/support/seedLibrary';
import { createTextLine } from '../../../song/line';
import { createBlocks } from './blocks';

const tab = (text) => createTextLine('tab', text);

test('adjacent rows of tablature form one block, which a stanza break ends', () => {
  const blocks = createBlocks([tab('e|-0-'), tab('B|-1-'), createTextLine('lyric', ''), tab('e|-3-')], false);
  expect(blocks.map(({ tabRows }) => tabRows)).toEqual([['e|-0-', 'B|-1-'], ['e|-3-']]);
});

test('a section or any number of blank lines starts one stanza', () => {
  const blocks = createBlocks(parseSheet('one\ntwo\n\n\nthree\n# Chorus\n\nfour'), false);
  expect(blocks.filter(({ startsStanza }) => startsStanza).map(({ line }) => line.text)).toEqual([
    'one',
    'three',
    'Chorus',
  ]);
});

test('lyrics only drops chords and tablature, and the other blocks keep their keys', () => {
  const blocks = createBlocks([tab('e|-0-'), ...parseSheet('[C] [G]\n[C]Sing')], true);
  expect(blocks.map(({ key, line }) => [key, line])).toEqual([['2', createTextLine('lyric', 'Sing')]]);
});
