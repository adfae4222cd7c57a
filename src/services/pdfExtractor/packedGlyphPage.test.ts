import fc from 'fast-check';
import { packGlyphPage, unpackGlyphPage } from './packedGlyphPage';

const points = fc.double({ min: 0, max: 1000, noNaN: true });
const glyph = fc.record({
  text: fc.string({ unit: 'binary' }),
  x: points,
  y: points,
  width: points,
  fontSize: fc.constantFrom(9, 12.5),
  font: fc.constantFrom(
    { name: 'Arial', isBold: false, isItalic: false },
    { name: 'Arial-Bold', isBold: true, isItalic: false },
  ),
  color: fc.constantFrom(0, 0xff0000),
});

test('a page survives packing and JSON unchanged', () => {
  fc.assert(
    fc.property(fc.array(glyph), (glyphs) => {
      const page = { pageNumber: 2, width: 595, height: 842, glyphs };
      expect(unpackGlyphPage(JSON.parse(JSON.stringify(packGlyphPage(page))))).toEqual(page);
    }),
  );
});
