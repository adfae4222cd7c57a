import FileMusic from 'lucide-react-native/icons/file-music';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { MessageView } from '../../components/MessageView';
import { ProgressBar } from '../../components/ProgressBar';
import { navigateBack } from '../../components/StackHeader';
import { Text } from '../../components/Text';
import type { ImportProgress } from './useFileImport';

function getFraction({ fileIndex, fileCount, pages }: ImportProgress): number {
  return (fileIndex + (pages ? pages.completedPageCount / pages.pageCount : 0)) / fileCount;
}

function describeStep(progress: ImportProgress | null): string {
  if (!progress?.pages) return 'Opening the file';
  const { completedPageCount, pageCount } = progress.pages;
  return `Page ${Math.min(completedPageCount + 1, pageCount)} of ${pageCount}`;
}

/** `progress` is null until the first file is known. Leaving the screen cancels the import. */
export function ProgressView({ progress }: { progress: ImportProgress | null }) {
  const title =
    progress && progress.fileCount > 1
      ? `Reading file ${progress.fileIndex + 1} of ${progress.fileCount}`
      : 'Reading your chart';
  return (
    <MessageView icon={FileMusic} tone="welcome" title={title} message={progress?.fileName ?? ' '}>
      <View style={styles.progress}>
        <ProgressBar label="Import progress" fraction={progress ? getFraction(progress) : 0} />
        <Text variant="caption" color="textMuted">
          {describeStep(progress)}
        </Text>
      </View>
      <Button title="Cancel" variant="secondary" onPress={navigateBack} />
    </MessageView>
  );
}

const styles = StyleSheet.create({ progress: { alignItems: 'center', gap: 8, paddingBottom: 12 } });
