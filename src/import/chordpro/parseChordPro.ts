import { unescapeText } from '../../export/chordProSyntax';
import { formatKey, parseKey, requireKey, transposeKey } from '../../music/key';
import type { Notation } from '../../music/notation';
import { createTokenDisplay } from '../../song/chordDisplay';
import type { Line } from '../../song/line';
import type { SongContent } from '../../song/song';
import type { ImportedSong } from '../importResult';
import { removeRedundantBreaks } from '../lines/assembleLines';
import { createChordReader } from '../lines/chordReader';
import { createImportedSong } from '../lines/createImportedSong';

import { parseMetadataRow } from '../lines/metadata';
import { expandChorusRecalls, MAX_RECALLED_LINE_COUNT, removeRepeatedLabels, type RecallBudget } from './choruses';
import { readExportedLines } from './exportedLines';
import { detectSongDialect } from './songDialect';
import { readSourceSongs, type SourceLine, type SourceSong } from './sourceSong';
import { releaseChordBlocks } from './tabBlocks';
import { readTypedLines, type TypedLine } from './typedLines';

/** The key of an exported song is the one that its user confirmed, so the chords cannot contradict it. */
function importExportedSong({ fields, lines }: SourceSong, notation: Notation, sourceFileName: string): ImportedSong {
  const song = createImportedSong({ fields, lines: readExportedLines(lines), notation, sourceFileName });
  const key = parseKey(fields.key ?? '');
  return key ? { content: { ...song.content, originalKey: formatKey(key) }, keySource: 'printed' } : song;
}

/** Many files give the artist as the subtitle. Every other subtitle is read as a comment above the song. */
function placeSubtitles({ fields, subtitles, lines }: SourceSong): Pick<SourceSong, 'fields' | 'lines'> {
  const hasCredit = (fields.artist ?? fields.author) !== undefined;
  const artist = hasCredit ? undefined : subtitles.find((subtitle) => parseMetadataRow(subtitle)?.remainder !== '');
  const comments = subtitles
    .filter((subtitle) => subtitle !== artist && subtitle !== fields.artist)
    .map((text): SourceLine => ({ role: 'comment', text, isInChorus: false, transposeSteps: 0 }));
  return { fields: artist ? { ...fields, author: unescapeText(artist) } : fields, lines: comments.concat(lines) };
}

function transposeLine({ line, source: { transposeSteps } }: TypedLine, originalKey: string): Line {
  const options = { originalKey, transposeSteps, chordFormat: 'original', accidentals: 'auto' } as const;
  const displayToken = createTokenDisplay({ ...options, notation: 'english' });
  return { ...line, chords: line.chords.map(({ pos, chord }) => ({ pos, chord: displayToken(chord).text })) };
}

/** Applies `{transpose}`. The song's key is the one in effect at its first chord. */
function applyTransposition(content: SongContent, typedLines: TypedLine[]): SongContent {
  if (typedLines.every(({ source }) => source.transposeSteps === 0)) return content;
  const firstSteps = typedLines.find(({ line }) => line.chords.length > 0)?.source.transposeSteps ?? 0;
  return {
    ...content,
    originalKey: formatKey(transposeKey(requireKey(content.originalKey), firstSteps)),
    lines: removeRedundantBreaks(typedLines.map((typedLine) => transposeLine(typedLine, content.originalKey))),
  };
}

function importTypedSong(sourceSong: SourceSong, sourceFileName: string, budget: RecallBudget): ImportedSong {
  const source = placeSubtitles(sourceSong);
  const dialect = detectSongDialect(source.lines.map(({ text }) => text));
  const reader = createChordReader(dialect);
  const { fields, typedLines } = readTypedLines(releaseChordBlocks(source.lines, reader), source.fields, reader);
  const expandedLines = expandChorusRecalls(removeRepeatedLabels(typedLines), budget);
  const lines = removeRedundantBreaks(expandedLines.map(({ line }) => line));
  const song = createImportedSong({ fields, lines, notation: dialect.notation, sourceFileName });
  return { ...song, content: applyTransposition(song.content, expandedLines) };
}

/** Parses ChordPro whose lines end in LF. A song may have no lines. */
export function parseChordPro(text: string, sourceFileName: string): ImportedSong[] {
  const budget = { remainingLineCount: MAX_RECALLED_LINE_COUNT };
  return readSourceSongs(text)
    .filter(({ lines }) => lines.length > 0)
    .map((song) =>
      song.declaredNotation
        ? importExportedSong(song, song.declaredNotation, sourceFileName)
        : importTypedSong(song, sourceFileName, budget),
    );
}
