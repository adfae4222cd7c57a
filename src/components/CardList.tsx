import { LegendList, type LegendListRef } from '@legendapp/list/react-native';
import { useEffect, useRef, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SCREEN_MARGIN } from '../theme/metrics';
import { CardSlice } from './Card';
import { SUMMARY_ROW_HEIGHT } from './SummaryRow';

interface CardListProps<Item> {
  testID: string;
  items: Item[];
  renderRow: (item: Item) => ReactNode;
  /** The list returns to its top when this changes. */
  scrollResetKey: string;
  onEndReached?: () => void;
}

/** A virtualized list of SummaryRows that looks like one Card. */
export function CardList<Item extends { id: string }>({
  testID,
  items,
  renderRow,
  scrollResetKey,
  onEndReached,
}: CardListProps<Item>) {
  const { bottom } = useSafeAreaInsets();
  const list = useRef<LegendListRef>(null);
  useEffect(() => void list.current?.scrollToOffset({ offset: 0, animated: false }), [scrollResetKey]);
  return (
    <LegendList
      ref={list}
      testID={testID}
      data={items}
      extraData={renderRow}
      keyExtractor={(item) => item.id}
      renderItem={({ item, index }) => (
        <CardSlice isFirst={index === 0} isLast={index === items.length - 1}>
          {renderRow(item)}
        </CardSlice>
      )}
      estimatedItemSize={SUMMARY_ROW_HEIGHT}
      recycleItems={false}
      maintainVisibleContentPosition={false}
      onEndReached={onEndReached}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      style={styles.list}
      contentContainerStyle={{
        paddingLeft: SCREEN_MARGIN,
        paddingRight: SCREEN_MARGIN,
        paddingBottom: bottom + SCREEN_MARGIN,
      }}
    />
  );
}

const styles = StyleSheet.create({ list: { flex: 1 } });
