import { File, FileMode } from 'expo-file-system';
import samplePdf from '../../assets/sample.pdf';
import { MAX_PDF_BYTE_COUNT } from '../import/importResult';
import type { FileInfo, FileStorage } from '../services/files';
import { loadAssetFile } from './assetFile';
import {
  copyToTemporaryFile,
  createTemporaryDirectory,
  deleteIfOwned,
  getChildFile,
  getOutputDirectory,
} from './cacheFiles';

const SAMPLE_FILE_NAME = 'Amazing Grace.pdf';

function describeFile(file: File): FileInfo {
  return { uri: file.uri, name: file.name, byteCount: file.size };
}

function isContentUri(uri: string): boolean {
  return uri.startsWith('content://');
}

export const fileStorage: FileStorage = {
  async getFileInfo(uri) {
    const file = new File(uri);
    if (!file.exists) throw new Error(`No readable file at uri ${uri}`);
    // Only a copy reveals the name behind a content URI, and it outlives the sender's permission.
    // A file that import will refuse for its size is not copied.
    const needsCopy = isContentUri(uri) && file.size <= MAX_PDF_BYTE_COUNT;
    return describeFile(needsCopy ? await copyToTemporaryFile(file) : file);
  },

  async getSampleFile() {
    const copy = getChildFile(createTemporaryDirectory(), SAMPLE_FILE_NAME);
    await (await loadAssetFile(samplePdf)).copy(copy);
    return describeFile(copy);
  },

  readBytes: async (uri) => new File(uri).bytes(),

  async openReader(uri) {
    // A file handle seeks, which fails on the pipe that a cloud provider may serve, so it reads a copy.
    const copy = isContentUri(uri) ? await copyToTemporaryFile(new File(uri)) : undefined;
    const handle = (copy ?? new File(uri)).open(FileMode.ReadOnly);
    return {
      read: (maxByteCount) => handle.readBytes(maxByteCount),
      close() {
        handle.close();
        if (copy) deleteIfOwned(copy);
      },
    };
  },

  async openWriter(directory, fileName) {
    const file = getChildFile(getOutputDirectory(directory), fileName);
    file.create({ intermediates: true, overwrite: true });
    const handle = file.open(FileMode.WriteOnly);
    return { write: (bytes) => handle.writeBytes(bytes), close: () => handle.close() };
  },

  async renameFile(directory, fileName, newFileName) {
    const parent = getOutputDirectory(directory);
    await getChildFile(parent, fileName).move(getChildFile(parent, newFileName), { overwrite: true });
  },

  getOutputUri: (directory, fileName) => getChildFile(getOutputDirectory(directory), fileName).uri,

  async listFiles(directory) {
    const parent = getOutputDirectory(directory);
    const entries = parent.exists ? parent.list() : [];
    return entries.filter((entry) => entry instanceof File).map(describeFile);
  },

  async discardFile(uri) {
    deleteIfOwned(new File(uri));
  },
};
