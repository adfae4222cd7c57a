import { View, type StyleProp, type ViewStyle } from 'react-native';
import { RADII } from '../theme/metrics';
import { createStyles } from '../theme/useTheme';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface Option<Value> {
  value: Value;
  title: string;
  /** Shown under the title in an OptionSheet. */
  description?: string;
}

interface SegmentedControlProps<Value> {
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  style?: StyleProp<ViewStyle>;
}

export function SegmentedControl<Value>({ label, options, value, onChange, style }: SegmentedControlProps<Value>) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, style]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.title}
            role="radio"
            label={option.title}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.segment}
          >
            <View style={[styles.thumb, isSelected && styles.selectedThumb]}>
              <Text variant="label" color={isSelected ? 'text' : 'textMuted'}>
                {option.title}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const THUMB_INSET = 3;

const useStyles = createStyles((colors) => ({
  // Segments wrap onto further rows when large text does not fit on one.
  track: { flexDirection: 'row', flexWrap: 'wrap', borderRadius: RADII.control, backgroundColor: colors.control },
  segment: { flexGrow: 1, padding: THUMB_INSET },
  thumb: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 4,
    borderRadius: RADII.control - THUMB_INSET,
  },
  selectedThumb: { backgroundColor: colors.controlSelected, boxShadow: '0 1px 3px rgba(0, 0, 0, 0.14)' },
}));
