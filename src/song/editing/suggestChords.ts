import { formatChord, parseChord } from '../../music/chord';
import { MODE_SEMITONES, type Key, type Mode } from '../../music/key';
import { addInterval, formatNote } from '../../music/note';
import type { Line } from '../line';

const MAX_SONG_CHORD_COUNT = 16;

/** Scale degree index and suffix, the most used first. A minor key also gets its major V. */
const KEY_CHORDS: Record<Mode, [number, string][]> = {
  major: [
    [0, ''],
    [3, ''],
    [4, ''],
    [5, 'm'],
    [1, 'm'],
    [2, 'm'],
    [4, '7'],
  ],
  minor: [
    [0, 'm'],
    [3, 'm'],
    [4, ''],
    [5, ''],
    [6, ''],
    [2, ''],
    [4, 'm'],
  ],
};

function listKeyChords({ tonic, mode }: Key): string[] {
  return KEY_CHORDS[mode].map(
    ([degreeIndex, suffix]) =>
      formatNote(addInterval(tonic, degreeIndex, MODE_SEMITONES[mode][degreeIndex] ?? 0)) + suffix,
  );
}

function listSongChords(lines: Line[]): string[] {
  const useCounts = new Map<string, number>();
  for (const line of lines) {
    for (const { chord } of line.chords) useCounts.set(chord, (useCounts.get(chord) ?? 0) + 1);
  }
  return [...useCounts]
    .sort((first, second) => second[1] - first[1])
    .flatMap(([token]) => parseChord(token) ?? [])
    .slice(0, MAX_SONG_CHORD_COUNT)
    .map((chord) => formatChord({ ...chord, opening: '', closing: '' }));
}

/** The song's own chords, the most used first, and then the other chords of its key. */
export function suggestChords(lines: Line[], key: Key): string[] {
  return [...new Set([...listSongChords(lines), ...listKeyChords(key)])].filter((token) => parseChord(token));
}
