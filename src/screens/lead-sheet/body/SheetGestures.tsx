import { useState, type ReactNode } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { GestureDetector, useCompetingGestures, usePinchGesture, useTapGesture } from 'react-native-gesture-handler';
import Animated, { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { PageDirection } from '../../../services/Services';
import { clampFontSize } from '../../../song/song';
import type { SetPosition } from '../setPosition';
import { useSongSwipe } from './useSongSwipe';

/** A tap in this upper share of the sheet turns back. Turning on is more common and gets the rest. */
export const PREVIOUS_PAGE_HEIGHT_RATIO = 1 / 3;
const MAX_TAP_DISTANCE_PT = 12;

interface SheetGesturesProps {
  fontSize: number;
  isStageMode: boolean;
  set: SetPosition | undefined;
  isTouched: SharedValue<boolean>;
  onFontSizeChange: (fontSize: number) => void;
  onTurnPage: (direction: PageDirection) => void;
  /** Scrolling is off while two fingers are down, or the scroll view could take the pinch for a drag. */
  children: (isScrollEnabled: boolean) => ReactNode;
}

/** Pinch to resize, swipe to another song of a set, and in stage mode tap to turn the page. */
export function SheetGestures(props: SheetGesturesProps) {
  const { fontSize, isStageMode, set, isTouched, onFontSizeChange, onTurnPage, children } = props;
  const [hasSeveralTouches, setHasSeveralTouches] = useState(false);
  const height = useSharedValue(0);
  const startFontSize = useSharedValue(fontSize);
  const { swipe, swipeStyle } = useSongSwipe(set);

  function setTouchCount(touchCount: number) {
    isTouched.set(touchCount > 0);
    setHasSeveralTouches(touchCount > 1);
  }
  const handleTouches = (event: GestureResponderEvent) => setTouchCount(event.nativeEvent.touches.length);

  const pinch = usePinchGesture({
    testID: 'sheet-pinch',
    enabled: !isStageMode,
    runOnJS: true,
    onActivate: () => startFontSize.set(fontSize),
    onUpdate: ({ scale }) => {
      const pinchedSize = clampFontSize(startFontSize.get() * scale);
      if (pinchedSize !== fontSize) onFontSizeChange(pinchedSize);
    },
    // Wrapping anew can unmount the views under the fingers, which then report no end of their touch.
    onDeactivate: () => setTouchCount(0),
  });
  const tap = useTapGesture({
    testID: 'page-tap',
    enabled: isStageMode,
    maxDistance: MAX_TAP_DISTANCE_PT,
    onActivate: ({ y }) =>
      scheduleOnRN(onTurnPage, y < height.get() * PREVIOUS_PAGE_HEIGHT_RATIO ? 'previous' : 'next'),
  });
  const gesture = useCompetingGestures(pinch, swipe, tap);

  return (
    <GestureDetector gesture={gesture}>
      <View
        testID="sheet"
        collapsable={false}
        onLayout={(event) => height.set(event.nativeEvent.layout.height)}
        onTouchStart={handleTouches}
        onTouchEnd={handleTouches}
        onTouchCancel={() => setTouchCount(0)}
        style={styles.frame}
      >
        <Animated.View style={[styles.sheet, swipeStyle]}>{children(!hasSeveralTouches)}</Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ frame: { flex: 1, overflow: 'hidden' }, sheet: { flex: 1 } });
