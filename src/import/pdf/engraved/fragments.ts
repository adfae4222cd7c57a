import { findMaximum, groupBy } from '../../lines/statistics';
import type { Glyph } from '../glyph';

/** Glyphs that are drawn together in one style: a word, a syllable, a hyphen or a part of a chord symbol. */
export interface Fragment {
  text: string;
  left: number;
  right: number;
  y: number;
  fontSize: number;
  /** Equal for fragments of one font and size. */
  style: string;
  /** Whether one drawn space separates it from the fragment before it, as in running text. */
  followsSpace: boolean;
  glyphs: Glyph[];
}

/** Engravers let syllables come closer than a space, so any gap beyond kerning ends a fragment. */
const MAX_KERNING_EM = 0.13;
const BASELINE_TOLERANCE_EM = 0.25;
const SEPARATOR_PATTERN = /^[-‐‑–_\u00ad]$/;

export function createFragment(glyph: Glyph, followsSpace = false): Fragment {
  const { text, x, y, width, fontSize, font } = glyph;
  const style = `${font.name} ${fontSize.toFixed(1)}`;
  return { text, left: x, right: x + width, y, fontSize, style, followsSpace, glyphs: [glyph] };
}

/** Whether `text` is a hyphen or a piece of an extender line. */
export function isSeparator(text: string): boolean {
  return SEPARATOR_PATTERN.test(text);
}

function isAdjacent(previous: Glyph, glyph: Glyph): boolean {
  const gapEm = (glyph.x - previous.x - previous.width) / glyph.fontSize;
  const isSameStyle = previous.font.name === glyph.font.name && previous.fontSize === glyph.fontSize;
  return isSameStyle && Math.abs(glyph.y - previous.y) < 0.1 && Math.abs(gapEm) <= MAX_KERNING_EM;
}

/** Builds fragments from glyphs in drawing order. */
export function buildFragments(glyphs: Glyph[]): Fragment[] {
  const fragments: Fragment[] = [];
  glyphs.forEach((glyph, index) => {
    const previous = glyphs[index - 1];
    const continuesText = previous !== undefined && isAdjacent(previous, glyph);
    const followsSpace = continuesText && previous.text.trim() === '';
    const fragment = fragments.at(-1);
    if (glyph.text.trim() === '') {
      if (continuesText) fragment?.glyphs.push(glyph);
    } else if (fragment && continuesText && !followsSpace && !isSeparator(glyph.text) && !isSeparator(fragment.text)) {
      fragment.text += glyph.text;
      fragment.right = glyph.x + glyph.width;
      fragment.glyphs.push(glyph);
    } else {
      fragments.push(createFragment(glyph, followsSpace));
    }
  });
  return fragments;
}

/** Groups fragments by baseline. Rows run from top to bottom, and each row from left to right. */
export function groupByBaseline<Item extends Fragment>(
  fragments: Item[],
  toleranceEm = BASELINE_TOLERANCE_EM,
): Item[][] {
  const rows: Item[][] = [];
  for (const fragment of [...fragments].sort((first, second) => first.y - second.y)) {
    const row = rows.at(-1);
    if (row?.[0] && fragment.y - row[0].y <= toleranceEm * fragment.fontSize) row.push(fragment);
    else rows.push([fragment]);
  }
  return rows.map((row) => row.sort((first, second) => first.left - second.left));
}

const MIN_SPACE_EM = 0.12;
const MAX_SPACE_EM = 0.8;

/** Joins fragments into phrases of running text, from top to bottom and from left to right. */
export function buildPhrases(fragments: Fragment[]): Fragment[] {
  const phrases: Fragment[] = [];
  for (const row of groupByBaseline(fragments)) {
    let phrase: Fragment | undefined;
    for (const fragment of row) {
      const gapEm = (fragment.left - (phrase?.right ?? -Infinity)) / fragment.fontSize;
      if (phrase && gapEm <= MAX_SPACE_EM) {
        phrase.text += (gapEm >= MIN_SPACE_EM ? ' ' : '') + fragment.text;
        phrase.right = fragment.right;
        for (const glyph of fragment.glyphs) phrase.glyphs.push(glyph);
      } else {
        phrase = { ...fragment, glyphs: [...fragment.glyphs] };
        phrases.push(phrase);
      }
    }
  }
  return phrases;
}

/** Returns the value that occurs most often; the first of them on a tie. */
export function findMostCommon<Value>(values: Value[]): Value | undefined {
  return findMaximum(groupBy(values, (value) => value).values(), (group) => group.length)?.[0];
}
