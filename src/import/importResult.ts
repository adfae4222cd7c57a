import type { SongContent } from '../song/song';
import type { ExtractionFailure } from './pdf/glyph';

export const MAX_PDF_MEGABYTES = 20;
export const MAX_PDF_BYTE_COUNT = MAX_PDF_MEGABYTES * 1024 * 1024;
export const MAX_TEXT_MEGABYTES = 2;
export const MAX_TEXT_BYTE_COUNT = MAX_TEXT_MEGABYTES * 1024 * 1024;

export interface ImportedSong {
  content: SongContent;
  /** Whether `originalKey` is the key printed on the chart or was detected from its chords. */
  keySource: 'printed' | 'detected';
}

export type ImportFailure =
  ExtractionFailure | 'pdfTooLarge' | 'noReadableText' | 'textTooLarge' | 'notText' | 'emptyText';

export type ImportResult =
  | { ok: true; /** At least one. */ songs: ImportedSong[]; unreadablePageNumbers: number[] }
  | { ok: false; failure: ImportFailure };
