import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue, withTiming, type SharedValue } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from '../../../theme/useTheme';
import { DEGREES_PER_STEP, getSectorPath, HUB_RADIUS, RIM_RADIUS } from './wheelGeometry';

/** The frame holds a key and its two neighbors. */
const HALF_WIDTH_STEPS = 1.5;
/** A fraction of the wheel's radius. */
const OUTLINE_WIDTH = 0.015;

interface WheelFrameProps {
  radius: number;
  frameSteps: SharedValue<number>;
  ringSteps: SharedValue<number>;
  /** From the tonic to the middle of the frame. A mode's chords lie to one side of its tonic. */
  offsetSteps: number;
}

/** The upper disc of a printed chord wheel: an outline around the chords of the key signature. */
export function WheelFrame({ radius, frameSteps, ringSteps, offsetSteps }: WheelFrameProps) {
  const { colors } = useTheme();
  const animatedOffsetSteps = useDerivedValue(() => withTiming(offsetSteps));
  const turnStyle = useAnimatedStyle(() => {
    const steps = frameSteps.get() + animatedOffsetSteps.get() - ringSteps.get();
    return { transform: [{ rotate: `${steps * DEGREES_PER_STEP}deg` }] };
  });
  return (
    <Animated.View style={[StyleSheet.absoluteFill, turnStyle]}>
      <Svg width={2 * radius} height={2 * radius} viewBox={`${-radius} ${-radius} ${2 * radius} ${2 * radius}`}>
        <Path
          d={getSectorPath(-HALF_WIDTH_STEPS, HALF_WIDTH_STEPS, HUB_RADIUS * radius, RIM_RADIUS * radius)}
          fill="none"
          stroke={colors.text}
          strokeWidth={OUTLINE_WIDTH * radius}
          strokeLinejoin="round"
        />
      </Svg>
    </Animated.View>
  );
}
