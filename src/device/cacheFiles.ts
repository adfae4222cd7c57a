import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import type { OutputDirectory } from '../services/files';

/** Holds incoming files and sounds, each in a subdirectory of its own so that equal names do not collide. */
const TEMPORARY_DIRECTORY = 'temporary';
const OUTPUT_DIRECTORIES: OutputDirectory[] = ['backups', 'exports'];

/** expo-file-system leaves `[`, `]` and `|` unescaped when it joins paths, and Android's URI parser rejects them. */
export function getChildFile(directory: Directory, fileName: string): File {
  if (fileName.includes('/')) throw new Error(`fileName "${fileName}" contains a path separator`);
  return new File(`${directory.uri.replace(/\/$/, '')}/${encodeURIComponent(fileName)}`);
}

export function getOutputDirectory(name: OutputDirectory): Directory {
  return new Directory(Paths.cache, name);
}

export function createTemporaryDirectory(): Directory {
  const directory = new Directory(Paths.cache, TEMPORARY_DIRECTORY, randomUUID());
  directory.create({ intermediates: true });
  return directory;
}

/** The copy has the name that the file's provider displays, which a `content://` URI does not contain. */
export async function copyToTemporaryFile(file: File): Promise<File> {
  const directory = createTemporaryDirectory();
  try {
    await file.copy(directory);
    const [copy] = directory.list();
    if (!(copy instanceof File)) throw new Error(`Copying ${file.uri} created no file`);
    return copy;
  } catch (error) {
    directory.delete();
    throw error;
  }
}

/** On iOS, /var is a link to /private/var, and "Open with" uses the longer form. */
function getCanonicalUri({ uri }: File | Directory): string {
  return uri.replace('file:///private/', 'file:///');
}

function isInside(file: File, directory: Directory): boolean {
  // The URI may come from another app, and the file system decodes an escaped "../".
  const segments = decodeURIComponent(file.uri).split('/');
  return !segments.includes('..') && getCanonicalUri(file).startsWith(getCanonicalUri(directory).replace(/\/?$/, '/'));
}

/** Deletes `file` only if it is a temporary file, an output file or the copy that iOS makes for "Open with". */
export function deleteIfOwned(file: File): void {
  const ownedDirectories = [
    new Directory(Paths.cache, TEMPORARY_DIRECTORY),
    new Directory(Paths.document, 'Inbox'),
    ...OUTPUT_DIRECTORIES.map(getOutputDirectory),
  ];
  if (ownedDirectories.some((directory) => isInside(file, directory)) && file.exists) file.delete();
}

/** Removes what an earlier process left behind. A failure only costs cache space, so it must not prevent start-up. */
export function deleteTemporaryFiles(): void {
  try {
    const directory = new Directory(Paths.cache, TEMPORARY_DIRECTORY);
    if (directory.exists) directory.delete();
  } catch (error) {
    console.warn('Deleting temporary files failed', error);
  }
}
