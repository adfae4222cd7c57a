import * as Audio from 'expo-audio';
import { File } from 'expo-file-system';
import { createAudioPlayer } from './audioPlayer';

const mockPlayers = [];
jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));
jest.mock('expo-audio', () => ({
  setAudioModeAsync: jest.fn(),
  createAudioPlayer({ uri }) {
    mockPlayers.push({ uri, play: jest.fn(), pause: jest.fn(), release: jest.fn() });
    return mockPlayers.at(-1);
  },
}));

const FIRST_WAV = Uint8Array.of(1);
const SECOND_WAV = Uint8Array.of(2);

beforeEach(() => mockPlayers.splice(0));

test('a sound plays from a file that holds its bytes', async () => {
  await createAudioPlayer().playWav(FIRST_WAV);
  expect(mockPlayers[0].play).toHaveBeenCalled();
  expect(await new File(mockPlayers[0].uri).bytes()).toEqual(FIRST_WAV);
});

test("a sound mixes with other apps' audio and plays in silent mode", async () => {
  await createAudioPlayer().playWav(FIRST_WAV);
  expect(Audio.setAudioModeAsync).toHaveBeenCalledWith({ interruptionMode: 'mixWithOthers', playsInSilentMode: true });
});

test('a new sound releases the previous player and deletes its file', async () => {
  const audioPlayer = createAudioPlayer();
  await audioPlayer.playWav(FIRST_WAV);
  await audioPlayer.playWav(SECOND_WAV);
  expect(mockPlayers[0].release).toHaveBeenCalledTimes(1);
  expect(new File(mockPlayers[0].uri).exists).toBe(false);
});

test('of two overlapping calls only the later one plays', async () => {
  const audioPlayer = createAudioPlayer();
  await Promise.all([audioPlayer.playWav(FIRST_WAV), audioPlayer.playWav(SECOND_WAV)]);
  expect(mockPlayers.map(({ uri }) => new File(uri).bytesSync())).toEqual([SECOND_WAV]);
});

test('stopping cancels a sound that has not started', async () => {
  const audioPlayer = createAudioPlayer();
  const playback = audioPlayer.playWav(FIRST_WAV);
  audioPlayer.stop();
  await playback;
  expect(mockPlayers).toEqual([]);
});

test('stopping twice releases the player once', async () => {
  const audioPlayer = createAudioPlayer();
  await audioPlayer.playWav(FIRST_WAV);
  audioPlayer.stop();
  audioPlayer.stop();
  expect(mockPlayers[0].release).toHaveBeenCalledTimes(1);
});
