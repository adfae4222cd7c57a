import { BAR_TOKEN_PATTERN, unescapeTablature, unescapeText } from '../../export/chordProSyntax';
import { createTextLine, isStanzaBreak, type Line } from '../../song/line';
import { parseBracketLine, type BracketSyntax } from './bracketLine';
import type { SourceLine } from './sourceSong';

const EXPORTED_SYNTAX: BracketSyntax = {
  readBracket: (content) => [content.replace(/^\*/, '')].filter((token) => token !== ''),
  isChordRowWord: (word) => BAR_TOKEN_PATTERN.test(word),
  minTokenGap: 0,
};
/** For a line that starts with empty brackets, whose bar lines and slashes are its lyric. */
const LYRIC_SYNTAX: BracketSyntax = { ...EXPORTED_SYNTAX, isChordRowWord: () => false };

function readLine({ role, text }: SourceLine): Line[] {
  switch (role) {
    case 'boundary':
      return [];
    case 'label':
    case 'defaultLabel':
    case 'recall':
      return [createTextLine('section', unescapeText(text))];
    case 'comment':
      return [createTextLine('comment', unescapeText(text))];
    case 'tab':
      return [createTextLine('tab', unescapeTablature(text))];
    case 'grid':
    case 'text':
      return [parseBracketLine(text, text.startsWith('[]') ? LYRIC_SYNTAX : EXPORTED_SYNTAX)];
  }
}

/** Reads a song that this app exported. Its markup states every role, so a lyric such as "Chorus" stays a lyric. */
export function readExportedLines(sourceLines: SourceLine[]): Line[] {
  const lines = sourceLines.flatMap(readLine);
  const isContent = (line: Line) => !isStanzaBreak(line);
  return lines.slice(lines.findIndex(isContent), lines.findLastIndex(isContent) + 1);
}
