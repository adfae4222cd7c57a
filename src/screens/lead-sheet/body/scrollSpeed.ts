export const MIN_SPEED_LEVEL = 1;
export const MAX_SPEED_LEVEL = 12;
const DEFAULT_SPEED_LEVEL = 5;

/** The levels run from a line in 25 seconds to a line in 1.4 seconds. */
const SLOWEST_EM_PER_SECOND = 0.12;
const SPEED_RATIO_PER_LEVEL = 1.3;

/** Resolves a song's `scrollSpeed`, moved by `step`, to a valid level. */
export function getSpeedLevel(scrollSpeed: number | null, step = 0): number {
  const level = Math.round(scrollSpeed ?? DEFAULT_SPEED_LEVEL) + step;
  return Math.min(MAX_SPEED_LEVEL, Math.max(MIN_SPEED_LEVEL, level));
}

/** The speed grows with `fontSize`, so that a song keeps its pace when the text is resized. */
export function getPointsPerSecond(level: number, fontSize: number): number {
  return fontSize * SLOWEST_EM_PER_SECOND * SPEED_RATIO_PER_LEVEL ** (level - MIN_SPEED_LEVEL);
}
