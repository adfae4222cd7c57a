import { parseChord } from '../../music/chord';
import type { ChordDialect } from '../lines/chordReader';
import { detectDialect } from '../lines/detectDialect';
import { isEvidentLyric } from './plainRows';

const BRACKETS_PATTERN = /\[[^[\]\n]+\]/g;

/** Detects the dialect from each distinct bracket once, or without brackets from the rows that may be chords. */
export function detectSongDialect(texts: string[]): ChordDialect {
  const songText = texts.join('\n');
  // Beside F, a B may be the German B flat. Only the language of the lyrics tells.
  if (/\bB(?![\w#])/.test(songText) && /\b(?:F|Gm)7?(?![\w#])/.test(songText)) return detectDialect(texts);
  const brackets = [...new Set(songText.match(BRACKETS_PATTERN))];
  const chordCount = brackets.filter((bracket) => parseChord(bracket.slice(1, -1))).length;
  if (chordCount > 0 && chordCount === brackets.length) return { notation: 'english', allowsLowercase: false };
  const plainTexts = texts.filter((text) => text !== '' && !text.includes('[') && !isEvidentLyric(text));
  return detectDialect([brackets.join(''), ...plainTexts]);
}
