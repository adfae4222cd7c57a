import { screen } from '@testing-library/react-native';
import { COLORS } from '../../src/theme/colors';
import { BE_THOU_MY_VISION } from '../fixtures/songs';
import { layOutList, pressControl, renderApp } from '../support/renderApp';

const openSettings = (library) => renderApp({ initialUrl: '/settings', ...library });

test('the default chord format survives a restart', async () => {
  const app = await openSettings();
  await pressControl('Default chord format, Original');
  await pressControl('Triads', 'radio');
  await app.restart('/settings');
  expect(screen.getByRole('button', { name: 'Default chord format, Triads' })).toBeOnTheScreen();
});

test.each(['Flats', 'Ukulele', 'Dark'])('the choice %s survives a restart', async (name) => {
  const app = await openSettings();
  await pressControl(name, 'radio');
  await app.restart('/settings');
  expect(screen.getByRole('radio', { name })).toBeChecked();
});

test('Sharps renames the keys in the library', async () => {
  await openSettings({ songs: [BE_THOU_MY_VISION] });
  await pressControl('Sharps', 'radio');
  await pressControl('Library', /tab|button/);
  await layOutList('song-list');
  expect(screen.getByText('D#')).toBeOnTheScreen();
});

test('Dark changes the colors at once', async () => {
  await openSettings();
  await pressControl('Dark', 'radio');
  expect(screen.getByRole('heading', { name: 'Settings' })).toHaveStyle({ color: COLORS.dark.text });
});

test('the preview follows the default font size', async () => {
  await openSettings();
  await pressControl('Larger text');
  expect(screen.getByText(/sweet/, { includeHiddenElements: true })).toHaveStyle({ fontSize: 19 });
});

test.each([
  [12, 'Smaller text'],
  [32, 'Larger text'],
])('at %i pt, %s is disabled', async (defaultFontSize, name) => {
  await openSettings({ settings: { defaultFontSize } });
  expect(screen.getByRole('button', { name })).toBeDisabled();
});

test('Backup and restore opens the Backup screen', async () => {
  const app = await openSettings();
  await pressControl('Backup and restore');
  expect(app.getPathname()).toBe('/backup');
});
