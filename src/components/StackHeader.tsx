import { router } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from './IconButton';
import { COMPACT_FONT_SCALE, Text } from './Text';

/** A screen that a link opened has no history, so it returns to the library. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

interface StackHeaderProps {
  title: string;
  subtitle?: string;
  /** Controls at the end of the header. */
  children?: ReactNode;
}

/** The slim header of a pushed screen. */
export function StackHeader({ title, subtitle, children }: StackHeaderProps) {
  return (
    <View style={styles.header}>
      <IconButton icon={ChevronLeft} label="Back" onPress={navigateBack} />
      <View style={styles.titles}>
        <Text role="heading" variant="subheading" numberOfLines={1} maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="textMuted" numberOfLines={1} maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', minHeight: 56, paddingLeft: 4, paddingRight: 8 },
  titles: { flex: 1, paddingRight: 8 },
});
