import { useCallback, useState } from 'react';
import { useUpdateSongView } from '../../hooks/songs';
import type { Song } from '../../song/song';
import { getPointsPerSecond, getSpeedLevel } from './body/scrollSpeed';
import { useScrollAnimation } from './body/useScrollAnimation';
import type { SheetScroll } from './body/useSheetScroll';

export type Autoscroll = ReturnType<typeof useAutoscroll>;

interface AutoscrollOptions {
  song: Song;
  scroll: SheetScroll;
  /** False for a song that fits the screen. */
  canScroll: boolean;
  /** False while a bottom sheet or another screen covers the song, which then waits. */
  isInFront: boolean;
}

/** Runs until it is paused or the song ends. The speed is saved with the song. */
export function useAutoscroll({ song, scroll, canScroll, isInFront }: AutoscrollOptions) {
  const updateView = useUpdateSongView(song.id);
  const [isStarted, setIsStarted] = useState(false);
  const stop = useCallback(() => setIsStarted(false), []);
  const isRunning = isStarted && canScroll;
  const speedLevel = getSpeedLevel(song.scrollSpeed);
  const pointsPerSecond = getPointsPerSecond(speedLevel, song.fontSize);
  useScrollAnimation({ scroll, isActive: isRunning && isInFront, pointsPerSecond, onEnd: stop });

  function start() {
    // Android reports no end for a cancelled drag.
    scroll.isDragging.set(false);
    if (scroll.isAtEnd.get()) void scroll.jumpToBlock(0);
    setIsStarted(true);
  }

  function changeSpeed(step: number) {
    updateView(({ scrollSpeed }) => ({ scrollSpeed: getSpeedLevel(scrollSpeed, step) }));
  }

  return { canScroll, isRunning, speedLevel, start, stop, changeSpeed };
}
