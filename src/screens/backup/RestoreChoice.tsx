import FileCheck from 'lucide-react-native/icons/file-check';
import { useState } from 'react';
import { View } from 'react-native';
import type { RestoreMode } from '../../backup/planRestore';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { ScreenScrollView } from '../../components/Screen';
import { Text } from '../../components/Text';
import { RADII } from '../../theme/metrics';
import { createStyles } from '../../theme/useTheme';
import { describeContents, formatDayAndTime } from './backupTexts';
import { describeModes } from './describeModes';
import { ModeOption } from './ModeOption';
import type { PickedBackup } from './useBackupActions';

interface RestoreChoiceProps {
  pickedBackup: PickedBackup;
  isBusy: boolean;
  onRestore: (mode: RestoreMode) => void;
}

/** Shows what a valid backup holds and what Merge and Replace would each do. */
export function RestoreChoice({ pickedBackup: { fileName, backup, preview }, isBusy, onRestore }: RestoreChoiceProps) {
  const styles = useStyles();
  const [mode, setMode] = useState<RestoreMode>('merge');
  const { merge, replace } = describeModes(preview);
  return (
    <ScreenScrollView>
      <View style={styles.file}>
        <View style={styles.fileIcon}>
          <Icon icon={FileCheck} size={26} color="accent" />
        </View>
        <View style={styles.fileTexts}>
          <Text role="heading" variant="subheading">
            {describeContents(backup.songs.length, backup.setlists.length)}
          </Text>
          <Text variant="caption" color="textMuted">
            {backup.createdAt ? `Backed up: ${formatDayAndTime(backup.createdAt)}` : 'The file has no date'}
          </Text>
          <Text variant="caption" color="textMuted" numberOfLines={1} ellipsizeMode="middle">
            {fileName}
          </Text>
        </View>
      </View>
      <View role="radiogroup" aria-label="How to restore" style={styles.group}>
        <ModeOption description={merge} isSelected={mode === 'merge'} onSelect={() => setMode('merge')} />
        <ModeOption description={replace} isSelected={mode === 'replace'} onSelect={() => setMode('replace')} />
      </View>
      <View style={styles.group}>
        <Button
          title={mode === 'merge' ? 'Merge into my library' : 'Replace my library'}
          variant={mode === 'merge' ? 'primary' : 'danger'}
          disabled={isBusy}
          onPress={() => onRestore(mode)}
        />
        <Text variant="caption" color="textMuted" style={styles.centered}>
          You can undo this until your next restore.
        </Text>
      </View>
    </ScreenScrollView>
  );
}

const useStyles = createStyles((colors) => ({
  file: { flexDirection: 'row', alignItems: 'center', gap: 16 },
  fileIcon: { padding: 16, borderRadius: RADII.card, backgroundColor: colors.accentSoft },
  fileTexts: { flex: 1 },
  group: { gap: 12 },
  centered: { textAlign: 'center' },
}));
