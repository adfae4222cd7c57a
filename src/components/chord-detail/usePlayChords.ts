import { useCallback } from 'react';
import { showError } from '../../hooks/toasts';
import { synthesizeChords } from '../../music/synthesis';
import type { Voicing } from '../../music/voicing';
import { useServices } from '../../services/ServicesContext';

const SINGLE_CHORD_DURATION_MS = 1600;

/** Returns a function that plays `voicings` in turn. It resolves to whether playback started, and reports a failure. */
export function usePlayChords() {
  const { audioPlayer } = useServices();
  return useCallback(
    async (voicings: Voicing[], chordDurationMs = SINGLE_CHORD_DURATION_MS): Promise<boolean> => {
      const wavBytes = synthesizeChords(voicings, chordDurationMs);
      try {
        await audioPlayer.playWav(wavBytes);
        return true;
      } catch (error) {
        showError("The sound couldn't be played", 'Another app may be using the speaker. Try again.', error);
        return false;
      }
    },
    [audioPlayer],
  );
}
