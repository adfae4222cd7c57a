import Play from 'lucide-react-native/icons/play';
import Square from 'lucide-react-native/icons/square';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';
import { IconButton } from '../../../components/IconButton';
import { COMPACT_FONT_SCALE, Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { formatChord } from '../../../music/chord';
import type { DiatonicChord } from '../../../music/diatonicChords';
import { describeChord } from '../../../music/speech';
import { RADII, SCREEN_MARGIN } from '../../../theme/metrics';
import { createStyles } from '../../../theme/useTheme';
import type { ProgressionPlayback } from './useProgressionPlayback';

const EN_SPACE = '\u2002';

interface ProgressionBarProps {
  chords: DiatonicChord[];
  playback: ProgressionPlayback;
  onEdit: () => void;
}

/** Floats under the wheel while the progression's card is out of view, so that its chords are seen to follow. */
export function ProgressionBar({ chords, playback, onEdit }: ProgressionBarProps) {
  const styles = useStyles();
  const { playingIndex, isPlaying, togglePlayback } = playback;
  return (
    <Animated.View entering={FadeIn} exiting={FadeOut} style={styles.bar}>
      <Touchable
        label={`Edit progression: ${chords.map(({ chord }) => describeChord(chord)).join(', ')}`}
        onPress={onEdit}
        style={styles.chords}
      >
        <Text variant="bodyStrong" numberOfLines={2} maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
          {chords.map(({ chord }, index) => (
            <Text
              key={index}
              variant="bodyStrong"
              color={index === playingIndex ? 'accent' : 'text'}
              maxFontSizeMultiplier={COMPACT_FONT_SCALE}
              style={index === playingIndex && styles.playingChord}
            >
              {formatChord(chord) + EN_SPACE}
            </Text>
          ))}
        </Text>
      </Touchable>
      <IconButton
        icon={isPlaying ? Square : Play}
        variant="primary"
        label={isPlaying ? 'Stop' : 'Play'}
        onPress={togglePlayback}
      />
    </Animated.View>
  );
}

const useStyles = createStyles((colors) => ({
  bar: {
    position: 'absolute',
    left: SCREEN_MARGIN,
    right: SCREEN_MARGIN,
    bottom: 8,
    flexDirection: 'row',
    alignItems: 'center',
    padding: 6,
    borderRadius: RADII.pill,
    backgroundColor: colors.controlSelected,
    boxShadow: '0 2px 14px rgba(0, 0, 0, 0.24)',
  },
  chords: { flex: 1, justifyContent: 'center', paddingLeft: 16 },
  playingChord: { textDecorationLine: 'underline' },
}));
