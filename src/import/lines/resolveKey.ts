import { parseChord, type Chord } from '../../music/chord';
import { chooseKey, detectKey, getForeignChordShare } from '../../music/detectKey';
import { transposeKey, type Key } from '../../music/key';
import { memoize } from '../../music/memoize';
import type { Notation } from '../../music/notation';
import { parseNotatedChord } from '../../music/parseNotatedChord';
import type { Line } from '../../song/line';
import type { ImportedSong } from '../importResult';

/** The chords contradict a key when this much more of them are foreign to it than to the detected key. */
const MAX_FOREIGN_CHORD_EXCESS = 0.2;

/** Parses a key as charts print it: `F#m`, `Bb major`, `E flat`, `h-Moll`, `Re-`. */
export function parsePrintedKey(text: string, notation: Notation): Key | null {
  const chordText = text
    .trim()
    .replace(/[ -]flat/i, 'b')
    .replace(/[ -]sharp/i, '#')
    .replace(/[ -]?(?:minore?|moll|menor|mineur)$/i, 'm')
    .replace(/[ -]?(?:major|maj|dur|ma[yi]or|maggiore|majeur)$/i, '');
  const isGerman = notation === 'german' || /dur$|moll$/i.test(text);
  const capitalizedText = chordText.charAt(0).toUpperCase() + chordText.slice(1);
  const chord =
    (isGerman ? null : parseNotatedChord(capitalizedText, 'latin')) ?? parseNotatedChord(chordText, 'german');
  if (!chord || chord.bass || !/^(?:m|mi|min|-)?$/.test(chord.suffix)) return null;
  return { tonic: chord.root, mode: chord.suffix === '' ? 'major' : 'minor' };
}

const parseStoredChord = memoize(parseChord);

function listChords(lines: Line[]): Chord[] {
  const chords: Chord[] = [];
  for (const line of lines) {
    for (const { chord: token } of line.chords) {
      const chord = parseStoredChord(token);
      if (chord) chords.push(chord);
    }
  }
  return chords;
}

/**
 * Returns the key of the chords in `lines`. The printed key wins unless the chords contradict it. A chart with a
 * capo may print the sounding key, in which case the chords are `capo` semitones lower.
 */
export function resolveKey(
  lines: Line[],
  printedKey: Key | null,
  capo: number,
): { key: Key; keySource: ImportedSong['keySource'] } {
  const chords = listChords(lines);
  if (!printedKey) return { key: detectKey(chords), keySource: 'detected' };
  const key = capo === 0 ? printedKey : chooseKey(chords, printedKey, [transposeKey(printedKey, -capo)]);
  const foreignShare = getForeignChordShare(chords, key);
  const detectedKey = foreignShare > MAX_FOREIGN_CHORD_EXCESS ? detectKey(chords) : null;
  const isContradicted =
    detectedKey && foreignShare - getForeignChordShare(chords, detectedKey) > MAX_FOREIGN_CHORD_EXCESS;
  return isContradicted ? { key: detectedKey, keySource: 'detected' } : { key, keySource: 'printed' };
}
