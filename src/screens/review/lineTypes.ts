import { isStanzaBreak, type Line, type LineType } from '../../song/line';

export const LINE_TYPE_TITLES: Record<LineType, string> = {
  chordlyric: 'Chords + lyric',
  lyric: 'Lyric',
  chord: 'Chords',
  section: 'Section',
  comment: 'Comment',
  tab: 'Tab',
};

export function getLineTag(line: Line): string {
  return isStanzaBreak(line) ? 'Blank' : LINE_TYPE_TITLES[line.type];
}
