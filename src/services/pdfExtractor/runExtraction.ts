import { fromByteArray } from 'base64-js';
import type { ExtractionResult, GlyphPage } from '../../import/pdf/glyph';
import type { ExtractionOptions } from '../PdfGlyphExtractor';
import { unpackGlyphPage } from './packedGlyphPage';
import { CHUNK_BYTE_COUNT, type ChunkMessage, type ExtractorMessage } from './protocol';

export const INACTIVITY_TIMEOUT_SECONDS = 30;

export interface ExtractorPageListener {
  onMessage(json: string): void;
  /** The page did not load, or its process ended. */
  onFailure(description: string): void;
}

export interface ExtractorPage {
  postMessage(json: string): void;
  close(): void;
}

/** What displays the extractor page: a WebView or an iframe. */
export interface ExtractorContainer {
  /** Starts loading a new page. `listener` is not called before this returns. */
  openPage(listener: ExtractorPageListener): ExtractorPage;
  isInForeground(): boolean;
}

function createChunk(bytes: Uint8Array, offset: number): ChunkMessage {
  return { fileByteCount: bytes.length, base64: fromByteArray(bytes.subarray(offset, offset + CHUNK_BYTE_COUNT)) };
}

/** Runs the host's side of the protocol for one file, in a page of its own. */
export function runExtraction(
  container: ExtractorContainer,
  bytes: Uint8Array,
  { onProgress, signal }: ExtractionOptions,
): Promise<ExtractionResult> {
  return new Promise((resolve, reject) => {
    signal.throwIfAborted();
    const pages: GlyphPage[] = [];
    let inactiveSeconds = 0;
    let isClosed = false;

    const page = container.openPage({ onMessage: handleMessage, onFailure: fail });
    // The system suspends the page in the background, so the timeout counts foreground seconds, not clock time.
    const timer = setInterval(() => {
      inactiveSeconds = container.isInForeground() ? inactiveSeconds + 1 : 0;
      if (inactiveSeconds >= INACTIVITY_TIMEOUT_SECONDS) fail(`no message for ${inactiveSeconds} seconds`);
    }, 1000);
    signal.addEventListener('abort', handleAbort);

    function close() {
      isClosed = true;
      clearInterval(timer);
      signal.removeEventListener('abort', handleAbort);
      page.close();
    }

    function finish(result: ExtractionResult) {
      close();
      resolve(result);
    }

    function fail(description: string) {
      if (isClosed) return;
      console.warn(`PDF extractor failed: ${description}`);
      finish({ ok: false, failure: 'extractorFailed' });
    }

    function handleAbort() {
      close();
      reject(signal.reason as Error);
    }

    function handleMessage(json: string) {
      if (isClosed) return;
      inactiveSeconds = 0;
      const message = JSON.parse(json) as ExtractorMessage;
      switch (message.type) {
        case 'requestChunk':
          return page.postMessage(JSON.stringify(createChunk(bytes, message.offset)));
        case 'page':
          pages.push(unpackGlyphPage(message.page));
          return onProgress(message.progress);
        case 'done':
          return finish({ ok: true, pages });
        case 'refused':
          return finish({ ok: false, failure: message.failure });
        case 'error':
          return fail(message.description);
      }
    }
  });
}
