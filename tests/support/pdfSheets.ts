import { extractGlyphsInNode } from '../../dev/node/extractGlyphsInNode';
import type { GlyphPage } from '../../src/import/pdf/glyph';
import { importPdfPages } from '../../src/import/pdf/importPdfPages';
import type { Line } from '../../src/song/line';
import { createPdf, measureText, type PageDescription, type TextRun, type TextStyle } from './pdfGenerator';

const LINE_HEIGHT_POINTS = 14;
const CHORD_STYLE: TextStyle = { font: 'bold', size: 11 };

/** Lays out lines such as `a[G]bide` in a proportional font, with each chord in bold above its letter. */
export function layOutChords(lines: string[], { x = 50, y = 120 } = {}): TextRun[] {
  const runs: TextRun[] = [];
  let rowY = y;
  for (const line of lines) {
    const lyricY = line.includes('[') ? rowY + LINE_HEIGHT_POINTS : rowY;
    let fragmentX = x;
    for (const [, chord, fragment] of line.matchAll(/\[([^\]]*)\]|([^[]+)/g)) {
      if (chord) runs.push({ text: chord, x: fragmentX, y: rowY, ...CHORD_STYLE });
      else runs.push({ text: fragment, x: fragmentX, y: lyricY });
      fragmentX += measureText(fragment ?? '');
    }
    rowY = lyricY + LINE_HEIGHT_POINTS;
  }
  return runs;
}

/** Lays out `parts` one after the other. `rise` lifts a part above the baseline. */
export function layOutParts(
  parts: (TextStyle & { text: string; rise?: number })[],
  { x = 50, y = 120 } = {},
): TextRun[] {
  let partX = x;
  return parts.map(({ rise = 0, ...part }) => {
    const run = { ...part, x: partX, y: y - rise };
    partX += measureText(part.text, part);
    return run;
  });
}

export function createTitleRun(text: string, { x = 50, y = 60 } = {}): TextRun {
  return { text, x, y, font: 'bold', size: 20 };
}

/** Creates a page of equally wide glyphs, for characters and fonts that the generated PDFs lack. */
export function createGlyphPage(
  runs: { texts: string[]; x?: number; y: number; fontName?: string; width?: number }[],
): GlyphPage {
  const fonts = new Map(
    runs.map(({ fontName = 'Serif' }) => [fontName, { name: fontName, isBold: false, isItalic: false }]),
  );
  const glyphs = runs.flatMap(({ texts, x = 50, y, fontName = 'Serif', width = 6 }) =>
    texts.map((text, index) => ({
      text,
      x: x + index * width,
      y,
      width,
      fontSize: 12,
      font: fonts.get(fontName),
      color: 0,
    })),
  );
  return { pageNumber: 1, width: 595, height: 842, glyphs };
}

/** Writes a line with its chords in brackets, and any other type than lyrics and chords as `{type: text}`. */
export function formatLine({ type, text, chords }: Line): string {
  if (type === 'chord') return chords.map(({ chord }) => `[${chord}]`).join(' ');
  if (type !== 'lyric' && type !== 'chordlyric') return `{${type}: ${text}}`;
  const paddedText = text.padEnd(chords.at(-1)?.pos ?? 0);
  return chords.reduceRight((line, { pos, chord }) => `${line.slice(0, pos)}[${chord}]${line.slice(pos)}`, paddedText);
}

export async function importGeneratedPdf(pages: PageDescription[]) {
  const extraction = await extractGlyphsInNode(await createPdf(pages));
  return importPdfPages(extraction.pages, 'sheet.pdf');
}

/** Imports one page and returns the first song's content. */
export async function importRuns(runs: TextRun[], page: PageDescription = {}) {
  return (await importGeneratedPdf([{ ...page, runs }])).songs[0].content;
}

export async function importLines(runs: TextRun[], page: PageDescription = {}): Promise<string[]> {
  return (await importRuns(runs, page)).lines.map(formatLine);
}
