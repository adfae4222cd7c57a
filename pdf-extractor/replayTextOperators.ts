import { OPS } from 'pdfjs-dist/legacy/build/pdf.mjs';
import { createDrawnNotationGlyphs } from '../src/import/pdf/engraved/drawnNotation';
import { collectDrawnShapes, type DrawnShapes } from '../src/import/pdf/engraved/drawnShapes';
import type { LoadedFont, OperatorList } from './loadFonts';
import { IDENTITY_MATRIX, intersectClip, multiplyMatrices, translateMatrix } from './matrix';
import type { Matrix, Rectangle } from './matrix';
import { showText, type GlyphLayers, type GraphicsState, type ShownItem } from './showText';

function createState(transform: Matrix, clip: Rectangle): GraphicsState {
  return {
    transform,
    clip,
    textMatrix: IDENTITY_MATRIX,
    lineMatrix: IDENTITY_MATRIX,
    font: undefined,
    fontSize: 0,
    characterSpacing: 0,
    wordSpacing: 0,
    horizontalScale: 1,
    leading: 0,
    rise: 0,
    renderingMode: 0,
    color: 0,
  };
}

function startLine(state: GraphicsState, lineMatrix: Matrix): void {
  state.lineMatrix = lineMatrix;
  state.textMatrix = lineMatrix;
}

/** Applies an operator whose operands are all numbers. */
function applyNumericOperator(state: GraphicsState, operator: number, operands: Matrix): void {
  if (operator === OPS.transform) state.transform = multiplyMatrices(state.transform, operands);
  else if (operator === OPS.beginText) startLine(state, IDENTITY_MATRIX);
  else if (operator === OPS.nextLine) startLine(state, translateMatrix(state.lineMatrix, 0, -state.leading));
  else if (operator === OPS.setCharSpacing) state.characterSpacing = operands[0];
  else if (operator === OPS.setWordSpacing) state.wordSpacing = operands[0];
  else if (operator === OPS.setHScale) state.horizontalScale = operands[0] / 100;
  else if (operator === OPS.setLeading) state.leading = operands[0];
  else if (operator === OPS.setTextRise) state.rise = operands[0];
  else if (operator === OPS.setTextRenderingMode) state.renderingMode = operands[0];
  else if (operator === OPS.moveText || operator === OPS.setLeadingMoveText) {
    if (operator === OPS.setLeadingMoveText) state.leading = -operands[1];
    startLine(state, translateMatrix(state.lineMatrix, operands[0], operands[1]));
  }
}

/**
 * Interprets the operators that position text and returns every glyph that they draw inside the clipping region.
 * Staves and other notation drawn as paths are returned as glyphs too.
 * `pageTransform` maps PDF user space to `pageBounds`, whose origin is top left.
 */
export function replayTextOperators(
  operatorList: OperatorList,
  fonts: Map<string, LoadedFont>,
  pageTransform: Matrix,
  pageBounds: Rectangle,
): GlyphLayers {
  const layers: GlyphLayers = { visible: [[], [], [], []], invisible: [[], [], [], []] };
  const shapes: DrawnShapes = { rules: [], symbols: [] };
  const savedStates: GraphicsState[] = [];
  let state = createState(pageTransform, pageBounds);
  let isClipPending = false;

  function selectFont([fontId, fontSize]: [string, number]): void {
    state.font = fonts.get(fontId);
    state.fontSize = fontSize;
  }

  operatorList.fnArray.forEach((operator, index) => {
    const operands = operatorList.argsArray[index];
    switch (operator) {
      case OPS.showText:
        return showText(state, (operands as [ShownItem[]])[0], layers);
      case OPS.setTextMatrix:
        return startLine(state, (operands as [Matrix])[0]);
      case OPS.setFont:
        return selectFont(operands as [string, number]);
      case OPS.setGState:
        for (const [name, value] of (operands as [[string, unknown][]])[0]) {
          if (name === 'Font') selectFont(value as [string, number]);
        }
        return;
      case OPS.setFillRGBColor:
        state.color = parseInt((operands as [string])[0].slice(1), 16);
        return;
      case OPS.save:
        savedStates.push({ ...state });
        return;
      case OPS.restore:
      case OPS.paintFormXObjectEnd:
        state = savedStates.pop() ?? state;
        return;
      case OPS.paintFormXObjectBegin: {
        const [formMatrix, formBounds] = operands as [Matrix | null, Rectangle | null];
        savedStates.push({ ...state });
        if (formMatrix) state.transform = multiplyMatrices(state.transform, formMatrix);
        if (formBounds) state.clip = intersectClip(state.clip, formBounds, state.transform);
        return;
      }
      case OPS.beginAnnotation: {
        const [, , placement, formMatrix] = operands as [string, Rectangle, Matrix, Matrix];
        state = createState(multiplyMatrices(multiplyMatrices(pageTransform, placement), formMatrix), pageBounds);
        return;
      }
      case OPS.clip:
      case OPS.eoClip:
        isClipPending = true;
        return;
      case OPS.constructPath: {
        const [paintOperator, [pathData], pathBounds] = operands as [number, [Float32Array | null], Rectangle | null];
        if (pathData && paintOperator !== OPS.endPath) collectDrawnShapes(pathData, state.transform, shapes);
        if (isClipPending && pathBounds) state.clip = intersectClip(state.clip, pathBounds, state.transform);
        isClipPending = false;
        return;
      }
      default:
        return applyNumericOperator(state, operator, operands as Matrix);
    }
  });
  for (const glyph of createDrawnNotationGlyphs(shapes)) layers.visible[0].push(glyph);
  return layers;
}
