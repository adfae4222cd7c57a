import { groupByBaseline, MAX_SCRIPT_OFFSET_EM, type Word } from './words';

/** Neighboring words on one baseline. */
export interface Segment {
  words: Word[];
  text: string;
  left: number;
  right: number;
  y: number;
  fontSize: number;
  drawIndex: number;
}

/** Splits each baseline where a gap exceeds `maxGapEm`. Segments are ordered from the top, then from the left. */
export function findSegments(words: Word[], maxGapEm: number): Segment[] {
  const segments: Segment[] = [];
  for (const baseline of groupByBaseline(words, MAX_SCRIPT_OFFSET_EM)) {
    let segment: Segment | undefined;
    for (const word of baseline) {
      const { text, left, right, y, fontSize, drawIndex } = word;
      if (segment && left - segment.right <= fontSize * maxGapEm) {
        segment.words.push(word);
        segment.text += ` ${text}`;
        segment.right = Math.max(segment.right, right);
      } else segments.push((segment = { words: [word], text, left, right, y, fontSize, drawIndex }));
    }
  }
  return segments;
}
