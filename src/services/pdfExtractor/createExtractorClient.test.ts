import { createExtractorClient } from './createExtractorClient';
import { CHUNK_BYTE_COUNT } from './protocol';
import { INACTIVITY_TIMEOUT_SECONDS } from './runExtraction';

const TIMEOUT_MS = INACTIVITY_TIMEOUT_SECONDS * 1000;
const EXTRACTOR_FAILED = { ok: false, failure: 'extractorFailed' };

let pages;
let isInForeground;
let extractGlyphs;

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  pages = [];
  isInForeground = true;
  extractGlyphs = createExtractorClient({
    isInForeground: () => isInForeground,
    openPage(listener) {
      const send = (message) => listener.onMessage(JSON.stringify(message));
      pages.push({ listener, send, postMessage: jest.fn(), close: jest.fn() });
      return pages.at(-1);
    },
  });
});

afterEach(() => jest.useRealTimers());

async function startExtraction(bytes = new Uint8Array(1)) {
  const controller = new AbortController();
  const onProgress = jest.fn();
  const result = extractGlyphs(bytes, { onProgress, signal: controller.signal });
  await jest.advanceTimersByTimeAsync(0);
  return { result, controller, onProgress };
}

test('a requested chunk holds the bytes from its offset', async () => {
  await startExtraction(new Uint8Array(CHUNK_BYTE_COUNT + 3).fill(65));
  pages[0].send({ type: 'requestChunk', offset: CHUNK_BYTE_COUNT });
  const chunk = JSON.parse(pages[0].postMessage.mock.calls[0][0]);
  expect(chunk).toEqual({ fileByteCount: CHUNK_BYTE_COUNT + 3, base64: btoa('AAA') });
});

test('a finished extraction closes its page and leaves no timer', async () => {
  await startExtraction();
  pages[0].send({ type: 'done' });
  expect(pages[0].close).toHaveBeenCalledTimes(1);
  expect(jest.getTimerCount()).toBe(0);
});

test('a page that sends nothing times out', async () => {
  const { result } = await startExtraction();
  jest.advanceTimersByTime(TIMEOUT_MS);
  expect(await result).toEqual(EXTRACTOR_FAILED);
});

test('each message restarts the timeout', async () => {
  await startExtraction();
  jest.advanceTimersByTime(TIMEOUT_MS - 1000);
  pages[0].send({ type: 'requestChunk', offset: 0 });
  jest.advanceTimersByTime(TIMEOUT_MS - 1000);
  expect(pages[0].close).not.toHaveBeenCalled();
});

test('time in the background does not count towards the timeout', async () => {
  await startExtraction();
  isInForeground = false;
  jest.advanceTimersByTime(10 * TIMEOUT_MS);
  isInForeground = true;
  jest.advanceTimersByTime(TIMEOUT_MS - 1000);
  expect(pages[0].close).not.toHaveBeenCalled();
});

test('a failure of the container ends the extraction', async () => {
  const { result } = await startExtraction();
  pages[0].listener.onFailure('terminated');
  expect(await result).toEqual(EXTRACTOR_FAILED);
});

test('aborting rejects and closes the page', async () => {
  const { result, controller } = await startExtraction();
  controller.abort();
  await expect(result).rejects.toBe(controller.signal.reason);
  expect(pages[0].close).toHaveBeenCalledTimes(1);
});

test('a message that arrives after aborting is ignored', async () => {
  const { controller } = await startExtraction();
  controller.abort();
  pages[0].send({ type: 'requestChunk', offset: 0 });
  expect(pages[0].postMessage).not.toHaveBeenCalled();
});

test('a second extraction opens its page only after the first has ended', async () => {
  const first = await startExtraction();
  await startExtraction();
  expect(pages).toHaveLength(1);
  first.controller.abort();
  await jest.advanceTimersByTimeAsync(0);
  expect(pages).toHaveLength(2);
});

test('an extraction that is aborted while queued opens no page', async () => {
  await startExtraction();
  const second = await startExtraction();
  second.controller.abort();
  pages[0].send({ type: 'done' });
  await expect(second.result).rejects.toBe(second.controller.signal.reason);
  expect(pages).toHaveLength(1);
});
