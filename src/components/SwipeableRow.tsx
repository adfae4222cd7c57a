import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { createStyles } from '../theme/useTheme';
import { Icon } from './Icon';
import { COMPACT_FONT_SCALE, Text } from './Text';
import { Touchable } from './Touchable';

const ACTION_WIDTH_PT = 88;
const SWIPE_START_DISTANCE_PT = 12;
/** A flick counts as the distance that it would travel in this time. */
const MOMENTUM_SECONDS = 0.05;
const SNAP_ANIMATION = { duration: 180 };

interface SwipeableRowProps {
  label: string;
  /** Runs from the button that a swipe to the left reveals, and from the row's screen-reader action. */
  onDelete: () => void;
  onPress: () => void;
  /** Identifies the swipe gesture. */
  testID?: string;
  children: ReactNode;
}

/** A tappable list row with a Delete button behind it. */
export function SwipeableRow({ label, onDelete, onPress, testID, children }: SwipeableRowProps) {
  const styles = useStyles();
  const [isDeleteRevealed, setIsDeleteRevealed] = useState(false);
  const offset = useSharedValue(0);
  const frontStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));

  function snapRow(isOpen: boolean) {
    'worklet';
    offset.set(
      withTiming(isOpen ? -ACTION_WIDTH_PT : 0, SNAP_ANIMATION, (isFinished) => {
        if (isFinished && !isOpen) scheduleOnRN(setIsDeleteRevealed, false);
      }),
    );
  }

  const swipe = usePanGesture({
    testID,
    activeOffsetX: [-SWIPE_START_DISTANCE_PT, SWIPE_START_DISTANCE_PT],
    onActivate: () => scheduleOnRN(setIsDeleteRevealed, true),
    onUpdate: (event) => offset.set(clamp(offset.get() + event.changeX, -ACTION_WIDTH_PT, 0)),
    onDeactivate: (event) => snapRow(offset.get() + event.velocityX * MOMENTUM_SECONDS < -ACTION_WIDTH_PT / 2),
  });

  function requestDeletion() {
    snapRow(false);
    onDelete();
  }

  return (
    <GestureDetector gesture={swipe}>
      <View testID="swipeable-row" collapsable={false}>
        {isDeleteRevealed && (
          <Touchable label="Delete" onPress={requestDeletion} style={styles.action}>
            <Icon icon={Trash} size={20} color="onDanger" />
            <Text variant="captionStrong" color="onDanger" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
              Delete
            </Text>
          </Touchable>
        )}
        <Animated.View style={[styles.front, frontStyle]}>
          <Touchable
            label={label}
            accessibilityActions={[{ name: 'delete', label: 'Delete' }]}
            onAccessibilityAction={requestDeletion}
            onPress={isDeleteRevealed ? () => snapRow(false) : onPress}
          >
            {children}
          </Touchable>
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const useStyles = createStyles((colors) => ({
  front: { backgroundColor: colors.surface },
  action: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    width: ACTION_WIDTH_PT,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    backgroundColor: colors.danger,
  },
}));
