import { DRAWN_FONT, STAFF_TEXT } from '../../src/import/pdf/engraved/drawnNotation';

const NOTE_DISTANCE = 40;
const FIRST_NOTE_X = 80;
const STAFF_HEIGHT = 20;

export const getNoteX = (noteIndex) => FIRST_NOTE_X + NOTE_DISTANCE * noteIndex;

/** Every character is `widthEm` wide. */
export function createGlyphs(text, x, y, { name = 'Times', fontSize = 10, widthEm = 0.5 } = {}) {
  const font = { name, isBold: false, isItalic: false };
  const width = widthEm * fontSize;
  return [...text].map((character, index) => ({
    text: character,
    x: x + index * width,
    y,
    width,
    fontSize,
    font,
    color: 0,
  }));
}

export function createChordGlyphs(text, x, y, style = {}) {
  return createGlyphs(text, x, y, { name: 'Helvetica', fontSize: 12, ...style });
}

function createSyllableGlyphs(syllable, noteIndex, y, drawsHyphens) {
  const text = syllable.replace(/-$/, '');
  const glyphs = createGlyphs(text, getNoteX(noteIndex) + 3 - text.length * 2.5, y);
  if (text === syllable) return glyphs;
  const x = getNoteX(noteIndex + 0.5);
  const drawnHyphen = { ...glyphs[0], text: '-', x, y: y - 3, fontSize: 1, font: DRAWN_FONT };
  return glyphs.concat(drawsHyphens ? drawnHyphen : createGlyphs('-', x, y));
}

/**
 * Lays out one staff whose top line is at `top`. `chords` and each of `verses` have one word a note, with `.` for
 * none. A syllable that ends in `-` is continued on a later note.
 */
export function createSystemGlyphs(top, chords, verses = [], { drawsHyphens = false } = {}) {
  const mapNotes = (text, create) =>
    text.split(' ').flatMap((word, index) => (word === '.' ? [] : create(word, index)));
  const bottom = top + STAFF_HEIGHT;
  return [
    { text: STAFF_TEXT, x: 50, y: bottom, width: 500, fontSize: STAFF_HEIGHT, font: DRAWN_FONT, color: 0 },
    ...createGlyphs('&œœ˙œœ', 60, top + 10, { name: 'F1', fontSize: STAFF_HEIGHT }),
    ...mapNotes(chords, (chord, index) => createChordGlyphs(chord, getNoteX(index), top - 8)),
    ...verses.flatMap((verse, verseIndex) =>
      mapNotes(verse, (syllable, index) =>
        createSyllableGlyphs(syllable, index, bottom + 18 + 12 * verseIndex, drawsHyphens),
      ),
    ),
  ];
}

export function createTitleGlyphs(title, y = 50) {
  return createGlyphs(title, 230, y, { fontSize: 20 });
}

export function createPages(...glyphsByPage) {
  return glyphsByPage.map((glyphs, index) => ({
    pageNumber: index + 1,
    width: 595,
    height: 842,
    glyphs: glyphs.flat(),
  }));
}
