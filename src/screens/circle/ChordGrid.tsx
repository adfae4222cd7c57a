import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { MAX_FONT_SCALE, Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { formatChord } from '../../music/chord';
import type { DiatonicChord } from '../../music/diatonicChords';
import { describeChord } from '../../music/speech';
import { MIN_TOUCH_SIZE, RADII } from '../../theme/metrics';
import { FONTS } from '../../theme/typography';
import { useTheme } from '../../theme/useTheme';
import { PANEL_PADDING } from './PanelSection';

/** The gap is inside each touch target, so that seven triads fit in one row from 360 pt. */
const CHIP_INSET = 2;
const MAX_TRIAD_SUFFIX_LENGTH = 1;
/** Holds a name such as G#m7b5 at the standard text size. */
const MIN_WIDE_CHIP_WIDTH = 72;

const CHIP_COLORS = {
  neutral: { ground: 'control', name: 'text', numeral: 'textMuted' },
  tinted: { ground: 'accentSoft', name: 'accent', numeral: 'textMuted' },
  active: { ground: 'accent', name: 'onAccent', numeral: 'onAccent' },
} as const;

interface ChordGridProps {
  chords: DiatonicChord[];
  /** The width of the card around the grid. */
  cardWidth: number;
  /** The first of these that fits is used. */
  columnCounts?: number[];
  activeIndex?: number | null;
  isTinted?: boolean;
  isDisabled?: boolean;
  /** Builds the screen reader's label from a description such as "A minor, chord 2". */
  getLabel?: (description: string, index: number) => string;
  onPress: (index: number) => void;
}

/** Chords with their numerals, in columns of equal width. */
export function ChordGrid({
  chords,
  cardWidth,
  columnCounts = [7, 4, 3, 2],
  activeIndex,
  isTinted = false,
  isDisabled,
  getLabel = (description) => description,
  onPress,
}: ChordGridProps) {
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  // The suffixes decide, not the whole names, so that the layout holds still while the wheel turns.
  const hasOnlyTriads = chords.every(({ chord }) => chord.suffix.length <= MAX_TRIAD_SUFFIX_LENGTH);
  const textScale = Math.min(MAX_FONT_SCALE, Math.max(1, fontScale));
  const minChipWidth = (hasOnlyTriads ? MIN_TOUCH_SIZE : MIN_WIDE_CHIP_WIDTH) * textScale;
  const gridWidth = cardWidth - 2 * PANEL_PADDING + 2 * CHIP_INSET;
  const columnCount = columnCounts.find((count) => Math.round(gridWidth / count) >= minChipWidth) ?? 1;
  // Rounded down, because a sum that exceeds the row by a rounding error would wrap the last chip.
  const chipWidth = Math.floor((10 * gridWidth) / columnCount) / 10;

  return (
    <View style={styles.grid}>
      {chords.map(({ chord, numeral, degreeIndex }, index) => {
        const isActive = index === activeIndex;
        const restingTone = isTinted ? 'tinted' : 'neutral';
        const tone = isActive ? 'active' : restingTone;
        return (
          <Touchable
            key={index}
            label={getLabel(`${describeChord(chord)}, chord ${degreeIndex + 1}`, index)}
            aria-selected={isActive}
            disabled={isDisabled}
            onPress={() => onPress(index)}
            style={[styles.target, { width: chipWidth }]}
          >
            <View style={[styles.chip, { backgroundColor: colors[CHIP_COLORS[tone].ground] }]}>
              <Text
                variant="label"
                color={CHIP_COLORS[tone].name}
                numberOfLines={1}
                adjustsFontSizeToFit
                style={styles.name}
              >
                {formatChord(chord)}
              </Text>
              <Text variant="caption" color={CHIP_COLORS[tone].numeral} numberOfLines={1}>
                {numeral}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -CHIP_INSET },
  target: { padding: CHIP_INSET },
  chip: { alignItems: 'center', paddingVertical: 8, borderRadius: RADII.control },
  name: { fontFamily: FONTS.bold, letterSpacing: -0.3 },
});
