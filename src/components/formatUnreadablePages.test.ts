import { formatUnreadablePages } from './formatUnreadablePages';

test.each([
  [[2], 'Page 2 has no readable text'],
  [[2, 4], 'Pages 2 and 4 have no readable text'],
  [[1, 3, 4, 5, 9], 'Pages 1, 3–5 and 9 have no readable text'],
])('%j reads "%s"', (pageNumbers, expected) => {
  expect(formatUnreadablePages(pageNumbers)).toBe(expected);
});
