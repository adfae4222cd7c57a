import { createTokenDisplay, type DisplayToken } from '../song/chordDisplay';
import { splitIntoCells } from '../song/layout/cells';
import type { Line } from '../song/line';
import { getTextWidth } from './columnWidth';
import type { ExportedSong } from './exportedSong';
import { separateChordLines } from './separateChordLines';
import { formatCopyright, listSongFacts } from './songFacts';

export const SONG_SEPARATOR = '='.repeat(40);
const WORD_CONNECTOR = ' - ';

/** Widens the lyric wherever a token would touch the next one. A word that is widened gets a hyphen. */
function formatChordLyricRows(line: Line, displayToken: DisplayToken): string[] {
  let chordRow = '';
  let lyricRow = '';
  for (const { token, lyric, gap, startsWord } of splitIntoCells(line, displayToken)) {
    if (token) {
      const chordRowWidth = getTextWidth(chordRow);
      const missingWidth = chordRow === '' ? 0 : chordRowWidth + 1 - getTextWidth(lyricRow);
      const isInsideWord = !startsWord && /\p{L}$/u.test(lyricRow) && /^\p{L}/u.test(lyric);
      if (missingWidth > 0) lyricRow += (isInsideWord ? WORD_CONNECTOR : '').padEnd(missingWidth);
      chordRow += ' '.repeat(getTextWidth(lyricRow) - chordRowWidth) + token.text;
    }
    lyricRow += lyric + ' '.repeat(gap);
  }
  return line.type === 'chord' ? [chordRow] : [chordRow, lyricRow.trimEnd()];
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
  const body = separateChordLines(lines)
    .flatMap((line) => formatRows(line, displayToken))
    .join('\n');
  return [header, body, formatCopyright(copyright)].filter((block) => block !== '').join('\n\n');
}

/** Writes chords over lyrics, aligned for a monospace font. */
export function formatPlainText(songs: ExportedSong[]): string {
  return `${songs.map(formatSong).join(`\n\n${SONG_SEPARATOR}\n\n`)}\n`;
}
