import { Button } from '../../components/Button';
import type { OpenStoreFailure } from '../../storage/store';
import { FatalErrorView } from './FatalErrorView';

export function StorageErrorScreen({ failure, onRetry }: { failure: OpenStoreFailure; onRetry: () => void }) {
  if (failure.reason === 'newerVersion') {
    return (
      <FatalErrorView
        title="Update the app to open your songs"
        message="Your library was saved by a newer version of this app. It is untouched, and opens again once you install the latest version."
      />
    );
  }
  return (
    <FatalErrorView
      title="Your library can't be opened"
      message="Nothing was deleted. Free up some space or restart your phone, then try again. Don't uninstall the app: that would remove your songs."
      detail={String(failure.error)}
    >
      <Button title="Try again" onPress={onRetry} />
    </FatalErrorView>
  );
}
