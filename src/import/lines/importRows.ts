import type { ImportedSong } from '../importResult';
import { assembleLines } from './assembleLines';
import { createChordReader } from './chordReader';
import { classifyRows } from './classifyRows';
import { createImportedSong } from './createImportedSong';
import { detectDialect } from './detectDialect';
import { extractHeader } from './header';
import type { SongFields } from './metadata';
import { refineRoles } from './refineRoles';
import type { Row } from './row';
import { isInstrumentSetup } from './specialRows';
import { insertStanzaBreaks, removeDoubleSpacing } from './stanzaBreaks';
import { groupStyledWords } from './styledWords';

/**
 * Turns the rows of one song, in reading order, into a song. Plain text passes `{ text }` for each line, with tabs
 * expanded. `knownFields` are fields that the format states outside the rows; they win over those in the rows.
 */
export function importRows(rows: Row[], sourceFileName: string, knownFields: SongFields = {}): ImportedSong {
  const songRows = rows.filter(({ text }) => !isInstrumentSetup(text));
  // The words of one style are read as a row, which for raised or colored inline chords is a chord row.
  const styledTexts = groupStyledWords(songRows).map((words) => words.map(({ text }) => text).join(' '));
  const dialect = detectDialect([...songRows.map(({ text }) => text), ...styledTexts]);
  const reader = createChordReader(dialect);
  const classifiedRows = insertStanzaBreaks(removeDoubleSpacing(classifyRows(songRows, reader)));
  // A songbook's file name may be its artist's.
  const { fields, bodyRows } = extractHeader(classifiedRows, knownFields, knownFields.heading ? '' : sourceFileName);
  const lines = assembleLines(refineRoles(bodyRows, reader));
  return createImportedSong({ fields, lines, notation: dialect.notation, sourceFileName });
}
