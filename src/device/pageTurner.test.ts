import { NativeModule, requireNativeModule } from 'expo';
import { createPageTurner } from './pageTurner';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), requireNativeModule: jest.fn() }));

let pageKeys;

beforeEach(() => {
  pageKeys = Object.assign(new NativeModule(), {
    hasFocus: false,
    requestFocus: async () => (pageKeys.hasFocus = true),
    releaseFocus: async () => (pageKeys.hasFocus = false),
  });
  requireNativeModule.mockReturnValue(pageKeys);
});

test('a subscriber receives directions until it unsubscribes', () => {
  const onPageTurn = jest.fn();
  const unsubscribe = createPageTurner().subscribe(onPageTurn);
  pageKeys.emit('onPageKey', { direction: 'next' });
  unsubscribe();
  pageKeys.emit('onPageKey', { direction: 'previous' });
  expect(onPageTurn.mock.calls).toEqual([['next']]);
});

test('the keyboard focus is held until the last subscriber leaves', () => {
  const pageTurner = createPageTurner();
  const [unsubscribeFirst, unsubscribeSecond] = [pageTurner.subscribe(jest.fn()), pageTurner.subscribe(jest.fn())];
  unsubscribeFirst();
  expect(pageKeys.hasFocus).toBe(true);
  unsubscribeSecond();
  expect(pageKeys.hasFocus).toBe(false);
});
