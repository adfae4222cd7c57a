import { parseChord, type Chord } from '../music/chord';
import { hasOpenShape } from '../music/openShapes';
import { setCapo } from './keySetting';
import type { Line } from './line';
import type { KeySetting } from './song';

/** Higher up, the frets are narrow and the guitar sounds thin. */
const MAX_SUGGESTED_CAPO = 7;
const MAX_SUGGESTION_COUNT = 3;
/** A position is worth suggesting when at least this share of the song's chord changes are to open shapes. */
const MIN_OPEN_SHARE = 0.6;

export interface ChordUse {
  chord: Chord;
  count: number;
}

/** Counts how often `lines` use each chord, as stored. */
export function countChordUses(lines: Line[]): ChordUse[] {
  const counts = new Map<string, number>();
  for (const line of lines) {
    for (const { chord } of line.chords) counts.set(chord, (counts.get(chord) ?? 0) + 1);
  }
  return [...counts].flatMap(([token, count]) => {
    const chord = parseChord(token);
    return chord ? [{ chord, count }] : [];
  });
}

function sumCounts(chordUses: ChordUse[]): number {
  return chordUses.reduce((sum, { count }) => sum + count, 0);
}

/**
 * Returns the settings that sound like `setting` with the most open shapes, best first; a tie goes to the lower fret.
 * A capo is suggested only if it beats playing without one; if none does, no capo is the suggestion.
 */
export function suggestCapos(chordUses: ChordUse[], setting: KeySetting): KeySetting[] {
  const candidates = Array.from({ length: MAX_SUGGESTED_CAPO + 1 }, (_, capo) => {
    const candidate = setCapo(setting, capo);
    const openUses = chordUses.filter(({ chord }) => hasOpenShape(chord, candidate.transposeSteps));
    return { candidate, openShare: sumCounts(openUses) / sumCounts(chordUses) };
  });
  const shareWithoutCapo = candidates[0]?.openShare ?? 0;
  const easierCandidates = candidates.filter(({ openShare }) => openShare > shareWithoutCapo);
  return (easierCandidates.length > 0 ? easierCandidates : candidates.slice(0, 1))
    .filter(({ openShare }) => openShare >= MIN_OPEN_SHARE)
    .sort((a, b) => b.openShare - a.openShare || a.candidate.capo - b.candidate.capo)
    .slice(0, MAX_SUGGESTION_COUNT)
    .map(({ candidate }) => candidate);
}
