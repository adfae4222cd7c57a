import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { formatSignatureCount } from '../../../music/keySignature';
import { formatScale, getScaleSignature, SCALES } from '../../../music/scale';
import { describeNote } from '../../../music/speech';
import type { ScaleSelection } from '../useScaleSelection';
import { useWheelGesture } from './useWheelGesture';
import { getWheelCells } from './wheelCells';
import { WheelFrame } from './WheelFrame';
import { WheelHub } from './WheelHub';
import { WheelRings } from './WheelRings';

const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface WheelProps {
  /** The diameter in points. */
  size: number;
  selection: ScaleSelection;
  onPressHub: () => void;
}

/** The circle of fifths. The view that takes the touches never turns, so their coordinates stay those of the screen. */
export function Wheel({ size, selection, onPressHub }: WheelProps) {
  const { scale, circleIndex, accidentals, turnTo, selectWheelKey } = selection;
  const { gesture, frameSteps, ringSteps } = useWheelGesture({
    size,
    circleIndex,
    onTurn: turnTo,
    onTapKey: selectWheelKey,
  });
  const cells = useMemo(() => getWheelCells(scale, accidentals), [scale, accidentals]);
  const radius = size / 2;

  return (
    <View style={[styles.wheel, { width: size, height: size }]}>
      <View style={StyleSheet.absoluteFill}>
        <GestureDetector gesture={gesture}>
          <View
            accessible
            accessibilityRole="adjustable"
            aria-label="Circle of fifths"
            aria-valuetext={`${formatScale(scale, describeNote)}, ${formatSignatureCount(getScaleSignature(scale))}`}
            accessibilityActions={ADJUST_ACTIONS}
            onAccessibilityAction={({ nativeEvent }) =>
              turnTo(circleIndex + (nativeEvent.actionName === 'increment' ? 1 : -1))
            }
            style={{ width: size, height: size, borderRadius: radius, overflow: 'hidden' }}
          >
            <View aria-hidden style={styles.discs}>
              <WheelRings cells={cells} radius={radius} ringSteps={ringSteps} />
              <WheelFrame
                radius={radius}
                frameSteps={frameSteps}
                ringSteps={ringSteps}
                offsetSteps={SCALES[scale.type].signatureOffset}
              />
            </View>
          </View>
        </GestureDetector>
      </View>
      <WheelHub scale={scale} radius={radius} onPress={onPressHub} />
    </View>
  );
}

const styles = StyleSheet.create({
  wheel: { alignSelf: 'center', alignItems: 'center', justifyContent: 'center' },
  discs: { flex: 1, pointerEvents: 'none' },
});
