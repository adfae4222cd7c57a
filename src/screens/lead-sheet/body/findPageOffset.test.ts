import { findPageOffset } from './findPageOffset';

function createGeometry(offset, blockHeight = 50) {
  return { offset, pageHeight: 620, sheetHeight: 2000, findBlockTop: (y) => y - (y % blockHeight) };
}

test('the next page starts with a whole line that was on screen', () => {
  expect(findPageOffset('next', createGeometry(0))).toBe(500);
});

test('the previous page starts with a whole line and reaches into this one', () => {
  expect(findPageOffset('previous', createGeometry(1000))).toBe(450);
});

test('a block that is taller than a page is paged through', () => {
  expect(findPageOffset('next', createGeometry(0, 2000))).toBe(527);
});

test('there is no next page once the last line is on screen', () => {
  expect(findPageOffset('next', createGeometry(1380))).toBeNull();
});

test('there is no previous page at the top', () => {
  expect(findPageOffset('previous', createGeometry(0))).toBeNull();
});
