import { trackProgress } from './progress';

afterEach(() => jest.restoreAllMocks());

async function isEventLoopReached(elapsedMs) {
  const getTime = jest.spyOn(Date, 'now').mockReturnValue(0);
  const advanceProgress = trackProgress(10, {});
  const onTimer = jest.fn();
  setTimeout(onTimer, 0);
  getTime.mockReturnValue(elapsedMs);
  await advanceProgress(1);
  return onTimer.mock.calls.length > 0;
}

test('work yields to the event loop when its time slice is over', async () => {
  expect(await isEventLoopReached(100)).toBe(true);
});

test('work continues within its time slice', async () => {
  expect(await isEventLoopReached(1)).toBe(false);
});
