import type { ChordCursor } from '../../../song/editing/editChords';
import type { Line } from '../../../song/line';
import type { ChordText } from './chordText';
import type { TypedLine } from './typing';

const MAX_UNDO_COUNT = 100;

/** The selected line is open either in the text input or as syllables to put chords on. */
export type Selection =
  | { mode: 'text'; index: number; typedLine: TypedLine; /** Whether it differs from its start. */ isEdited: boolean }
  | { mode: 'chords'; index: number; cursor: ChordCursor };

interface Snapshot {
  lines: Line[];
  /** The list key of each line. It stays with the line through edits and moves. */
  lineIds: number[];
}

export interface EditorState extends Snapshot {
  chordText: ChordText;
  nextLineId: number;
  selection: Selection | null;
  /** The states before each change, oldest first, with the index of the changed line. */
  history: (Snapshot & { index: number })[];
}

/** Applies an action, which is a pure function from one state to the next. */
export type UpdateEditor = (action: (state: EditorState) => EditorState) => void;

export function createEditorState(lines: Line[], chordText: ChordText): EditorState {
  const lineIds = lines.map((_, index) => index);
  return { lines, lineIds, chordText, nextLineId: lines.length, selection: null, history: [] };
}

export function getLine({ lines }: EditorState, index: number): Line {
  const line = lines[index];
  if (!line) throw new RangeError(`index must be below ${lines.length}, got ${index}`);
  return line;
}

export function recordUndoStep(state: EditorState, index: number): EditorState {
  const { lines, lineIds, history } = state;
  return { ...state, history: [...history.slice(1 - MAX_UNDO_COUNT), { lines, lineIds, index }] };
}

/** Replaces `removedCount` lines from `index` on. The new lines take over the ids of the removed ones. */
export function spliceLines(state: EditorState, index: number, removedCount: number, newLines: Line[]): EditorState {
  const { lines, lineIds, nextLineId } = state;
  const end = index + removedCount;
  const newIds = newLines.map(
    (_, offset) => (offset < removedCount ? lineIds[index + offset] : null) ?? nextLineId + offset,
  );
  return {
    ...state,
    lines: lines.slice(0, index).concat(newLines, lines.slice(end)),
    lineIds: newLines.length === removedCount ? lineIds : lineIds.slice(0, index).concat(newIds, lineIds.slice(end)),
    nextLineId: nextLineId + newLines.length,
  };
}
