import { LegendList } from '@legendapp/list/react-native';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../../../components/Button';
import { DiscardDialog } from '../../../components/DiscardDialog';
import { DuplicateTitleDialog } from '../../../components/DuplicateTitleDialog';
import { formatCount } from '../../../components/formatCount';
import { navigateBack, StackHeader } from '../../../components/StackHeader';
import { SUMMARY_ROW_HEIGHT } from '../../../components/SummaryRow';
import { useOpenDraft } from '../../../hooks/drafts';
import { showSuccess } from '../../../hooks/toasts';
import { useLeaveGuard } from '../../../hooks/useLeaveGuard';
import { SCREEN_MARGIN } from '../../../theme/metrics';
import type { FileOutcome } from '../useFileImport';
import { createBatchItems, type BatchItem } from './batchItems';
import { BatchSongRow, FailureRow, FileHeading } from './BatchRows';
import { useBatch } from './useBatch';

/** The result of each file. The user picks the songs to keep, and may open any of them in Review first. */
export function BatchView({ outcomes }: { outcomes: FileOutcome[] }) {
  const { bottom } = useSafeAreaInsets();
  const openDraft = useOpenDraft();
  const items = useMemo(() => createBatchItems(outcomes), [outcomes]);
  const songs = useMemo(() => items.filter((item) => item.type === 'song'), [items]);
  const batch = useBatch(songs, showSavedSongs);
  const { pickedCount, unsavedCount } = batch;
  const { prompt, leave } = useLeaveGuard(pickedCount > 0);
  const failureCount = outcomes.filter(({ result }) => !result.ok).length;
  const areAllPicked = pickedCount === unsavedCount;

  function showSavedSongs(songCount: number) {
    showSuccess(`${formatCount(songCount, 'song')} saved`);
    leave(navigateBack);
  }

  function renderItem({ item }: { item: BatchItem }) {
    if (item.type === 'file') return <FileHeading {...item} />;
    if (item.type === 'failure') return <FailureRow failure={item.failure} />;
    const { id, song, unreadablePageNumbers } = item;
    return (
      <BatchSongRow
        item={item}
        isPicked={!batch.skippedIds.has(id)}
        savedContent={batch.savedContents.get(id)}
        onToggle={() => batch.toggleSong(id)}
        onReview={() => openDraft({ ...song, unreadablePageNumbers, onSaved: (saved) => batch.markSaved(id, saved) })}
      />
    );
  }

  return (
    <>
      <StackHeader
        title={songs.length === 0 ? 'No songs found' : `${formatCount(songs.length, 'song')} found`}
        subtitle={failureCount > 0 ? `${formatCount(failureCount, 'file')} not imported` : 'Tap one to review it'}
      >
        {unsavedCount > 1 && (
          <Button
            title={areAllPicked ? 'Select none' : 'Select all'}
            variant="plain"
            shape="pill"
            onPress={() => batch.setAllPicked(!areAllPicked)}
          />
        )}
      </StackHeader>
      <LegendList
        testID="import-results"
        data={items}
        extraData={batch}
        keyExtractor={(item) => item.id}
        getItemType={(item) => item.type}
        renderItem={renderItem}
        estimatedItemSize={SUMMARY_ROW_HEIGHT}
        recycleItems={false}
        style={styles.list}
        contentContainerStyle={styles.listContent}
      />
      <View style={[styles.footer, { paddingBottom: bottom + 12 }]}>
        {pickedCount > 0 ? (
          <Button title={`Save ${formatCount(pickedCount, 'song')}`} isBusy={batch.isSaving} onPress={batch.save} />
        ) : (
          <Button title="Done" variant="secondary" onPress={navigateBack} />
        )}
      </View>
      {batch.duplicatePrompt && <DuplicateTitleDialog {...batch.duplicatePrompt} />}
      {prompt && (
        <DiscardDialog
          title={`Discard ${formatCount(pickedCount, 'song')}?`}
          message="The selected songs have not been saved to your library."
          cancelTitle="Keep choosing"
          prompt={prompt}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  listContent: { paddingLeft: SCREEN_MARGIN, paddingRight: SCREEN_MARGIN, paddingBottom: SCREEN_MARGIN },
  footer: { paddingTop: 8, paddingHorizontal: SCREEN_MARGIN },
});
