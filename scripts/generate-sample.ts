/** Writes assets/sample.pdf, the chord sheet behind "Try a sample". The words (1779) and tune are in the public domain. */
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { PageSizes, PDFDocument, rgb, StandardFonts, type PDFFont } from '@cantoo/pdf-lib';

const VERSES = [
  [
    'A[G]mazing [G7]grace, how [C]sweet the [G]sound',
    'That [G]saved a [Em]wretch like [D]me!',
    'I [G]once was [G/B]lost, but [C]now am [G]found,',
    'Was [Em]blind, but [D/F#]now I [G]see.',
  ],
  [
    "'Twas [G]grace that [G7]taught my [C]heart to [G]fear,",
    'And [G]grace my [Em]fears re[D]lieved;',
    'How [G]precious [G/B]did that [C]grace ap[G]pear',
    'The [Em]hour I [D/F#]first be[G]lieved!',
  ],
  [
    'Through [G]many [G7]dangers, [C]toils and [G]snares',
    'I [G]have al[Em]ready [D]come;',
    "'Tis [G]grace hath [G/B]brought me [C]safe thus [G]far,",
    'And [Em]grace will [D/F#]lead me [G]home.',
  ],
  [
    'The [G]Lord has [G7]promised [C]good to [G]me,',
    'His [G]word my [Em]hope se[D]cures;',
    'He [G]will my [G/B]shield and [C]portion [G]be',
    'As [Em]long as [D/F#]life en[G]dures.',
  ],
];

const MARGIN_POINTS = 72;
const LYRIC_SIZE_POINTS = 13;
const CHORD_SIZE_POINTS = 11;
const INK = rgb(0.11, 0.12, 0.13);
const MUTED = rgb(0.37, 0.4, 0.41);
const ACCENT = rgb(0.04, 0.42, 0.39);

/** `widthOfTextAtSize` applies kerning to a string, which `drawText` does not. */
function measureText(text: string, font: PDFFont, size: number): number {
  return [...text].reduce((width, character) => width + font.widthOfTextAtSize(character, size), 0);
}

async function createSample(): Promise<Uint8Array> {
  // Without timestamps, every run writes the same bytes.
  const document = await PDFDocument.create({ updateMetadata: false });
  document.setTitle('Amazing Grace');
  const regular = document.embedStandardFont(StandardFonts.Helvetica);
  const bold = document.embedStandardFont(StandardFonts.HelveticaBold);
  const page = document.addPage(PageSizes.A4);
  const x = MARGIN_POINTS;
  let y = page.getHeight() - MARGIN_POINTS - 12;

  page.drawText('Amazing Grace', { x, y, font: bold, size: 28, color: INK });
  page.drawText('John Newton', { x, y: (y -= 22), font: regular, size: 13, color: MUTED });
  page.drawText('Key: G    Time: 3/4', { x, y: (y -= 20), font: regular, size: 11, color: MUTED });
  y -= 14;
  page.drawLine({ start: { x, y }, end: { x: page.getWidth() - x, y }, thickness: 1.5, color: ACCENT });

  VERSES.forEach((lines, verseIndex) => {
    page.drawText(`Verse ${verseIndex + 1}`, { x, y: (y -= 32), font: bold, size: 12, color: INK });
    for (const line of lines) {
      y -= 31;
      let lyric = '';
      for (const [, chord, text = ''] of line.matchAll(/(?:\[(.+?)\])?([^[]+)/g)) {
        const chordX = x + measureText(lyric, regular, LYRIC_SIZE_POINTS);
        if (chord) page.drawText(chord, { x: chordX, y: y + 13, font: bold, size: CHORD_SIZE_POINTS, color: ACCENT });
        lyric += text;
      }
      page.drawText(lyric, { x, y, font: regular, size: LYRIC_SIZE_POINTS, color: INK });
    }
  });
  return document.save();
}

void createSample().then((bytes) => writeFile(path.join(__dirname, '../assets/sample.pdf'), bytes));
