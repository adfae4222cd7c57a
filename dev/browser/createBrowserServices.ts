import type { AudioPlayer, PageDirection, PageTurner, Services } from '../../src/services/Services';
import { createMemoryFileStorage } from '../createMemoryFileStorage';
import {
  createBrowserFilePicker,
  createBrowserPrinter,
  createBrowserShareSheet,
  createObjectUrl,
} from './browserFiles';
import { createIframeExtractor } from './createIframeExtractor';
import { openBrowserDatabase } from './openBrowserDatabase';

const PAGE_DIRECTIONS: Record<string, PageDirection> = {
  ArrowDown: 'next',
  ArrowRight: 'next',
  PageDown: 'next',
  Space: 'next',
  ArrowUp: 'previous',
  ArrowLeft: 'previous',
  PageUp: 'previous',
};

const pageTurner: PageTurner = {
  subscribe(onPageTurn) {
    function handleKeyDown(event: KeyboardEvent) {
      const direction = PAGE_DIRECTIONS[event.code];
      if (!direction) return;
      event.preventDefault();
      event.stopPropagation();
      onPageTurn(direction);
    }
    addEventListener('keydown', handleKeyDown, { capture: true });
    return () => removeEventListener('keydown', handleKeyDown, { capture: true });
  },
};

function createAudioPlayer(): AudioPlayer {
  const audio = new Audio();
  return {
    async playWav(wavBytes) {
      URL.revokeObjectURL(audio.src);
      audio.src = createObjectUrl(wavBytes, 'audio/wav');
      await audio.play().catch((error: DOMException) => {
        // The browser aborts a sound that the next one replaced before it started.
        if (error.name !== 'AbortError') throw error;
      });
    },
    stop: () => audio.pause(),
  };
}

async function loadSampleBytes(): Promise<Uint8Array> {
  // `npm run build:dev-assets` copies the sample here.
  return (await fetch('/generated/sample.pdf')).bytes();
}

export function createBrowserServices(): Services {
  const fileStorage = createMemoryFileStorage(loadSampleBytes);
  return {
    openDatabase: openBrowserDatabase,
    generateId: () => crypto.randomUUID(),
    fileStorage,
    filePicker: createBrowserFilePicker(fileStorage),
    shareSheet: createBrowserShareSheet(fileStorage),
    printer: createBrowserPrinter(fileStorage),
    pdfGlyphExtractor: createIframeExtractor(),
    haptics: { playTick() {} },
    keepAwake: { acquire: () => () => {} },
    audioPlayer: createAudioPlayer(),
    pageTurner,
    clipboard: { readText: () => navigator.clipboard.readText() },
    splashScreen: { hide() {} },
  };
}
