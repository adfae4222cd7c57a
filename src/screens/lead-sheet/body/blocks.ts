import { keepLyricsOnly } from '../../../export/lyricsOnly';
import { isStanzaBreak, type Line } from '../../../song/line';

/** Bounds the size of one list item. No system of tablature has this many rows. */
const MAX_TAB_ROW_COUNT = 60;

/** One item of a sheet: a line, or adjacent rows of tablature. */
export interface Block {
  /** The index of `line` in the song, which stays the same when chords are hidden. */
  key: string;
  line: Line;
  /** Empty unless `line` is tablature. */
  tabRows: string[];
  startsStanza: boolean;
}

/** Stanza breaks become the space above the next block, so any number of them looks like one. */
export function createBlocks(lines: Line[], isLyricsOnly: boolean): Block[] {
  const blocks: Block[] = [];
  let followsBreak = true;
  lines.forEach((songLine, index) => {
    if (isStanzaBreak(songLine)) {
      followsBreak = true;
      return;
    }
    const line = isLyricsOnly ? keepLyricsOnly([songLine])[0] : songLine;
    if (!line) return;
    const previousBlock = blocks.at(-1);
    const isTab = line.type === 'tab';
    const continuesTab = isTab && !followsBreak && previousBlock?.line.type === 'tab';
    if (continuesTab && previousBlock.tabRows.length < MAX_TAB_ROW_COUNT) previousBlock.tabRows.push(line.text);
    else {
      const startsStanza = line.type === 'section' || (followsBreak && previousBlock?.line.type !== 'section');
      blocks.push({ key: String(index), line, tabRows: isTab ? [line.text] : [], startsStanza });
    }
    followsBreak = false;
  });
  return blocks;
}
