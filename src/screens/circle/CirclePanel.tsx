import { memo, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSettings } from '../../hooks/settings';
import type { ChordFormat } from '../../music/chordFormat';
import { getDiatonicChords } from '../../music/diatonicChords';
import { getProgressionChords, type Progression } from '../../music/progression';
import { getTonicKey, type Scale } from '../../music/scale';
import { ChordsCard } from './ChordsCard';
import { ProgressionCard } from './progression/ProgressionCard';
import { useProgressionPlayback } from './progression/useProgressionPlayback';
import { ScaleCard } from './ScaleCard';
import type { ScaleSelection } from './useScaleSelection';

interface CirclePanelProps {
  scale: Scale;
  width: number;
  onSelectKey: ScaleSelection['selectKey'];
  onOpenScales: () => void;
}

/** The format chosen here, until the default in Settings changes. */
function useChordFormat(): [ChordFormat, (format: ChordFormat) => void] {
  const { defaultChordFormat } = useSettings();
  const [choice, setChoice] = useState({ format: defaultChordFormat, defaultChordFormat });
  const format = choice.defaultChordFormat === defaultChordFormat ? choice.format : defaultChordFormat;
  return [
    format === 'original' ? 'triad' : format,
    (chosenFormat) => setChoice({ format: chosenFormat, defaultChordFormat }),
  ];
}

/** The cards that describe `scale`. */
export const CirclePanel = memo(function CirclePanel({ scale, width, onSelectKey, onOpenScales }: CirclePanelProps) {
  const [format, setFormat] = useChordFormat();
  const [progression, setProgression] = useState<Progression>([]);
  const scaleChords = useMemo(() => getDiatonicChords(scale, format), [scale, format]);
  const progressionChords = useMemo(() => getProgressionChords(progression, scaleChords), [progression, scaleChords]);
  const playback = useProgressionPlayback(progressionChords);

  return (
    <View style={[styles.panel, { width }]}>
      <ChordsCard
        scale={scale}
        chords={scaleChords}
        format={format}
        width={width}
        onChangeFormat={setFormat}
        onBeforePlay={playback.stop}
      />
      <ScaleCard
        scale={scale}
        onOpenScales={onOpenScales}
        onSelectScale={(selectedScale) => onSelectKey(getTonicKey(selectedScale), selectedScale.type)}
      />
      <ProgressionCard
        scale={scale}
        scaleChords={scaleChords}
        chords={progressionChords}
        playback={playback}
        width={width}
        onChange={setProgression}
      />
    </View>
  );
});

const styles = StyleSheet.create({ panel: { alignSelf: 'center', gap: 12 } });
