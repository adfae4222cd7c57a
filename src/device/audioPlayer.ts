import * as Audio from 'expo-audio';
import type { AudioPlayer } from '../services/Services';
import { createTemporaryDirectory, getChildFile } from './cacheFiles';

const AUDIO_MODE: Partial<Audio.AudioMode> = { interruptionMode: 'mixWithOthers', playsInSilentMode: true };

export function createAudioPlayer(): AudioPlayer {
  /** Stops the current sound, or cancels it if it has not started yet. */
  let stopCurrentSound: (() => void) | undefined;

  function stop() {
    stopCurrentSound?.();
    stopCurrentSound = undefined;
  }

  async function playWav(wavBytes: Uint8Array) {
    stop();
    let isCanceled = false;
    stopCurrentSound = () => (isCanceled = true);

    const directory = createTemporaryDirectory();
    const file = getChildFile(directory, 'sound.wav');
    await Promise.all([file.write(wavBytes), Audio.setAudioModeAsync(AUDIO_MODE)]);
    if (isCanceled) return directory.delete();

    const player = Audio.createAudioPlayer({ uri: file.uri });
    stopCurrentSound = () => {
      player.pause();
      // Without this the native player lives until garbage collection, and Android limits the number of decoders.
      player.release();
      directory.delete();
    };
    player.play();
  }

  return { playWav, stop };
}
