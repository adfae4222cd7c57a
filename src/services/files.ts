export interface FileInfo {
  uri: string;
  name: string;
  byteCount: number;
}

export interface FilePicker {
  /** Opens the system picker. Resolves to an empty list when the user cancels. */
  pickFiles(options: { type: 'pdf' | 'any'; multiple: boolean }): Promise<FileInfo[]>;
}

export interface FileReader {
  /** Returns at most `maxByteCount` further bytes; an empty array at the end of the file. */
  read(maxByteCount: number): Promise<Uint8Array>;
  close(): void;
}

export interface FileWriter {
  write(bytes: Uint8Array): Promise<void>;
  close(): void;
}

/** Directories in the app's cache for the files that it hands to the share sheet. */
export type OutputDirectory = 'backups' | 'exports';

/** Every method rejects when the file system fails, for example on a full disk. */
export interface FileStorage {
  /** Describes a file that another app handed over ("Open with"), without reading it. */
  getFileInfo(uri: string): Promise<FileInfo>;
  /** Returns the sample chord sheet that is bundled with the app. */
  getSampleFile(): Promise<FileInfo>;
  readBytes(uri: string): Promise<Uint8Array>;
  openReader(uri: string): Promise<FileReader>;
  /** Creates or truncates `fileName` in `directory`. */
  openWriter(directory: OutputDirectory, fileName: string): Promise<FileWriter>;
  /** Renames a file within `directory`, replacing any file named `newFileName`. */
  renameFile(directory: OutputDirectory, fileName: string, newFileName: string): Promise<void>;
  /** Returns the URI of `fileName` in `directory`, whether or not it exists. */
  getOutputUri(directory: OutputDirectory, fileName: string): string;
  listFiles(directory: OutputDirectory): Promise<FileInfo[]>;
  /** Deletes the file at `uri` if it is the app's own: an output file or a temporary copy. A user's file stays. */
  discardFile(uri: string): Promise<void>;
}

export interface ShareSheet {
  /** Resolves when the system share sheet closes. Android does not report whether the user cancelled. */
  shareFile(
    uri: string,
    options: { mimeType: string; dialogTitle: string },
  ): Promise<'shared' | 'cancelled' | 'unknown'>;
}

export interface Printer {
  /** Opens the system print dialog. Resolves also when the user cancels. */
  printHtml(html: string): Promise<void>;
  /** Renders `html` to the PDF file `fileName` in the `exports` directory and returns its URI. */
  renderPdf(html: string, fileName: string): Promise<string>;
}
