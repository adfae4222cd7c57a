import type { DisplayToken } from '../song/chordDisplay';
import type { Line } from '../song/line';
import { splitIntoSegments, UNSPACED_SCRIPT_PATTERN, type ChordSegment } from './chordSegments';

/** A bold chord is at most this many times as wide as the same number of lyric characters. */
const MAX_CHORD_WIDTH_RATIO = 2.5;
const BREAK_PATTERN = new RegExp(String.raw`(?<=\s)(?=\S)|(?<=${UNSPACED_SCRIPT_PATTERN.source})(?=\p{L})`, 'u');
const ENDS_AT_BREAK_PATTERN = new RegExp(String.raw`(?:^|\s|${UNSPACED_SCRIPT_PATTERN.source})$`);

export function escapeHtml(text: string): string {
  return text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

/** Splits a segment where its lyric may wrap. The words under the token stay together, so that it opens no gap. */
function splitSegment(segment: ChordSegment): ChordSegment[] {
  const [firstWord = '', ...otherWords] = segment.lyric.split(BREAK_PATTERN);
  const firstPart = { ...segment, lyric: firstWord };
  const parts = [firstPart];
  otherWords.forEach((word, index) => {
    const isUnfinishedWord = segment.endsInsideWord && index === otherWords.length - 1;
    const isUnderToken = firstPart.lyric.length < segment.token.length * MAX_CHORD_WIDTH_RATIO;
    if (isUnderToken && !isUnfinishedWord) firstPart.lyric += word;
    else parts.push({ ...segment, token: '', lyric: word });
  });
  return parts.map((part, index) => ({ ...part, endsInsideWord: part.endsInsideWord && index === parts.length - 1 }));
}

function formatSegment({ token, isChord, lyric, endsInsideWord }: ChordSegment): string {
  const tokenHtml = `<span class="token${isChord ? ' chord' : ''}">${escapeHtml(token)}</span>`;
  const lyricHtml = `<span class="lyric${endsInsideWord ? ' connected' : ''}">${escapeHtml(lyric)}</span>`;
  return `<span class="segment">${token === '' ? '' : tokenHtml}${lyricHtml}</span>`;
}

/** Each word is one box that holds its chords, so that the browser wraps between words in any font. */
export function formatChordLyricHtml(line: Line, displayToken: DisplayToken): string {
  let html = '';
  let wordHtml = '';
  const parts = splitIntoSegments(line, displayToken).flatMap(splitSegment);
  parts.forEach((part, index) => {
    wordHtml += formatSegment(part);
    const endsWord = !part.endsInsideWord && ENDS_AT_BREAK_PATTERN.test(part.lyric);
    if (!endsWord && index < parts.length - 1) return;
    html += `<span class="word">${wordHtml}</span>`;
    wordHtml = '';
  });
  return `<div class="line">${html}</div>`;
}

export function formatChordRowHtml({ chords }: Line, displayToken: DisplayToken): string {
  const tokensHtml = chords.map(({ pos, chord }, index) => {
    const token = displayToken(chord);
    const gap = Math.max(1, (chords[index + 1]?.pos ?? 0) - pos - chord.length);
    return `<span class="token${token.chord ? ' chord' : ''}">${escapeHtml(token.text)}${' '.repeat(gap)}</span>`;
  });
  return `<div class="line">${tokensHtml.join('')}</div>`;
}
