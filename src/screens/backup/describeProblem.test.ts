import { describeProblem } from './describeProblem';

test.each([
  ['missingField', ['songs', 11, 'title'], 'Song 12 has no title.'],
  ['missingField', ['songs'], 'The file has no song list.'],
  ['missingField', ['songs', 0], 'Song 1 is damaged.'],
  ['invalidField', ['songs', 0, 'originalKey'], 'Song 1 has an invalid key.'],
  ['invalidField', ['songs', 0, 'lines', 2, 'chords', 1, 'pos'], 'Song 1, line 3, chord 2 has an invalid position.'],
  ['invalidField', ['setlists', 1, 'entries', 0, 'capo'], 'Setlist 2, entry 1 has an invalid capo.'],
  ['invalidField', ['settings', 'defaultChordFormat'], 'The file has an invalid default chord format.'],
])('%s at %j reads %j', (reason, path, expectedText) => {
  expect(describeProblem({ reason, path })).toBe(expectedText);
});

test('a repeated id names both songs', () => {
  expect(describeProblem({ reason: 'duplicateId', list: 'songs', indexes: [2, 6] })).toBe(
    'Songs 3 and 7 have the same id.',
  );
});
