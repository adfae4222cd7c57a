import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import { BackHandler, Dimensions, View } from 'react-native';
import { openNodeDatabase } from '../../dev/node/openNodeDatabase';
import { ServicesContext } from '../../src/services/ServicesContext';
import { createTestServices } from './createTestServices';
import { createTemporaryDatabasePath, seedLibrary } from './seedLibrary';

const PHONE_LAYOUT = { x: 0, y: 0, width: 390, height: 844 };
const ROW_HEIGHT = 60;
const SETTLE_MS = 500;
const RENDER_ROUND_COUNT = 4;

const cleanups = [];
const backListeners = [];

beforeEach(() => {
  // The presets' own window is 750 pt wide, at 200% text size.
  Dimensions.set({ window: { width: PHONE_LAYOUT.width, height: PHONE_LAYOUT.height, scale: 3, fontScale: 1 } });
  View.prototype.measure.mockReset();
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_, listener) => {
    backListeners.unshift(listener);
    return { remove: () => backListeners.splice(backListeners.indexOf(listener), 1) };
  });
});

afterEach(() => cleanups.splice(0).forEach((cleanup) => cleanup()));

/** Lets pending promises, timers and animations finish. */
export async function advanceTime(durationMs = SETTLE_MS) {
  // React renders only when an `act` ends, and a render can start further work.
  for (let round = 0; round < RENDER_ROUND_COUNT; round++) {
    await act(() => jest.advanceTimersByTimeAsync(durationMs / RENDER_ROUND_COUNT));
  }
}

/** Jest has no layout pass, so a virtualized list stays empty until this reports a size for it and its rows. */
export async function layOutList(testId, layout = PHONE_LAYOUT) {
  View.prototype.measure.mockImplementation((callback) => callback(0, 0, layout.width, ROW_HEIGHT, 0, 0));
  await fireEvent(await screen.findByTestId(testId), 'layout', { nativeEvent: { layout } });
  await advanceTime();
}

/** Presses the control with the accessible `name` once it appears, and waits for the result. */
export async function pressControl(name, role = 'button') {
  await fireEvent.press(await screen.findByRole(role, { name }));
  await advanceTime();
}

export async function pressAndroidBack() {
  await act(() => [...backListeners].some((listener) => listener()));
  await advanceTime();
}

/**
 * Starts the app on its real routes, with a library as seedLibrary takes it.
 * `prepare(services, databasePath)` runs before the first render.
 */
export async function renderApp({ initialUrl = '/', prepare = () => {}, ...library } = {}) {
  const { databasePath, remove } = createTemporaryDatabasePath();
  cleanups.push(remove);
  await seedLibrary(databasePath, library);
  const services = createTestServices(databasePath);
  await prepare(services, databasePath);
  let routerResult;

  async function startApp(url) {
    services.splashScreen.hide.mockClear();
    routerResult = await renderRouter('./src/app', {
      initialUrl: url,
      wrapper: ({ children }) => <ServicesContext value={services}>{children}</ServicesContext>,
    });
    await waitFor(() => expect(services.splashScreen.hide).toHaveBeenCalled());
    await advanceTime();
  }

  await startApp(initialUrl);
  return {
    services,
    getPathname: () => routerResult.getPathname(),
    /** Unmounts the app and starts it again on the same database file. */
    async restart(url = '/') {
      await advanceTime();
      await screen.unmount();
      await startApp(url);
    },
    /** Runs `sql` on a second connection and returns its rows. */
    async queryDatabase(sql) {
      const database = await openNodeDatabase(databasePath);
      const rows = await database.query(sql);
      await database.close();
      return rows;
    },
    /** Sets the result of the next file picker. Each file is `{ name, bytes }`. */
    setPickedFiles(...files) {
      const pickedFiles = files.map(({ name, bytes }) => services.fileStorage.addFile(name, bytes));
      services.filePicker.pickFiles.mockResolvedValueOnce(pickedFiles);
    },
  };
}
