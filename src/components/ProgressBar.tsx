import { View } from 'react-native';
import { RADII } from '../theme/metrics';
import { createStyles } from '../theme/useTheme';

/** `fraction` is in the range 0..1. */
export function ProgressBar({ label, fraction }: { label: string; fraction: number }) {
  const styles = useStyles();
  const percent = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  track: { alignSelf: 'stretch', height: 8, borderRadius: RADII.pill, backgroundColor: colors.control },
  fill: { height: '100%', minWidth: 8, borderRadius: RADII.pill, backgroundColor: colors.accent },
}));
