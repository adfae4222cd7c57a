import { parseChord } from '../../music/chord';
import type { Line } from '../line';
import { isUnrecognizedToken } from '../marker';

export interface TokenLocation {
  lineIndex: number;
  chordIndex: number;
}

export interface ChordInventory {
  chordCount: number;
  /** The tokens that would not transpose, in reading order. */
  unrecognizedTokens: TokenLocation[];
}

interface LineInventory {
  chordCount: number;
  unrecognizedIndexes: number[];
}

/** Lines are immutable and a keystroke replaces one, so the others are not parsed again. */
const lineInventories = new WeakMap<Line, LineInventory>();

export function getLineInventory(line: Line): LineInventory {
  let inventory = lineInventories.get(line);
  if (!inventory) {
    inventory = { chordCount: 0, unrecognizedIndexes: [] };
    for (const [index, { chord }] of line.chords.entries()) {
      if (parseChord(chord)) inventory.chordCount++;
      else if (isUnrecognizedToken(chord)) inventory.unrecognizedIndexes.push(index);
    }
    lineInventories.set(line, inventory);
  }
  return inventory;
}

export function getChordInventory(lines: Line[]): ChordInventory {
  const inventory: ChordInventory = { chordCount: 0, unrecognizedTokens: [] };
  lines.forEach((line, lineIndex) => {
    const { chordCount, unrecognizedIndexes } = getLineInventory(line);
    inventory.chordCount += chordCount;
    for (const chordIndex of unrecognizedIndexes) inventory.unrecognizedTokens.push({ lineIndex, chordIndex });
  });
  return inventory;
}
