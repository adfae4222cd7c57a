import { screen } from '@testing-library/react-native';
import { readFileSync, writeFileSync } from 'node:fs';
import { openNodeDatabase } from '../../dev/node/openNodeDatabase';
import { AMAZING_GRACE } from '../fixtures/songs';
import { pressControl, renderApp } from '../support/renderApp';

async function markAsNewerVersion(_, databasePath) {
  const database = await openNodeDatabase(databasePath);
  await database.execute('PRAGMA user_version = 999');
  await database.close();
}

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
  const app = await renderApp({ songs: [AMAZING_GRACE], prepare: markAsNewerVersion });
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
