import type { LegendListRef } from '@legendapp/list/react-native';
import { router } from 'expo-router';
import { useRef, useState } from 'react';
import { Keyboard, useWindowDimensions } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { DiscardDialog } from '../../components/DiscardDialog';
import { DuplicateTitleDialog } from '../../components/DuplicateTitleDialog';
import { Screen } from '../../components/Screen';
import { navigateBack } from '../../components/StackHeader';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import type { Song } from '../../song/song';
import { DetailsSheet } from './DetailsSheet';
import { closeLine, undoChange } from './editor/selectionActions';
import { LineList } from './LineList';
import { LinePanel } from './panel/LinePanel';
import { ReviewHeader } from './ReviewHeader';
import { SongSummary } from './SongSummary';
import { useSaveSong } from './useSaveSong';
import { useSongForm, type SongSource } from './useSongForm';

/** From this width on, the line panel stands beside the list, where a landscape keyboard leaves room for it. */
const MIN_SIDE_PANEL_WINDOW_WIDTH = 640;

const TITLES = { blank: 'New song', draft: 'Review', song: 'Edit song' };

export function SongEditor({ source }: { source: SongSource }) {
  const insets = useSafeAreaInsets();
  const hasSidePanel = useWindowDimensions().width >= MIN_SIDE_PANEL_WINDOW_WIDTH;
  const form = useSongForm(source);
  const { editor, updateEditor } = form;
  const draft = source.type === 'draft' ? source.draft : undefined;
  // A draft with `onSaved` stays in the list that opened it, so only its edits would be lost.
  const isOnlyCopy = draft !== undefined && !draft.onSaved;
  const { prompt, leave } = useLeaveGuard(form.isChanged || isOnlyCopy);
  const { save, isSaving, duplicatePrompt } = useSaveSong(source, showSavedSong);
  const [isDetailsSheetOpen, setIsDetailsSheetOpen] = useState(false);
  const listRef = useRef<LegendListRef>(null);

  function showSavedSong(song: Song) {
    draft?.onSaved?.(song);
    if (source.type === 'song' || draft?.onSaved) leave(navigateBack);
    else leave(() => router.replace({ pathname: '/song/[id]', params: { id: song.id } }));
  }

  function submit() {
    Keyboard.dismiss();
    // Writing an unchanged song would move it to the top of the library.
    if (source.type === 'song' && !form.isChanged) return navigateBack();
    const { content, errors } = form.submit();
    if (content) return save(content);
    updateEditor(closeLine);
    void listRef.current?.scrollToOffset({ offset: 0, animated: false });
    setIsDetailsSheetOpen(!errors.title && !errors.artist);
  }

  return (
    <Screen isWide>
      <ReviewHeader
        title={TITLES[source.type]}
        isSaving={isSaving}
        onCancel={navigateBack}
        onUndo={editor.history.length > 0 ? () => updateEditor(undoChange) : undefined}
        onSave={submit}
      />
      {/* The view measures itself from below the top inset, and the keyboard may cover the panel's bottom inset. */}
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={insets.top - insets.bottom}
        style={{ flex: 1, flexDirection: hasSidePanel ? 'row' : 'column' }}
      >
        <LineList
          listRef={listRef}
          editor={editor}
          updateEditor={updateEditor}
          header={
            <SongSummary
              form={form}
              isBlank={source.type === 'blank'}
              unreadablePageNumbers={draft?.unreadablePageNumbers ?? []}
              onOpenDetails={() => setIsDetailsSheetOpen(true)}
            />
          }
        />
        <LinePanel editor={editor} updateEditor={updateEditor} songKey={form.key} isAtSide={hasSidePanel} />
      </KeyboardAvoidingView>
      {isDetailsSheetOpen && (
        <DetailsSheet initialTexts={form.texts} onChange={form.setText} onClose={() => setIsDetailsSheetOpen(false)} />
      )}
      {duplicatePrompt && <DuplicateTitleDialog {...duplicatePrompt} />}
      {prompt && (
        <DiscardDialog
          title={isOnlyCopy || source.type === 'blank' ? 'Discard this song?' : 'Discard your changes?'}
          message={source.type === 'song' ? 'The song stays as it was last saved.' : undefined}
          prompt={prompt}
        />
      )}
    </Screen>
  );
}
