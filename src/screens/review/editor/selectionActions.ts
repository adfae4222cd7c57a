import { getChordInventory, getLineInventory } from '../../../song/editing/chordInventory';
import { getChordCursor } from '../../../song/editing/editChords';
import { isStanzaBreak, type Line } from '../../../song/line';
import { getLine, spliceLines, type EditorState } from './editorState';
import { createTypedLine, finishTypedLine, takesChords } from './typing';

/** A longer line has too many syllables to draw as buttons. It is edited as text. */
const MAX_CHORD_MODE_TEXT_LENGTH = 600;

/** Gives a typed line its final form. It may become several lines, of which the last stays selected. */
export function finishTyping(state: EditorState): EditorState {
  const { selection, chordText } = state;
  if (selection?.mode !== 'text' || !selection.isEdited) return state;
  const lines = finishTypedLine(selection.typedLine, chordText);
  return openText(spliceLines(state, selection.index, 1, lines), selection.index + lines.length - 1);
}

export function openText(state: EditorState, index: number): EditorState {
  const typedLine = createTypedLine(getLine(state, index), state.chordText);
  return { ...state, selection: { mode: 'text', index, typedLine, isEdited: false } };
}

/** Opens a line without the keyboard, at `chordIndex`, or else at its first unrecognized token or its first chord. */
export function openChords(state: EditorState, index: number, chordIndex?: number): EditorState {
  const line = getLine(state, index);
  const cursor = getChordCursor(line, chordIndex ?? getLineInventory(line).unrecognizedIndexes[0] ?? 0);
  return { ...state, selection: { mode: 'chords', index, cursor } };
}

export function hasSyllableView(line: Line): boolean {
  return takesChords(line) && !isStanzaBreak(line) && line.text.length <= MAX_CHORD_MODE_TEXT_LENGTH;
}

/** Takes an id, because finishing the typed line can shift the indexes below it. */
export function selectLine(state: EditorState, lineId: number, isKeyboardOpen: boolean): EditorState {
  const finishedState = finishTyping(state);
  const index = finishedState.lineIds.indexOf(lineId);
  if (index < 0) return state;
  const keepsTyping = isKeyboardOpen && state.selection?.mode === 'text';
  return (keepsTyping ? openText : openChords)(finishedState, index);
}

/** Selects the first unrecognized token after the cursor, wrapping around at the end of the song. */
export function selectNextUnrecognizedToken(previousState: EditorState): EditorState {
  const state = finishTyping(previousState);
  const { selection } = state;
  const selectedIndex = selection?.index ?? -1;
  const selectedChordIndex = (selection?.mode === 'chords' ? selection.cursor.chordIndex : null) ?? -1;
  const tokens = getChordInventory(state.lines).unrecognizedTokens;
  const nextToken = tokens.find(
    ({ lineIndex, chordIndex }) =>
      lineIndex > selectedIndex || (lineIndex === selectedIndex && chordIndex > selectedChordIndex),
  );
  const token = nextToken ?? tokens[0];
  return token ? openChords(state, token.lineIndex, token.chordIndex) : state;
}

export function setMode(state: EditorState, mode: 'text' | 'chords'): EditorState {
  const finishedState = finishTyping(state);
  if (!finishedState.selection) return state;
  return (mode === 'text' ? openText : openChords)(finishedState, finishedState.selection.index);
}

export function closeLine(state: EditorState): EditorState {
  return { ...finishTyping(state), selection: null };
}

export function undoChange(state: EditorState): EditorState {
  const snapshot = state.history.at(-1);
  if (!snapshot) return state;
  const { lines, lineIds, index } = snapshot;
  const undoneState = { ...state, lines, lineIds, history: state.history.slice(0, -1), selection: null };
  if (lines.length === 0) return undoneState;
  return (state.selection?.mode === 'text' ? openText : openChords)(undoneState, Math.min(index, lines.length - 1));
}
