import { createKeepAwake } from './keepAwake';

const mockActiveTags = new Set();
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: async (tag) => mockActiveTags.add(tag),
  deactivateKeepAwake: async (tag) => mockActiveTags.delete(tag),
}));

test('the screen stays on until each overlapping acquisition is released', () => {
  const keepAwake = createKeepAwake();
  const [releaseFirst, releaseSecond] = [keepAwake.acquire(), keepAwake.acquire()];
  releaseFirst();
  expect(mockActiveTags.size).toBe(1);
  releaseSecond();
  expect(mockActiveTags.size).toBe(0);
});
