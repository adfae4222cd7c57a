import { OPS, type PDFPageProxy } from 'pdfjs-dist/legacy/build/pdf.mjs';
import type { GlyphFont } from '../src/import/pdf/glyph';
import type { Matrix, Rectangle } from './matrix';

export interface OperatorList {
  fnArray: number[];
  argsArray: unknown[];
}

export interface LoadedFont {
  glyphFont: GlyphFont;
  /** The same font when its outline is stroked as well as filled, which is how producers simulate bold. */
  strokedGlyphFont: GlyphFont;
  /** Text space units in one unit of glyph width. */
  widthScale: number;
  /** Visible size relative to the nominal font size. */
  sizeScale: number;
  isVertical: boolean;
}

/** The part of pdf.js's FontFaceObject that is read here. */
interface PdfJsFont {
  name?: string;
  bold?: boolean;
  black?: boolean;
  italic?: boolean;
  vertical?: boolean;
  isType3Font?: boolean;
  fontMatrix?: Matrix;
  bbox?: Rectangle;
}

const DEFAULT_WIDTH_SCALE = 0.001;
const SUBSET_PREFIX_PATTERN = /^[A-Z]{6}\+/;
// TeX fonts encode their style in a short code: CMBX10, SFBX1000, CMTI10.
const BOLD_NAME_PATTERN = /bold|black|heavy|demi|-medi(ital)?$|^(cm|sf|ec)(ss)?(bx|sx)/i;
const ITALIC_NAME_PATTERN = /ital|obli|-(bold)?it$|^(cm|sf|ec)(bx)?(ti|sl|si|ssi)/i;
const PLAUSIBLE_FONT_HEIGHT_EM = { min: 0.4, max: 4 };

/** A Type 3 font may use any unit. Where its bounding box is far from one em, the box gives the visible size. */
function getSizeScale({ isType3Font, bbox, fontMatrix }: PdfJsFont): number {
  if (!isType3Font || !bbox || !fontMatrix) return 1;
  const heightEm = Math.abs((bbox[3] - bbox[1]) * fontMatrix[3]);
  const isPlausible = heightEm >= PLAUSIBLE_FONT_HEIGHT_EM.min && heightEm <= PLAUSIBLE_FONT_HEIGHT_EM.max;
  return isPlausible || heightEm === 0 ? 1 : heightEm;
}

function describeFont(font: PdfJsFont): LoadedFont {
  const name = (font.name ?? '').replace(SUBSET_PREFIX_PATTERN, '');
  const isBold = Boolean(font.bold) || Boolean(font.black) || BOLD_NAME_PATTERN.test(name);
  const isItalic = Boolean(font.italic) || ITALIC_NAME_PATTERN.test(name);
  return {
    glyphFont: { name, isBold, isItalic },
    strokedGlyphFont: { name, isBold: true, isItalic },
    widthScale: font.fontMatrix?.[0] ?? DEFAULT_WIDTH_SCALE,
    sizeScale: getSizeScale(font),
    isVertical: Boolean(font.vertical),
  };
}

/** Resolves the fonts that `operatorList` selects, by their pdf.js id. A font that failed to load is left out. */
export async function loadFonts(page: PDFPageProxy, operatorList: OperatorList): Promise<Map<string, LoadedFont>> {
  const fontIds = new Set<string>();
  operatorList.fnArray.forEach((operator, index) => {
    const operands = operatorList.argsArray[index];
    if (operator === OPS.setFont) fontIds.add((operands as [string])[0]);
    if (operator !== OPS.setGState) return;
    for (const [name, value] of (operands as [[string, unknown][]])[0]) {
      if (name === 'Font') fontIds.add((value as [string])[0]);
    }
  });
  const fonts = new Map<string, LoadedFont>();
  for (const fontId of fontIds) {
    // pdf.js resolves a font that failed to load with its error message.
    const font = await new Promise<PdfJsFont | string>((resolve) => {
      page.commonObjs.get(fontId, resolve);
    });
    if (typeof font !== 'string') fonts.set(fontId, describeFont(font));
  }
  return fonts;
}
