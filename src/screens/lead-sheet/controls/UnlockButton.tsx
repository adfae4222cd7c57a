import Lock from 'lucide-react-native/icons/lock';
import { StyleSheet } from 'react-native';
import Animated, { Easing, ReduceMotion, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { Icon } from '../../../components/Icon';
import { COMPACT_FONT_SCALE, Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useServices } from '../../../services/ServicesContext';
import { RADII } from '../../../theme/metrics';
import { createStyles } from '../../../theme/useTheme';

const HOLD_MS = 700;
/** The fill reports progress and is no decoration, so it also runs under Reduce Motion. */
const FILL_TIMING = { duration: HOLD_MS, easing: Easing.linear, reduceMotion: ReduceMotion.Never };

/** Leaves stage mode after a long press, which no stray touch makes. A screen reader's double tap is enough. */
export function UnlockButton({ onUnlock }: { onUnlock: () => void }) {
  const styles = useStyles();
  const { haptics } = useServices();
  const progress = useSharedValue(0);
  const fillStyle = useAnimatedStyle(() => ({ transform: [{ scaleX: progress.get() }] }));

  function unlock() {
    haptics.playTick();
    onUnlock();
  }

  return (
    <Touchable
      label="Leave stage mode"
      accessibilityActions={[{ name: 'activate', label: 'Leave stage mode' }]}
      onAccessibilityAction={unlock}
      onAccessibilityTap={unlock}
      delayLongPress={HOLD_MS}
      onLongPress={unlock}
      onPressIn={() => progress.set(withTiming(1, FILL_TIMING))}
      onPressOut={() => progress.set(withTiming(0))}
      style={styles.button}
    >
      <Animated.View style={[StyleSheet.absoluteFill, styles.fill, fillStyle]} />
      <Icon icon={Lock} size={16} />
      <Text variant="captionStrong" maxFontSizeMultiplier={COMPACT_FONT_SCALE} style={styles.title}>
        {'Hold to\nunlock'}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 12,
    borderRadius: RADII.pill,
    backgroundColor: colors.control,
    overflow: 'hidden',
  },
  fill: { transformOrigin: 'left', backgroundColor: colors.accent, opacity: 0.45 },
  title: { fontSize: 11, lineHeight: 13 },
}));
