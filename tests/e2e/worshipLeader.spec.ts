import { expect } from '@playwright/test';
import { readFileSync } from 'node:fs';
import { SONGS } from '../fixtures/songs';
import { dragBy, openApp, tapControl, test } from '../support/browserApp';

const SEARCHES = {
  wretch: 'Amazing Grace',
  vision: 'Be Thou My Vision',
  parsley: 'Scarborough Fair',
  billows: 'It Is Well with My Soul',
  rolling: 'Shenandoah',
};
const UNLOCK_HOLD_MS = 1200;

async function openKeySheet(page, title) {
  await tapControl(page, `Options for ${title}`);
  await tapControl(page, 'Key and capo');
}

async function closeSheet(page) {
  await page.getByRole('button', { name: 'Close' }).tap({ position: { x: 20, y: 20 } });
  await expect(page.getByRole('dialog')).toBeHidden();
}

async function prepareSet(page) {
  await tapControl(page, 'Setlists', 'radio');
  await tapControl(page, 'Create a setlist');
  await page.getByLabel('Setlist name').fill('Sunday');
  await tapControl(page, 'Create');
  await tapControl(page, 'Add songs');
  for (const [word, title] of Object.entries(SEARCHES)) {
    await page.getByLabel('Search your library').fill(word);
    await expect(page.getByRole('checkbox')).toHaveText([new RegExp(title)]);
    await page.getByRole('checkbox').tap();
    await expect(page.getByRole('checkbox')).toBeChecked();
  }
  await tapControl(page, 'Done');
  // The list ignores a drag until it has measured its rows, which nothing on the page reports.
  await expect(async () => {
    await dragBy(page.getByTestId('drag-handle-4'), { y: -228, holdMs: 500, restMs: 300 });
    await expect(page.getByRole('button', { name: /^2\. Shenandoah/ })).toBeVisible({ timeout: 3000 });
  }).toPass({ timeout: 30_000 });
}

async function setKeysAndCapo(page) {
  await openKeySheet(page, 'Amazing Grace');
  await tapControl(page, 'A major', 'radio');
  await tapControl(page, 'Capo 2, G major shapes');
  await closeSheet(page);
  await openKeySheet(page, 'Shenandoah');
  await tapControl(page, 'E major', 'radio');
  await closeSheet(page);
}

async function playWithPedal(page) {
  await tapControl(page, 'Play set');
  await tapControl(page, 'Stage mode');
  await expect(page.getByRole('button', { name: 'Transpose up' })).toBeHidden();
  await expect(page.getByText('Next: Shenandoah')).toBeVisible();

  await page.keyboard.press('PageDown');
  await expect(page.getByText('Public domain')).toBeInViewport();
  await expect(page.getByText('1 of 5')).toBeVisible();
  await page.keyboard.press('PageDown');
  await expect(page.getByText('2 of 5')).toBeVisible();
  await expect(page.getByTestId('sheet')).toContainText(/Oh\s*E\s*Shenandoah, I\s*A\s*long to/);
  for (const position of [3, 4, 5]) {
    await page.keyboard.press('ArrowRight');
    await expect(page.getByText(`${position} of 5`)).toBeVisible();
  }

  await page.getByRole('button', { name: 'Leave stage mode' }).click({ delay: UNLOCK_HOLD_MS });
  await tapControl(page, 'Back');
}

async function shareWithBand(page) {
  await tapControl(page, 'Setlist options');
  await tapControl(page, 'Share or print');
  const [download] = await Promise.all([page.waitForEvent('download'), tapControl(page, 'ChordPro')]);
  const chordPro = readFileSync(await download.path(), 'utf8');
  expect(download.suggestedFilename()).toBe('Sunday.cho');
  expect([...chordPro.matchAll(/\{(?:title|key|capo): (.*)\}/g)].map(([, value]) => value).join(', ')).toBe(
    'Amazing Grace, G, 2, Shenandoah, E, Be Thou My Vision, Eb, Scarborough Fair, Em, It Is Well with My Soul, C',
  );
}

test('a worship leader prepares a set, plays it hands-free in the dark and sends it to the band', async ({ page }) => {
  await openApp(page, { songs: SONGS, settings: { theme: 'dark' } });
  await test.step('prepare a five-song set', () => prepareSet(page));
  await test.step('give two songs another key, and one a capo', () => setKeysAndCapo(page));
  await test.step('play the set with a pedal', () => playWithPedal(page));
  await test.step('send the charts to the band', () => shareWithBand(page));
  await test.step('find the library unchanged', async () => {
    await page.goto('/');
    await expect(page.getByRole('button', { name: 'Amazing Grace, John Newton, key of G major, Today' })).toBeVisible();
  });
});
