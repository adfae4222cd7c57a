import { View } from 'react-native';
import { spellKey, transposeKey, type AccidentalPreference, type Key } from '../music/key';
import { formatKeyInNotation, type Notation } from '../music/notation';
import { getPitchClass, SEMITONES_PER_OCTAVE } from '../music/note';
import { describeKey } from '../music/speech';
import { RADII } from '../theme/metrics';
import { createStyles } from '../theme/useTheme';
import { COMPACT_FONT_SCALE, Text } from './Text';
import { Touchable } from './Touchable';

interface KeyGridProps {
  /** The grid shows the twelve keys of this key's mode. */
  selectedKey: Key;
  /** A key that carries a caption, such as "original". */
  marked?: { key: Key; caption: string };
  accidentals: AccidentalPreference;
  notation: Notation;
  onSelect: (key: Key) => void;
}

export function KeyGrid({ selectedKey, marked, accidentals, notation, onSelect }: KeyGridProps) {
  const styles = useStyles();
  const { mode } = selectedKey;
  return (
    <View role="radiogroup" aria-label="Key" style={styles.grid}>
      {Array.from({ length: SEMITONES_PER_OCTAVE }, (_, pitchClass) => {
        const isSelected = getPitchClass(selectedKey.tonic) === pitchClass;
        const mark = marked?.key.mode === mode && getPitchClass(marked.key.tonic) === pitchClass ? marked : undefined;
        // The selected and the marked key keep their written names: F# does not turn into Gb.
        const writtenKey = isSelected ? selectedKey : mark?.key;
        const key = writtenKey ? transposeKey(writtenKey, 0, accidentals) : spellKey(pitchClass, mode, accidentals);
        return (
          <Touchable
            key={pitchClass}
            role="radio"
            aria-checked={isSelected}
            label={mark ? `${describeKey(key)}, ${mark.caption}` : describeKey(key)}
            onPress={() => onSelect(key)}
            style={[styles.cell, isSelected && styles.selectedCell]}
          >
            <Text
              variant="subheading"
              color={isSelected ? 'onAccent' : 'text'}
              maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            >
              {formatKeyInNotation(key, notation)}
            </Text>
            {mark && (
              <Text variant="caption" color={isSelected ? 'onAccent' : 'textMuted'} maxFontSizeMultiplier={1}>
                {mark.caption}
              </Text>
            )}
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  cell: {
    flexGrow: 1,
    flexBasis: '21%',
    minHeight: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.control,
    backgroundColor: colors.control,
  },
  selectedCell: { backgroundColor: colors.accent },
}));
