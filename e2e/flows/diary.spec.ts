import { expect, test } from '../support/fixtures';

test('saves every editor field and shows it in the detail screen', async ({
  app,
  page,
}) => {
  await app.launchApp();
  await app.pressButton('Write your first smell');
  await app.enterText('What did you smell?', 'Quinces on the windowsill');
  await app.pressButton('Add a note');
  await page.getByRole('searchbox').fill('quince');
  await page.getByRole('checkbox', { name: 'Quince', exact: true }).click();
  await app.pressButton('Done');
  await page.getByRole('radio', { name: 'Joy' }).click();
  await app.enterText('Place', 'The old kitchen');
  await app.enterText('People', 'Gran');
  await app.enterText('Anchor', 'Like roses, but furred.');
  await app.pressButton('Save');

  await page.getByTestId('entry-card').click();

  for (const text of [
    'Quince',
    'Joy, clear',
    'The old kitchen',
    'Gran',
    'Like roses, but furred.',
  ]) {
    await expect(app.getText(text)).toBeVisible();
  }
});

test('selects an emotion by a tap on its sector outside the label', async ({
  app,
  page,
}) => {
  await app.launchApp();
  await app.pressButton('Write your first smell');

  await page.getByRole('radiogroup').click({ position: { x: 272, y: 160 } });

  await expect(page.getByRole('radio', { name: 'Fear' })).toBeChecked();
});

test('restores a draft after a reload', async ({ app, page }) => {
  await app.launchApp();
  await app.pressButton('Write your first smell');
  await app.enterText('What did you smell?', 'Wet slate');
  // The queue is serial, so this resolves after the draft write.
  await app.executeSql('SELECT 1');

  await page.reload();
  await app.pressButton(/Finish your draft/);

  await expect(page.getByLabel('What did you smell?')).toHaveValue('Wet slate');
});

test('backdates an entry through the year list of the date picker', async ({
  app,
  page,
}) => {
  await app.launchApp();
  await app.pressButton('Write your first smell');
  await app.enterText('What did you smell?', 'Wet slate');
  await app.pressButton('Date: Today');
  await app.pressButton('October 2027');
  await app.pressButton('2024');
  await page.getByTestId('react-native-paper-dates-day-2024-9-14').click();
  await app.pressButton('Done');
  await app.pressButton('Save');

  await expect(app.getText('3 years ago today')).toBeVisible();
});

test('loads further pages while the entry list scrolls', async ({
  app,
  page,
}) => {
  await app.launchApp();
  await app.loadGeneratedData({ entryCount: 150 });
  await page.getByTestId('entry-card').first().hover();

  await expect(async () => {
    await page.mouse.wheel(0, 20_000);
    await expect(
      page.getByRole('heading', { name: /201[78]$/ }).first(),
    ).toBeVisible({ timeout: 300 });
  }).toPass({ intervals: [100] });
});
