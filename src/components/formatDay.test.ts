import { formatDay } from './formatDay';

const NOW = new Date(2026, 2, 1, 0, 30);

test.each([
  [new Date(2026, 2, 1, 0, 1), /^Today$/],
  [new Date(2026, 1, 28, 23, 59), /^Yesterday$/],
  [new Date(2026, 1, 27), /^\D*27\D*$/],
  [new Date(2025, 1, 27), /2025/],
  [new Date(0), /^$/],
])('%s matches %s', (date, expected) => {
  expect(formatDay(date.getTime(), NOW)).toMatch(expected);
});
