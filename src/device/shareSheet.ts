import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';
import type { ShareSheet } from '../services/files';

export const shareSheet: ShareSheet = {
  async shareFile(uri, { mimeType, dialogTitle }) {
    // React Native's Share reports a cancel, which expo-sharing does not, but it takes a file only on iOS.
    if (Platform.OS === 'ios') {
      const { action } = await Share.share({ url: uri });
      return action === Share.dismissedAction ? 'cancelled' : 'shared';
    }
    await shareAsync(uri, { dialogTitle, mimeType });
    return 'unknown';
  },
};
