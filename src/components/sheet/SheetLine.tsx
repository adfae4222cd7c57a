import { StyleSheet, View } from 'react-native';
import { isStanzaBreak } from '../../song/line';
import { FONTS } from '../../theme/typography';
import { Text } from '../Text';
import { ChordLyricLine, type SheetLineProps } from './ChordLyricLine';
import { getSheetMetrics } from './sheetMetrics';
import { Tablature } from './Tablature';

/** One line of a sheet, of any type, without margins. Its size follows `fontSize`, not the system's text size. */
export function SheetLine(props: SheetLineProps) {
  const { line, fontSize, width } = props;
  const { sectionFontSize, commentFontSize, lyricHeight, stanzaGap } = getSheetMetrics(fontSize);
  switch (line.type) {
    case 'section':
      return (
        <Text
          role="heading"
          color="textMuted"
          allowFontScaling={false}
          style={[styles.section, { fontSize: sectionFontSize, lineHeight: lyricHeight }]}
        >
          {line.text}
        </Text>
      );
    case 'comment':
      return (
        <Text color="textMuted" allowFontScaling={false} style={{ fontSize: commentFontSize, lineHeight: lyricHeight }}>
          {line.text}
        </Text>
      );
    case 'tab':
      return <Tablature rows={[line.text]} fontSize={fontSize} width={width} />;
    default:
      return isStanzaBreak(line) ? <View style={{ height: stanzaGap }} /> : <ChordLyricLine {...props} />;
  }
}

const styles = StyleSheet.create({
  section: { fontFamily: FONTS.bold, letterSpacing: 0.8, textTransform: 'uppercase' },
});
