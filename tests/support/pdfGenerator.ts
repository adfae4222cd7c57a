import { degrees, PDFDocument, rgb, StandardFontEmbedder, StandardFonts } from '@cantoo/pdf-lib';

const FONT_NAMES = {
  regular: StandardFonts.Helvetica,
  bold: StandardFonts.HelveticaBold,
  italic: StandardFonts.HelveticaOblique,
  serif: StandardFonts.TimesRoman,
  monospace: StandardFonts.Courier,
};
const DEFAULT_FONT_SIZE = 12;
const PAGE_SIZE = { width: 595, height: 842 };
const ONE_PIXEL_PNG_BASE64 =
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNk+M9QDwADhgGAWjR9awAAAABJRU5ErkJggg==';

export interface TextStyle {
  font?: keyof typeof FONT_NAMES;
  size?: number;
  /** 0xRRGGBB. */
  color?: number;
}

/** `x` and the baseline `y` are in points from the top left corner. `text` must be in Windows-1252. */
export interface TextRun extends TextStyle {
  text: string;
  x: number;
  y: number;
  /** Counterclockwise degrees. */
  angle?: number;
}

export interface PageDescription {
  runs?: TextRun[];
  width?: number;
  height?: number;
  /** The page's Rotate entry, in clockwise degrees. */
  rotation?: number;
  /** Covers the page with an image, as in a scan. */
  hasImage?: boolean;
}

/** Measures without kerning, as the text is drawn. */
export function measureText(text: string, { font = 'regular', size = DEFAULT_FONT_SIZE }: TextStyle = {}): number {
  const embedder = StandardFontEmbedder.for(FONT_NAMES[font]);
  return [...text].reduce((width, character) => width + embedder.widthOfTextAtSize(character, size), 0);
}

/** Lays out `text` as a typed sheet: one run a line, in a monospace font unless `style` names another. */
export function layOutText(text: string, style: TextStyle & { x?: number; y?: number } = {}): TextRun[] {
  const { x = 50, y = 60, size = DEFAULT_FONT_SIZE, font = 'monospace', color } = style;
  return text.split('\n').map((line, index) => ({ text: line, x, y: y + index * size * 1.25, size, font, color }));
}

export async function createPdf(
  pages: PageDescription[],
  passwords?: { userPassword?: string; ownerPassword?: string },
): Promise<Uint8Array> {
  const document = await PDFDocument.create();
  const fonts = Object.fromEntries(
    Object.entries(FONT_NAMES).map(([name, standardName]) => [name, document.embedStandardFont(standardName)]),
  );
  for (const { runs = [], width = PAGE_SIZE.width, height = PAGE_SIZE.height, rotation = 0, hasImage } of pages) {
    const page = document.addPage([width, height]);
    page.setRotation(degrees(rotation));
    if (hasImage) page.drawImage(await document.embedPng(ONE_PIXEL_PNG_BASE64), { x: 0, y: 0, width, height });
    for (const { text, x, y, font = 'regular', size = DEFAULT_FONT_SIZE, color = 0, angle = 0 } of runs) {
      const fillColor = rgb((color >> 16) / 255, ((color >> 8) & 255) / 255, (color & 255) / 255);
      page.drawText(text, { x, y: height - y, size, font: fonts[font], color: fillColor, rotate: degrees(angle) });
    }
  }
  if (passwords) document.encrypt(passwords);
  return document.save();
}

/** Creates a one-page PDF of a sheet that is typed in a monospace font. */
export function createTextPdf(text: string): Promise<Uint8Array> {
  return createPdf([{ runs: layOutText(text) }]);
}
