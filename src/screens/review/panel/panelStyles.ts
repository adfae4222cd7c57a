import { StyleSheet } from 'react-native';

export const PANEL_MARGIN = 12;
/** The size of lyrics and chords in the panel, in points. */
export const PANEL_FONT_SIZE = 18;

export const panelStyles = StyleSheet.create({
  scroller: { flexGrow: 0 },
  body: { gap: 8, paddingBottom: 8 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 8, paddingHorizontal: PANEL_MARGIN },
});
