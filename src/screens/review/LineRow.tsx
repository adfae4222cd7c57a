import { memo } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { CardSlice } from '../../components/Card';
import { SheetLine } from '../../components/sheet/SheetLine';
import { COMPACT_FONT_SCALE, MAX_FONT_SCALE, Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { getLineInventory } from '../../song/editing/chordInventory';
import { describeLine } from '../../song/layout/describeLine';
import type { Line } from '../../song/line';
import { createStyles } from '../../theme/useTheme';
import type { ChordText } from './editor/chordText';
import { getLineTag } from './lineTypes';

const FONT_SIZE = 15;
const TAG_WIDTH = 72;
const ROW_PADDING = 14;

interface LineRowProps {
  lineId: number;
  line: Line;
  chordText: ChordText;
  /** The row's width in points. */
  width: number;
  isFirst: boolean;
  isLast: boolean;
  isSelected: boolean;
  onSelect: (lineId: number) => void;
}

export const LineRow = memo(function LineRow(props: LineRowProps) {
  const { lineId, line, chordText, width, isFirst, isLast, isSelected, onSelect } = props;
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const tagWidth = TAG_WIDTH * Math.min(fontScale, COMPACT_FONT_SCALE);
  const { displayToken, notation } = chordText;
  const needsCheck = getLineInventory(line).unrecognizedIndexes.length > 0;
  const label = [getLineTag(line), describeLine(line, displayToken, notation), needsCheck && 'has a chord to check'];
  return (
    <CardSlice isFirst={isFirst} isLast={isLast}>
      <Touchable
        label={label.filter(Boolean).join(', ')}
        aria-selected={isSelected}
        onPress={() => onSelect(lineId)}
        style={[styles.row, isSelected && styles.selectedRow]}
      >
        <Text
          variant="captionStrong"
          color={isSelected ? 'accent' : needsCheck ? 'warning' : 'textMuted'}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          style={[styles.tag, { width: tagWidth }]}
        >
          {getLineTag(line)}
        </Text>
        <View aria-hidden style={styles.content}>
          <SheetLine
            line={line}
            displayToken={displayToken}
            fontSize={Math.round(FONT_SIZE * Math.min(fontScale, MAX_FONT_SCALE))}
            width={width - tagWidth - 2 * ROW_PADDING}
            marksUnrecognizedTokens
          />
        </View>
      </Touchable>
    </CardSlice>
  );
});

const useStyles = createStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: ROW_PADDING, paddingVertical: 8 },
  selectedRow: { backgroundColor: colors.accentSoft },
  tag: { paddingRight: 12, fontSize: 11, lineHeight: 14 },
  content: { flex: 1, pointerEvents: 'none' },
}));
