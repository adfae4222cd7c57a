import { getDocumentAsync, type DocumentPickerAsset } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { Platform } from 'react-native';
import type { FileInfo, FilePicker } from '../services/files';
import { copyToTemporaryFile, createTemporaryDirectory, getChildFile } from './cacheFiles';

const MIME_TYPES = { pdf: 'application/pdf', any: '*/*' };

/** iOS hands over a copy, in a directory that it may empty while the app still needs the file. */
async function adoptIosCopy({ uri, name }: DocumentPickerAsset): Promise<FileInfo> {
  const file = getChildFile(createTemporaryDirectory(), name);
  await new File(uri).move(file);
  return { uri: file.uri, name, byteCount: file.size };
}

/** Android hands over the user's own file, which is not read here unless its provider reports no size. */
async function describeAndroidDocument({ uri, name, size }: DocumentPickerAsset): Promise<FileInfo> {
  if (size) return { uri, name, byteCount: size };
  const copy = await copyToTemporaryFile(new File(uri));
  return { uri: copy.uri, name, byteCount: copy.size };
}

export const filePicker: FilePicker = {
  async pickFiles({ type, multiple }) {
    const result = await getDocumentAsync({ type: MIME_TYPES[type], multiple, copyToCacheDirectory: false });
    if (result.canceled) return [];
    return Promise.all(result.assets.map(Platform.OS === 'ios' ? adoptIosCopy : describeAndroidDocument));
  },
};
