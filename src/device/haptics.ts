import { AndroidHaptics, performAndroidHapticsAsync, selectionAsync } from 'expo-haptics';
import { Platform } from 'react-native';
import type { Haptics } from '../services/Services';

export const haptics: Haptics = {
  playTick() {
    // On Android `selectionAsync` drives the vibrator, which needs a permission and ignores the touch feedback setting.
    const tick = Platform.OS === 'android' ? performAndroidHapticsAsync(AndroidHaptics.Clock_Tick) : selectionAsync();
    tick.catch((error: unknown) => console.warn('Haptic feedback failed', error));
  },
};
