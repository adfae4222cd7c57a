import { changeLineType } from '../../../song/editing/changeLineType';
import { createTextLine, isStanzaBreak, type Line, type LineType } from '../../../song/line';
import { getLine, recordUndoStep, spliceLines, type EditorState } from './editorState';
import { finishTyping, openChords, openText } from './selectionActions';

/** Inserts an empty line at `index` and opens it for typing. */
function insertLine(state: EditorState, index: number): EditorState {
  return openText(spliceLines(recordUndoStep(state, index), index, 0, [createTextLine('lyric', '')]), index);
}

export function appendLine(previousState: EditorState): EditorState {
  const state = finishTyping(previousState);
  return insertLine(state, state.lines.length);
}

export function addLineBelow(previousState: EditorState): EditorState {
  const state = finishTyping(previousState);
  return state.selection ? insertLine(state, state.selection.index + 1) : state;
}

/** Selects the following line, since stray lines often come in a run. */
export function deleteLine(previousState: EditorState): EditorState {
  const state = finishTyping(previousState);
  if (!state.selection) return state;
  const { index, mode } = state.selection;
  const newState = spliceLines(recordUndoStep(state, index), index, 1, []);
  if (newState.lines.length === 0) return { ...newState, selection: null };
  return (mode === 'text' ? openText : openChords)(newState, Math.min(index, newState.lines.length - 1));
}

function swapItems<Item>(items: Item[], firstIndex: number): Item[] {
  const swappedPair = items.slice(firstIndex, firstIndex + 2).reverse();
  return items.slice(0, firstIndex).concat(swappedPair, items.slice(firstIndex + 2));
}

export function moveLine(previousState: EditorState, step: -1 | 1): EditorState {
  const state = finishTyping(previousState);
  const { selection, lines, lineIds } = state;
  if (!selection || !lines[selection.index + step]) return state;
  const firstIndex = Math.min(selection.index, selection.index + step);
  return {
    ...recordUndoStep(state, selection.index),
    lines: swapItems(lines, firstIndex),
    lineIds: swapItems(lineIds, firstIndex),
    selection: { ...selection, index: selection.index + step },
  };
}

export function setLineType(previousState: EditorState, type: LineType): EditorState {
  const state = finishTyping(previousState);
  if (!state.selection || getLine(state, state.selection.index).type === type) return state;
  const { index } = state.selection;
  const { offset, removedCount, lines } = changeLineType(state.lines, index, type, state.chordText);
  const newState = spliceLines(recordUndoStep(state, index), index + offset, removedCount, lines);
  const newIndex = index + offset + lines.length - 1;
  const line = getLine(newState, newIndex);
  if (type === 'chord' || line.text !== '') return openChords(newState, newIndex);
  // The line needs text. A row of chords that found no lyric to join keeps its chords above what is typed.
  const typedLine = { ...line, type: line.type === 'chord' ? 'chordlyric' : line.type, isNew: false } as const;
  return { ...newState, selection: { mode: 'text', index: newIndex, typedLine, isEdited: false } };
}

/** The lines as they are saved: a line that was left empty is a stanza break, and the song ends without one. */
export function getSavedLines(state: EditorState): Line[] {
  const lines = finishTyping(state).lines.map((line) =>
    line.text === '' && line.chords.length === 0 && !isStanzaBreak(line) ? createTextLine('lyric', '') : line,
  );
  return lines.slice(0, lines.findLastIndex((line) => !isStanzaBreak(line)) + 1);
}
