import { createTextLine, isStanzaBreak } from '../../song/line';
import type { TypedLine } from './typedLines';

/** Bounds how much `{chorus}` can multiply the size of a file. */
export const MAX_RECALLED_LINE_COUNT = 20_000;

export interface RecallBudget {
  remainingLineCount: number;
}

/** `{comment: Chorus}` next to `{start_of_chorus}` labels one section, not two. */
export function removeRepeatedLabels(typedLines: TypedLine[]): TypedLine[] {
  let previousLabel = '';
  return typedLines.filter(({ line, source }, index) => {
    const followsSameLabel = previousLabel.toLowerCase().includes(line.text.toLowerCase());
    if (!isStanzaBreak(line)) previousLabel = line.type === 'section' ? line.text : '';
    return source.role !== 'defaultLabel' || !(followsSameLabel || typedLines[index + 1]?.line.type === 'section');
  });
}

/** Writes out the latest chorus at each `{chorus}`, so that a player need not scroll back. Without one it is a comment. */
export function expandChorusRecalls(typedLines: TypedLine[], budget: RecallBudget): TypedLine[] {
  let chorusLines: TypedLine[] = [];
  return typedLines.flatMap((typedLine, index) => {
    const { line, source } = typedLine;
    if (source.isInChorus && !typedLines[index - 1]?.source.isInChorus) chorusLines = [];
    if (source.isInChorus && line.type !== 'section') chorusLines.push(typedLine);
    if (source.role !== 'recall') return typedLine;
    if (chorusLines.length === 0 || chorusLines.length > budget.remainingLineCount) {
      return { line: createTextLine('comment', line.text), source };
    }
    budget.remainingLineCount -= chorusLines.length;
    const stanzaBreak = createTextLine('lyric', '');
    const recalledLines = [stanzaBreak, line, ...chorusLines.map((chorusLine) => chorusLine.line), stanzaBreak];
    return recalledLines.map((recalledLine) => ({ line: recalledLine, source }));
  });
}
