import fc from 'fast-check';
import { createFileName } from './fileName';

test.each([
  ['Amazing Grace', 'Amazing Grace.pdf'],
  ['Señor, ¿dónde? 平安', 'Señor, ¿dónde 平安.pdf'],
  ['../../etc/passwd', 'etc passwd.pdf'],
  ['AC/DC: "Live"', 'AC DC Live.pdf'],
  ['Prelude in F# 100%', 'Prelude in F♯ 100.pdf'],
  ['CON', 'CON song.pdf'],
  ['...', 'Chord sheet.pdf'],
])('%j becomes %j', (title, expected) => {
  expect(createFileName(title, 'pdf')).toBe(expected);
});

test('any title gives one visible path component of at most 255 bytes', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary', maxLength: 300, size: 'max' }), (title) => {
      const fileName = createFileName(title, 'pdf');
      expect(fileName).toMatch(/^[^./\\\0][^/\\\0]*\.pdf$/);
      expect(Buffer.byteLength(fileName)).toBeLessThanOrEqual(255);
    }),
  );
});
