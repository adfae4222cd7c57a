import type { Glyph, GlyphFont, GlyphPage } from '../../import/pdf/glyph';

type PackedGlyph = [text: string, x: number, y: number, width: number, styleIndex: number];
type GlyphStyle = Pick<Glyph, 'fontSize' | 'font' | 'color'>;

/** A `GlyphPage` without a property name or a font for each glyph, which would be most of its JSON. Lossless. */
export interface PackedGlyphPage extends Omit<GlyphPage, 'glyphs'> {
  fonts: GlyphFont[];
  styles: [fontIndex: number, fontSize: number, color: number][];
  glyphs: PackedGlyph[];
}

function hasSameStyle(first: GlyphStyle, second: GlyphStyle): boolean {
  return first.font === second.font && first.fontSize === second.fontSize && first.color === second.color;
}

export function packGlyphPage(page: GlyphPage): PackedGlyphPage {
  const fonts = [...new Set(page.glyphs.map((glyph) => glyph.font))];
  const styles: PackedGlyphPage['styles'] = [];
  const glyphs = page.glyphs.map((glyph, index): PackedGlyph => {
    const previousGlyph = page.glyphs[index - 1];
    if (!previousGlyph || !hasSameStyle(previousGlyph, glyph)) {
      styles.push([fonts.indexOf(glyph.font), glyph.fontSize, glyph.color]);
    }
    return [glyph.text, glyph.x, glyph.y, glyph.width, styles.length - 1];
  });
  return { ...page, fonts, styles, glyphs };
}

export function unpackGlyphPage({ fonts, styles, glyphs, ...page }: PackedGlyphPage): GlyphPage {
  return {
    ...page,
    // Indexed access, because Hermes runs array destructuring through an iterator for each glyph.
    glyphs: glyphs.map((glyph) => {
      const style = styles[glyph[4]];
      const font = style && fonts[style[0]];
      if (!font) throw new Error(`styleIndex ${glyph[4]} has no font on page ${page.pageNumber}`);
      return { text: glyph[0], x: glyph[1], y: glyph[2], width: glyph[3], fontSize: style[1], font, color: style[2] };
    }),
  };
}
