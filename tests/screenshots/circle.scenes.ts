import { openApp, tapControl, test } from '../support/browserApp';
import { captureScene } from './captureScene';

function scrollToControl(page, name) {
  return page.getByRole('button', { name }).evaluate((control) => control.scrollIntoView({ block: 'start' }));
}

test('circle major', async ({ page }) => {
  await openApp(page, { path: '/circle?key=G' });
  await captureScene(page, 'circle');
  await tapControl(page, /^Fingerings for/);
  await captureScene(page, 'circle-chord-detail');
});

test('circle progression', async ({ page }) => {
  await openApp(page, { path: '/circle?key=Gb' });
  await scrollToControl(page, /^Scale:/);
  await captureScene(page, 'circle-scale');
  await tapControl(page, 'Start from chords 1, 5, 6, 3, 4, 1, 4, 5');
  await tapControl(page, /^Progression in/);
  await scrollToControl(page, /^Progression in/);
  await captureScene(page, 'circle-progression');
});

test('circle longest names', async ({ page }) => {
  await openApp(page, {
    path: '/circle?key=A%23m',
    settings: { defaultChordFormat: 'seventh', instrument: 'ukulele' },
  });
  await tapControl(page, /^Change scale/);
  await captureScene(page, 'circle-scale-sheet');
  await tapControl(page, 'A# melodic minor', 'radio');
  await captureScene(page, 'circle-melodic-minor');
  await tapControl(page, /^Relative key/);
  await scrollToControl(page, /^Relative key/);
  await captureScene(page, 'circle-sevenths');
});

test('circle mode', async ({ page }) => {
  await openApp(page, { path: '/circle?key=Bb' });
  await tapControl(page, /^Change scale/);
  await tapControl(page, 'Bb Mixolydian', 'radio');
  await captureScene(page, 'circle-mode');
});
