import type { FilePicker, FileStorage, Printer, ShareSheet } from './files';
import type { PdfGlyphExtractor } from './PdfGlyphExtractor';
import type { SqlDatabase } from './SqlDatabase';

export interface Haptics {
  playTick(): void;
}

export interface KeepAwake {
  /** Keeps the screen on until the returned function is called. Calls may overlap. */
  acquire(): () => void;
}

export interface AudioPlayer {
  /** Plays a WAV file over any other app's audio, replacing the previous sound. Resolves when playback starts. */
  playWav(wavBytes: Uint8Array): Promise<void>;
  stop(): void;
}

export type PageDirection = 'next' | 'previous';

export interface PageTurner {
  /** Reports the arrow, page and space keys of a pedal or keyboard until the returned function is called. */
  subscribe(onPageTurn: (direction: PageDirection) => void): () => void;
}

export interface Clipboard {
  readText(): Promise<string>;
}

export interface SplashScreen {
  hide(): void;
}

/** Everything that the app needs from its device. Each entry point passes in one implementation. */
export interface Services {
  openDatabase(): Promise<SqlDatabase>;
  /** Returns a random UUID. */
  generateId(): string;
  filePicker: FilePicker;
  fileStorage: FileStorage;
  shareSheet: ShareSheet;
  printer: Printer;
  pdfGlyphExtractor: PdfGlyphExtractor;
  haptics: Haptics;
  keepAwake: KeepAwake;
  audioPlayer: AudioPlayer;
  pageTurner: PageTurner;
  clipboard: Clipboard;
  splashScreen: SplashScreen;
}
