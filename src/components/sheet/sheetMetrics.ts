import { SHEET_CHARACTER_WIDTH_EM } from '../../theme/typography';

/** The measures of a sheet at `fontSize`, in points. Heights are whole, so that they add up without rounding. */
export function getSheetMetrics(fontSize: number) {
  return {
    columnWidth: fontSize * SHEET_CHARACTER_WIDTH_EM,
    tokenHeight: Math.round(fontSize * 1.15),
    lyricHeight: Math.round(fontSize * 1.25),
    /** Above a continuation row that has chords. */
    rowGap: Math.round(fontSize * 0.2),
    /** Below a line. */
    lineGap: Math.round(fontSize * 0.55),
    stanzaGap: Math.round(fontSize * 0.9),
    sectionFontSize: Math.max(11, Math.round(fontSize * 0.72)),
    commentFontSize: Math.max(11, Math.round(fontSize * 0.8)),
  };
}

export type SheetMetrics = ReturnType<typeof getSheetMetrics>;

export function countColumns(width: number, fontSize: number): number {
  return Math.floor(width / (fontSize * SHEET_CHARACTER_WIDTH_EM));
}
