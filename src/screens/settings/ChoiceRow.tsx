import { StyleSheet, View } from 'react-native';
import { SegmentedControl, type Option } from '../../components/SegmentedControl';
import { Text } from '../../components/Text';

interface ChoiceRowProps<Value> {
  title: string;
  description?: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function ChoiceRow<Value>({ title, description, ...control }: ChoiceRowProps<Value>) {
  return (
    <View style={styles.row}>
      <View style={styles.half}>
        <Text>{title}</Text>
        {description !== undefined && (
          <Text variant="caption" color="textMuted">
            {description}
          </Text>
        )}
      </View>
      <SegmentedControl label={title} style={styles.half} {...control} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 16,
    paddingVertical: 12,
  },
  // The two halves stack on a phone and stand side by side on a tablet.
  half: { flexGrow: 1, flexShrink: 1, flexBasis: 240 },
});
