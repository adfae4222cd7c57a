import type { LucideIcon } from 'lucide-react-native';
import ChevronsDown from 'lucide-react-native/icons/chevrons-down';
import ChevronsUp from 'lucide-react-native/icons/chevrons-up';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { RADII } from '../../../theme/metrics';
import { createStyles } from '../../../theme/useTheme';
import { PREVIOUS_PAGE_HEIGHT_RATIO } from '../body/SheetGestures';

function TapZone({ icon, text, heightRatio }: { icon: LucideIcon; text: string; heightRatio: number }) {
  const styles = useStyles();
  return (
    <View style={[styles.zone, { flex: heightRatio }]}>
      <View style={styles.pill}>
        <Icon icon={icon} size={18} color="onAccent" />
        <Text variant="label" color="onAccent">
          {text}
        </Text>
      </View>
    </View>
  );
}

/** Outlines the two tap zones of stage mode. Touches pass through it. */
export function StageHint() {
  const styles = useStyles();
  return (
    <Animated.View aria-hidden entering={FadeIn} exiting={FadeOut} style={StyleSheet.absoluteFill} pointerEvents="none">
      <View style={styles.zones}>
        <TapZone icon={ChevronsUp} text="Tap to go back" heightRatio={PREVIOUS_PAGE_HEIGHT_RATIO} />
        <TapZone icon={ChevronsDown} text="Tap to go on" heightRatio={1 - PREVIOUS_PAGE_HEIGHT_RATIO} />
      </View>
    </Animated.View>
  );
}

const useStyles = createStyles((colors) => ({
  zones: { flex: 1, gap: 6, padding: 6 },
  zone: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: colors.accent,
    borderRadius: RADII.card,
  },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingVertical: 10,
    paddingHorizontal: 16,
    borderRadius: RADII.pill,
    backgroundColor: colors.accent,
  },
}));
