import { useIsFocused } from 'expo-router';
import { useEffect, useRef } from 'react';
import { Button } from '../../components/Button';
import { LoadingView } from '../../components/LoadingView';
import { MessageView } from '../../components/MessageView';
import { navigateBack, StackHeader } from '../../components/StackHeader';
import { useOpenDraft, type Draft } from '../../hooks/drafts';
import { BatchView } from './batch/BatchView';
import { FAILURE_MESSAGES } from './failureMessages';
import type { FileOutcome } from './useFileImport';

interface ImportOutcomeProps {
  outcomes: FileOutcome[];
  closeTitle?: string;
}

/** One song goes on to Review, one refused file gets its message, and anything more is listed to pick from. */
export function ImportOutcome({ outcomes, closeTitle = 'Back to library' }: ImportOutcomeProps) {
  const outcome = outcomes.length === 1 ? outcomes[0] : undefined;
  if (outcome && !outcome.result.ok) {
    return (
      <>
        <StackHeader title="Import" subtitle={outcome.fileName} />
        <MessageView tone="error" {...FAILURE_MESSAGES[outcome.result.failure]}>
          <Button title={closeTitle} onPress={navigateBack} />
        </MessageView>
      </>
    );
  }
  if (outcome?.result.ok) {
    const { songs, unreadablePageNumbers } = outcome.result;
    if (songs[0] && songs.length === 1) return <ReviewRedirect draft={{ ...songs[0], unreadablePageNumbers }} />;
  }
  return <BatchView outcomes={outcomes} />;
}

/** Waits for the focus: while another "Open with" covers this screen, a replace would remove that one instead. */
function ReviewRedirect({ draft }: { draft: Draft }) {
  const openDraft = useOpenDraft();
  const isFocused = useIsFocused();
  const isOpenedRef = useRef(false);
  useEffect(() => {
    if (!isFocused || isOpenedRef.current) return;
    isOpenedRef.current = true;
    openDraft(draft, 'replace');
  }, [draft, isFocused, openDraft]);
  return <LoadingView />;
}
