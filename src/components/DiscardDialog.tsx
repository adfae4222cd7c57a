import { Dialog } from './Dialog';

interface DiscardDialogProps {
  title: string;
  message?: string;
  cancelTitle?: string;
  /** The `prompt` of `useLeaveGuard`. */
  prompt: { confirm: () => void; cancel: () => void };
}

/** Asks before unsaved work is left behind. */
export function DiscardDialog({
  title,
  message = 'It has not been saved to your library.',
  cancelTitle = 'Keep editing',
  prompt,
}: DiscardDialogProps) {
  return (
    <Dialog
      title={title}
      message={message}
      actions={[{ title: 'Discard', variant: 'danger', onPress: prompt.confirm }]}
      cancelTitle={cancelTitle}
      onCancel={prompt.cancel}
    />
  );
}
