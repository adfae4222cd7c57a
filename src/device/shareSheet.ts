import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import type { ShareSheet } from '../services/files';

export const shareSheet: ShareSheet = {
  // On iOS, expo-sharing appends the extension of a given type, which would turn "Song.cho" into "Song.cho.txt".
  // It also anchors the iPad's popover itself.
  shareFile: (uri, { mimeType, dialogTitle }) =>
    shareAsync(uri, Platform.OS === 'ios' ? { dialogTitle } : { dialogTitle, mimeType }),
};
