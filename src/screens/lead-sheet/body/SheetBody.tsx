import { useMemo } from 'react';
import type { Chord } from '../../../music/chord';
import type { Song } from '../../../song/song';
import { EmptySheet } from './EmptySheet';
import { SheetColumns } from './SheetColumns';
import { SheetFooter } from './SheetFooter';
import { SheetList } from './SheetList';
import type { SheetContent } from './useSheetContent';
import type { SheetScroll } from './useSheetScroll';

interface SheetBodyProps {
  song: Song;
  content: SheetContent;
  scroll: SheetScroll;
  coveredHeight: number;
  isStageMode: boolean;
  isScrollEnabled: boolean;
  onChordPress?: (chord: Chord) => void;
}

export function SheetBody(props: SheetBodyProps) {
  const { song, content, scroll, coveredHeight, isStageMode, isScrollEnabled, onChordPress } = props;
  const { blocks, displayToken, width, columnBreak } = content;
  const { fontSize, notation } = song;
  const options = useMemo(
    () => ({ displayToken, fontSize, width, notation, onChordPress }),
    [displayToken, fontSize, width, notation, onChordPress],
  );
  if (blocks.length === 0) return <EmptySheet song={song} isLocked={isStageMode} />;

  const footer = <SheetFooter copyright={song.copyright} width={width} coveredHeight={coveredHeight} />;
  return columnBreak === null ? (
    <SheetList blocks={blocks} options={options} footer={footer} scroll={scroll} isScrollEnabled={isScrollEnabled} />
  ) : (
    <SheetColumns blocks={blocks} columnBreak={columnBreak} options={options} footer={footer} />
  );
}
