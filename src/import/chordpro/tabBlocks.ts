import type { ChordReader } from '../lines/chordReader';
import { isChordRow, tokenizeRow } from '../lines/chordRow';
import { isTablature } from '../lines/specialRows';
import type { SourceLine } from './sourceSong';

/** People also use `{start_of_tab}` to get a monospace font. A block of chords without tablature must transpose. */
export function releaseChordBlocks(sourceLines: SourceLine[], reader: ChordReader): SourceLine[] {
  const blocks: SourceLine[][] = [];
  sourceLines.forEach((line, index) => {
    if (line.role === 'tab' && sourceLines[index - 1]?.role === 'tab') blocks.at(-1)?.push(line);
    else blocks.push([line]);
  });
  return blocks.flatMap((block) => {
    const holdsChords =
      block[0]?.role === 'tab' &&
      !block.some(({ text }) => isTablature(text)) &&
      block.some(({ text }) => /\[[A-H]/.test(text) || isChordRow(tokenizeRow(text, reader)));
    return holdsChords ? block.map((line): SourceLine => ({ ...line, role: 'text' })) : block;
  });
}
