import { StyleSheet, View } from 'react-native';
import { Stepper } from '../../components/Stepper';
import { Text } from '../../components/Text';
import { useSettings, useUpdateSettings } from '../../hooks/settings';
import { clampFontSize, MAX_FONT_SIZE, MIN_FONT_SIZE } from '../../song/song';
import { SheetPreview } from './SheetPreview';

export function FontSizeRow() {
  const { defaultFontSize } = useSettings();
  const updateSettings = useUpdateSettings();
  return (
    <View style={styles.row}>
      <View style={styles.heading}>
        <Text style={styles.title}>Default font size</Text>
        <Stepper
          decreaseLabel="Smaller text"
          increaseLabel="Larger text"
          canDecrease={defaultFontSize > MIN_FONT_SIZE}
          canIncrease={defaultFontSize < MAX_FONT_SIZE}
          onStep={(step) =>
            updateSettings((current) => ({ defaultFontSize: clampFontSize(current.defaultFontSize + step) }))
          }
        >
          <Text variant="label" aria-live="polite">{`${defaultFontSize} pt`}</Text>
        </Stepper>
      </View>
      <SheetPreview />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: 12, paddingHorizontal: 16, paddingTop: 8, paddingBottom: 16 },
  heading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 4 },
  title: { flexGrow: 1 },
});
