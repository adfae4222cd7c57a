import { screen } from '@testing-library/react-native';
import { pressControl, renderApp } from '../support/renderApp';

test('Settings leads to the privacy statement', async () => {
  await renderApp({ initialUrl: '/settings' });
  await pressControl('About');
  expect(screen.getByText(/collects no data about you and shares none/)).toBeOnTheScreen();
});

test('a license shows its works and its text', async () => {
  await renderApp({ initialUrl: '/about' });
  await pressControl(/^Apache-2.0/);
  expect(screen.getAllByText(/pdf/i)[0]).toBeOnTheScreen();
  expect(screen.getByText(/TERMS AND CONDITIONS/)).toBeOnTheScreen();
});
