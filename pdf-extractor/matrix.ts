/** A PDF transformation matrix: a point maps to (a·x + c·y + e, b·x + d·y + f). */
export type Matrix = readonly [a: number, b: number, c: number, d: number, e: number, f: number];
export type Rectangle = readonly [minX: number, minY: number, maxX: number, maxY: number];

export const IDENTITY_MATRIX: Matrix = [1, 0, 0, 1, 0, 0];

/** Returns the matrix that applies `inner` first and `outer` second. */
export function multiplyMatrices(outer: Matrix, inner: Matrix): Matrix {
  const [a, b, c, d, e, f] = outer;
  return [
    a * inner[0] + c * inner[1],
    b * inner[0] + d * inner[1],
    a * inner[2] + c * inner[3],
    b * inner[2] + d * inner[3],
    a * inner[4] + c * inner[5] + e,
    b * inner[4] + d * inner[5] + f,
  ];
}

export function translateMatrix(matrix: Matrix, x: number, y: number): Matrix {
  return multiplyMatrices(matrix, [1, 0, 0, 1, x, y]);
}

/** Intersects `clip` with the bounding box of `rectangle` after `matrix` is applied to it. */
export function intersectClip(clip: Rectangle, rectangle: Rectangle, matrix: Matrix): Rectangle {
  const [minX, minY, maxX, maxY] = rectangle;
  const [a, b, c, d, e, f] = matrix;
  return [
    Math.max(clip[0], e + Math.min(a * minX, a * maxX) + Math.min(c * minY, c * maxY)),
    Math.max(clip[1], f + Math.min(b * minX, b * maxX) + Math.min(d * minY, d * maxY)),
    Math.min(clip[2], e + Math.max(a * minX, a * maxX) + Math.max(c * minY, c * maxY)),
    Math.min(clip[3], f + Math.max(b * minX, b * maxX) + Math.max(d * minY, d * maxY)),
  ];
}
