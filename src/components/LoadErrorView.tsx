import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Button } from './Button';
import { MessageView } from './MessageView';

/** Shown when a read from the database fails. */
export function LoadErrorView({ title, onRetry }: { title: string; onRetry: () => unknown }) {
  return (
    <MessageView icon={TriangleAlert} tone="error" title={title} message="Nothing was changed or deleted.">
      <Button title="Try again" onPress={() => void onRetry()} />
    </MessageView>
  );
}
