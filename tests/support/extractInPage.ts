import path from 'node:path';
import { pathToFileURL } from 'node:url';
import type { Page } from '@playwright/test';
import type { ExtractionOptions } from '../../src/services/PdfGlyphExtractor';
import { runExtraction } from '../../src/services/pdfExtractor/runExtraction';

export const EXTRACTOR_URL = pathToFileURL(path.join(__dirname, '../../assets/generated/pdf-extractor.html')).href;

interface Options extends Partial<Pick<ExtractionOptions, 'onProgress'>> {
  platform?: 'ios' | 'android';
}

/**
 * Extracts `bytes` with the app's host logic and the HTML file that ships, loaded from disk into a fresh `page`.
 * Messages travel as react-native-webview delivers them on `platform`.
 */
export async function extractInPage(page: Page, bytes: Uint8Array, options: Options = {}) {
  const { platform = 'ios', onProgress = () => {} } = options;
  let onMessage: (json: string) => void;
  await page.exposeFunction('postToHost', (json: string) => onMessage(json));
  await page.addInitScript('window.ReactNativeWebView = { postMessage: (json) => postToHost(json) };');
  const eventTarget = platform === 'ios' ? 'window' : 'document';

  return runExtraction(
    {
      isInForeground: () => true,
      openPage(listener) {
        const reportFailure = (error: unknown) => listener.onFailure(String(error));
        onMessage = listener.onMessage;
        page.goto(EXTRACTOR_URL).catch(reportFailure);
        return {
          postMessage(json) {
            const script = `${eventTarget}.dispatchEvent(new MessageEvent('message', ${JSON.stringify({ data: json })}))`;
            page.evaluate(script).catch(reportFailure);
          },
          close() {},
        };
      },
    },
    bytes,
    { onProgress, signal: new AbortController().signal },
  );
}
