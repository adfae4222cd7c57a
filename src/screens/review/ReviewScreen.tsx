import { useLocalSearchParams } from 'expo-router';
import FileQuestionMark from 'lucide-react-native/icons/file-question-mark';
import { Button } from '../../components/Button';
import { MessageView } from '../../components/MessageView';
import { Screen } from '../../components/Screen';
import { navigateBack, StackHeader } from '../../components/StackHeader';
import { UnavailableView } from '../../components/UnavailableView';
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
    <Screen>
      <StackHeader title="Review" />
      <MessageView
        icon={FileQuestionMark}
        title="This draft is no longer open"
        message="Import the file again to review it."
      >
        <Button title="Go back" onPress={navigateBack} />
      </MessageView>
    </Screen>
  );
}

function SavedSongEditor({ songId }: { songId: string }) {
  const query = useSong(songId);
  if (query.data) return <SongEditor source={{ type: 'song', song: query.data }} />;
  return (
    <Screen>
      <UnavailableView subject="song" query={query} />
    </Screen>
  );
}
