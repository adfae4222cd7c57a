import { usePreventRemove } from 'expo-router';
import { useState } from 'react';

/**
 * Holds back every way off the screen, Android back and the iOS swipe included, while it `hasUnsavedWork`.
 * The screen asks the user while `prompt` is set.
 */
export function useLeaveGuard(hasUnsavedWork: boolean) {
  const [isReleased, setIsReleased] = useState(false);
  const [blockedNavigation, setBlockedNavigation] = useState<{ repeat: () => void } | null>(null);
  const disablePrevention = usePreventRemove(hasUnsavedWork && !isReleased, setBlockedNavigation);

  /** Runs `navigate` without asking. */
  function leave(navigate: () => void): void {
    setIsReleased(true);
    setBlockedNavigation(null);
    disablePrevention();
    navigate();
  }

  const prompt = blockedNavigation && {
    confirm: () => leave(blockedNavigation.repeat),
    cancel: () => setBlockedNavigation(null),
  };
  return { prompt, leave };
}
