import { expect, test } from '../support/fixtures';

test('retraces entry, tag, nearby card and use with Back', async ({
  app,
  page,
}) => {
  await app.launchApp({ hasSampleData: true });
  await app.pressButton('Search your smells');
  await page.getByRole('searchbox').fill('quinces windowsill');
  await app.pressButton(/^Quinces on the windowsill/);
  await app.pressButton('Quince');
  await app.pressButton('Rose');
  await page
    .getByTestId('entry-card')
    .filter({ visible: true })
    .first()
    .click();
  await expect(app.getButton('Edit')).toBeVisible();

  for (const name of ['Rose', 'Quince', 'Quinces on the windowsill']) {
    await app.pressButton('Back');
    await expect(
      page.getByRole('heading', { name, exact: true }),
    ).toBeVisible();
  }
});

test('starts an entry from a card that is found by its alias', async ({
  app,
}) => {
  await app.launchApp();
  await app.openTab('Lexicon');
  await app.enterText('Search 352 notes', 'cilantro');
  await app.pressButton('Coriander leaf');

  await app.pressButton('Write with this note');

  await expect(app.getButton('Remove Coriander leaf')).toBeVisible();
});

test('loads further pages while the uses of a card scroll', async ({
  app,
  page,
}) => {
  await app.launchApp();
  await page.evaluate(async () => {
    await window.preview.loadGeneratedData({ seed: 'paging', entryCount: 150 });
    const database = await window.preview.services.openDatabase();
    await database.executeStatement('UPDATE entries SET tagIds = ?', [
      '["bergamot"]',
    ]);
  });
  await page.getByTestId('entry-card').first().waitFor();
  await app.openTab('Lexicon');
  await app.pressButton(/^Citrus/);
  await app.pressButton('Bergamot, used');
  const usageList = page.getByTestId('card-usages');
  await usageList.hover();

  await expect(async () => {
    await page.mouse.wheel(0, 20_000);
    await expect(usageList.getByText(/201[78]$/).first()).toBeVisible({
      timeout: 300,
    });
  }).toPass({ intervals: [100] });
});
