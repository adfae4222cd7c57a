import { parseChord } from '../../../music/chord';
import { createSpacedLine, sortChords } from '../../../song/editing/editChords';
import { splitAtLineFeeds } from '../../../song/editing/editLyric';
import { createTextLine, isStanzaBreak, type Line } from '../../../song/line';
import { isUnrecognizedToken } from '../../../song/marker';
import type { ChordText } from './chordText';

/**
 * A line as it stands in the text input: `[G]` is still text, and so is a row of chords. The input keeps this form,
 * because rewriting its text during typing would move the caret and break the keyboard's composing.
 */
export interface TypedLine extends Line {
  /** Set for a line that began empty. Its type follows from what is typed. */
  isNew: boolean;
}

const INLINE_CHORD_PATTERN = /\[([^[\]]{1,40})\]/g;

export function takesChords({ type }: Line): boolean {
  return type === 'lyric' || type === 'chordlyric' || type === 'chord';
}

export function createTypedLine(line: Line, chordText: ChordText): TypedLine {
  if (line.type === 'chord') return { type: 'chord', text: chordText.format(line.chords), chords: [], isNew: false };
  return { ...line, isNew: isStanzaBreak(line) };
}

/** Lifts each `[G]` out of the text onto the letter after it. Other text in brackets stays text. */
function liftInlineChords(line: Line, chordText: ChordText): Line {
  let { text, chords } = line;
  for (const { 0: bracketedText, 1: content = '', index } of [...text.matchAll(INLINE_CHORD_PATTERN)].reverse()) {
    const tokens = chordText.parse(content).map(({ chord }) => chord);
    if (!tokens.some((token) => parseChord(token)) || tokens.some(isUnrecognizedToken)) continue;
    text = text.slice(0, index) + text.slice(index + bracketedText.length);
    const shiftedChords = chords.map(({ pos, chord }) => ({
      pos: pos <= index ? pos : Math.max(index, pos - bracketedText.length),
      chord,
    }));
    chords = sortChords([...tokens.map((chord) => ({ pos: index, chord })), ...shiftedChords]);
  }
  return createSpacedLine(text, chords);
}

/** The line that `typedLine` amounts to while it is being typed. */
export function previewTypedLine(typedLine: Line, chordText: ChordText): Line {
  const { type, text } = typedLine;
  if (type === 'chord') return { type, text: '', chords: chordText.parse(text) };
  if (type === 'lyric' || type === 'chordlyric') return liftInlineChords(typedLine, chordText);
  return createTextLine(type, text.trimEnd());
}

/** The lines that `typedLine` amounts to when the user moves on. A new `Verse 2` or `G C D` gets its type here. */
export function finishTypedLine(typedLine: TypedLine, chordText: ChordText): Line[] {
  const line = previewTypedLine(typedLine, chordText);
  if (!typedLine.isNew || line.type !== 'lyric') return [line];
  const classifiedLines = chordText.classify([line.text]);
  return classifiedLines.some(({ type }) => type !== 'lyric') ? classifiedLines : [line];
}

export interface SplitLine {
  lines: Line[];
  /** Typing continues on this line, which follows `lines`. */
  lastLine: TypedLine;
}

function classifyParts(parts: Line[], chordText: ChordText): SplitLine {
  const lines = chordText.classify(parts.map(({ text }) => text));
  const lastLine = (parts.at(-1)?.text === '' ? undefined : lines.pop()) ?? createTextLine('lyric', '');
  return { lines, lastLine: createTypedLine(lastLine, chordText) };
}

/** Splits a line into which Return or a paste put line feeds. Pasted lines are classified as an import's are. */
export function splitTypedLine(typedLine: TypedLine, chordText: ChordText): SplitLine {
  const { type, chords, isNew } = typedLine;
  const parts = splitAtLineFeeds(typedLine);
  const [firstPart = typedLine, ...otherParts] = parts;
  const lastPart = otherParts.at(-1) ?? firstPart;
  if (otherParts.length === 1 && lastPart.text === '') {
    // Return at the end of a line leaves the chords after its last word where they are.
    const lastLine = createTypedLine(createTextLine(type === 'tab' ? 'tab' : 'lyric', ''), chordText);
    return { lines: finishTypedLine({ ...typedLine, text: firstPart.text }, chordText), lastLine };
  }
  if (isNew && chords.length === 0) return classifyParts(parts, chordText);

  const isPaste = otherParts.length > 1 && type !== 'tab' && firstPart.chords.length === chords.length;
  const { lines, lastLine } = isPaste
    ? classifyParts(otherParts, chordText)
    : {
        lines: otherParts.slice(0, -1).map((part) => previewTypedLine(part, chordText)),
        lastLine: { ...lastPart, isNew: false },
      };
  return { lines: finishTypedLine({ ...firstPart, isNew }, chordText).concat(lines), lastLine };
}
