import { toast } from 'sonner-native';

/** Reports a write that failed and was rolled back. */
export function showSaveError(title: string, error: unknown): void {
  console.warn(title, error);
  toast.error(title, { description: 'Check that your phone has free space, then try again.' });
}
