import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useMemo, useRef, useState } from 'react';
import { usePlayChords } from '../../../components/chord-detail/usePlayChords';
import { spellChord } from '../../../music/chordNotes';
import type { DiatonicChord } from '../../../music/diatonicChords';
import { getAccompanimentVoicing } from '../../../music/voicing';
import { useServices } from '../../../services/ServicesContext';

const CHORD_DURATION_MS = 1100;
/** Keeps the end of the last chord from being cut off on Bluetooth audio. */
const OUTPUT_LATENCY_MS = 250;

export type ProgressionPlayback = ReturnType<typeof useProgressionPlayback>;

/** Plays `chords` once and tracks the one that sounds. It stops when `chords` changes or the screen loses focus. */
export function useProgressionPlayback(chords: DiatonicChord[]) {
  const { audioPlayer } = useServices();
  const playChords = usePlayChords();
  const [playingIndex, setPlayingIndex] = useState<number | null>(null);
  /** The timers of the current playback, or null. Its identity tells a late start that it has been stopped. */
  const activeTimers = useRef<ReturnType<typeof setTimeout>[] | null>(null);

  const stop = useCallback(() => {
    if (!activeTimers.current) return;
    activeTimers.current.forEach(clearTimeout);
    activeTimers.current = null;
    audioPlayer.stop();
    setPlayingIndex(null);
  }, [audioPlayer]);

  useEffect(() => stop, [chords, stop]);
  useFocusEffect(useCallback(() => stop, [stop]));

  const start = useCallback(async () => {
    const timers: ReturnType<typeof setTimeout>[] = [];
    activeTimers.current = timers;
    setPlayingIndex(0);
    const voicings = chords.map(({ chord }) => getAccompanimentVoicing(spellChord(chord)));
    const hasStarted = await playChords(voicings, CHORD_DURATION_MS);
    if (activeTimers.current !== timers) return;
    if (!hasStarted) return stop();
    chords.forEach((_, index) => timers.push(setTimeout(() => setPlayingIndex(index), index * CHORD_DURATION_MS)));
    timers.push(setTimeout(stop, chords.length * CHORD_DURATION_MS + OUTPUT_LATENCY_MS));
  }, [chords, playChords, stop]);

  return useMemo(() => {
    const isPlaying = playingIndex !== null;
    return { playingIndex, isPlaying, stop, togglePlayback: isPlaying ? stop : () => void start() };
  }, [playingIndex, start, stop]);
}
