import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SCREEN_MARGIN } from '../theme/metrics';
import { COMPACT_FONT_SCALE, Text } from './Text';

/** The large title of a tab, with its controls as `children`. */
export function TabHeader({ title, children }: { title: string; children?: ReactNode }) {
  return (
    <View style={styles.header}>
      <Text role="heading" variant="title" maxFontSizeMultiplier={COMPACT_FONT_SCALE} style={styles.title}>
        {title}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: 8,
    paddingVertical: 8,
    paddingHorizontal: SCREEN_MARGIN,
  },
  title: { flexGrow: 1, paddingLeft: 4, paddingVertical: 2 },
});
