import type { UseQueryResult } from '@tanstack/react-query';
import { router } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import { Button } from './Button';
import { LoadErrorView } from './LoadErrorView';
import { LoadingView } from './LoadingView';
import { MessageView } from './MessageView';
import { StackHeader } from './StackHeader';

/** Fills a Screen while `query` has no data: it is loading, has failed or found nothing. */
export function UnavailableView({ subject, query }: { subject: 'song' | 'setlist'; query: UseQueryResult }) {
  return (
    <>
      <StackHeader title="" />
      {query.isPending && <LoadingView />}
      {query.isError && <LoadErrorView title={`This ${subject} can't be opened`} onRetry={query.refetch} />}
      {query.isSuccess && (
        <MessageView icon={SearchX} title={`This ${subject} is gone`} message="It is no longer in your library.">
          <Button title="Back to library" onPress={() => router.dismissTo('/')} />
        </MessageView>
      )}
    </>
  );
}
