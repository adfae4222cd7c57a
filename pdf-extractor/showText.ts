import type { Glyph } from '../src/import/pdf/glyph';
import type { LoadedFont } from './loadFonts';
import { multiplyMatrices, translateMatrix, type Matrix, type Rectangle } from './matrix';

export interface GraphicsState {
  transform: Matrix;
  /** Bounding box of the clipping path, in page coordinates. */
  clip: Rectangle;
  textMatrix: Matrix;
  lineMatrix: Matrix;
  font: LoadedFont | undefined;
  fontSize: number;
  characterSpacing: number;
  wordSpacing: number;
  horizontalScale: number;
  leading: number;
  rise: number;
  renderingMode: number;
  color: number;
}

/** A pdf.js glyph, or a position adjustment in thousandths of an em. */
export type ShownItem = number | { unicode: string; width: number; isSpace: boolean };

/** Glyphs in page coordinates, indexed by the clockwise quarter turns of their baseline. */
export type GlyphsByDirection = [Glyph[], Glyph[], Glyph[], Glyph[]];

export interface GlyphLayers {
  visible: GlyphsByDirection;
  /** Text drawn without paint, such as the OCR layer of a scan. */
  invisible: GlyphsByDirection;
}

const PAINT_MODE_MASK = 3;
const FILL_AND_STROKE_MODE = 2;
const INVISIBLE_MODE = 3;
/** Text at a steeper angle to both page axes is a watermark or decoration. */
const MAX_SKEW_QUARTER_TURNS = 0.05;
/** Height above the baseline of the point that must be inside the clipping region. */
const GLYPH_CENTER_HEIGHT_EM = 0.3;

function selectOutput(state: GraphicsState, baselineAngle: number, layers: GlyphLayers): Glyph[] | undefined {
  const quarterTurns = baselineAngle / (Math.PI / 2);
  if (state.font?.isVertical || Math.abs(quarterTurns - Math.round(quarterTurns)) > MAX_SKEW_QUARTER_TURNS) return;
  const layer = (state.renderingMode & PAINT_MODE_MASK) === INVISIBLE_MODE ? layers.invisible : layers.visible;
  return layer[(Math.round(quarterTurns) + 4) % 4];
}

/** Appends the glyphs of one text-showing operator to `layers` and advances `state.textMatrix` past them. */
export function showText(state: GraphicsState, items: ShownItem[], layers: GlyphLayers): void {
  const { font, fontSize, horizontalScale, clip, color } = state;
  if (!font || fontSize === 0) return;
  const [a, b, c, d, e, f] = multiplyMatrices(state.transform, state.textMatrix);
  const direction = Math.sign(fontSize * horizontalScale);
  const output = selectOutput(state, Math.atan2(b * direction, a * direction), layers);
  const baselineScale = Math.hypot(a, b);
  // The determinant leaves out the shear of a simulated italic.
  const visibleSize = Math.abs((fontSize * font.sizeScale * (a * d - b * c)) / baselineScale);
  const isStroked = (state.renderingMode & PAINT_MODE_MASK) === FILL_AND_STROKE_MODE;
  const glyphFont = isStroked ? font.strokedGlyphFont : font.glyphFont;
  const centerHeight = GLYPH_CENTER_HEIGHT_EM * visibleSize * direction;

  let offset = 0;
  for (const item of items) {
    if (typeof item === 'number') {
      offset -= (item / 1000) * fontSize * horizontalScale;
      continue;
    }
    const advance = item.width * font.widthScale * fontSize * horizontalScale;
    const x = a * offset + c * state.rise + e;
    const y = b * offset + d * state.rise + f;
    const centerX = x + (a * advance) / 2 + (b / baselineScale) * centerHeight;
    const centerY = y + (b * advance) / 2 - (a / baselineScale) * centerHeight;
    if (visibleSize > 0 && centerX >= clip[0] && centerY >= clip[1] && centerX <= clip[2] && centerY <= clip[3]) {
      const width = Math.abs(advance) * baselineScale;
      output?.push({ text: item.unicode, x, y, width, fontSize: visibleSize, font: glyphFont, color });
    }
    offset += advance + (state.characterSpacing + (item.isSpace ? state.wordSpacing : 0)) * horizontalScale;
  }
  state.textMatrix = translateMatrix(state.textMatrix, offset, 0);
}
