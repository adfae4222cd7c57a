import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { readFileSync, writeFileSync } from 'node:fs';
import { AMAZING_GRACE } from '../fixtures/songs';
import { advanceTime, layOutList, pressControl, renderApp } from '../support/renderApp';

test('the tab bar leads to Settings', async () => {
  const app = await renderApp();
  await pressControl('Settings', /tab|button/);
  expect(app.getPathname()).toBe('/settings');
});

test('an unknown link opens the library', async () => {
  const app = await renderApp({ initialUrl: '/no/such/screen' });
  expect(app.getPathname()).toBe('/');
});

test('a database from a newer version gets an explanation and keeps its songs', async () => {
  const app = await renderApp({ songs: [AMAZING_GRACE], sql: 'PRAGMA user_version = 999' });
  expect(screen.getByText('Update the app to open your songs')).toBeOnTheScreen();
  expect(await app.queryDatabase('SELECT title FROM songs')).toEqual([{ title: 'Amazing Grace' }]);
});

test('a damaged database gets an explanation and is not erased', async () => {
  const damagedContent = 'not a database'.repeat(100);
  let damagedPath;
  await renderApp({ prepare: (_, databasePath) => writeFileSync((damagedPath = databasePath), damagedContent) });
  expect(screen.getByText("Your library can't be opened")).toBeOnTheScreen();
  expect(readFileSync(damagedPath, 'utf8')).toBe(damagedContent);
});

test('Try again opens a database that failed once', async () => {
  await renderApp({
    prepare: (services) => jest.spyOn(services, 'openDatabase').mockRejectedValueOnce(new Error('disk I/O error')),
  });
  await pressControl('Try again');
  expect(screen.getByRole('heading', { name: 'Library' })).toBeOnTheScreen();
});

test('a screen that throws offers a way back to the library', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
  const app = await renderApp({ songs: [AMAZING_GRACE], sql: "UPDATE songs SET chord_format = 'damaged'" });
  await layOutList('song-list');
  await pressControl(/^Amazing Grace/);
  await pressControl('Back to library');
  consoleError.mockRestore();
  expect(screen.getByRole('heading', { name: 'Library' })).toBeOnTheScreen();
  expect(app.getPathname()).toBe('/');
});

test('an open sheet does not cover a screen that a link opens', async () => {
  await renderApp();
  await pressControl('Add song');
  await act(() => router.navigate('/about'));
  await advanceTime();
  expect(screen.getByRole('heading', { name: 'About' })).toBeOnTheScreen();
});
