import { openApp, tapControl, test } from '../support/browserApp';
import { captureScene } from './captureScene';

/** Keeps the control `name` at the top of the page while captureScene changes the device. */
function scrollToControl(page, name) {
  return page.getByRole('button', { name }).evaluate((control) => {
    globalThis.onresize = () => setTimeout(() => control.scrollIntoView({ block: 'start' }), 200);
    globalThis.onresize();
  });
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
  await page.evaluate(() => (globalThis.onresize = null));
  await page.getByRole('slider').evaluate((wheel) => wheel.scrollIntoView({ block: 'end' }));
  await captureScene(page, 'circle-progression-bar');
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

test('chord detail from a sheet', async ({ page }) => {
  const song = { id: 'jazz', title: 'Study', originalKey: 'Eb', sheet: '[Bb13(b9,#11)/Ab]Slowly now and [Eb/G]home' };
  await openApp(page, { path: '/song/jazz', songs: [song] });
  await page.getByText('Bb13(b9,#11)/Ab').tap();
  await captureScene(page, 'chord-detail-longest');
});
