import Undo2 from 'lucide-react-native/icons/undo-2';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { COMPACT_FONT_SCALE, Text } from '../../components/Text';
import { SCREEN_MARGIN } from '../../theme/metrics';

interface ReviewHeaderProps {
  title: string;
  isSaving: boolean;
  onCancel: () => void;
  /** Omitted while there is nothing to undo. */
  onUndo?: () => void;
  onSave: () => void;
}

export function ReviewHeader({ title, isSaving, onCancel, onUndo, onSave }: ReviewHeaderProps) {
  return (
    <View style={styles.header}>
      <View style={styles.start}>
        <Button title="Cancel" variant="plain" shape="pill" disabled={isSaving} onPress={onCancel} />
      </View>
      <Text
        role="heading"
        variant="subheading"
        numberOfLines={1}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        style={styles.title}
      >
        {title}
      </Text>
      <View style={styles.end}>
        {onUndo && <IconButton icon={Undo2} label="Undo" onPress={onUndo} />}
        <Button title="Save" shape="pill" isBusy={isSaving} onPress={onSave} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', minHeight: 56 },
  start: { flexGrow: 1, alignItems: 'flex-start' },
  title: { flexShrink: 1 },
  end: { flexGrow: 1, flexDirection: 'row', justifyContent: 'flex-end', paddingRight: SCREEN_MARGIN },
});
