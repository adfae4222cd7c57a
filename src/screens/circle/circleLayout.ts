import { SCREEN_MARGIN } from '../../theme/metrics';

/** In points. */
const MAX_WHEEL_SIZE = 520;
const MAX_PANEL_WIDTH = 560;
const MIN_SIDE_PANEL_WIDTH = 288;
const MIN_SIDE_BY_SIDE_WIDTH = 560;
const WHEEL_MARGIN = 8;
const HEADER_ALLOWANCE = 96;
/** In portrait, the rest of the height is for the header and the chords. */
const MAX_WHEEL_HEIGHT_RATIO = 0.49;
/** A short phone scrolls instead, because smaller keys are too hard to read and to tap. */
const MIN_STACKED_WHEEL_SIZE = 280;
const MAX_WHEEL_WIDTH_RATIO = 0.5;

export interface CircleLayout {
  /** The wheel stands still beside the panel instead of scrolling above it. */
  isSideBySide: boolean;
  /** A phone in landscape gives the wheel its whole height. */
  hasHeaderInPanel: boolean;
  wheelSize: number;
  panelWidth: number;
}

/** Lays out the area inside the safe area and above the tab bar. */
export function getCircleLayout({ width, height }: { width: number; height: number }): CircleLayout {
  const contentWidth = width - 2 * SCREEN_MARGIN;
  const sideWheelSize = Math.floor(
    Math.min(
      MAX_WHEEL_SIZE,
      height - 2 * WHEEL_MARGIN,
      width * MAX_WHEEL_WIDTH_RATIO,
      contentWidth - SCREEN_MARGIN - MIN_SIDE_PANEL_WIDTH,
    ),
  );
  if (width > height && width >= MIN_SIDE_BY_SIDE_WIDTH) {
    const panelWidth = Math.min(MAX_PANEL_WIDTH, contentWidth - SCREEN_MARGIN - sideWheelSize);
    return {
      isSideBySide: true,
      hasHeaderInPanel: height < sideWheelSize + HEADER_ALLOWANCE,
      wheelSize: sideWheelSize,
      panelWidth,
    };
  }
  const heightLimit = Math.max(MIN_STACKED_WHEEL_SIZE, height * MAX_WHEEL_HEIGHT_RATIO);
  const wheelSize = Math.floor(Math.min(MAX_WHEEL_SIZE, contentWidth, heightLimit));
  return {
    isSideBySide: false,
    hasHeaderInPanel: false,
    wheelSize,
    panelWidth: Math.min(MAX_PANEL_WIDTH, contentWidth),
  };
}
