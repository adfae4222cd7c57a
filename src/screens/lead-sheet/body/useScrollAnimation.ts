import { useCallback, useEffect } from 'react';
import { scrollTo, useFrameCallback, useScrollOffset, useSharedValue, type FrameInfo } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { SheetScroll } from './useSheetScroll';

/** How long the sheet rests after a touch, a fling or a page turn. */
const RESUME_DELAY_MS = 400;
/** The reported offset trails the commanded one by a few frames. A larger difference is someone else's scrolling. */
const MAX_DRIFT_PT = 12;
/** A longer frame, such as the first after the app was in the background, must not make the sheet jump. */
const MAX_FRAME_MS = 100;

interface ScrollAnimationOptions {
  scroll: SheetScroll;
  isActive: boolean;
  pointsPerSecond: number;
  onEnd: () => void;
}

/** Scrolls the sheet on the UI thread while `isActive`, and gives way to every other movement. */
export function useScrollAnimation({ scroll, isActive, pointsPerSecond, onEnd }: ScrollAnimationOptions): void {
  const { listRef, scrollViewRef, isAtEnd, isTouched, isDragging, isJumping } = scroll;
  const scrollOffset = useScrollOffset(isActive ? scrollViewRef : null);
  // Keeps the fractions of a pixel that the scroll view rounds away.
  const exactOffset = useSharedValue(0);
  const remainingDelayMs = useSharedValue(0);

  const scrollFrame = useCallback(
    ({ timeSincePreviousFrame }: FrameInfo) => {
      'worklet';
      const frameMs = Math.min(timeSincePreviousFrame ?? 0, MAX_FRAME_MS);
      const isResting = remainingDelayMs.get() > 0;
      const drift = Math.abs(scrollOffset.get() - exactOffset.get());
      const isMovedByUser = drift > (isResting ? 0 : MAX_DRIFT_PT);
      if (isTouched.get() || isDragging.get() || isJumping.get() || isMovedByUser) {
        exactOffset.set(scrollOffset.get());
        remainingDelayMs.set(RESUME_DELAY_MS);
      } else if (isResting) remainingDelayMs.set(remainingDelayMs.get() - frameMs);
      else if (isAtEnd.get()) scheduleOnRN(onEnd);
      else {
        exactOffset.set(exactOffset.get() + (pointsPerSecond * frameMs) / 1000);
        scrollTo(scrollViewRef, 0, exactOffset.get(), false);
      }
    },
    [
      exactOffset,
      isAtEnd,
      isDragging,
      isJumping,
      isTouched,
      onEnd,
      pointsPerSecond,
      remainingDelayMs,
      scrollOffset,
      scrollViewRef,
    ],
  );
  const { setActive } = useFrameCallback(scrollFrame, false);

  useEffect(() => {
    // The list must not hold on to an earlier target while it is scrolled from the UI thread.
    if (isActive && !isJumping.get()) listRef.current?.cancelScroll();
    const startOffset = listRef.current?.getState().scroll ?? 0;
    scrollOffset.set(startOffset);
    exactOffset.set(startOffset);
    setActive(isActive);
  }, [exactOffset, isActive, isJumping, listRef, scrollOffset, setActive]);
}
