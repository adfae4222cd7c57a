import { Dialog } from '../../components/Dialog';
import type { Failure } from './failures';

interface FailureDialogProps {
  failure: Failure;
  onPickFile: () => void;
  onClose: () => void;
}

export function FailureDialog({ failure: { title, message, isAboutFile }, onPickFile, onClose }: FailureDialogProps) {
  return (
    <Dialog
      title={title}
      message={`${message}\n\nYour library is unchanged.`}
      actions={isAboutFile ? [{ title: 'Choose another file', onPress: onPickFile }] : []}
      cancelTitle="OK"
      onCancel={onClose}
    />
  );
}
