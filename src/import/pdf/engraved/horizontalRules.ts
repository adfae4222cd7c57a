/** A thin horizontal line that is drawn as a path, in page coordinates. */
export interface HorizontalRule {
  left: number;
  right: number;
  y: number;
}

const MAX_RULE_THICKNESS_POINTS = 1.3;
const MIN_RULE_LENGTH_POINTS = 1.3;
/** The path operators of pdf.js, by code: move, line, cubic curve, quadratic curve, close. */
const OPERAND_COUNTS = [2, 2, 6, 4, 0];
const MOVE_OPERATOR = 0;

/** Appends the subpaths of a pdf.js `pathData` that are thin and horizontal under `transform` to `rules`. */
export function collectHorizontalRules(
  pathData: ArrayLike<number>,
  transform: readonly number[],
  rules: HorizontalRule[],
): void {
  const [a = 1, b = 0, c = 0, d = 1, e = 0, f = 0] = transform;
  let [left, right, top, bottom] = [Infinity, -Infinity, Infinity, -Infinity];

  function endSubpath(): void {
    const isRule = right - left >= MIN_RULE_LENGTH_POINTS && bottom - top <= MAX_RULE_THICKNESS_POINTS;
    if (isRule) rules.push({ left, right, y: (top + bottom) / 2 });
    [left, right, top, bottom] = [Infinity, -Infinity, Infinity, -Infinity];
  }

  for (let index = 0; index < pathData.length;) {
    const operator = pathData[index++] ?? MOVE_OPERATOR;
    if (operator === MOVE_OPERATOR) endSubpath();
    for (const endIndex = index + (OPERAND_COUNTS[operator] ?? 0); index < endIndex; index += 2) {
      const pathX = pathData[index] ?? 0;
      const pathY = pathData[index + 1] ?? 0;
      const x = a * pathX + c * pathY + e;
      const y = b * pathX + d * pathY + f;
      left = Math.min(left, x);
      right = Math.max(right, x);
      top = Math.min(top, y);
      bottom = Math.max(bottom, y);
    }
  }
  endSubpath();
}
