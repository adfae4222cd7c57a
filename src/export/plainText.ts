import { createTokenDisplay, type DisplayToken } from '../song/chordDisplay';
import type { Line } from '../song/line';
import { splitIntoSegments } from './chordSegments';
import { getTextWidth } from './columnWidth';
import type { ExportedSong } from './exportedSong';
import { formatCopyright, listSongFacts } from './songFacts';

export const SONG_SEPARATOR = '='.repeat(40);
const WORD_CONNECTOR = ' - ';

/** Widens the lyric wherever a token would touch the next one. */
function formatChordLyricRows(line: Line, displayToken: DisplayToken): string[] {
  const segments = splitIntoSegments(line, displayToken);
  let chordRow = '';
  let lyricRow = '';
  segments.forEach(({ token, lyric, endsInsideWord }, index) => {
    const tokenWidth = getTextWidth(token);
    const isTooShort = index < segments.length - 1 && token !== '' && getTextWidth(lyric) <= tokenWidth;
    const widenedLyric = isTooShort && endsInsideWord && lyric !== '' ? lyric + WORD_CONNECTOR : lyric;
    const lyricWidth = getTextWidth(widenedLyric);
    const width = Math.max(lyricWidth, token === '' ? 0 : tokenWidth + 1);
    chordRow += token + ' '.repeat(width - tokenWidth);
    lyricRow += widenedLyric + ' '.repeat(width - lyricWidth);
  });
  return line.type === 'chord' ? [chordRow.trimEnd()] : [chordRow.trimEnd(), lyricRow.trimEnd()];
}

function formatRows(line: Line, displayToken: DisplayToken): string[] {
  switch (line.type) {
    case 'section':
      return [`[${line.text}]`];
    case 'comment':
      return [/^\(.*\)$/.test(line.text) ? line.text : `(${line.text})`];
    case 'lyric':
    case 'tab':
      return [line.text];
    case 'chord':
    case 'chordlyric':
      return formatChordLyricRows(line, displayToken);
  }
}

function formatSong(song: ExportedSong): string {
  const { title, artist, lines, copyright } = song.content;
  const displayToken = createTokenDisplay(song.options);
  const header = [title, artist, listSongFacts(song).join(' · ')].filter((row) => row !== '').join('\n');
  const body = lines.flatMap((line) => formatRows(line, displayToken)).join('\n');
  return [header, body, formatCopyright(copyright)].filter((block) => block !== '').join('\n\n');
}

/** Writes chords over lyrics, aligned for a monospace font. */
export function formatPlainText(songs: ExportedSong[]): string {
  return `${songs.map(formatSong).join(`\n\n${SONG_SEPARATOR}\n\n`)}\n`;
}
