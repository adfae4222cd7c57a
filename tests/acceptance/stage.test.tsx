import { act, fireEvent, screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { SET_SONGS, SUNDAY_SET } from '../fixtures/sheets';
import { advanceTime, layOutList, pressAndroidBack, pressControl, renderApp } from '../support/renderApp';

/** Starts at the second song. It and the later ones fit one page. */
async function playSet(index = 1) {
  const initialUrl = `/setlist/${SUNDAY_SET.id}/play?index=${index}`;
  const app = await renderApp({ initialUrl, songs: SET_SONGS, setlists: [SUNDAY_SET] });
  await layOutSheet();
  return app;
}

async function layOutSheet() {
  await layOutList('sheet');
  await layOutList('sheet-list');
}

async function performGesture(testId, events) {
  await act(() => fireGestureHandler(getByGestureTestId(testId), events));
  await advanceTime();
}

async function pressPedal(app, direction) {
  await act(() => app.services.pageTurner.pressPedal(direction));
  await advanceTime();
}

function queryKeyControl() {
  return screen.queryByRole('button', { name: 'Transpose up' });
}

describe('set player', () => {
  test('it shows the position and the next title', async () => {
    await playSet();
    expect(screen.getByText('2 of 4')).toBeOnTheScreen();
    expect(screen.getByText('Next: Scarborough Fair')).toBeOnTheScreen();
  });

  test.each([
    [-120, '3 of 4'],
    [120, '1 of 4'],
    [-30, '2 of 4'],
  ])('a swipe by %i pt leads to song %s', async (translationX, expectedPosition) => {
    await playSet();
    await performGesture('song-swipe', [{ translationX: 0 }, { translationX, velocityX: 0 }]);
    expect(screen.getByText(expectedPosition)).toBeOnTheScreen();
  });

  test('the list of songs skips to any of them', async () => {
    await playSet();
    await pressControl(/^2 of 4/);
    await pressControl(/^Shenandoah/, 'radio');
    expect(screen.getByText('Last song')).toBeOnTheScreen();
  });

  test("key and capo change the entry and leave the library's song unchanged", async () => {
    const app = await playSet();
    await pressControl('Transpose up');
    await pressControl('Capo');
    await pressControl('Raise the capo');
    const selectChanged = (table) =>
      app.queryDatabase(`SELECT transpose_steps, capo FROM ${table} WHERE transpose_steps <> 0 OR capo <> 0`);
    expect(await selectChanged('setlist_entries')).toEqual([{ transpose_steps: 0, capo: 1 }]);
    expect(await selectChanged('songs')).toEqual([]);
  });

  test("the shared set has every song in its entry's key", async () => {
    const { services } = await playSet();
    await pressControl('Transpose up');
    await pressControl('More');
    await pressControl('Share the whole set');
    await pressControl('Plain text');
    const bytes = await services.fileStorage.readBytes(services.shareSheet.shareFile.mock.lastCall[0]);
    expect(
      Buffer.from(bytes)
        .toString()
        .match(/(?<=Key: )\w+/g),
    ).toEqual(['G', 'Db', 'Em', 'D']);
  });

  test('an index beyond the set opens its last song', async () => {
    await playSet(99);
    expect(screen.getByText('4 of 4')).toBeOnTheScreen();
  });

  test('an empty set says so', async () => {
    await renderApp({ initialUrl: '/setlist/empty/play', setlists: [{ id: 'empty', name: 'Gig' }] });
    expect(screen.getByText('No songs in this set')).toBeOnTheScreen();
  });
});

describe('stage mode', () => {
  test('it leaves no control but the way out', async () => {
    await playSet();
    await pressControl('Stage mode');
    expect(screen.getAllByRole('button')).toEqual([screen.getByRole('button', { name: 'Leave stage mode' })]);
  });

  test('a pinch changes nothing', async () => {
    await playSet();
    await pressControl('Stage mode');
    await performGesture('sheet-pinch', [{ scale: 1 }, { scale: 1 }, { scale: 2 }]);
    expect(screen.getByText('Am7')).toHaveStyle({ fontSize: 18 });
  });

  test('a tap on the lock does not leave it, and a long press does', async () => {
    await playSet();
    await pressControl('Stage mode');
    await pressControl('Leave stage mode');
    expect(queryKeyControl()).toBeNull();
    await fireEvent(screen.getByRole('button', { name: 'Leave stage mode' }), 'longPress');
    expect(queryKeyControl()).toBeOnTheScreen();
  });

  test('Android back leaves it and stays on the song', async () => {
    await playSet();
    await pressControl('Stage mode');
    await pressAndroidBack();
    expect(queryKeyControl()).toBeOnTheScreen();
  });

  test.each([
    ['lower', 700, '3 of 4'],
    ['upper', 100, '1 of 4'],
  ])('a tap on the %s part of a one-page song turns to the adjacent song, still locked', async (_, y, position) => {
    await playSet();
    await pressControl('Stage mode');
    await performGesture('page-tap', [{ y }, { y }, { y }]);
    expect(screen.getByText(position)).toBeOnTheScreen();
    expect(queryKeyControl()).toBeNull();
  });
});

describe('pedal', () => {
  test('it turns to the next song outside stage mode too', async () => {
    await pressPedal(await playSet(), 'next');
    expect(screen.getByText('3 of 4')).toBeOnTheScreen();
  });

  test('it stops at the end of the set', async () => {
    await pressPedal(await playSet(3), 'next');
    expect(screen.getByText('4 of 4')).toBeOnTheScreen();
  });

  test('it does nothing while a sheet is open', async () => {
    const app = await playSet();
    await pressControl('Capo');
    await pressPedal(app, 'next');
    await pressAndroidBack();
    expect(screen.getByText('2 of 4')).toBeOnTheScreen();
  });
});
