import {
  getEndCursor,
  moveChord,
  setChords,
  sortChords,
  type ChordCursor,
  type ChordEdit,
} from '../../../song/editing/editChords';
import { editLyric } from '../../../song/editing/editLyric';
import { getLine, recordUndoStep, spliceLines, type EditorState } from './editorState';
import { previewTypedLine, splitTypedLine, type TypedLine } from './typing';

/** All typing on one line is one undo step. */
function setTypedLine(previousState: EditorState, typedLine: TypedLine): EditorState {
  const { selection, chordText } = previousState;
  if (selection?.mode !== 'text') return previousState;
  const { index, isEdited } = selection;
  const state = isEdited ? previousState : recordUndoStep(previousState, index);
  const hasLineFeed = typedLine.text.includes('\n');
  const { lines, lastLine } = hasLineFeed ? splitTypedLine(typedLine, chordText) : { lines: [], lastLine: typedLine };
  return {
    ...spliceLines(state, index, 1, [...lines, previewTypedLine(lastLine, chordText)]),
    selection: { mode: 'text', index: index + lines.length, typedLine: lastLine, isEdited: !hasLineFeed },
  };
}

/** Takes the new text of the input. `caretIndex` is the caret before the change. */
export function typeText(state: EditorState, text: string, caretIndex?: number): EditorState {
  if (state.selection?.mode !== 'text') return state;
  const { typedLine } = state.selection;
  const editedLine = editLyric(typedLine, text.replace(/\r\n?/g, '\n'), caretIndex);
  return setTypedLine(state, { ...editedLine, isNew: typedLine.isNew });
}

/** Puts a chord on the letter after the input's caret, in place of any chord there. At the end, chords add up. */
export function setChordAtCaret(state: EditorState, chord: string, caretIndex = Infinity): EditorState {
  if (state.selection?.mode !== 'text') return state;
  const { typedLine } = state.selection;
  const pos = Math.min(caretIndex, typedLine.text.length);
  const otherChords = typedLine.chords.filter(
    (placedChord) => placedChord.pos !== pos || pos === typedLine.text.length,
  );
  return setTypedLine(state, { ...typedLine, chords: sortChords([...otherChords, { pos, chord }]) });
}

export function moveCursor(state: EditorState, cursor: ChordCursor): EditorState {
  return state.selection?.mode === 'chords' ? { ...state, selection: { ...state.selection, cursor } } : state;
}

function applyChordEdit(state: EditorState, index: number, { line, cursor }: ChordEdit): EditorState {
  return {
    ...spliceLines(recordUndoStep(state, index), index, 1, [line]),
    selection: { mode: 'chords', index, cursor },
  };
}

/** No `tokens` remove the chord. A chord added to a row of chords leaves the cursor at the end, ready for the next. */
export function setChordsAtCursor(state: EditorState, tokens: string[]): EditorState {
  if (state.selection?.mode !== 'chords') return state;
  const { index, cursor } = state.selection;
  const edit = setChords(getLine(state, index), cursor, tokens);
  const isAppended = edit.line.type === 'chord' && cursor.chordIndex === null;
  return applyChordEdit(state, index, isAppended ? { ...edit, cursor: getEndCursor(edit.line) } : edit);
}

export function nudgeChord(state: EditorState, step: -1 | 1): EditorState {
  if (state.selection?.mode !== 'chords') return state;
  const { index, cursor } = state.selection;
  const edit = cursor.chordIndex === null ? null : moveChord(getLine(state, index), cursor.chordIndex, step);
  return edit ? applyChordEdit(state, index, edit) : state;
}
