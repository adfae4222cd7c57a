import { ActivityIndicator, StyleSheet } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useTheme } from '../theme/useTheme';

/** Most local reads end sooner, and a spinner that flashes is worse than none. */
const SPINNER_DELAY_MS = 300;

export function LoadingView() {
  const { colors } = useTheme();
  return (
    <Animated.View entering={FadeIn.delay(SPINNER_DELAY_MS)} style={styles.view}>
      <ActivityIndicator aria-label="Loading" size="large" color={colors.accent} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({ view: { flex: 1, alignItems: 'center', justifyContent: 'center' } });
