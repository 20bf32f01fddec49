import { expect, test } from '../support/fixtures';

test('keeps a new bottle and its wear after a reload', async ({
  app,
  page,
}) => {
  await app.launchApp();
  await app.openTab('Shelf');
  await app.pressButton('Add your first bottle');
  await app.enterText('Name', 'Low Tide');
  await app.enterText('Size in ml', '7,5');
  await app.pressButton('Save');
  await app.pressButton('Back');
  await app.pressButton('Wore today: Low Tide');
  await app.getButton('Undo').waitFor();

  await page.reload();
  await app.openTab('Shelf');

  await expect(app.getText('Bottle · 7.5 ml')).toBeVisible();
  await expect(app.getButton('Worn today: Low Tide')).toBeVisible();
});

test('keeps a tile in position when its wear is logged', async ({
  app,
  page,
}) => {
  await app.launchApp({ hasSampleData: true });
  await app.openTab('Shelf');
  await app.pressButton('Sort');
  await page.getByRole('radio', { name: 'Last worn' }).click();
  await page.getByTestId('sheet').waitFor({ state: 'detached' });
  const name = await page.getByTestId('bottle-tile-name').nth(3).innerText();
  const expectedBox = await app.getButton(`Wore today: ${name}`).boundingBox();

  await app.pressButton(`Wore today: ${name}`);
  await app.getButton(`${name}, Worn today`).waitFor();

  expect(await app.getButton(`Worn today: ${name}`).boundingBox()).toEqual(
    expectedBox,
  );
});

test('refuses a wear dated tomorrow', async ({ app, page }) => {
  await app.launchApp({ hasSampleData: true });
  await app.openTab('Shelf');
  await app.pressButton(/^Candle Hour, /);

  await app.pressButton('Add a date');
  await page.getByTestId('react-native-paper-dates-day-2027-9-15').click();
  await app.pressButton('Done');

  await expect(app.getText(/^That day has not come yet/)).toBeVisible();
});
