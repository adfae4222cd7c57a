import { AccessibilityInfo, Platform } from 'react-native';
import { toast } from 'sonner-native';

/** A toast is a live region, which only Android reads out. */
function announceOnIos(text: string): void {
  if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(text);
}

export function showNotice(title: string): void {
  toast(title);
  announceOnIos(title);
}

export function showSuccess(title: string): void {
  toast.success(title);
  announceOnIos(title);
}

/** Logs `error` and tells the user what to do. Repeated failures with one `title` share a toast. */
export function showError(title: string, description: string, error: unknown): void {
  console.warn(title, error);
  toast.error(title, { id: title, description });
  announceOnIos(`${title}. ${description}`);
}

/** Reports a write that failed and was rolled back. */
export function showSaveError(title: string, error: unknown): void {
  showError(title, 'Check that your phone has free space, then try again.', error);
}
