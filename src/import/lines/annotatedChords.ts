import type { ChordReader, Token } from './chordReader';
import { getRowStyle, type Row } from './row';

const SCRIPT_MAX_SIZE_RATIO = 0.85;

/**
 * Reads a row of chords with raised remarks that are no suffix, such as a G with `1/2 bar`. Each chord becomes a token
 * of its own, so that it transposes. Returns null for any other row.
 */
export function readAnnotatedChords(row: Row, tokens: Token[], reader: ChordReader): Token[] | null {
  const { text, boxes } = row;
  const fontSize = boxes?.[0]?.fontSize;
  if (!boxes || fontSize === undefined || !getRowStyle(row).isMixed) return null;
  const isScript = (index: number) => (boxes[index]?.fontSize ?? fontSize) < fontSize * SCRIPT_MAX_SIZE_RATIO;
  const splitTokens: Token[] = [];
  let hasRemark = false;
  for (const token of tokens) {
    const previous = splitTokens.at(-1);
    if (previous?.kind === 'word' && isScript(token.start)) {
      Object.assign(previous, { text: text.slice(previous.start, token.end), end: token.end });
    } else if (token.kind !== 'word') splitTokens.push(token);
    else {
      let scriptStart = token.start;
      while (scriptStart < token.end && !isScript(scriptStart)) scriptStart++;
      const [chord, ...others] = reader.readWord(text.slice(token.start, scriptStart));
      if (chord?.kind !== 'chord' || others.length > 0) return null;
      splitTokens.push({ ...chord, start: token.start, end: scriptStart });
      splitTokens.push({ text: text.slice(scriptStart, token.end), kind: 'word', start: scriptStart, end: token.end });
      hasRemark = true;
    }
  }
  return hasRemark ? splitTokens : null;
}
