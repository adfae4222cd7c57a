import { expect } from '@playwright/test';
import { readFileSync } from 'node:fs';
import { AMAZING_GRACE, SHENANDOAH } from '../fixtures/songs';
import { openApp, pickFiles, tapControl, test } from '../support/browserApp';

const OTHER_FILE = { name: 'other.txt', bytes: readFileSync('tests/fixtures/backups/version-1-minimal.json') };

test('a downloaded backup brings the library back after a Replace, and the undo survives a reload', async ({
  page,
}) => {
  await openApp(page, { path: '/backup', songs: [AMAZING_GRACE, SHENANDOAH] });
  const [download] = await Promise.all([page.waitForEvent('download'), tapControl(page, 'Create backup')]);
  const backupFile = { name: download.suggestedFilename(), bytes: readFileSync(await download.path()) };

  await pickFiles(page, 'Restore from a file', OTHER_FILE);
  await tapControl(page, /^Replace:/, 'radio');
  await tapControl(page, 'Replace my library');
  await expect(page.getByRole('button', { name: 'Undo last restore' })).toBeVisible();

  await pickFiles(page, 'Restore from a file', backupFile);
  await tapControl(page, 'Merge into my library');
  await expect(page.getByRole('heading', { name: '3 songs' })).toBeVisible();

  await page.reload();
  await tapControl(page, 'Undo last restore');
  await tapControl(page, 'Undo restore');
  await expect(page.getByRole('heading', { name: '1 song', exact: true })).toBeVisible();
});

test('choosing Replace on a small phone shows which songs would be lost', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openApp(page, { path: '/backup', songs: [AMAZING_GRACE] });
  await pickFiles(page, 'Restore from a file', OTHER_FILE);
  await page.getByText('Replace', { exact: true }).tap();
  await expect(page.getByText(/^You lose 1 song/)).toBeInViewport({ ratio: 1 });
});

test('a restored song is found by its lyrics', async ({ page }) => {
  await openApp(page, { path: '/backup', songs: [AMAZING_GRACE] });
  await pickFiles(page, 'Restore from a file', OTHER_FILE);
  await tapControl(page, 'Merge into my library');
  await page.getByText('Undo last restore').waitFor();
  await page.goto('/');
  await page.getByLabel('Search songs').fill('HAS co');
  await expect(page.getByText('Morning has come')).toBeVisible();
});
