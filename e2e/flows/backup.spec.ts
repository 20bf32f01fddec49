import type { Page } from '@playwright/test';
import { readFile } from 'node:fs/promises';

import { BACKUP_V1_TEXT } from '../../test/support/backupFixtures';
import { expect, test } from '../support/fixtures';

async function downloadFile(page: Page, buttonName: RegExp) {
  const downloadPromise = page.waitForEvent('download');
  await page.getByRole('button', { name: buttonName }).click();
  return readFile(await (await downloadPromise).path(), 'utf8');
}

function buildJsonFile(text: string) {
  return {
    name: 'backup.json',
    mimeType: 'application/json',
    buffer: Buffer.from(text),
  };
}

test.beforeEach(async ({ app }) => {
  await app.launchApp({ hasSampleData: true });
  await app.pressButton('Settings');
});

// The app fixture fails the test on any request to another origin.
test('exports, erases and restores the diary without a request to another origin', async ({
  app,
  page,
}) => {
  const firstExport = await downloadFile(page, /^Export a backup/);
  await app.pressButton(/^Erase/);
  await app.pressButton('Erase everything');

  await app.pressButton('Restore a backup');
  await app.uploadFile(buildJsonFile(firstExport));
  await app.pressButton('Restore');
  await app.getText('Your backup is restored.').waitFor();
  await page.reload();
  await app.pressButton('Settings');

  const secondExport = await downloadFile(page, /^Export a backup/);
  expect(JSON.parse(secondExport)).toEqual({
    ...JSON.parse(firstExport),
    exportedAt: expect.any(String),
  });
});

test('keeps the diary when a truncated backup is picked', async ({
  app,
  page,
}) => {
  await app.pressButton(/^Import a backup/);

  await app.uploadFile(buildJsonFile(BACKUP_V1_TEXT.slice(0, 900)));
  await app.getText('This file is cut short or damaged').waitFor();
  await page.reload();

  await expect(page.getByTestId('resurfacing-carousel')).toBeVisible();
});

test('exports the entries as CSV with a byte-order mark', async ({
  app,
  page,
}) => {
  await app.pressButton(/^Export spreadsheets/);

  const csv = await downloadFile(page, /^Share Entries/);

  expect(csv).toMatch(/^\uFEFFid,subject,anchor,.*\r\n.*It smelled like/s);
});

test('does not erase on a double tap where the confirmation covers the Erase row', async ({
  app,
  page,
}) => {
  await page.setViewportSize({ width: 360, height: 740 });

  await app.doubleTapButton(/^Erase/);

  await app.pressButtons('Cancel', 'Back');
  await expect(page.getByTestId('resurfacing-carousel')).toBeVisible();
});
