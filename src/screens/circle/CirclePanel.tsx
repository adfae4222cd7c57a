import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { getTonicKey } from '../../music/scale';
import { ChordsCard } from './ChordsCard';
import { ProgressionCard } from './progression/ProgressionCard';
import type { ProgressionPlayback } from './progression/useProgressionPlayback';
import { ScaleCard } from './ScaleCard';
import type { CircleChords } from './useCircleChords';
import type { ScaleSelection } from './useScaleSelection';

interface CirclePanelProps {
  chords: CircleChords;
  playback: ProgressionPlayback;
  width: number;
  onSelectKey: ScaleSelection['selectKey'];
  onOpenScales: () => void;
}

/** The cards that describe the selected scale. */
export const CirclePanel = memo(function CirclePanel({
  chords,
  playback,
  width,
  onSelectKey,
  onOpenScales,
}: CirclePanelProps) {
  const { scale, format, scaleChords, progressionChords, selectFormat, updateProgression } = chords;
  return (
    <View style={[styles.panel, { width }]}>
      <ChordsCard
        scale={scale}
        chords={scaleChords}
        format={format}
        width={width}
        onChangeFormat={selectFormat}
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
        onChange={updateProgression}
      />
    </View>
  );
});

const styles = StyleSheet.create({ panel: { alignSelf: 'center', gap: 12 } });
