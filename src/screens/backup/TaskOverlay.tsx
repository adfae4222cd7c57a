import { StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { Button } from '../../components/Button';
import { Overlay } from '../../components/Overlay';
import { ProgressBar } from '../../components/ProgressBar';
import { Text } from '../../components/Text';
import { RADII } from '../../theme/metrics';
import { createStyles } from '../../theme/useTheme';
import type { Task } from './useTask';

/** A small library is done sooner, and a panel that flashes is worse than none. */
const PANEL_DELAY_MS = 200;

/** Blocks touches at once. Only Cancel and Android back stop the task, so that a stray tap does not. */
export function TaskOverlay({ task: { title, fraction, cancel } }: { task: Task }) {
  const styles = useStyles();
  return (
    <Overlay onClose={cancel}>
      <View accessibilityViewIsModal onAccessibilityEscape={cancel} style={StyleSheet.absoluteFill}>
        <Animated.View entering={FadeIn.delay(PANEL_DELAY_MS)} style={styles.scrim}>
          <View role="dialog" aria-label={title} style={styles.panel}>
            <View style={styles.titleRow}>
              <Text role="heading" variant="subheading" style={styles.title}>
                {title}
              </Text>
              <Text aria-hidden color="textMuted" style={styles.percent}>
                {`${Math.round(fraction * 100)}%`}
              </Text>
            </View>
            <ProgressBar label={title} fraction={fraction} />
            <Button title="Cancel" variant="secondary" style={styles.cancel} onPress={cancel} />
          </View>
        </Animated.View>
      </View>
    </Overlay>
  );
}

const useStyles = createStyles((colors) => ({
  scrim: { flex: 1, alignItems: 'center', justifyContent: 'center', padding: 24, backgroundColor: colors.scrim },
  panel: {
    gap: 16,
    width: '100%',
    maxWidth: 380,
    padding: 24,
    borderRadius: RADII.sheet,
    backgroundColor: colors.surface,
  },
  titleRow: { flexDirection: 'row', alignItems: 'flex-end', gap: 12 },
  title: { flex: 1 },
  percent: { fontVariant: ['tabular-nums'] },
  cancel: { marginTop: 8 },
}));
