import type { Line } from '../line';

/** `start` up to `oldEnd` of the old text became `start` up to `newEnd` of the new text. */
interface TextEdit {
  start: number;
  oldEnd: number;
  newEnd: number;
}

function findSmallestEdit(oldText: string, newText: string): TextEdit {
  let start = 0;
  while (start < oldText.length && oldText[start] === newText[start]) start++;
  let [oldEnd, newEnd] = [oldText.length, newText.length];
  while (oldEnd > start && newEnd > start && oldText[oldEnd - 1] === newText[newEnd - 1]) {
    oldEnd--;
    newEnd--;
  }
  return { start, oldEnd, newEnd };
}

/** Typing `t` before `the` and typing it after the `t` give the same text. Only the caret tells them apart. */
function findEditAtCaret(oldText: string, newText: string, caretIndex: number): TextEdit | null {
  const newEnd = caretIndex + newText.length - oldText.length;
  const start = Math.min(caretIndex, newEnd);
  const explainsChange =
    start >= 0 &&
    caretIndex <= oldText.length &&
    oldText.slice(0, start) === newText.slice(0, start) &&
    oldText.slice(caretIndex) === newText.slice(newEnd);
  return explainsChange ? { start, oldEnd: caretIndex, newEnd } : null;
}

/** Without a caret that explains the change, whole words are the likelier edit: `sweet ` before `sound`. */
function findEdit(oldText: string, newText: string, caretIndex: number): TextEdit {
  const smallestEdit = findSmallestEdit(oldText, newText);
  const wordStart = oldText.slice(0, smallestEdit.start).lastIndexOf(' ') + 1;
  const removedLength = Math.max(0, oldText.length - newText.length);
  return (
    findEditAtCaret(oldText, newText, caretIndex) ??
    findEditAtCaret(oldText, newText, wordStart + removedLength) ??
    smallestEdit
  );
}

/**
 * Replaces the text of `line` and moves each chord with its syllable. `caretIndex` is the caret before the edit.
 * An edit at the end of the text moves no chord, so that a word that is erased and typed again gets its chord back.
 */
export function editLyric(line: Line, newText: string, caretIndex = line.text.length): Line {
  const { start, oldEnd, newEnd } = findEdit(line.text, newText, caretIndex);
  if (oldEnd === line.text.length) return { ...line, text: newText };
  const chords = line.chords.map((placedChord) => {
    if (placedChord.pos < start) return placedChord;
    const pos = placedChord.pos >= oldEnd ? placedChord.pos + newEnd - oldEnd : Math.min(placedChord.pos, newEnd);
    return { ...placedChord, pos };
  });
  return { ...line, text: newText, chords };
}

/** Splits `line` at each line feed of its text. Each chord goes with its syllable. */
export function splitAtLineFeeds(line: Line): Line[] {
  const texts = line.text.split('\n');
  let nextStart = 0;
  return texts.map((text, index) => {
    const start = nextStart;
    nextStart += text.length + 1;
    const end = index === texts.length - 1 ? Infinity : nextStart;
    const chords = line.chords.filter(({ pos }) => pos >= start && pos < end);
    return { type: line.type, text, chords: chords.map(({ pos, chord }) => ({ pos: pos - start, chord })) };
  });
}
