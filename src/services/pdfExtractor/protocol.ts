import type { ExtractionFailure, ExtractionProgress } from '../../import/pdf/glyph';
import type { PackedGlyphPage } from './packedGlyphPage';

/**
 * Messages between the app (the host) and the extractor page, each sent as a JSON string.
 *
 * The page requests the file one chunk at a time, starting as soon as it has loaded, so at most one chunk is in
 * transit. It then sends one `page` message for each PDF page and ends with `done`, `refused` or `error`.
 * A page handles one file. The host cancels by closing it.
 */
export type ExtractorMessage =
  | { type: 'requestChunk'; offset: number }
  | { type: 'page'; page: PackedGlyphPage; progress: ExtractionProgress }
  | { type: 'done' }
  | { type: 'refused'; failure: ExtractionFailure }
  | { type: 'error'; description: string };

/** The host's answer to `requestChunk`. */
export interface ChunkMessage {
  fileByteCount: number;
  base64: string;
}

export const CHUNK_BYTE_COUNT = 256 * 1024;
