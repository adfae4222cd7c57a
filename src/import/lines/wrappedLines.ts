import { createChordLyricLine, type Line } from '../../song/line';
import { getIndent, getLeft, getRight, type Row } from './row';
import { countWhere } from './statistics';

/** A line with the row of its lyric, if it has one. */
export interface SourcedLine {
  line: Line;
  lyricRow?: Row;
}

const MIN_WRAPPED_WIDTH_EM = 14;
const SPACE_AND_OVERHANG_EM = 0.8;
const HANGING_INDENT_EM = { min: 0.4, max: 3 };
const MIN_CAPITALIZED_LINE_SHARE = 0.8;
const MAX_CONTINUATION_COUNT = 3;

function getWidth(row: Row): number {
  return getRight(row, row.text.length - 1) - getIndent(row);
}

/** Whether the first word of `row` would not have fitted at the end of `previous`. */
function isPushedDown(previous: Row | undefined, row: Row | undefined): boolean {
  const fontSize = previous?.boxes?.[0]?.fontSize;
  if (previous?.freeWidth === undefined || fontSize === undefined || !row) return false;
  const wordWidth = getRight(row, `${row.text} `.indexOf(' ') - 1) - getLeft(row, 0);
  return (
    getWidth(previous) >= MIN_WRAPPED_WIDTH_EM * fontSize &&
    previous.freeWidth < wordWidth + SPACE_AND_OVERHANG_EM * fontSize
  );
}

function startsLowercase({ text }: Line): boolean {
  return /^\s*\p{Ll}/u.test(text);
}

/** The longest line of a column always looks full, so a continuation needs a second sign. */
function looksLikeContinuation(
  previous: SourcedLine,
  { line, lyricRow }: SourcedLine,
  capitalizesLines: boolean,
): boolean {
  if (!previous.lyricRow || !lyricRow || line.text.startsWith(' ')) return false;
  const indentEm = (getIndent(lyricRow) - getIndent(previous.lyricRow)) / (lyricRow.boxes?.[0]?.fontSize ?? 1);
  const isHanging = indentEm > HANGING_INDENT_EM.min && indentEm < HANGING_INDENT_EM.max;
  const isShort = getWidth(lyricRow) < getWidth(previous.lyricRow) / 2;
  return startsLowercase(line) ? isHanging || capitalizesLines : isHanging && isShort;
}

function joinLines(first: Line, second: Line): Line {
  const offset = Math.max(first.text.length + 1, first.chords.at(-1)?.pos ?? 0);
  const movedChords = second.chords.map(({ pos, chord }) => ({ pos: pos + offset, chord }));
  return createChordLyricLine(first.text.padEnd(offset) + second.text, [...first.chords, ...movedChords]);
}

/** Joins the lines that a narrow column wrapped, since the phone wraps them anew at its own width. */
export function joinWrappedLines(sourcedLines: SourcedLine[]): Line[] {
  const pushedDown = sourcedLines.map(({ lyricRow }, index) =>
    isPushedDown(sourcedLines[index - 1]?.lyricRow, lyricRow),
  );
  const lineStarts = sourcedLines.filter(({ lyricRow }, index) => lyricRow && !pushedDown[index]);
  const capitalizesLines =
    countWhere(lineStarts, ({ line }) => !startsLowercase(line)) >= lineStarts.length * MIN_CAPITALIZED_LINE_SHARE;
  const lines: Line[] = [];
  let joinedRowCount = 0;
  sourcedLines.forEach((sourcedLine, index) => {
    const [previous, previousLine] = [sourcedLines[index - 1], lines.at(-1)];
    if (
      previous &&
      previousLine &&
      pushedDown[index] &&
      joinedRowCount < MAX_CONTINUATION_COUNT &&
      looksLikeContinuation(previous, sourcedLine, capitalizesLines)
    ) {
      lines[lines.length - 1] = joinLines(previousLine, sourcedLine.line);
      joinedRowCount++;
    } else {
      lines.push(sourcedLine.line);
      joinedRowCount = 0;
    }
  });
  return lines;
}
