import { StyleSheet, View } from 'react-native';
import type { Chord } from '../../music/chord';
import type { Notation } from '../../music/notation';
import type { DisplayToken } from '../../song/chordDisplay';
import { describeLine, describeToken } from '../../song/layout/describeLine';
import { layOutLine } from '../../song/layout/layOutLine';
import { CONTINUATION_INDENT } from '../../song/layout/wrapCells';
import type { Line } from '../../song/line';
import { countColumns, getSheetMetrics } from './sheetMetrics';
import { SheetSegment } from './SheetSegment';

/** The first letter is Hebrew or Arabic. */
const RIGHT_TO_LEFT_PATTERN = /^\P{L}*[\u05d0-\u08ff]/u;

export interface SheetLineProps {
  line: Line;
  displayToken: DisplayToken;
  fontSize: number;
  /** The width that the line may fill, in points. */
  width: number;
  /** The notation of `displayToken`, for the screen reader. */
  notation?: Notation;
  /** Highlights the tokens that would not transpose. */
  marksUnrecognizedTokens?: boolean;
  /** Receives the chord in the displayed key and format. */
  onChordPress?: (chord: Chord) => void;
}

export function ChordLyricLine(props: SheetLineProps) {
  const { line, displayToken, fontSize, width, notation = 'english', marksUnrecognizedTokens, onChordPress } = props;
  const { columnWidth, rowGap } = getSheetMetrics(fontSize);
  const isRightToLeft = RIGHT_TO_LEFT_PATTERN.test(line.text);
  const indentStyle = { [isRightToLeft ? 'paddingRight' : 'paddingLeft']: CONTINUATION_INDENT * columnWidth };
  const chordActions = [...new Set(line.chords.map(({ chord }) => chord))]
    .filter((storedToken) => onChordPress && displayToken(storedToken).chord)
    .map((name) => ({ name, label: `Show ${describeToken(displayToken(name), notation)}` }));

  return (
    <View
      accessible
      aria-label={describeLine(line, displayToken, notation)}
      accessibilityActions={chordActions}
      onAccessibilityAction={({ nativeEvent }) => {
        const { chord } = displayToken(nativeEvent.actionName);
        if (chord) onChordPress?.(chord);
      }}
    >
      {layOutLine(line, displayToken, countColumns(width, fontSize)).map((row, rowIndex) => (
        <View
          key={rowIndex}
          style={[
            isRightToLeft ? styles.rightToLeftRow : styles.row,
            rowIndex > 0 && indentStyle,
            rowIndex > 0 && row.hasTokens && { marginTop: rowGap },
          ]}
        >
          {row.segments.map((segment, segmentIndex) => (
            <SheetSegment
              key={segmentIndex}
              segment={segment}
              row={row}
              fontSize={fontSize}
              isRightToLeft={isRightToLeft}
              marksUnrecognizedTokens={marksUnrecognizedTokens ?? false}
              onChordPress={onChordPress}
            />
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end' },
  rightToLeftRow: { flexDirection: 'row-reverse', alignItems: 'flex-end' },
});
