import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { getKeyColor } from '../theme/keyColors';
import { useTheme } from '../theme/useTheme';
import { Icon } from './Icon';

const KEY_COUNT = 12;
const SIZE = 144;
const THICKNESS = 28;
const GAP = 3;
const ICON_SIZE_RATIO = 0.28;
const RADIUS = (SIZE - THICKNESS) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const ARC_DEGREES = 360 / KEY_COUNT;

/** The app's emblem: the twelve key colors around `icon`. */
export function KeyRing({ icon, size = SIZE }: { icon: LucideIcon; size?: number }) {
  const { scheme } = useTheme();
  return (
    <View aria-hidden style={[styles.ring, { width: size, height: size }]}>
      <Svg width={size} height={size} viewBox={`0 0 ${SIZE} ${SIZE}`} style={StyleSheet.absoluteFill}>
        {Array.from({ length: KEY_COUNT }, (_, circleIndex) => (
          <Circle
            key={circleIndex}
            cx={SIZE / 2}
            cy={SIZE / 2}
            r={RADIUS}
            fill="none"
            stroke={getKeyColor(circleIndex, 'vivid', scheme)}
            strokeWidth={THICKNESS}
            strokeDasharray={[0, GAP / 2, CIRCUMFERENCE / KEY_COUNT - GAP, CIRCUMFERENCE]}
            transform={`rotate(${(circleIndex - 0.5) * ARC_DEGREES - 90} ${SIZE / 2} ${SIZE / 2})`}
          />
        ))}
      </Svg>
      <Icon icon={icon} size={size * ICON_SIZE_RATIO} />
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
});
