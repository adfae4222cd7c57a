import { countColumns, getSheetMetrics } from '../../../components/sheet/sheetMetrics';
import type { DisplayToken } from '../../../song/chordDisplay';
import { layOutLine } from '../../../song/layout/layOutLine';
import type { Block } from './blocks';

/** What a block's size depends on. */
export interface BlockLayout {
  displayToken: DisplayToken;
  fontSize: number;
  width: number;
}

/** A label sits close to the line below it, and a lyric without chords close to the next lyric. */
export function getBlockPadding({ line, startsStanza }: Block, fontSize: number) {
  const { stanzaGap, lineGap, rowGap } = getSheetMetrics(fontSize);
  const isPlainText = line.type === 'section' || line.type === 'comment' || line.type === 'lyric';
  return { paddingTop: startsStanza ? stanzaGap : 0, paddingBottom: isPlainText ? rowGap : lineGap };
}

/** Exact for lyrics, chords and tablature. Labels and comments are proportional text, so theirs is an estimate. */
function measureBlock(block: Block, { displayToken, fontSize, width }: BlockLayout): number {
  const { tokenHeight, lyricHeight, rowGap } = getSheetMetrics(fontSize);
  const { paddingTop, paddingBottom } = getBlockPadding(block, fontSize);
  let height = paddingTop + paddingBottom;
  if (block.line.type === 'tab') return height + block.tabRows.length * tokenHeight;
  layOutLine(block.line, displayToken, countColumns(width, fontSize)).forEach((row, rowIndex) => {
    if (row.hasTokens) height += tokenHeight + (rowIndex > 0 ? rowGap : 0);
    if (row.hasLyric) height += lyricHeight;
  });
  return height;
}

/** Returns the bottom edge of each block, or null as soon as one exceeds `maxHeight`, whatever the song's length. */
export function stackBlocks(blocks: Block[], layout: BlockLayout, maxHeight: number): number[] | null {
  const bottoms: number[] = [];
  let bottom = 0;
  for (const block of blocks) {
    bottom += measureBlock(block, layout);
    if (bottom > maxHeight) return null;
    bottoms.push(bottom);
  }
  return bottoms;
}

/**
 * Returns the index of the first block of the second column, or null if `blocks` do not fit the two heights.
 * The most even split at a stanza wins; a stanza is divided only if nothing else fits, and never after its label.
 */
export function findColumnBreak(blocks: Block[], layout: BlockLayout, heights: [number, number]): number | null {
  const bottoms = stackBlocks(blocks, layout, heights[0] + heights[1]);
  if (!bottoms) return null;
  const totalHeight = bottoms.at(-1) ?? 0;
  const candidates = bottoms
    .slice(0, -1)
    .map((bottom, index) => ({ index: index + 1, bottom, imbalance: Math.abs(totalHeight - 2 * bottom) }))
    .filter(({ bottom }) => bottom <= heights[0] && totalHeight - bottom <= heights[1])
    .filter(({ index }) => blocks[index - 1]?.line.type !== 'section')
    .sort((a, b) => a.imbalance - b.imbalance);
  return (candidates.find(({ index }) => blocks[index]?.startsStanza) ?? candidates[0])?.index ?? null;
}
