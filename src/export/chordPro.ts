import { formatChord } from '../music/chord';
import { formatKey } from '../music/key';
import { createTokenDisplay, type DisplayOptions, type DisplayToken } from '../song/chordDisplay';
import { isStanzaBreak, type Line } from '../song/line';
import type { SongContent } from '../song/song';
import { BAR_TOKEN_PATTERN, escapeLyric, escapeTablature, escapeValue, NOTATION_META_NAME } from './chordProSyntax';
import { getDisplayedKey, type ExportedSong } from './exportedSong';

function formatHeader(content: SongContent, options: DisplayOptions): string[] {
  const values = {
    title: content.title,
    artist: content.artist,
    key: formatKey(getDisplayedKey(options)),
    capo: content.originalCapo > 0 ? String(content.originalCapo) : '',
    tempo: String(content.tempo ?? ''),
    time: content.timeSignature,
    copyright: content.copyright,
    meta: `${NOTATION_META_NAME} ${options.notation}`,
  };
  return Object.entries(values)
    .filter(([, value]) => value !== '')
    .map(([name, value]) => `{${name}: ${escapeValue(value)}}`);
}

/** A chord has English letters in every notation. Any other token is an annotation. */
function formatBracketedToken(token: string, displayToken: DisplayToken): string {
  const { chord, text } = displayToken(token);
  return chord ? `[${formatChord(chord)}]` : `[*${escapeLyric(text)}]`;
}

function formatChordLyricLine({ text, chords }: Line, displayToken: DisplayToken): string {
  const paddedText = text.padEnd(chords.at(-1)?.pos ?? 0);
  let output = '';
  let index = 0;
  for (const { pos, chord } of chords) {
    output += escapeLyric(paddedText.slice(index, pos)) + formatBracketedToken(chord, displayToken);
    index = pos;
  }
  // Empty brackets keep slashes that stand under chords from being read as part of a chord-only line.
  const hasOnlyBars = chords.length > 0 && text.split(' ').every((word) => word === '' || BAR_TOKEN_PATTERN.test(word));
  return (hasOnlyBars ? '[]' : '') + output + escapeLyric(paddedText.slice(index));
}

/** Keeps the gaps between the tokens. A line needs one bracket to be read as a chord line. */
function formatChordLine({ chords }: Line, displayToken: DisplayToken): string {
  const hasOnlyBars = chords.every(({ chord }) => BAR_TOKEN_PATTERN.test(chord));
  let output = '';
  let endColumn = 0;
  for (const { pos, chord } of chords) {
    const isPlain = !hasOnlyBars && BAR_TOKEN_PATTERN.test(chord);
    const minGap = isPlain && output !== '' && !output.endsWith(']') ? 1 : 0;
    output += ' '.repeat(Math.max(minGap, pos - endColumn));
    output += isPlain ? chord : formatBracketedToken(chord, displayToken);
    endColumn = pos + chord.length;
  }
  return output;
}

function getSectionEnvironment(label: string): string {
  if (/^(chorus|refr|coro|estribillo|ritornello|(r|ref|rit)\.? ?\d*$)/i.test(label)) return 'chorus';
  return /^(bridge|puente|pont)/i.test(label) ? 'bridge' : 'verse';
}

/** Environments do not nest, so a section's ends at the next section, stanza break or tablature. */
function formatBody(lines: Line[], displayToken: DisplayToken): string[] {
  const output: string[] = [];
  let environment: string | null = null;
  for (const line of lines) {
    const isTab = line.type === 'tab';
    if (environment && (line.type === 'section' || isStanzaBreak(line) || isTab !== (environment === 'tab'))) {
      output.push(`{end_of_${environment}}`);
      environment = null;
    }
    switch (line.type) {
      case 'section':
        environment = getSectionEnvironment(line.text);
        output.push(`{start_of_${environment}: ${escapeValue(line.text)}}`);
        break;
      case 'tab':
        if (!environment) output.push('{start_of_tab}');
        environment = 'tab';
        output.push(escapeTablature(line.text));
        break;
      case 'comment':
        output.push(`{comment: ${escapeLyric(line.text)}}`);
        break;
      case 'chord':
        output.push(formatChordLine(line, displayToken));
        break;
      case 'lyric':
      case 'chordlyric':
        output.push(formatChordLyricLine(line, displayToken));
    }
  }
  if (environment) output.push(`{end_of_${environment}}`);
  return output;
}

/** `{key}` is the key of the chords as displayed, and `{capo}` is `content.originalCapo`. */
export function formatChordPro(content: SongContent, options: DisplayOptions): string {
  const header = formatHeader(content, options).join('\n');
  const body = formatBody(content.lines, createTokenDisplay(options)).join('\n');
  return `${header}\n\n${body}\n`;
}

export function formatChordProSongs(songs: ExportedSong[]): string {
  return songs.map(({ content, options }) => formatChordPro(content, options)).join('\n{new_song}\n');
}
