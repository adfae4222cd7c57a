import { Pressable, View } from 'react-native';
import type { Chord } from '../../music/chord';
import type { Row, Segment } from '../../song/layout/layOutLine';
import { TOKEN_GAP } from '../../song/layout/wrapCells';
import { isMarker } from '../../song/marker';
import { FONTS } from '../../theme/typography';
import { createStyles } from '../../theme/useTheme';
import { Text } from '../Text';
import { getSheetMetrics } from './sheetMetrics';

const CHORD_HIT_SLOP = { top: 12, bottom: 4 };

interface SheetSegmentProps {
  segment: Segment;
  row: Row;
  fontSize: number;
  isRightToLeft: boolean;
  marksUnrecognizedTokens: boolean;
  onChordPress?: (chord: Chord) => void;
}

/** A token above its lyric. The lyric is part of the chord's touch target, since the chord alone is too small. */
export function SheetSegment(props: SheetSegmentProps) {
  const { segment, row, fontSize, isRightToLeft, marksUnrecognizedTokens, onChordPress } = props;
  const { token, lyric, gap, dividesWord } = segment;
  const styles = useStyles();
  const { columnWidth, tokenHeight, lyricHeight } = getSheetMetrics(fontSize);
  const chord = token?.chord;
  const isMarked = marksUnrecognizedTokens && token && !chord && !isMarker(token.text);
  const direction = isRightToLeft ? styles.rightToLeft : styles.leftToRight;
  const tokenGap = segment === row.segments.at(-1) ? 0 : TOKEN_GAP * columnWidth;

  const content = (
    <>
      {token && (
        <Text
          allowFontScaling={false}
          color={chord ? 'accent' : 'textMuted'}
          style={[
            chord ? styles.chord : styles.text,
            { fontSize, lineHeight: tokenHeight },
            isRightToLeft
              ? { alignSelf: 'flex-end', marginLeft: tokenGap }
              : { alignSelf: 'flex-start', marginRight: tokenGap },
            isMarked && styles.markedToken,
          ]}
        >
          {token.text}
        </Text>
      )}
      <View style={[direction, row.hasLyric && { minHeight: lyricHeight }]}>
        {lyric !== '' && (
          <Text allowFontScaling={false} style={[styles.text, { fontSize, lineHeight: lyricHeight }]}>
            {lyric}
          </Text>
        )}
        {/* Platforms disagree on the width of trailing spaces, so a view stands for them. */}
        {gap > 0 && <View style={{ width: gap * columnWidth }} />}
        {dividesWord && <View style={styles.connector} />}
      </View>
    </>
  );

  if (!chord || !onChordPress) return <View style={styles.segment}>{content}</View>;
  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      hitSlop={CHORD_HIT_SLOP}
      onPress={() => onChordPress(chord)}
      style={({ pressed }) => [styles.segment, pressed && styles.pressed]}
    >
      {content}
    </Pressable>
  );
}

const useStyles = createStyles((colors) => ({
  segment: { maxWidth: '100%' },
  pressed: { opacity: 0.6 },
  leftToRight: { flexDirection: 'row' },
  rightToLeft: { flexDirection: 'row-reverse' },
  text: { fontFamily: FONTS.sheet },
  chord: { fontFamily: FONTS.sheetBold },
  markedToken: {
    borderRadius: 4,
    fontFamily: FONTS.sheetBold,
    color: colors.warning,
    backgroundColor: colors.warningSoft,
    textDecorationLine: 'underline',
  },
  connector: { flexGrow: 1, alignSelf: 'center', height: 1, marginTop: 3, backgroundColor: colors.textMuted },
}));
