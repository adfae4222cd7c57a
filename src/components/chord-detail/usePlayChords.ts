import { useCallback } from 'react';
import { toast } from 'sonner-native';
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
        toast.error("The sound couldn't be played", {
          description: error instanceof Error ? error.message : undefined,
        });
        return false;
      }
    },
    [audioPlayer],
  );
}
