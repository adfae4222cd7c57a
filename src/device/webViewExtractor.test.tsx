import { act, render, screen } from '@testing-library/react-native';
import { createWebViewExtractor } from './webViewExtractor';

const PAGE_URI = 'file:///var/app/pdf-extractor.html';
const EXTRACTOR_FAILED = { ok: false, failure: 'extractorFailed' };

const mockDownloadAsset = jest.fn();
const mockPostMessage = jest.fn();
jest.mock('expo-asset', () => ({ Asset: { fromModule: () => ({ downloadAsync: mockDownloadAsset }) } }));
jest.mock('react-native-webview', () => {
  const { createElement, useImperativeHandle } = jest.requireActual('react');
  return {
    WebView({ ref, ...props }) {
      useImperativeHandle(ref, () => ({ postMessage: mockPostMessage }));
      return createElement('WebView', { testID: 'webView', ...props });
    },
  };
});

const queryWebView = () => screen.queryByTestId('webView', { includeHiddenElements: true });
const emit = (handlerName, nativeEvent = {}) => act(async () => queryWebView().props[handlerName]({ nativeEvent }));
const sendMessage = (message) => emit('onMessage', { data: JSON.stringify(message) });

let extractor;
let controller;

async function startExtraction() {
  let result;
  await act(async () => {
    result = extractor.extractGlyphs(Uint8Array.of(65), { onProgress() {}, signal: controller.signal });
    result.catch(() => {});
  });
  return { result };
}

beforeEach(async () => {
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  mockDownloadAsset.mockResolvedValue({ localUri: PAGE_URI });
  controller = new AbortController();
  extractor = createWebViewExtractor();
  await render(<extractor.Host />);
});

afterEach(() => act(async () => controller.abort()));

test('the WebView is mounted only during an extraction', async () => {
  expect(queryWebView()).toBeNull();
  await startExtraction();
  expect(queryWebView().props.source).toEqual({ uri: PAGE_URI });
  await sendMessage({ type: 'done' });
  expect(queryWebView()).toBeNull();
});

test('a requested chunk is posted to the WebView', async () => {
  await startExtraction();
  await sendMessage({ type: 'requestChunk', offset: 0 });
  expect(JSON.parse(mockPostMessage.mock.lastCall[0])).toEqual({ fileByteCount: 1, base64: btoa('A') });
});

test.each(['onError', 'onRenderProcessGone', 'onContentProcessDidTerminate'])(
  '%s ends the extraction as extractorFailed',
  async (handlerName) => {
    const { result } = await startExtraction();
    await emit(handlerName);
    expect(await result).toEqual(EXTRACTOR_FAILED);
  },
);

test('a page asset that does not load ends the extraction as extractorFailed', async () => {
  mockDownloadAsset.mockRejectedValue(new Error('ENOSPC'));
  const { result } = await startExtraction();
  expect(await result).toEqual(EXTRACTOR_FAILED);
});

test('aborting while the asset loads mounts no WebView', async () => {
  const download = Promise.withResolvers();
  mockDownloadAsset.mockReturnValue(download.promise);
  await startExtraction();
  controller.abort();
  await act(async () => download.resolve({ localUri: PAGE_URI }));
  expect(queryWebView()).toBeNull();
});

test('a queued extraction gets a new WebView', async () => {
  await startExtraction();
  await startExtraction();
  const firstWebView = queryWebView();
  await sendMessage({ type: 'done' });
  expect(queryWebView()).toBeTruthy();
  expect(queryWebView()).not.toBe(firstWebView);
});

test.each([
  [PAGE_URI, true],
  ['file:///private/var/app/pdf-extractor.html', true],
  ['https://example.com/pdf-extractor.html', false],
  ['file:///var/app/library.db', false],
])('navigation to %s is allowed: %s', async (url, expected) => {
  await startExtraction();
  expect(queryWebView().props.onShouldStartLoadWithRequest({ url })).toBe(expected);
});
