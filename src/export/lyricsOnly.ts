import { createTextLine, isStanzaBreak, type Line } from '../song/line';

/** Removes chords, tablature and the stanza breaks that would be left next to each other. */
export function keepLyricsOnly(lines: Line[]): Line[] {
  const lyricLines = lines
    .filter(({ type }) => type !== 'chord' && type !== 'tab')
    .map((line) => (line.type === 'chordlyric' ? createTextLine('lyric', line.text.trim().replace(/ +/g, ' ')) : line));
  return lyricLines.filter((line, index) => {
    const previousLine = lyricLines[index - 1];
    return !isStanzaBreak(line) || (previousLine !== undefined && !isStanzaBreak(previousLine));
  });
}
