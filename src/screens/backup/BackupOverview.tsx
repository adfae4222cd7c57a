import Archive from 'lucide-react-native/icons/archive';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import Share from 'lucide-react-native/icons/share';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { KeyRing } from '../../components/KeyRing';
import { ScreenScrollView } from '../../components/Screen';
import { Text } from '../../components/Text';
import type { BackupState } from '../../storage/backup/backupState';
import { RADII } from '../../theme/metrics';
import { createStyles } from '../../theme/useTheme';
import { describeContents, formatDayAndTime } from './backupTexts';
import { UndoRow } from './UndoRow';

interface BackupOverviewProps {
  state: BackupState;
  isBusy: boolean;
  onBackUp: () => void;
  onPickFile: () => void;
  onUndo: (successMessage: string) => void;
}

function LastBackupBadge({ lastBackupAt }: Pick<BackupState, 'lastBackupAt'>) {
  const styles = useStyles();
  const hasBackup = lastBackupAt !== null;
  const color = hasBackup ? 'accent' : 'warning';
  return (
    <View style={[styles.badge, !hasBackup && styles.warningBadge]}>
      <Icon icon={hasBackup ? CircleCheck : TriangleAlert} size={16} color={color} />
      <Text variant="captionStrong" color={color} style={styles.badgeText}>
        {hasBackup ? `Last backup: ${formatDayAndTime(lastBackupAt)}` : 'No backup yet'}
      </Text>
    </View>
  );
}

export function BackupOverview({ state, isBusy, onBackUp, onPickFile, onUndo }: BackupOverviewProps) {
  const styles = useStyles();
  const { songCount, setlistCount, lastBackupAt, snapshot } = state;
  const isLibraryEmpty = songCount + setlistCount === 0;
  return (
    <ScreenScrollView>
      <View style={styles.layout}>
        <View style={styles.summary}>
          <KeyRing icon={Archive} />
          <View style={styles.texts}>
            <Text role="heading" variant="heading" style={styles.centered}>
              {isLibraryEmpty ? 'Nothing to back up yet' : describeContents(songCount, setlistCount)}
            </Text>
            <Text color="textMuted" style={styles.centered}>
              {isLibraryEmpty
                ? 'Moving from another device? Create a backup there, send it here and restore it.'
                : 'Save your songs, setlists and settings as one file, and keep it somewhere safe.'}
            </Text>
          </View>
          {(!isLibraryEmpty || lastBackupAt !== null) && <LastBackupBadge lastBackupAt={lastBackupAt} />}
        </View>
        <View style={styles.actions}>
          {!isLibraryEmpty && <Button title="Create backup" icon={Share} disabled={isBusy} onPress={onBackUp} />}
          <Button
            title="Restore from a file"
            icon={FolderOpen}
            variant={isLibraryEmpty ? 'primary' : 'secondary'}
            disabled={isBusy}
            onPress={onPickFile}
          />
          {snapshot && (
            <Card style={styles.undoCard}>
              <UndoRow snapshot={snapshot} disabled={isBusy} onUndo={onUndo} />
            </Card>
          )}
        </View>
      </View>
    </ScreenScrollView>
  );
}

const COLUMN = { flexGrow: 1, flexShrink: 1, flexBasis: 300, maxWidth: 400 };

const useStyles = createStyles((colors) => ({
  // The actions move beside the summary where both fit, as in landscape.
  layout: {
    flexGrow: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 24,
  },
  summary: { ...COLUMN, alignItems: 'center', gap: 16 },
  actions: { ...COLUMN, gap: 10 },
  undoCard: { marginTop: 6 },
  texts: { gap: 8, alignSelf: 'stretch', paddingHorizontal: 8 },
  centered: { textAlign: 'center' },
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    maxWidth: '100%',
    paddingVertical: 6,
    paddingHorizontal: 12,
    borderRadius: RADII.card,
    backgroundColor: colors.accentSoft,
  },
  warningBadge: { backgroundColor: colors.warningSoft },
  badgeText: { flexShrink: 1 },
}));
