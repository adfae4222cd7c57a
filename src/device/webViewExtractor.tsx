import { createRef, useSyncExternalStore, type RefObject } from 'react';
import { AppState, StyleSheet, View } from 'react-native';
import { WebView } from 'react-native-webview';
import extractorHtml from '../../assets/generated/pdf-extractor.html';
import type { PdfGlyphExtractor } from '../services/PdfGlyphExtractor';
import { createExtractorClient } from '../services/pdfExtractor/createExtractorClient';
import type { ExtractorPage, ExtractorPageListener } from '../services/pdfExtractor/runExtraction';
import { loadAssetFile } from './assetFile';

interface OpenPage {
  id: number;
  uri: string;
  listener: ExtractorPageListener;
  webViewRef: RefObject<WebView<object> | null>;
}

/** The library hands a URL outside this list to the system browser, so the load handler does the filtering instead. */
const ALL_ORIGINS = ['*'];

function ExtractorWebView({ uri, listener, webViewRef }: Omit<OpenPage, 'id'>) {
  return (
    <View style={styles.container} aria-hidden>
      <WebView<object>
        ref={webViewRef}
        source={{ uri }}
        allowFileAccess
        originWhitelist={ALL_ORIGINS}
        onShouldStartLoadWithRequest={({ url }) => url.startsWith('file://') && url.endsWith(getFileName(uri))}
        onMessage={({ nativeEvent }) => listener.onMessage(nativeEvent.data)}
        onError={({ nativeEvent }) => listener.onFailure(nativeEvent.description)}
        onRenderProcessGone={() => listener.onFailure('the render process is gone')}
        onContentProcessDidTerminate={() => listener.onFailure('the content process terminated')}
      />
    </View>
  );
}

/** iOS may report the page's path with a "/private" prefix, so only its last segment is compared. */
function getFileName(uri: string): string {
  return uri.slice(uri.lastIndexOf('/'));
}

/** Runs each extraction in a new hidden WebView, whose memory is freed when it unmounts. */
export function createWebViewExtractor(): PdfGlyphExtractor {
  let currentPage: OpenPage | undefined;
  let openedPageCount = 0;
  const subscribers = new Set<() => void>();

  function setCurrentPage(page: OpenPage | undefined) {
    currentPage = page;
    subscribers.forEach((notify) => notify());
  }

  function subscribe(notify: () => void) {
    subscribers.add(notify);
    return () => subscribers.delete(notify);
  }

  function openPage(listener: ExtractorPageListener): ExtractorPage {
    const webViewRef = createRef<WebView<object>>();
    let isClosed = false;
    loadAssetFile(extractorHtml).then(
      ({ uri }) => {
        if (!isClosed) setCurrentPage({ id: ++openedPageCount, uri, listener, webViewRef });
      },
      (error: unknown) => listener.onFailure(String(error)),
    );
    return {
      postMessage: (json) => webViewRef.current?.postMessage(json),
      close() {
        isClosed = true;
        setCurrentPage(undefined);
      },
    };
  }

  function Host() {
    const page = useSyncExternalStore(subscribe, () => currentPage);
    return page && <ExtractorWebView key={page.id} {...page} />;
  }

  const isInForeground = () => AppState.currentState !== 'background';
  return { Host, extractGlyphs: createExtractorClient({ openPage, isInForeground }) };
}

const styles = StyleSheet.create({
  // iOS creates the WebView only once its view is in a window, so it is transparent rather than `display: 'none'`.
  container: { position: 'absolute', width: 1, height: 1, opacity: 0, pointerEvents: 'none' },
});
