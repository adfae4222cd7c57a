import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { AccessibilityInfo } from 'react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { createLongSong, MIXED_SONG } from '../fixtures/sheets';
import { AMAZING_GRACE, BE_THOU_MY_VISION, IT_IS_WELL, SCARBOROUGH_FAIR } from '../fixtures/songs';
import { advanceTime, layOutList, pressAndroidBack, pressControl, renderApp } from '../support/renderApp';

async function openSong(song, options = {}) {
  const app = await renderApp({ initialUrl: `/song/${song.id}`, songs: [song], ...options });
  await layOutList('sheet-list');
  return app;
}

async function pressMenuItem(title) {
  await pressControl('More');
  await pressControl(title);
}

async function chooseFormat(title) {
  await pressControl(/^Chord format/);
  await pressControl(title, 'radio');
}

async function pinchSheet(scale) {
  await act(() => fireGestureHandler(getByGestureTestId('sheet-pinch'), [{ scale: 1 }, { scale: 1 }, { scale }]));
  await advanceTime();
}

function expectKey(name) {
  expect(screen.getByRole('button', { name: `Key: ${name}` })).toBeOnTheScreen();
}

describe('key', () => {
  test('acceptance check 4: two taps on + turn G into A and D/F# into E/G#', async () => {
    await openSong(AMAZING_GRACE);
    await pressControl('Transpose up');
    await pressControl('Transpose up');
    expect(screen.getByRole('button', { name: 'Key: A major' })).toHaveTextContent('KeyA+2');
    expect(screen.getByText('E/G#')).toBeOnTheScreen();
  });

  test('acceptance check 5: two taps on − spell F as Eb, and Reset to original returns to C', async () => {
    await openSong(IT_IS_WELL);
    await pressControl('Transpose down');
    await pressControl('Transpose down');
    expectKey('B flat major');
    expect(screen.getByText('Eb')).toBeOnTheScreen();
    await pressControl('Reset to original');
    expectKey('C major');
    expect(screen.getByText('Am7')).toBeOnTheScreen();
  });

  test('taps that come faster than renders lose no step', async () => {
    const app = await openSong(AMAZING_GRACE);
    const button = screen.getByRole('button', { name: 'Transpose up' });
    for (let tapCount = 0; tapCount < 5; tapCount++) await fireEvent.press(button);
    await advanceTime();
    expect(await app.queryDatabase('SELECT transpose_steps FROM songs')).toEqual([{ transpose_steps: 5 }]);
  });

  test('the key grid transposes to the tapped key', async () => {
    await openSong(AMAZING_GRACE);
    await pressControl('Key: G major');
    await pressControl('E flat major', 'radio');
    await pressAndroidBack();
    expect(screen.getByText('Bb/D')).toBeOnTheScreen();
  });

  test('key, capo, format and size survive a restart', async () => {
    const app = await openSong(IT_IS_WELL);
    await pressControl('Transpose up');
    await chooseFormat('Triads');
    await pinchSheet(1.5);
    await pressControl('Capo');
    await pressControl('Raise the capo');
    await app.restart(`/song/${IT_IS_WELL.id}`);
    await layOutList('sheet-list');
    expectKey('D flat major');
    expect(screen.getByText('Am')).toHaveStyle({ fontSize: 27 });
  });
});

describe('capo', () => {
  test('a suggested capo changes the shapes and keeps the sounding key', async () => {
    await openSong(BE_THOU_MY_VISION);
    await pressControl('Capo');
    await pressControl('Capo 1, D major shapes');
    await pressAndroidBack();
    expectKey('E flat major');
    expect(screen.getByRole('button', { name: /^Capo/ })).toHaveTextContent('Capo 1D shapes');
    expect(screen.getByLabelText('(D) Be Thou my vision, O (A) Lord of my (D) heart')).toBeOnTheScreen();
  });

  test('Reset to original restores the printed capo', async () => {
    await openSong({ ...MIXED_SONG, transposeSteps: 2, capo: 0 });
    await pressControl('Reset to original');
    expect(screen.getByRole('button', { name: 'Capo 2, G major shapes' })).toBeOnTheScreen();
  });
});

