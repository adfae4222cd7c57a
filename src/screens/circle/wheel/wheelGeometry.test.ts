import fc from 'fast-check';
import { applyDetent, getDragSteps, getNearestTurn, getPolarPoint, getRingAt } from './wheelGeometry';

test('a drag along the ring turns by its own angle from any start, across 0° and 180° too', () => {
  fc.assert(
    fc.property(
      fc.double({ min: -12, max: 12, noNaN: true }),
      fc.double({ min: -3, max: 3, noNaN: true }),
      (start, steps) => {
        expect(getDragSteps(getPolarPoint(start, 0.8), getPolarPoint(start + steps, 0.8))).toBeCloseTo(steps);
      },
    ),
  );
});

test.each([1, 2, 7, 40])(
  'a drag through the center in %d movements turns by less than half a step',
  (movementCount) => {
    const points = Array.from({ length: movementCount + 1 }, (_, index) => ({
      x: 0.02,
      y: -0.8 + (1.6 * index) / movementCount,
    }));
    const steps = points.slice(1).reduce((sum, point, index) => sum + getDragSteps(points[index], point), 0);
    expect(Math.abs(steps)).toBeLessThan(0.5);
  },
);

test.each([
  [11, 0, -1],
  [0, 11, 12],
  [3, 26, 27],
])('the turn of step %d that is nearest to %d is %d', (steps, referenceSteps, expected) => {
  expect(getNearestTurn(steps, referenceSteps)).toBe(expected);
});

test('the detent keeps the frame nearest to the key that the finger selects', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: -24, max: 24 }),
      fc.double({ min: -0.49, max: 0.49, noNaN: true }),
      (index, offset) => {
        expect(Math.abs(applyDetent(index + offset) - index)).toBeLessThanOrEqual(Math.abs(offset) + 1e-9);
      },
    ),
  );
});

test.each([
  [0.2, null],
  [0.5, 'minor'],
  [0.9, 'major'],
  [1.1, null],
])('the ring at radius %d is %s', (radius, expected) => {
  expect(getRingAt(getPolarPoint(2, radius))).toBe(expected);
});
