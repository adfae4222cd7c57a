import type { FileInfo, FileStorage, OutputDirectory } from '../src/services/files';

export interface MemoryFileStorage extends FileStorage {
  /** Stores a file as if the user had picked it or another app had handed it over. */
  addFile(name: string, bytes: Uint8Array): FileInfo;
}

interface StoredFile {
  name: string;
  chunks: Uint8Array[];
}

function countBytes(file: StoredFile): number {
  return file.chunks.reduce((byteCount, chunk) => byteCount + chunk.length, 0);
}

function joinChunks(file: StoredFile): Uint8Array {
  const bytes = new Uint8Array(countBytes(file));
  let offset = 0;
  for (const chunk of file.chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}

function getOutputUri(directory: OutputDirectory, fileName: string): string {
  return `memory:///${directory}/${fileName}`;
}

export function createMemoryFileStorage(loadSampleBytes: () => Promise<Uint8Array>): MemoryFileStorage {
  const files = new Map<string, StoredFile>();
  let inputFileCount = 0;

  function getFile(uri: string): StoredFile {
    const file = files.get(uri);
    if (!file) throw new Error(`No file at uri "${uri}"`);
    return file;
  }

  function describeFile(uri: string): FileInfo {
    const file = getFile(uri);
    return { uri, name: file.name, byteCount: countBytes(file) };
  }

  function addFile(name: string, bytes: Uint8Array): FileInfo {
    const uri = `memory:///input/${++inputFileCount}`;
    files.set(uri, { name, chunks: [bytes] });
    return describeFile(uri);
  }

  return {
    addFile,
    getOutputUri,
    getFileInfo: async (uri) => describeFile(uri),
    getSampleFile: async () => addFile('Amazing Grace.pdf', await loadSampleBytes()),
    readBytes: async (uri) => joinChunks(getFile(uri)),
    async openReader(uri) {
      const bytes = joinChunks(getFile(uri));
      let offset = 0;
      return { read: async (maxByteCount) => bytes.subarray(offset, (offset += maxByteCount)), close() {} };
    },
    async openWriter(directory, fileName) {
      const chunks: Uint8Array[] = [];
      files.set(getOutputUri(directory, fileName), { name: fileName, chunks });
      return { write: async (bytes) => void chunks.push(bytes), close() {} };
    },
    async renameFile(directory, fileName, newFileName) {
      const { chunks } = getFile(getOutputUri(directory, fileName));
      files.delete(getOutputUri(directory, fileName));
      files.set(getOutputUri(directory, newFileName), { name: newFileName, chunks });
    },
    listFiles: async (directory) =>
      [...files.keys()].filter((uri) => uri.startsWith(getOutputUri(directory, ''))).map(describeFile),
    discardFile: async (uri) => void files.delete(uri),
  };
}
