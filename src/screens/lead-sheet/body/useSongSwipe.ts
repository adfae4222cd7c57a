import { useEffect } from 'react';
import { useWindowDimensions } from 'react-native';
import { usePanGesture } from 'react-native-gesture-handler';
import { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { SetPosition } from '../setPosition';

/** Larger than a scroll view's own threshold, so that the sheet and its tablature get a drag first. */
const SWIPE_START_DISTANCE_PT = 24;
const MAX_VERTICAL_DISTANCE_PT = 16;
/** The system's back swipe starts here. */
const EDGE_WIDTH_PT = 24;
const TURN_DISTANCE_PT = 72;
/** A flick counts as if it went on for this long. */
const FLICK_PROJECTION_SECONDS = 0.1;
/** The sheet follows the finger by this share where the set has no further song. */
const END_RESISTANCE_RATIO = 0.2;
const ENTRY_DISTANCE_PT = 56;
const SLIDE_MS = 180;

/** The swipe from song to song, and the style that slides the sheet in and lets it follow the finger. */
export function useSongSwipe(set: SetPosition | undefined) {
  const { width } = useWindowDimensions();
  const translation = useSharedValue((set?.arrivalStep ?? 0) * ENTRY_DISTANCE_PT);
  const hasPrevious = set !== undefined && set.index > 0;
  const hasNext = set?.nextEntry !== undefined;
  const moveInSet = (step: -1 | 1) => set?.onStep(step);
  useEffect(() => translation.set(withTiming(0, { duration: SLIDE_MS })), [translation]);

  const swipe = usePanGesture({
    testID: 'song-swipe',
    enabled: set !== undefined,
    maxPointers: 1,
    activeOffsetX: [-SWIPE_START_DISTANCE_PT, SWIPE_START_DISTANCE_PT],
    failOffsetY: [-MAX_VERTICAL_DISTANCE_PT, MAX_VERTICAL_DISTANCE_PT],
    hitSlop: { left: -EDGE_WIDTH_PT },
    onUpdate: ({ translationX }) => {
      const hasSong = translationX < 0 ? hasNext : hasPrevious;
      translation.set(translationX * (hasSong ? 1 : END_RESISTANCE_RATIO));
    },
    onDeactivate: ({ translationX, velocityX, canceled }) => {
      const distance = translationX + velocityX * FLICK_PROJECTION_SECONDS;
      const hasSong = distance < 0 ? hasNext : hasPrevious;
      const isTurn = !canceled && hasSong && Math.abs(distance) > TURN_DISTANCE_PT;
      translation.set(withTiming(isTurn ? Math.sign(distance) * width : 0, { duration: SLIDE_MS }));
      if (isTurn) scheduleOnRN(moveInSet, distance < 0 ? 1 : -1);
    },
  });
  const swipeStyle = useAnimatedStyle(() => ({
    opacity: 1 - Math.abs(translation.get()) / width,
    transform: [{ translateX: translation.get() }],
  }));
  return { swipe, swipeStyle };
}
