import { expect } from '@playwright/test';
import { getPolarPoint } from '../../src/screens/circle/wheel/wheelGeometry';
import { SCARBOROUGH_FAIR } from '../fixtures/songs';
import { dragBy, openApp, performTouch, tapControl, test } from '../support/browserApp';

const MAJOR_RING_RADIUS = 0.83;

async function openWheel(page) {
  await openApp(page, { path: '/circle' });
  const wheel = page.getByRole('slider', { name: 'Circle of fifths' });
  const box = await wheel.boundingBox();
  const radius = box.width / 2;
  const getPosition = (steps, relativeRadius = MAJOR_RING_RADIUS) => {
    const { x, y } = getPolarPoint(steps, relativeRadius * radius);
    return { x: box.x + radius + x, y: box.y + radius + y };
  };
  return { wheel, box, getPosition };
}

function listFrames(getFingerPosition) {
  const movementCount = 16;
  return Array.from({ length: movementCount + 1 }, (_, index) => [getFingerPosition(index / movementCount)]);
}

test('acceptance check 7: a touch drag of one step clockwise brings G to the top', async ({ page }) => {
  const { wheel, box, getPosition } = await openWheel(page);
  await performTouch(
    page,
    listFrames((fraction) => getPosition(fraction - 0.5)),
  );

  await expect(wheel).toHaveAttribute('aria-valuetext', 'G major, 1 sharp');
  await expect(page.getByRole('button', { name: 'Relative key: E minor' })).toContainText('Em');
  await expect(page.getByRole('button', { name: /^(?!Add).*, chord \d$/ })).toHaveText([
    'GI',
    'Amii',
    'Bmiii',
    'CIV',
    'DV',
    'Emvi',
    'F#°vii°',
  ]);
  const getDistanceFromTop = async () => {
    const label = await wheel.getByText('G', { exact: true }).boundingBox();
    return Math.abs(label.x + label.width / 2 - (box.x + box.width / 2));
  };
  await expect.poll(getDistanceFromTop).toBeLessThan(1);
});

test('an upward drag on the ring turns the wheel and does not scroll', async ({ page }) => {
  const { wheel, box, getPosition } = await openWheel(page);
  await performTouch(
    page,
    listFrames((fraction) => getPosition(8 + 2 * fraction)),
  );
  await expect(wheel).toHaveAttribute('aria-valuetext', 'D major, 2 sharps');
  expect((await wheel.boundingBox()).y).toBe(box.y);
});

test('a drag from the hub scrolls and does not turn the wheel', async ({ page }) => {
  const { wheel, box } = await openWheel(page);
  await dragBy(wheel, { y: -120 });
  await expect.poll(async () => (await wheel.boundingBox()).y).toBeLessThan(box.y - 50);
  await expect(wheel).toHaveAttribute('aria-valuetext', /^C major/);
});

test('a drag through the center keeps the key, and a tap then selects another', async ({ page }) => {
  const { wheel, getPosition } = await openWheel(page);
  await performTouch(
    page,
    listFrames((fraction) => getPosition(3, MAJOR_RING_RADIUS * (1 - 2 * fraction))),
  );
  const { x, y } = getPosition(3);
  await page.touchscreen.tap(x, y);
  await expect(wheel).toHaveAttribute('aria-valuetext', 'A major, 3 sharps');
});

test("Show on circle opens a song's key when the Circle was open before", async ({ page }) => {
  await openApp(page, { path: '/circle', songs: [SCARBOROUGH_FAIR] });
  await page.getByLabel('Library', { exact: true }).tap();
  await tapControl(page, /^Scarborough Fair/);
  await tapControl(page, 'More');
  await tapControl(page, 'Show on circle');
  await expect(page.getByRole('slider', { name: 'Circle of fifths' })).toHaveAttribute(
    'aria-valuetext',
    'E minor, 1 sharp',
  );
});

test('a slash chord without a fingering says so and offers the plain chord', async ({ page }) => {
  const song = { id: 'study', title: 'Study', originalKey: 'G', sheet: '[G/B]Slowly now' };
  await openApp(page, { path: '/song/study', songs: [song], settings: { instrument: 'ukulele' } });
  await page.getByText('G/B', { exact: true }).tap();
  await expect(page.getByText('No ukulele fingering on record for G/B')).toBeVisible();
  await tapControl(page, 'Show G instead');
  await expect(
    page.getByRole('dialog', { name: 'G', exact: true }).getByRole('button', { name: /: 0, 2, 3, 2$/ }),
  ).toBeVisible();
});
