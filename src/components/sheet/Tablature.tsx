import { StyleSheet } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';
import { estimateTextWidth } from '../../song/layout/glyphWidth';
import { FONTS } from '../../theme/typography';
import { Text } from '../Text';
import { countColumns, getSheetMetrics } from './sheetMetrics';

interface TablatureProps {
  rows: string[];
  fontSize: number;
  width: number;
}

/** Never wraps: its rows scroll sideways together. One that fits leaves the swipe to its screen. */
export function Tablature({ rows, fontSize, width }: TablatureProps) {
  const columnCount = countColumns(width, fontSize);
  return (
    <ScrollView horizontal persistentScrollbar scrollEnabled={rows.some((row) => estimateTextWidth(row) > columnCount)}>
      <Text
        allowFontScaling={false}
        style={[styles.text, { fontSize, lineHeight: getSheetMetrics(fontSize).tokenHeight }]}
      >
        {rows.join('\n')}
      </Text>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ text: { fontFamily: FONTS.sheet } });
