import { createDrawnNotationGlyphs, STAFF_TEXT } from './drawnNotation';
import { collectDrawnShapes } from './drawnShapes';

const IDENTITY = [1, 0, 0, 1, 0, 0];

/** Returns pdf.js path data for one subpath through `coordinates`, given as x, y, x, y, ... */
function createPath(...coordinates) {
  return coordinates.flatMap((value, index) => (index % 2 === 0 ? [index === 0 ? 0 : 1, value] : value));
}

function createLines(lineCount, left = 50, right = 500) {
  return Array.from({ length: lineCount }, (_, index) => createPath(left, 100 + 5 * index, right, 100 + 5 * index));
}

function readGlyphs(paths) {
  const shapes = { rules: [], symbols: [] };
  for (const path of paths) collectDrawnShapes(path, IDENTITY, shapes);
  return createDrawnNotationGlyphs(shapes);
}

test.each([
  ['five paths', createLines(5)],
  ['one path', [createLines(5).flat()]],
  ['one measure at a time', [...createLines(5, 50, 100), ...createLines(5, 100, 500)]],
])('a staff is found when it is drawn as %s', (_, paths) => {
  expect(readGlyphs(paths)).toMatchObject([{ text: STAFF_TEXT, x: 50, y: 120, width: 450, fontSize: 20 }]);
});

test.each([
  ['guitar tablature', createLines(6)],
  ['ukulele tablature', createLines(4)],
  ['a chord diagram', createLines(5, 50, 75)],
  ['a dash', [createPath(60, 140, 64, 140)]],
])('%s alone gives no glyphs', (_, paths) => {
  expect(readGlyphs(paths)).toEqual([]);
});

test.each([
  ['a dash', createPath(60, 140, 64, 140), ['-']],
  ['a flat', createPath(0, 0, 0.5, 0, 0.5, 6, 2, 5, 4, 6, 3, 8, 0, 10, 0, 0), ['♭']],
  ['a sharp', createPath(1, 1, 3, 0, 4, 2, 4, 7, 3, 9, 1, 10, 0, 8, 0, 3), ['♯']],
  ['a triangle', createPath(0, 5, 3, 0, 6, 5), ['Δ']],
  ['a natural', createPath(0, 0, 0.5, 0, 0.5, 3, 3, 2, 3, 10, 2.5, 10, 2.5, 7, 0, 8), []],
  ['a box', createPath(0, 0, 10, 0, 10, 10, 0, 10), []],
])('%s beside a staff is read by its outline', (_, path, expected) => {
  const [, ...glyphs] = readGlyphs([...createLines(5), path]);
  expect(glyphs.map(({ text }) => text)).toEqual(expected);
});
