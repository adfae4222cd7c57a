import { listRecordedFingerings } from './fingeringDatabase';

function isLoaded(instrument) {
  return require.resolve(`@tombatossals/chords-db/lib/${instrument}.json`) in require.cache;
}

test("an instrument's data is evaluated at its first lookup and not on import", () => {
  expect([isLoaded('guitar'), isLoaded('ukulele')]).toEqual([false, false]);
  listRecordedFingerings({ letter: 'C', accidental: 0 }, 'guitar');
  expect([isLoaded('guitar'), isLoaded('ukulele')]).toEqual([true, false]);
});