describe('display', () => {
  test('acceptance check 6: Am7 reads Am as a triad and Asus4 as a sus4', async () => {
    await openSong(IT_IS_WELL);
    await chooseFormat('Triads');
    expect(screen.getByText('Am')).toBeOnTheScreen();
    await chooseFormat('Sus4');
    expect(screen.getByText('Asus4')).toBeOnTheScreen();
  });

  test.each([
    [5, 32],
    [0.1, 12],
  ])('a pinch by %d stops at %i pt', async (scale, fontSize) => {
    await openSong(IT_IS_WELL);
    await pinchSheet(scale);
    expect(screen.getByText('Am7')).toHaveStyle({ fontSize });
  });

  test('the text size also changes without a pinch', async () => {
    await openSong(IT_IS_WELL);
    await pressMenuItem('Display');
    await pressControl('Larger text');
    await pressAndroidBack();
    expect(screen.getByText('Am7')).toHaveStyle({ fontSize: 19 });
  });

  test.each([
    ['Do-Re-Mi', 'Lam7'],
    ['Nashville', '6m7'],
  ])('%s shows Am7 as %s', async (notation, expectedChord) => {
    await openSong(IT_IS_WELL);
    await pressMenuItem('Display');
    await pressControl(notation, 'radio');
    await pressAndroidBack();
    expect(screen.getByText(expectedChord)).toBeOnTheScreen();
  });

  test('lyrics only hides the chords until Show chords is tapped', async () => {
    await openSong(IT_IS_WELL);
    await pressMenuItem('Display');
    await pressControl('Lyrics only', 'radio');
    await pressAndroidBack();
    expect(screen.getByText('When sorrows like sea billows roll')).toBeOnTheScreen();
    await pressControl('Show chords');
    expect(screen.getByText('Am7')).toBeOnTheScreen();
  });

  test('a song of 5,000 lines renders only those near the screen', async () => {
    await openSong(createLongSong(5000));
    expect(screen.getAllByLabelText(/Line \d+/).length).toBeLessThan(50);
  });

  test('the copyright stands at the foot', async () => {
    await openSong(MIXED_SONG);
    expect(screen.getByText('© 2024 Example Music')).toBeOnTheScreen();
  });
});

describe('chord detail', () => {
  test('a tap on a chord opens it in the displayed key', async () => {
    await openSong({ ...IT_IS_WELL, transposeSteps: 2 });
    await fireEvent.press(screen.getByText('Bm7'));
    expect(await screen.findByRole('heading', { name: /Bm7|B minor 7/ })).toBeOnTheScreen();
  });

  test("a screen reader opens it through the line's actions", async () => {
    await openSong(IT_IS_WELL);
    const line = screen.getByLabelText('When (A minor 7) sorrows like (D 7) sea billows (G) roll');
    await fireEvent(line, 'accessibilityAction', { nativeEvent: { actionName: 'D7' } });
    expect(await screen.findByRole('heading', { name: /D ?7/ })).toBeOnTheScreen();
  });
});

