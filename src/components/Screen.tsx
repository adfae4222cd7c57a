import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MAX_CONTENT_WIDTH, SCREEN_MARGIN } from '../theme/metrics';
import { useTheme } from '../theme/useTheme';

interface ScreenProps {
  children: ReactNode;
  /** Uses the whole width of a tablet instead of a centered column. */
  isWide?: boolean;
}

/** Keeps its content inside the top and side safe areas. Content scrolls under the bottom one. */
export function Screen({ children, isWide = false }: ScreenProps) {
  const { colors } = useTheme();
  const { top, left, right } = useSafeAreaInsets();
  return (
    <View
      style={[
        styles.screen,
        { backgroundColor: colors.background, paddingTop: top, paddingLeft: left, paddingRight: right },
      ]}
    >
      <View style={[styles.column, !isWide && styles.narrowColumn]}>{children}</View>
    </View>
  );
}

/** The scrolling body of a Screen, with the screen margin and room for the home bar. */
export function ScreenScrollView({ children }: { children: ReactNode }) {
  const { bottom } = useSafeAreaInsets();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.scrollContent, { paddingBottom: bottom + SCREEN_MARGIN }]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, alignItems: 'center' },
  column: { flex: 1, width: '100%' },
  narrowColumn: { maxWidth: MAX_CONTENT_WIDTH },
  scrollContent: { flexGrow: 1, gap: 24, paddingTop: 8, paddingHorizontal: SCREEN_MARGIN },
});
