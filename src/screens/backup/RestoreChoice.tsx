import FileCheck from 'lucide-react-native/icons/file-check';
import { useRef, useState, type ComponentRef } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { RestoreMode } from '../../backup/planRestore';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { RADII, SCREEN_MARGIN } from '../../theme/metrics';
import { createStyles } from '../../theme/useTheme';
import { describeContents, formatDayAndTime } from './backupTexts';
import { describeModes } from './describeModes';
import { ModeOption } from './ModeOption';
import type { PickedBackup } from './useBackupActions';

const FOOTER_PADDING = 12;

interface RestoreChoiceProps {
  pickedBackup: PickedBackup;
  isBusy: boolean;
  onRestore: (mode: RestoreMode) => void;
}

/** Shows what a valid backup holds and what Merge and Replace would each do. */
export function RestoreChoice({ pickedBackup: { fileName, backup, preview }, isBusy, onRestore }: RestoreChoiceProps) {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const [mode, setMode] = useState<RestoreMode>('merge');
  const scrollView = useRef<ComponentRef<typeof ScrollView>>(null);
  const { merge, replace } = describeModes(preview);

  function selectReplace() {
    setMode('replace');
    // On a small screen, what Replace would delete lies below the visible area.
    scrollView.current?.scrollToEnd();
  }

  return (
    <>
      <ScrollView ref={scrollView} contentContainerStyle={styles.content}>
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
        <View role="radiogroup" aria-label="How to restore" style={styles.options}>
          <ModeOption description={merge} isSelected={mode === 'merge'} onSelect={() => setMode('merge')} />
          <ModeOption description={replace} isSelected={mode === 'replace'} onSelect={selectReplace} />
        </View>
        <Text variant="caption" color="textMuted" style={styles.centered}>
          You can undo this until your next restore.
        </Text>
      </ScrollView>
      <View style={[styles.footer, { paddingBottom: Math.max(bottom, FOOTER_PADDING) }]}>
        <Button
          title={mode === 'merge' ? 'Merge into my library' : 'Replace my library'}
          variant={mode === 'merge' ? 'primary' : 'danger'}
          disabled={isBusy}
          onPress={() => onRestore(mode)}
        />
      </View>
    </>
  );
}

const useStyles = createStyles((colors) => ({
  content: { gap: 16, padding: SCREEN_MARGIN, paddingTop: 8 },
  footer: {
    paddingTop: FOOTER_PADDING,
    paddingHorizontal: SCREEN_MARGIN,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  file: { flexDirection: 'row', alignItems: 'center', gap: 16 },
  fileIcon: { padding: 16, borderRadius: RADII.card, backgroundColor: colors.accentSoft },
  fileTexts: { flex: 1 },
  options: { flexDirection: 'row', flexWrap: 'wrap', gap: 12 },
  centered: { textAlign: 'center' },
}));