describe('sharing', () => {
  async function readSharedFile({ services }) {
    const [uri] = services.shareSheet.shareFile.mock.lastCall;
    return Buffer.from(await services.fileStorage.readBytes(uri)).toString();
  }

  async function shareAs(title) {
    await pressMenuItem('Share or print');
    await pressControl(title);
  }

  test('a file has the key, capo and format on screen', async () => {
    const app = await openSong({ ...IT_IS_WELL, transposeSteps: 2, capo: 3, chordFormat: 'triad' });
    await shareAs('ChordPro');
    expect(await readSharedFile(app)).toMatch(/\{key: D\}\n\{capo: 3\}.*When \[Bm\]sorrows/s);
  });

  test('a PDF keeps the copyright', async () => {
    const app = await openSong(MIXED_SONG);
    await shareAs('PDF');
    expect(await readSharedFile(app)).toContain('2024 Example Music');
  });

  test('Print opens the print dialog', async () => {
    const app = await openSong(IT_IS_WELL);
    await shareAs('Print');
    expect(app.services.printer.printHtml).toHaveBeenCalledWith(expect.stringContaining(IT_IS_WELL.title));
  });

  test('only the latest export is kept', async () => {
    const app = await openSong(AMAZING_GRACE);
    await shareAs('ChordPro');
    await shareAs('Plain text');
    expect(await app.services.fileStorage.listFiles('exports')).toMatchObject([{ name: 'Amazing Grace.txt' }]);
  });

  test('a full disk shows an error and shares nothing', async () => {
    jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
    const app = await openSong(AMAZING_GRACE);
    jest.spyOn(app.services.fileStorage, 'openWriter').mockRejectedValueOnce(new Error('ENOSPC'));
    await shareAs('Plain text');
    expect(screen.getByRole('alert')).toHaveTextContent(/Couldn't share the file/);
    expect(app.services.shareSheet.shareFile).not.toHaveBeenCalled();
  });
});

describe('screen', () => {
  test('the display stays awake until another screen covers the song', async () => {
    const app = await openSong(IT_IS_WELL);
    const release = app.services.keepAwake.acquire.mock.results[0].value;
    expect(release).not.toHaveBeenCalled();
    await act(() => router.navigate('/about'));
    await advanceTime();
    expect(release).toHaveBeenCalled();
  });

  test('Edit opens the song in Review', async () => {
    await openSong(IT_IS_WELL);
    await pressControl('Edit');
    expect(screen.getByDisplayValue(IT_IS_WELL.title)).toBeOnTheScreen();
  });

  test('Show on circle opens the sounding key', async () => {
    await openSong({ ...IT_IS_WELL, capo: 2 });
    await pressMenuItem('Show on circle');
    expect(screen.getAllByText('D major')).not.toHaveLength(0);
  });

  test('Add to a setlist adds the song in its key', async () => {
    const app = await openSong({ ...IT_IS_WELL, transposeSteps: 2 }, { setlists: [{ id: 'gig', name: 'Gig' }] });
    await pressMenuItem('Add to a setlist');
    await pressControl('Gig');
    expect(await app.queryDatabase('SELECT transpose_steps FROM setlist_entries')).toEqual([{ transpose_steps: 2 }]);
  });

  test('a song without lines offers to add some', async () => {
    await renderApp({ initialUrl: '/song/empty', songs: [{ id: 'empty', title: 'New idea' }] });
    expect(screen.getByRole('button', { name: 'Add lyrics and chords' })).toBeOnTheScreen();
  });

  test('a song that fails to load opens on Try again', async () => {
    let database;
    await renderApp({
      songs: [IT_IS_WELL],
      async prepare(services) {
        database = await services.openDatabase();
        services.openDatabase = async () => database;
      },
    });
    jest.spyOn(database, 'query').mockRejectedValueOnce(new Error('disk I/O error'));
    await act(() => router.navigate(`/song/${IT_IS_WELL.id}`));
    await pressControl('Try again');
    expectKey('C major');
  });

  test('a deleted song leads back to the library', async () => {
    const app = await renderApp({ initialUrl: '/song/deleted' });
    await pressControl('Back to library');
    expect(app.getPathname()).toBe('/');
  });
});

test('a screen reader hears the new key after a step', async () => {
  await renderApp({ initialUrl: `/song/${SCARBOROUGH_FAIR.id}`, songs: [{ ...SCARBOROUGH_FAIR, transposeSteps: 1 }] });
  await pressControl('Transpose up');
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('F sharp minor');
});
