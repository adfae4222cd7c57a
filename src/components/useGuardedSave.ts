import { useRef, useState } from 'react';
import { showSaveError } from '../hooks/toasts';

/** Runs the save that ends a screen at most once, however often its button is tapped, and reports a failure. */
export function useGuardedSave<Result>(failureTitle: string, onSaved: (result: Result) => void) {
  const [isSaving, setIsSaving] = useState(false);
  // A second tap can arrive before `isSaving` is rendered. After a successful save the lock stays.
  const isLockedRef = useRef(false);

  /** `write` resolves to undefined if it wrote nothing because it has to ask the user first. */
  async function runSave(write: () => Promise<Result | undefined>): Promise<void> {
    if (isLockedRef.current) return;
    isLockedRef.current = true;
    setIsSaving(true);
    const result = await write().catch((error: unknown) => void showSaveError(failureTitle, error));
    if (result !== undefined) return onSaved(result);
    isLockedRef.current = false;
    setIsSaving(false);
  }

  return { isSaving, runSave };
}
