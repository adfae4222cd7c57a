import { getStringAsync } from 'expo-clipboard';
import { randomUUID } from 'expo-crypto';
import * as SplashScreen from 'expo-splash-screen';
import type { Services } from '../services/Services';
import { createAudioPlayer } from './audioPlayer';
import { deleteTemporaryFiles } from './cacheFiles';
import { openDatabase } from './database';
import { filePicker } from './filePicker';
import { fileStorage } from './fileStorage';
import { haptics } from './haptics';
import { createKeepAwake } from './keepAwake';
import { createPageTurner } from './pageTurner';
import { printer } from './printer';
import { shareSheet } from './shareSheet';
import { createWebViewExtractor } from './webViewExtractor';

/** Call once, before the first render. The splash screen then stays until `splashScreen.hide`. */
export function createDeviceServices(): Services {
  void SplashScreen.preventAutoHideAsync();
  deleteTemporaryFiles();
  return {
    openDatabase,
    generateId: randomUUID,
    filePicker,
    fileStorage,
    shareSheet,
    printer,
    pdfGlyphExtractor: createWebViewExtractor(),
    haptics,
    keepAwake: createKeepAwake(),
    audioPlayer: createAudioPlayer(),
    pageTurner: createPageTurner(),
    clipboard: { readText: () => getStringAsync() },
    splashScreen: { hide: SplashScreen.hide },
  };
}
