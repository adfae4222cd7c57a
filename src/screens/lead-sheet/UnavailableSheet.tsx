import type { UseQueryResult } from '@tanstack/react-query';
import { router } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import { Button } from '../../components/Button';
import { LoadErrorView } from '../../components/LoadErrorView';
import { LoadingView } from '../../components/LoadingView';
import { MessageView } from '../../components/MessageView';
import { StackHeader } from '../../components/StackHeader';

/** Stands in for the sheet while `query` has no data: it is loading, has failed or found nothing. */
export function UnavailableSheet({ subject, query }: { subject: 'song' | 'setlist'; query: UseQueryResult }) {
  return (
    <>
      <StackHeader title="" />
      {query.isPending && <LoadingView />}
      {query.isError && <LoadErrorView title={`This ${subject} can't be opened`} onRetry={query.refetch} />}
      {query.isSuccess && (
        <MessageView icon={SearchX} title={`This ${subject} is gone`} message="It is no longer in your library.">
          <Button title="Go to the library" onPress={() => router.dismissTo('/')} />
        </MessageView>
      )}
    </>
  );
}
