import type { PdfGlyphExtractor } from '../../src/services/PdfGlyphExtractor';
import { createExtractorClient } from '../../src/services/pdfExtractor/createExtractorClient';
import type { ExtractorPage, ExtractorPageListener } from '../../src/services/pdfExtractor/runExtraction';

const PAGE_URL = '/generated/pdf-extractor.html';
/** The bridge that react-native-webview injects. It precedes the page's content security policy, so it may run. */
const BRIDGE_SCRIPT = `<script>ReactNativeWebView = { postMessage: (json) => parent.postMessage(json, '*') };</script>`;

async function fetchPage(): Promise<string> {
  const response = await fetch(PAGE_URL);
  if (!response.ok) throw new Error(`${PAGE_URL} has status ${response.status}; run npm run build:extractor`);
  return response.text();
}

function openPage(listener: ExtractorPageListener): ExtractorPage {
  const iframe = document.createElement('iframe');
  iframe.hidden = true;
  iframe.sandbox.add('allow-scripts');
  document.body.append(iframe);

  function handleMessage(event: MessageEvent<string>) {
    if (event.source === iframe.contentWindow) listener.onMessage(event.data);
  }
  window.addEventListener('message', handleMessage);
  fetchPage().then(
    (html) => (iframe.srcdoc = BRIDGE_SCRIPT + html),
    (error: unknown) => listener.onFailure(String(error)),
  );

  return {
    postMessage: (json) => iframe.contentWindow?.postMessage(json, '*'),
    close() {
      window.removeEventListener('message', handleMessage);
      iframe.remove();
    },
  };
}

/** Runs the extractor page that ships in a sandboxed iframe. */
export function createIframeExtractor(): PdfGlyphExtractor {
  return {
    Host: () => null,
    extractGlyphs: createExtractorClient({ openPage, isInForeground: () => !document.hidden }),
  };
}
