import type { Glyph, GlyphPage } from '../glyph';
import { findChordSymbols, type ChordSymbol } from './chordSymbols';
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
}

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

export function readEngravedPage(page: GlyphPage, { staves, textGlyphs, signs, dashes }: PageParts): EngravedPage {
  const fragments = buildFragments(textGlyphs);
  const chordsByStaff = findChordSymbols(staves, [...fragments, ...signs.map((sign) => createFragment(sign))]);
  const nonChordFragments = omitFragments(
    fragments,
    chordsByStaff.flat().flatMap(({ parts }) => parts),
  );
  const rowsByStaff = findLyricRows(getLyricAreas(staves, chordsByStaff), nonChordFragments);
  const systems = staves.map((staff, index) => ({
    staff,
    chords: chordsByStaff[index] ?? [],
    lyricRows: (rowsByStaff[index] ?? []).map((row) => readSyllables(row, dashes)),
  }));
  return {
    page,
    signs,
    systems: systems.filter(({ chords, lyricRows }) => chords.length > 0 || lyricRows.length > 0),
    phrases: buildPhrases(omitFragments(nonChordFragments, rowsByStaff.flat(2))),
  };
}
