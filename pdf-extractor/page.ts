// The worker module registers itself globally, which makes pdf.js run it on this thread instead of in a Worker.
import 'pdfjs-dist/legacy/build/pdf.worker.mjs';
import { toByteArray } from 'base64-js';
import { packGlyphPage } from '../src/services/pdfExtractor/packedGlyphPage';
import type { ChunkMessage, ExtractorMessage } from '../src/services/pdfExtractor/protocol';
import { extractGlyphs } from './extractGlyphs';

/** Injected by the container before the page's script runs. */
declare const ReactNativeWebView: { postMessage(json: string): void };

function sendMessage(message: ExtractorMessage): void {
  ReactNativeWebView.postMessage(JSON.stringify(message));
}

function requestChunk(offset: number): Promise<ChunkMessage> {
  return new Promise((resolve) => {
    // react-native-webview dispatches on `window` on iOS and on `document` on Android. Capturing receives both.
    window.addEventListener('message', (event) => resolve(JSON.parse(event.data as string) as ChunkMessage), {
      capture: true,
      once: true,
    });
    sendMessage({ type: 'requestChunk', offset });
  });
}

async function receiveFile(): Promise<Uint8Array> {
  let bytes: Uint8Array | undefined;
  let offset = 0;
  do {
    const { fileByteCount, base64 } = await requestChunk(offset);
    const chunk = toByteArray(base64);
    bytes ??= new Uint8Array(fileByteCount);
    bytes.set(chunk, offset);
    offset += chunk.length;
  } while (offset < bytes.length);
  return bytes;
}

/** The build script inlines each CMap as a base64 data block. */
async function readCMap(name: string): Promise<Uint8Array> {
  const base64 = document.getElementById(`cmap-${name}`)?.textContent;
  if (!base64) throw new Error(`No CMap has the name "${name}"`);
  return toByteArray(base64);
}

async function extractFile(): Promise<void> {
  const result = await extractGlyphs(await receiveFile(), {
    readCMap,
    onPage: (page, progress) => sendMessage({ type: 'page', page: packGlyphPage(page), progress }),
  });
  sendMessage(result.ok ? { type: 'done' } : { type: 'refused', failure: result.failure });
}

extractFile().catch((error: unknown) => sendMessage({ type: 'error', description: String(error) }));
