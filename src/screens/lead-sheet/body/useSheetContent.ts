import { useMemo, useState } from 'react';
import { useWindowDimensions, type LayoutChangeEvent } from 'react-native';
import { useSettings } from '../../../hooks/settings';
import { createTokenDisplay } from '../../../song/chordDisplay';
import type { Song } from '../../../song/song';
import { arrangeSheet, getLongestLineLength } from './arrangeSheet';
import { stackBlocks } from './blockGeometry';
import { createBlocks } from './blocks';
import { COPYRIGHT_HEIGHT } from './SheetFooter';

export type SheetContent = ReturnType<typeof useSheetContent>;

/** Arranges `song` in the viewport. A change of key or size costs one screen of lines, whatever the song's length. */
export function useSheetContent(song: Song, coveredHeight: number) {
  const { lines, originalKey, transposeSteps, chordFormat, notation, fontSize } = song;
  const { accidentals, isLyricsOnly } = useSettings();
  const windowSize = useWindowDimensions();
  const [viewport, setViewport] = useState({ width: windowSize.width, height: windowSize.height });

  const blocks = useMemo(() => createBlocks(lines, isLyricsOnly), [lines, isLyricsOnly]);
  const longestLineLength = useMemo(() => getLongestLineLength(blocks), [blocks]);
  const displayToken = useMemo(
    () => createTokenDisplay({ originalKey, transposeSteps, chordFormat, accidentals, notation }),
    [originalKey, transposeSteps, chordFormat, accidentals, notation],
  );
  const footerHeight = coveredHeight + (song.copyright === '' ? 0 : COPYRIGHT_HEIGHT);
  const space = { displayToken, fontSize, viewport, footerHeight, longestLineLength };
  const { width, columnBreak } = arrangeSheet(blocks, space);
  const fitsOneColumn = stackBlocks(blocks, { displayToken, fontSize, width }, viewport.height - footerHeight) !== null;

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent) {
    // A screen that is covered by another one may report no size.
    if (layout.width > 0) setViewport({ width: layout.width, height: layout.height });
  }

  return { blocks, displayToken, width, columnBreak, canScroll: columnBreak === null && !fitsOneColumn, handleLayout };
}
