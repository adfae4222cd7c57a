import { AnimatedLegendList } from '@legendapp/list/reanimated';
import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { getSheetMetrics } from '../../../components/sheet/sheetMetrics';
import type { Block } from './blocks';
import { SheetBlock, type BlockOptions } from './SheetBlock';
import type { SheetScroll } from './useSheetScroll';

interface SheetListProps {
  blocks: Block[];
  options: BlockOptions;
  footer: ReactElement;
  scroll: SheetScroll;
  isScrollEnabled: boolean;
}

function getBlockKey(block: Block): string {
  return block.key;
}

/** Only the blocks on screen are transposed and laid out. The list keeps the first of them still when they resize. */
export function SheetList({ blocks, options, footer, scroll, isScrollEnabled }: SheetListProps) {
  const { listRef, scrollViewRef, isAtEnd, isDragging, getFirstVisibleIndex, setFirstVisibleIndex } = scroll;
  const { tokenHeight, lyricHeight, lineGap } = getSheetMetrics(options.fontSize);
  const [initialIndex] = useState(() => Math.min(getFirstVisibleIndex(), blocks.length - 1));
  const sharedValues = useMemo(() => ({ isAtEnd }), [isAtEnd]);
  return (
    <AnimatedLegendList
      testID="sheet-list"
      ref={listRef}
      refScrollView={scrollViewRef}
      sharedValues={sharedValues}
      data={blocks}
      extraData={options}
      keyExtractor={getBlockKey}
      renderItem={({ item }) => <SheetBlock block={item} options={options} />}
      ListFooterComponent={footer}
      estimatedItemSize={tokenHeight + lyricHeight + lineGap}
      initialScrollIndex={initialIndex > 0 ? initialIndex : undefined}
      onFirstVisibleItemChanged={({ index }) => setFirstVisibleIndex(index)}
      maintainVisibleContentPosition
      recycleItems={false}
      showImmediately
      scrollEnabled={isScrollEnabled}
      onScrollBeginDrag={() => isDragging.set(true)}
      onScrollEndDrag={() => isDragging.set(false)}
      style={styles.list}
    />
  );
}

const styles = StyleSheet.create({ list: { flex: 1 } });
