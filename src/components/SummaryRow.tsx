import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from './Text';

export const SUMMARY_ROW_HEIGHT = 68;

interface SummaryRowProps {
  leading: ReactNode;
  title: string;
  subtitle: string;
  /** Further lines under the subtitle. */
  children?: ReactNode;
  trailing?: ReactNode;
}

/** The layout of a song or setlist row. The caller makes it tappable. */
export function SummaryRow({ leading, title, subtitle, children, trailing }: SummaryRowProps) {
  return (
    <View style={styles.row}>
      {leading}
      <View style={styles.texts}>
        <Text variant="bodyStrong" numberOfLines={2}>
          {title}
        </Text>
        {subtitle !== '' && (
          <Text variant="caption" color="textMuted" numberOfLines={1}>
            {subtitle}
          </Text>
        )}
        {children}
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: SUMMARY_ROW_HEIGHT,
    paddingHorizontal: 14,
    paddingVertical: 12,
  },
  texts: { flex: 1 },
});
