import { isUnrecognizedToken } from './marker';

test.each(['G7', '(Em)', '|:', 'x2', 'N.C.', 'Intro:', '(let ring)', '(Bass 2nd time)'])(
  '%s is recognized',
  (token) => {
    expect(isUnrecognizedToken(token)).toBe(false);
  },
);

test.each(['Gsu4', '(Gsu4)', 'lantern'])('%s is unrecognized', (token) => {
  expect(isUnrecognizedToken(token)).toBe(true);
});
