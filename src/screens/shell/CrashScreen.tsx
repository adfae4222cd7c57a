import { router, type ErrorBoundaryProps } from 'expo-router';
import { Button } from '../../components/Button';
import { FatalErrorView } from './FatalErrorView';

export function CrashScreen({ error, retry }: ErrorBoundaryProps) {
  async function restartAtLibrary() {
    await retry();
    router.dismissTo('/');
  }
  return (
    <FatalErrorView title="Something went wrong" message="Your saved songs are safe." detail={String(error)}>
      <Button title="Back to library" onPress={() => void restartAtLibrary()} />
    </FatalErrorView>
  );
}
