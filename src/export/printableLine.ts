import type { DisplayedToken, DisplayToken } from '../song/chordDisplay';
import { splitIntoCells, type Cell } from '../song/layout/cells';
import type { Line } from '../song/line';

/** A token and the lyric that shares a box with it. */
interface Segment {
  token: DisplayedToken | null;
  lyric: string;
}

/** A bold chord is at most this many times as wide as the same number of lyric characters. */
const MAX_CHORD_WIDTH_RATIO = 2.5;

export function escapeHtml(text: string): string {
  return text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

/** Groups `cells` into the units between which a line may wrap. The words under a token stay with it. */
function groupIntoWords(cells: Cell[]): Segment[][] {
  const words: Segment[][] = [];
  let segment: Segment | undefined;
  cells.forEach((cell, index) => {
    const lyric = cell.lyric + ' '.repeat(cell.gap);
    const coveredLength = (segment?.token?.text.length ?? 0) * MAX_CHORD_WIDTH_RATIO;
    const hasTokenInside = cells[index + 1]?.startsWord === false;
    if (segment && !cell.token && !hasTokenInside && segment.lyric.length < coveredLength) {
      segment.lyric += lyric;
      return;
    }
    segment = { token: cell.token, lyric };
    if (cell.startsWord) words.push([]);
    words.at(-1)?.push(segment);
  });
  return words;
}

function formatToken({ text, chord }: DisplayedToken, padding = ''): string {
  return `<span class="token${chord ? ' chord' : ''}"><bdi>${escapeHtml(text)}</bdi>${padding}</span>`;
}

/** A rule connects two syllables that a wide token pushes apart. */
function formatWord(segments: Segment[]): string {
  const segmentsHtml = segments.map(({ token, lyric }, index) => {
    const isConnected = index < segments.length - 1 && /\p{L}$/u.test(lyric);
    const lyricHtml = `<span class="lyric${isConnected ? ' connected' : ''}">${escapeHtml(lyric)}</span>`;
    return `<span class="segment">${token ? formatToken(token) : ''}${lyricHtml}</span>`;
  });
  return `<span class="word">${segmentsHtml.join('')}</span>`;
}

/** Each word is one box that holds its chords, so that the browser wraps between words in any font. */
export function formatChordLyricHtml(line: Line, displayToken: DisplayToken): string {
  return `<div class="line" dir="auto">${groupIntoWords(splitIntoCells(line, displayToken)).map(formatWord).join('')}</div>`;
}

export function formatChordRowHtml({ chords }: Line, displayToken: DisplayToken): string {
  const tokensHtml = chords.map(({ pos, chord }, index) => {
    const gap = Math.max(1, (chords[index + 1]?.pos ?? 0) - pos - chord.length);
    return formatToken(displayToken(chord), ' '.repeat(gap));
  });
  return `<div class="line">${tokensHtml.join('')}</div>`;
}
