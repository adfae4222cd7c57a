import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

export const PANEL_PADDING = 12;

/** A padded row of one of the Circle's cards. */
export function PanelSection({ children }: { children: ReactNode }) {
  return <View style={styles.section}>{children}</View>;
}

const styles = StyleSheet.create({ section: { gap: 8, padding: PANEL_PADDING } });
