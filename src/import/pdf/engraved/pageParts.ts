import { countWhere, groupBy } from '../../lines/statistics';
import type { Glyph, GlyphFont, GlyphPage } from '../glyph';
import { DRAWN_FONT, STAFF_TEXT } from './drawnNotation';
import { isNotationFontName, isPrivateUse, readNotationGlyph, readTextGlyph } from './musicFonts';

export interface Staff {
  top: number;
  bottom: number;
}

/** The glyphs of an engraved page by role. Notes and other notation are in none of the lists. */
export interface PageParts {
  /** From top to bottom. */
  staves: Staff[];
  /** In drawing order. */
  textGlyphs: Glyph[];
  /** Accidentals and other signs off the staves, which may belong to a chord symbol. */
  signs: Glyph[];
  /** Short drawn lines, some of which are hyphens. */
  dashes: Glyph[];
}

/** A font without a known name is a notation font if this share of its glyphs stands on a staff. */
const MIN_ON_STAFF_SHARE = 0.4;
/** A font that draws this many different letters is a text font, whatever its name. */
const MIN_TEXT_FONT_LETTER_COUNT = 15;
const STAFF_EDGE_TOLERANCE_POINTS = 0.5;

function isStaffGlyph(glyph: Glyph): boolean {
  return glyph.text === STAFF_TEXT;
}

function isVisible({ x, y, width, fontSize }: Glyph, page: GlyphPage): boolean {
  return fontSize > 0 && x + width >= 0 && x <= page.width && y >= 0 && y - fontSize <= page.height;
}

function findNotationFontNames(glyphs: Glyph[], isOnStaff: (glyph: Glyph) => boolean): Set<string> {
  const notationFonts = [...groupBy(glyphs, ({ font }) => font.name)].filter(([name, fontGlyphs]) => {
    const letters = new Set(fontGlyphs.map(({ text }) => text).filter((text) => text >= 'a' && text <= 'z'));
    const isMostlyOnStaves = countWhere(fontGlyphs, isOnStaff) >= MIN_ON_STAFF_SHARE * fontGlyphs.length;
    return isMostlyOnStaves || (isNotationFontName(name) && letters.size < MIN_TEXT_FONT_LETTER_COUNT);
  });
  return new Set(notationFonts.map(([name]) => name));
}

/** Whether the page has a staff or uses a music font. */
export function hasNotation({ glyphs }: GlyphPage): boolean {
  const fonts = new Set<GlyphFont>();
  let previousFont: GlyphFont | undefined;
  for (const { font } of glyphs) if (font !== previousFont) fonts.add((previousFont = font));
  return [...fonts].some(({ name }) => name === DRAWN_FONT.name || isNotationFontName(name));
}

export function splitPageParts(page: GlyphPage): PageParts {
  const glyphs = page.glyphs.filter((glyph) => isVisible(glyph, page));
  const staves = glyphs
    .filter(isStaffGlyph)
    .map(({ y, fontSize }) => ({ top: y - fontSize, bottom: y }))
    .sort((first, second) => first.top - second.top);
  const isOnStaff = ({ y }: Glyph) =>
    staves.some(({ top, bottom }) => y > top + STAFF_EDGE_TOLERANCE_POINTS && y < bottom + STAFF_EDGE_TOLERANCE_POINTS);
  const notationFontNames = findNotationFontNames(glyphs, isOnStaff);

  const parts: PageParts = { staves, textGlyphs: [], signs: [], dashes: [] };
  for (const glyph of glyphs.filter((candidate) => !isOnStaff(candidate))) {
    if (glyph.font.name === DRAWN_FONT.name) {
      parts[glyph.text === '-' ? 'dashes' : 'signs'].push(glyph);
    } else if (notationFontNames.has(glyph.font.name)) {
      const text = readNotationGlyph(glyph);
      if (text !== null) parts.signs.push({ ...glyph, text });
    } else {
      const text = readTextGlyph(glyph);
      if (!isPrivateUse(text)) parts.textGlyphs.push({ ...glyph, text });
    }
  }
  return parts;
}
