import { formatChord, parseChord } from './chord';
import { requireKey } from './key';
import { formatChordInNotation } from './notation';
import { parseNotatedChord } from './parseNotatedChord';

test.each([
  [
    'german',
    'H7 B Bb fis e Es As Asus4 Esus Cis7 a7 G/H D/fis hm',
    'B7 Bb Bb F#m Em Eb Ab Asus4 Esus C#7 Am7 G/B D/F# Bm',
  ],
  ['latin', 'Do La- Sol7 SIb Re/Fa# Mim7 Fa7+ Fadd9 Ré', 'C Am G7 Bb D/F# Em7 F7+ Fadd9 D'],
])('%s names %s are stored as %s', (notation, printed, expected) => {
  expect(printed.replace(/\S+/g, (token) => formatChord(parseNotatedChord(token, notation)))).toBe(expected);
});

test.each([
  ['german', 'C', 'B7 Bb G/B F#m', 'H7 B G/H F#m'],
  ['latin', 'C', 'C Am G7/B Bb', 'Do Lam Sol7/Si Sib'],
  ['nashville', 'G', 'G Em7 D7/F# F C#dim', '1 6m7 5(7)/7 b7 #4dim'],
  ['nashville', 'Am', 'Am C F E/G#', '1m b3 b6 5/7'],
])('%s notation in %s shows %s as %s', (notation, keyName, stored, expected) => {
  const formatToken = (token) => formatChordInNotation(parseChord(token), notation, requireKey(keyName));
  expect(stored.replace(/\S+/g, formatToken)).toBe(expected);
});
