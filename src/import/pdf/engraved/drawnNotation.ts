import type { Glyph, GlyphFont } from '../glyph';
import type { DrawnShapes, HorizontalRule } from './drawnShapes';

/** A five-line staff: its baseline is the bottom line and its font size is its height, as in a music font. */
export const STAFF_TEXT = '\u{1d11a}';
/** The font of the glyphs that stand for drawn paths. */
export const DRAWN_FONT: GlyphFont = { name: 'DrawnNotation', isBold: false, isItalic: false };

const STAFF_LINE_COUNT = 5;
const STAFF_SPACE_POINTS = { min: 2.5, max: 9 };
const STAFF_SPACE_TOLERANCE_POINTS = 0.6;
/** Wider than a chord diagram, which also has five lines. */
const MIN_STAFF_WIDTH_POINTS = 80;
const SAME_LINE_TOLERANCE_POINTS = 0.25;
const MAX_JOINT_GAP_POINTS = 1;
const MAX_DASH_LENGTH_POINTS = 12;

/** Joins rules that continue each other, since some programs draw a staff one measure at a time. Sorts by `y`. */
function joinRules(rules: HorizontalRule[]): HorizontalRule[] {
  const levels: HorizontalRule[][] = [];
  for (const rule of [...rules].sort((first, second) => first.y - second.y)) {
    const level = levels.at(-1);
    if (level?.[0] && rule.y - level[0].y <= SAME_LINE_TOLERANCE_POINTS) level.push(rule);
    else levels.push([rule]);
  }
  return levels.flatMap((level) => {
    const joinedRules: HorizontalRule[] = [];
    for (const rule of level.sort((first, second) => first.left - second.left)) {
      const previous = joinedRules.at(-1);
      if (!previous || rule.left - previous.right > MAX_JOINT_GAP_POINTS) joinedRules.push({ ...rule });
      else previous.right = Math.max(previous.right, rule.right);
    }
    return joinedRules;
  });
}

/** Groups long rules of equal extent that follow each other at one distance. Tablature gives groups of 4 or 6. */
function groupParallelRules(rules: HorizontalRule[]): HorizontalRule[][] {
  const groups: HorizontalRule[][] = [];
  let openGroups: HorizontalRule[][] = [];
  for (const rule of rules.filter(({ left, right }) => right - left >= MIN_STAFF_WIDTH_POINTS)) {
    openGroups = openGroups.filter((group) => rule.y - (group.at(-1)?.y ?? 0) <= STAFF_SPACE_POINTS.max);
    const group = openGroups.find((candidate) => isNextLine(candidate, rule));
    if (group) group.push(rule);
    else {
      const newGroup = [rule];
      groups.push(newGroup);
      openGroups.push(newGroup);
    }
  }
  return groups;
}

function isNextLine(group: HorizontalRule[], rule: HorizontalRule): boolean {
  const [first, second = rule] = group;
  const last = group.at(-1);
  if (!first || !last) return false;
  const space = second.y - first.y;
  const hasSameExtent = Math.abs(rule.left - first.left) + Math.abs(rule.right - first.right) <= 2 * space;
  const isEvenlySpaced = Math.abs(rule.y - last.y - space) <= STAFF_SPACE_TOLERANCE_POINTS;
  return space >= STAFF_SPACE_POINTS.min && hasSameExtent && isEvenlySpaced;
}

function createGlyph(text: string, { left, right, y }: HorizontalRule, fontSize: number): Glyph {
  return { text, x: left, y, width: right - left, fontSize, font: DRAWN_FONT, color: 0 };
}

/**
 * Returns glyphs for a page's staves, short dashes and chord symbols; the `y` of the last two is their center. LilyPond
 * and MuseScore draw the hyphens between syllables as dashes, and SongSelect draws the accidentals of its chords.
 * A page without a staff gives no glyphs.
 */
export function createDrawnNotationGlyphs({ rules, symbols }: DrawnShapes): Glyph[] {
  const joinedRules = joinRules(rules);
  const staves = groupParallelRules(joinedRules).flatMap((group) => {
    const [top, bottom] = [group[0], group.at(-1)];
    return top && bottom && group.length === STAFF_LINE_COUNT ? createGlyph(STAFF_TEXT, bottom, bottom.y - top.y) : [];
  });
  if (staves.length === 0) return [];
  const dashes = joinedRules.filter(({ left, right }) => right - left <= MAX_DASH_LENGTH_POINTS);
  const symbolGlyphs = symbols.map(({ text, left, right, top, bottom }) =>
    createGlyph(text, { left, right, y: (top + bottom) / 2 }, bottom - top),
  );
  return [...staves, ...dashes.map((dash) => createGlyph('-', dash, 1)), ...symbolGlyphs];
}
