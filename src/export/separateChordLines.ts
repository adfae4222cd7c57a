import { createTextLine, isStanzaBreak, type Line } from '../song/line';

function isWordsOnly(line: Line | undefined): boolean {
  return line?.type === 'comment' || (line?.type === 'lyric' && !isStanzaBreak(line));
}

/** On a page, chords directly above words belong to them. A stanza break keeps an instrumental line apart. */
export function separateChordLines(lines: Line[]): Line[] {
  return lines.flatMap((line, index) =>
    line.type === 'chord' && isWordsOnly(lines[index + 1]) ? [line, createTextLine('lyric', '')] : line,
  );
}
