import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import type { KeepAwake } from '../services/Services';

/** Android rejects both calls while the app has no activity, and then there is no screen to keep on. */
function reportFailure(error: unknown): void {
  console.warn('Changing the keep-awake state failed', error);
}

export function createKeepAwake(): KeepAwake {
  let acquisitionCount = 0;
  return {
    acquire() {
      // The screen stays on while any tag is active.
      const tag = `acquisition-${++acquisitionCount}`;
      activateKeepAwakeAsync(tag).catch(reportFailure);
      return () => void deactivateKeepAwake(tag).catch(reportFailure);
    },
  };
}
