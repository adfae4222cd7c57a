import { useMemo, useState } from 'react';
import { useSettings } from '../../hooks/settings';
import type { ChordFormat } from '../../music/chordFormat';
import { getDiatonicChords } from '../../music/diatonicChords';
import { getProgressionChords, type Progression } from '../../music/progression';
import type { Scale } from '../../music/scale';

export type CircleChords = ReturnType<typeof useCircleChords>;

/** The chords of `scale` and the user's progression in it, in the Circle's chord format. */
export function useCircleChords(scale: Scale) {
  const setting = useSettings().defaultChordFormat;
  // A format chosen on the Circle lapses when the setting changes.
  const [choice, setChoice] = useState({ format: setting, setting });
  const chosenFormat = choice.setting === setting ? choice.format : setting;
  const format: ChordFormat = chosenFormat === 'original' ? 'triad' : chosenFormat;
  const [progression, updateProgression] = useState<Progression>([]);

  return useMemo(() => {
    const scaleChords = getDiatonicChords(scale, format);
    return {
      scale,
      format,
      scaleChords,
      progressionChords: getProgressionChords(progression, scaleChords),
      selectFormat: (selectedFormat: ChordFormat) => setChoice({ format: selectedFormat, setting }),
      updateProgression,
    };
  }, [scale, format, progression, setting]);
}
