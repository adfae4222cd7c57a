import type { LegendListRef } from '@legendapp/list/react-native';
import { useRef } from 'react';
import type Animated from 'react-native-reanimated';
import { useAnimatedRef, useReducedMotion, useSharedValue } from 'react-native-reanimated';
import type { PageDirection } from '../../../services/Services';
import { findPageOffset } from './findPageOffset';

/** The list can report the end of an animated scroll while it is still under way. */
const MIN_JUMP_DURATION_MS = 600;

export type SheetScroll = ReturnType<typeof useSheetScroll>;

/** The scroll state of a SheetList, and the commands that move it. They do nothing while no list is mounted. */
export function useSheetScroll() {
  const listRef = useRef<LegendListRef>(null);
  const scrollViewRef = useAnimatedRef<Animated.ScrollView>();
  const isAtEnd = useSharedValue(false);
  const isTouched = useSharedValue(false);
  const isDragging = useSharedValue(false);
  const isJumping = useSharedValue(false);
  const firstVisibleIndexRef = useRef(0);
  /** The jump in progress. A second page turn continues from its target, so that none is lost. */
  const jumpRef = useRef<{ offset?: number } | null>(null);
  const animated = !useReducedMotion();

  async function jumpTo(target: { offset: number } | { index: number; offset?: undefined }) {
    jumpRef.current = target;
    isJumping.set(true);
    const scrolling =
      'index' in target
        ? listRef.current?.scrollToIndex({ index: target.index, animated })
        : listRef.current?.scrollToOffset({ offset: target.offset, animated });
    await Promise.all([scrolling, new Promise((resolve) => setTimeout(resolve, MIN_JUMP_DURATION_MS))]);
    if (jumpRef.current !== target) return;
    jumpRef.current = null;
    isJumping.set(false);
  }

  /** Returns false if the sheet has no further page in `direction`. `coveredHeight` is hidden at the bottom. */
  function turnPage(direction: PageDirection, coveredHeight: number): boolean {
    if (!listRef.current) return false;
    const { data, scroll, scrollLength, contentLength, positionAtIndex, sizeAtIndex } = listRef.current.getState();
    const lastIndex = data.length - 1;
    const offset = findPageOffset(direction, {
      offset: jumpRef.current?.offset ?? scroll,
      pageHeight: scrollLength - coveredHeight,
      sheetHeight: positionAtIndex(lastIndex) + (sizeAtIndex(lastIndex) || 0),
      findBlockTop: (y) => positionAtIndex(data.findLastIndex((_, index) => positionAtIndex(index) <= y)),
    });
    if (offset !== null) void jumpTo({ offset: Math.min(offset, contentLength - scrollLength) });
    return offset !== null;
  }

  return {
    listRef,
    scrollViewRef,
    isAtEnd,
    isTouched,
    isDragging,
    isJumping,
    turnPage,
    jumpToBlock: (index: number) => jumpTo({ index }),
    getFirstVisibleIndex: () => firstVisibleIndexRef.current,
    setFirstVisibleIndex: (index: number) => void (firstVisibleIndexRef.current = index),
  };
}
