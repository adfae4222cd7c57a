import { isMarker, isUnrecognizedToken } from '../../song/marker';
import type { ChordReader } from '../lines/chordReader';
import { countTokens, rereadWords, tokenizeRow } from '../lines/chordRow';
import type { SongFields } from '../lines/metadata';
import type { BracketSyntax } from './bracketLine';

/** What the lines of one typed song share while they are read. */
export interface SongContext {
  reader: ChordReader;
  syntax: BracketSyntax;
  /** Grows by the fields that comments and plain rows give. */
  fields: SongFields;
}

const MARKUP_PATTERN = /<\/?(?:[bius]|tt|big|small|su[bp]|span)(?: [^<>]*)?>/g;
/** A token that starts like a chord and is no plain word. It stays as written, so that Review points at it. */
const MISSPELLED_CHORD_PATTERN = /^[A-H](?![a-z]{2,}\W?$)\S*$/;

export function removeMarkup(text: string): string {
  return text.includes('<') ? text.replace(MARKUP_PATTERN, '') : text;
}

/** Parentheses make a remark of any other text in the chord row. */
function toRemark(text: string): string {
  return isUnrecognizedToken(text) ? `(${text})` : text;
}

function readBracket(writtenContent: string, reader: ChordReader): string[] {
  const [firstToken, secondToken] = reader.readWord(writtenContent);
  if (firstToken?.kind === 'chord' && !secondToken) return [firstToken.text];
  const content = writtenContent.replace(/<[^<>]*>/g, '').trim();
  if (content === '') return [];
  if (content.startsWith('*')) return [toRemark(content.slice(1).trim() || '*')];
  const tokens = rereadWords(tokenizeRow(content, reader), reader);
  if (countTokens(tokens, 'chord') > 0) return tokens.map(({ text }) => text);
  return [MISSPELLED_CHORD_PATTERN.test(content) ? content : toRemark(content)];
}

/** The brackets of ChordPro that people typed may hold several chords, markup or any text, in the song's notation. */
export function createTypedSyntax(reader: ChordReader): BracketSyntax {
  const tokensByContent = new Map<string, string[]>();
  return {
    readBracket(content) {
      let tokens = tokensByContent.get(content);
      if (!tokens) tokensByContent.set(content, (tokens = readBracket(content, reader)));
      return tokens;
    },
    // A word in parentheses under a chord is a backing vocal.
    isChordRowWord: (word) => !/^\(\p{L}{2}/u.test(word) && isMarker(word),
    minTokenGap: 1,
  };
}
