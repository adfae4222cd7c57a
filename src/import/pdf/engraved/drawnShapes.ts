/** A thin horizontal line, in page coordinates. */
export interface HorizontalRule {
  left: number;
  right: number;
  y: number;
}

interface Point {
  x: number;
  y: number;
}

export interface Bounds {
  left: number;
  right: number;
  top: number;
  bottom: number;
}

export interface DrawnSymbol extends Bounds {
  text: '♭' | '♯' | 'Δ';
}

/** The parts of music notation that a page draws as paths rather than as text. */
export interface DrawnShapes {
  rules: HorizontalRule[];
  symbols: DrawnSymbol[];
}

const MAX_RULE_THICKNESS_POINTS = 1.3;
const MIN_RULE_LENGTH_POINTS = 1.3;
const SYMBOL_HEIGHT_POINTS = { min: 3, max: 20 };
const ACCIDENTAL_ASPECT_RATIO = { min: 0.2, max: 0.6 };
const MIN_ACCIDENTAL_POINT_COUNT = 8;
const MAX_TRIANGLE_POINT_COUNT = 6;
/** The path operators of pdf.js, by code: move, line, cubic curve, quadratic curve, close. */
const POINT_COUNTS = [1, 1, 3, 2, 0];
const MOVE_OPERATOR = 0;

/** Returns the points of each subpath, control points included. */
function readSubpaths(pathData: ArrayLike<number>, transform: readonly number[]): Point[][] {
  const [a = 1, b = 0, c = 0, d = 1, e = 0, f = 0] = transform;
  const subpaths: Point[][] = [];
  for (let index = 0; index < pathData.length;) {
    const operator = pathData[index++] ?? MOVE_OPERATOR;
    if (operator === MOVE_OPERATOR) subpaths.push([]);
    for (let remainingCount = POINT_COUNTS[operator] ?? 0; remainingCount > 0; remainingCount--) {
      const x = pathData[index++] ?? 0;
      const y = pathData[index++] ?? 0;
      subpaths.at(-1)?.push({ x: a * x + c * y + e, y: b * x + d * y + f });
    }
  }
  return subpaths;
}

function getBounds(points: Point[]): Bounds {
  const bounds = { left: Infinity, right: -Infinity, top: Infinity, bottom: -Infinity };
  for (const { x, y } of points) {
    bounds.left = Math.min(bounds.left, x);
    bounds.right = Math.max(bounds.right, x);
    bounds.top = Math.min(bounds.top, y);
    bounds.bottom = Math.max(bounds.bottom, y);
  }
  return bounds;
}

/** Recognizes an outline by where its points lie, as fractions of its bounding box. */
function recognizeSymbol(points: Point[], { left, right, top, bottom }: Bounds): DrawnSymbol['text'] | null {
  const [width, height] = [right - left, bottom - top];
  if (height < SYMBOL_HEIGHT_POINTS.min || height > SYMBOL_HEIGHT_POINTS.max) return null;
  const fractions = points.map(({ x, y }) => ({ x: (x - left) / width, y: (y - top) / height }));
  const aspectRatio = width / height;
  if (aspectRatio > ACCIDENTAL_ASPECT_RATIO.max) {
    const isApexOrBase = ({ x, y }: Point) => (y < 0.1 && Math.abs(x - 0.5) < 0.1) || y > 0.9;
    return points.length <= MAX_TRIANGLE_POINT_COUNT && fractions.every(isApexOrBase) ? 'Δ' : null;
  }
  if (aspectRatio < ACCIDENTAL_ASPECT_RATIO.min || points.length < MIN_ACCIDENTAL_POINT_COUNT) return null;
  // The upper part of a flat is only its stem, at the left edge.
  if (fractions.every(({ x, y }) => y > 0.4 || x < 0.4)) return '♭';
  // The crossbars of a sharp project on both sides of its stems, which are all that reaches the top and bottom.
  return fractions.every(({ x, y }) => Math.abs(y - 0.5) < 0.42 || Math.abs(x - 0.5) < 0.4) ? '♯' : null;
}

/** Adds to `shapes` what the pdf.js `pathData` draws, where `transform` maps it to page coordinates. */
export function collectDrawnShapes(
  pathData: ArrayLike<number>,
  transform: readonly number[],
  shapes: DrawnShapes,
): void {
  const subpaths = readSubpaths(pathData, transform);
  const points = subpaths.flat();
  const bounds = getBounds(points);
  const text = recognizeSymbol(points, bounds);
  if (text) {
    shapes.symbols.push({ ...bounds, text });
    return;
  }
  for (const { left, right, top, bottom } of subpaths.map(getBounds)) {
    const isRule = right - left >= MIN_RULE_LENGTH_POINTS && bottom - top <= MAX_RULE_THICKNESS_POINTS;
    if (isRule) shapes.rules.push({ left, right, y: (top + bottom) / 2 });
  }
}
