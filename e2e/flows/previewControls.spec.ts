import { expect, test } from '../support/fixtures';

test.use({ viewport: { width: 1280, height: 900 } });

test('resurfaces a new entry after the clock advances one year', async ({
  app,
  page,
}) => {
  await page.clock.setSystemTime('2027-10-14T10:00:00Z');
  await page.goto('/');
  const appFrame = page.frameLocator('iframe');
  await appFrame
    .getByRole('button', { name: 'Write your first smell' })
    .click();
  await appFrame.getByLabel('What did you smell?').fill('Wet slate');
  await appFrame.getByRole('button', { name: 'Save' }).click();
  await appFrame.getByTestId('entry-card').waitFor();

  await app.pressButton('+ 1 year');

  await expect(appFrame.getByTestId('resurfacing-carousel')).toContainText(
    /1 year ago today.*Wet slate/,
  );
});

test('Reset removes the sample data', async ({ app, page }) => {
  await page.goto('/');
  const appFrame = page.frameLocator('iframe');
  await app.pressButton('Load sample diary');
  await appFrame.getByTestId('resurfacing-carousel').waitFor();

  await app.pressButton('Reset');

  await expect(appFrame.getByText('Write your first smell')).toBeVisible();
});

test('Deliver opens the carousel from another screen', async ({
  app,
  page,
}) => {
  await page.goto('/');
  const appFrame = page.frameLocator('iframe');
  await app.pressButton('Load sample diary');
  await appFrame.getByRole('button', { name: 'Your year' }).click();

  await app.pressButton('Deliver');

  await expect(appFrame.getByTestId('resurfacing-carousel')).toBeVisible();
});
