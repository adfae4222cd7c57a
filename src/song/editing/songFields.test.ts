import { createSongContent } from '../song';
import { formatSongFields, parseSongFields } from './songFields';

const VALID_TEXTS = formatSongFields(createSongContent({ title: 'Morning Hymn' }));

test.each([
  ['title', '   '],
  ['title', 'a'.repeat(121)],
  ['artist', 'a'.repeat(121)],
  ['originalCapo', '12'],
  ['originalCapo', '-1'],
  ['tempo', '8'],
  ['tempo', '1e2'],
  ['timeSignature', '3/0'],
  ['timeSignature', 'waltz'],
])('%s refuses "%s"', (name, text) => {
  expect(parseSongFields({ ...VALID_TEXTS, [name]: text })).toEqual({
    fields: null,
    errors: { [name]: expect.any(String) },
  });
});

test.each([
  ['title', ' Morning \n Hymn ', 'Morning Hymn'],
  ['originalCapo', '', 0],
  ['originalCapo', '11', 11],
  ['tempo', '', null],
  ['tempo', ' 84', 84],
  ['timeSignature', '6 / 8', '6/8'],
])('%s reads "%s" as %p', (name, text, expected) => {
  expect(parseSongFields({ ...VALID_TEXTS, [name]: text }).fields[name]).toBe(expected);
});
