import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from './Text';
import { useIsLargeText } from './useIsLargeText';

export const SUMMARY_ROW_HEIGHT = 68;

interface SummaryRowProps {
  leading: ReactNode;
  title: string;
  subtitle: string;
  /** Further lines under the subtitle. */
  children?: ReactNode;
  trailing?: ReactNode;
}

/** The layout of a song or setlist row. The caller makes it tappable. Large text gets the row's whole width. */
export function SummaryRow({ leading, title, subtitle, children, trailing }: SummaryRowProps) {
  const isLargeText = useIsLargeText();
  const texts = (
    <View style={isLargeText ? styles.fullWidthTexts : styles.texts}>
      <Text variant="bodyStrong" numberOfLines={isLargeText ? undefined : 2}>
        {title}
      </Text>
      {subtitle !== '' && (
        <Text variant="caption" color="textMuted" numberOfLines={isLargeText ? undefined : 1}>
          {subtitle}
        </Text>
      )}
      {children}
    </View>
  );
  return (
    <View style={[styles.row, isLargeText && styles.wrappingRow]}>
      {leading}
      {!isLargeText && texts}
      {trailing}
      {isLargeText && texts}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    columnGap: 12,
    minHeight: SUMMARY_ROW_HEIGHT,
    paddingHorizontal: 14,
    paddingVertical: 12,
  },
  wrappingRow: { flexWrap: 'wrap', justifyContent: 'space-between', rowGap: 4 },
  texts: { flex: 1 },
  fullWidthTexts: { width: '100%' },
});
