import type { Glyph, GlyphPage } from '../glyph';
import { findChordSymbols, findFreeChordRows, type ChordSymbol } from './chordSymbols';
import { buildFragments, buildPhrases, createFragment, type Fragment } from './fragments';
import { findLyricRows, readSyllables, type LyricArea, type Syllable } from './lyricRows';
import type { PageParts, Staff } from './pageParts';

/** One staff with the chords above it and the lyrics below it. */
export interface System {
  staff: Staff;
  chords: ChordSymbol[];
  /** One row a stacked verse. */
  lyricRows: Syllable[][];
}

export interface EngravedPage {
  page: GlyphPage;
  /** From top to bottom. A staff with neither chords nor lyrics is left out. */
  systems: System[];
  /** All other text, from top to bottom: titles, labels, directions, footers and verses that are set as text. */
  phrases: Fragment[];
  /** See `PageParts`. */
  signs: Glyph[];
  chordStyle: string;
}

const IMAGINARY_STAFF_HEIGHT_EM = 1.2;

function getLyricAreas(staves: Staff[], chordsByStaff: ChordSymbol[][]): LyricArea[] {
  return staves.map((staff, index) => {
    const nextTop = staves[index + 1]?.top ?? Infinity;
    const nextChord = chordsByStaff[index + 1]?.[0];
    const maxFirstBaseline = nextChord ? (staff.bottom + nextTop) / 2 : nextTop;
    return { staff, maxFirstBaseline, maxBaseline: nextChord?.y ?? nextTop };
  });
}

function omitFragments(fragments: Fragment[], omittedFragments: Fragment[]): Fragment[] {
  const omittedSet = new Set(omittedFragments);
  return fragments.filter((fragment) => !omittedSet.has(fragment));
}

/** Chords may continue without a staff. An imaginary one at their height sets how far above them a label may be. */
function createFreeSystem(chords: ChordSymbol[]): System {
  const { y, fontSize } = chords[0] as ChordSymbol;
  return { staff: { top: y - IMAGINARY_STAFF_HEIGHT_EM * fontSize, bottom: y }, chords, lyricRows: [] };
}

function listParts(chordRows: ChordSymbol[][]): Fragment[] {
  return chordRows.flat().flatMap(({ parts }) => parts);
}

/** `earlierChordStyle` is the style of the chords on the previous engraved page, for a page that has no staff. */
export function readEngravedPage(page: GlyphPage, parts: PageParts, earlierChordStyle = ''): EngravedPage {
  const { staves, textGlyphs, signs, dashes } = parts;
  const signFragments = signs.map((sign) => createFragment(sign));
  let fragments = buildFragments(textGlyphs);

  const chordsByStaff = findChordSymbols(staves, [...fragments, ...signFragments]);
  fragments = omitFragments(fragments, listParts(chordsByStaff));
  const rowsByStaff = findLyricRows(getLyricAreas(staves, chordsByStaff), fragments);
  fragments = omitFragments(fragments, rowsByStaff.flat(2));
  const chordStyle = chordsByStaff.flat()[0]?.style ?? earlierChordStyle;
  const freeChordRows = findFreeChordRows([...fragments, ...signFragments], chordStyle);
  fragments = omitFragments(fragments, listParts(freeChordRows));

  const drawsHyphens = !rowsByStaff.flat(2).some(({ text }) => text === '-');
  const systems = staves
    .map((staff, index): System => {
      const lyricRows = (rowsByStaff[index] ?? []).map((row) => readSyllables(row, drawsHyphens ? dashes : null));
      return { staff, chords: chordsByStaff[index] ?? [], lyricRows };
    })
    .filter(({ chords, lyricRows }) => chords.length > 0 || lyricRows.length > 0)
    .concat(freeChordRows.map(createFreeSystem))
    .sort((first, second) => first.staff.top - second.staff.top);
  return { page, signs, chordStyle, systems, phrases: buildPhrases(fragments) };
}
