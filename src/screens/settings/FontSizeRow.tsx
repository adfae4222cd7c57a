import { StyleSheet, View } from 'react-native';
import { FontSizeStepper } from '../../components/sheet/FontSizeStepper';
import { Text } from '../../components/Text';
import { useSettings, useUpdateSettings } from '../../hooks/settings';
import { SheetPreview } from './SheetPreview';

export function FontSizeRow() {
  const { defaultFontSize } = useSettings();
  const updateSettings = useUpdateSettings();
  return (
    <View style={styles.row}>
      <View style={styles.heading}>
        <Text style={styles.title}>Default font size</Text>
        <FontSizeStepper
          fontSize={defaultFontSize}
          onChange={(update) => updateSettings((current) => ({ defaultFontSize: update(current.defaultFontSize) }))}
        />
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
