import type { Mode } from '../../../music/key';

/** Points are relative to the wheel's center, with y downwards. Radii are fractions of the wheel's radius. */
export interface Point {
  x: number;
  y: number;
}

/** A step is the angle of one key. Steps count clockwise from the top. */
export const STEP_COUNT = 12;
export const DEGREES_PER_STEP = 360 / STEP_COUNT;
const RADIANS_PER_STEP = (2 * Math.PI) / STEP_COUNT;

export const HUB_RADIUS = 0.39;
const RING_BOUNDARY_RADIUS = 0.675;
/** Leaves room for the frame's outline. */
export const RIM_RADIUS = 0.985;
export const RINGS: Record<Mode, { innerRadius: number; outerRadius: number }> = {
  major: { innerRadius: RING_BOUNDARY_RADIUS, outerRadius: RIM_RADIUS },
  minor: { innerRadius: HUB_RADIUS, outerRadius: RING_BOUNDARY_RADIUS },
};

/** Near the center a small movement is a large angle, so movement within this radius turns nothing. */
const DEAD_ZONE_RADIUS = 0.25;
/** From 0, which follows the finger evenly, to 1, which stands still on each key. */
const DETENT_STRENGTH = 0.85;

export function getPolarPoint(steps: number, radius: number): Point {
  return { x: radius * Math.sin(steps * RADIANS_PER_STEP), y: -radius * Math.cos(steps * RADIANS_PER_STEP) };
}

/** The SVG path of a ring sector that spans less than half a turn. */
export function getSectorPath(startSteps: number, endSteps: number, innerRadius: number, outerRadius: number): string {
  const formatPoint = (steps: number, radius: number) => {
    const { x, y } = getPolarPoint(steps, radius);
    return `${x.toFixed(2)} ${y.toFixed(2)}`;
  };
  return (
    `M${formatPoint(startSteps, outerRadius)}A${outerRadius} ${outerRadius} 0 0 1 ${formatPoint(endSteps, outerRadius)}` +
    `L${formatPoint(endSteps, innerRadius)}A${innerRadius} ${innerRadius} 0 0 0 ${formatPoint(startSteps, innerRadius)}Z`
  );
}

/** Converts a position in the wheel's square view, which is `size` points wide. */
export function toWheelPoint({ x, y }: Point, size: number): Point {
  'worklet';
  return { x: (2 * x) / size - 1, y: (2 * y) / size - 1 };
}

/** The ring under `point`. Null in the hub and outside the wheel. */
export function getRingAt({ x, y }: Point): Mode | null {
  'worklet';
  const radius = Math.hypot(x, y);
  if (radius < HUB_RADIUS || radius > 1) return null;
  return radius < RING_BOUNDARY_RADIUS ? 'minor' : 'major';
}

export function getStepsAt({ x, y }: Point): number {
  'worklet';
  return Math.atan2(x, -y) / RADIANS_PER_STEP;
}

/** The angle that equals `steps` modulo a full turn and is nearest to `referenceSteps`. */
export function getNearestTurn(steps: number, referenceSteps: number): number {
  'worklet';
  return steps + STEP_COUNT * Math.round((referenceSteps - steps) / STEP_COUNT);
}

function getSegmentDistanceFromCenter(from: Point, to: Point): number {
  'worklet';
  const deltaX = to.x - from.x;
  const deltaY = to.y - from.y;
  const lengthSquared = deltaX ** 2 + deltaY ** 2;
  const projection = lengthSquared === 0 ? 0 : -(from.x * deltaX + from.y * deltaY) / lengthSquared;
  const fraction = Math.min(1, Math.max(0, projection));
  return Math.hypot(from.x + fraction * deltaX, from.y + fraction * deltaY);
}

/** The clockwise turn of a finger that moves from `from` to `to`. It is 0 for a movement through the center. */
export function getDragSteps(from: Point, to: Point): number {
  'worklet';
  if (getSegmentDistanceFromCenter(from, to) < DEAD_ZONE_RADIUS) return 0;
  return getNearestTurn(getStepsAt(to) - getStepsAt(from), 0);
}

/** Pulls `steps` towards the nearest whole step. The result is continuous and never runs backwards. */
export function applyDetent(steps: number): number {
  'worklet';
  return steps - (DETENT_STRENGTH * Math.sin(2 * Math.PI * steps)) / (2 * Math.PI);
}
