import { useLocalSearchParams } from 'expo-router';
import FileQuestionMark from 'lucide-react-native/icons/file-question-mark';
import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import { LoadErrorView } from '../../components/LoadErrorView';
import { LoadingView } from '../../components/LoadingView';
import { MessageView } from '../../components/MessageView';
import { Screen } from '../../components/Screen';
import { navigateBack, StackHeader } from '../../components/StackHeader';
import { useDraft } from '../../hooks/drafts';
import { useSong } from '../../hooks/songs';
import { SongEditor } from './SongEditor';

export function ReviewScreen() {
  const { songId, draftId } = useLocalSearchParams<{ songId?: string; draftId?: string }>();
  if (songId !== undefined) return <SavedSongEditor key={songId} songId={songId} />;
  if (draftId !== undefined) return <DraftEditor key={draftId} draftId={draftId} />;
  return <SongEditor source={{ type: 'blank' }} />;
}

function DraftEditor({ draftId }: { draftId: string }) {
  const draft = useDraft(draftId);
  if (draft) return <SongEditor source={{ type: 'draft', draft }} />;
  return (
    <PlaceholderScreen title="Review">
      <MissingSongView title="This draft is no longer open" message="Import the file again to review it." />
    </PlaceholderScreen>
  );
}

function SavedSongEditor({ songId }: { songId: string }) {
  const { data: song, isError, refetch } = useSong(songId);
  if (song) return <SongEditor source={{ type: 'song', song }} />;
  return (
    <PlaceholderScreen title="Edit song">
      {isError && <LoadErrorView title="The song can't be opened" onRetry={refetch} />}
      {!isError && song === undefined && <LoadingView />}
      {!isError && song === null && (
        <MissingSongView title="Song not found" message="It is no longer in your library." />
      )}
    </PlaceholderScreen>
  );
}

function PlaceholderScreen({ title, children }: { title: string; children: ReactNode }) {
  return (
    <Screen>
      <StackHeader title={title} />
      {children}
    </Screen>
  );
}

function MissingSongView({ title, message }: { title: string; message: string }) {
  return (
    <MessageView icon={FileQuestionMark} title={title} message={message}>
      <Button title="Go back" onPress={navigateBack} />
    </MessageView>
  );
}
