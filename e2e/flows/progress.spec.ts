import { expect, test } from '../support/fixtures';

test.beforeEach(async ({ app }) => {
  await app.launchApp({ hasSampleData: true });
  await app.openTab('Progress');
});

test('selects the first run by a tap on the accuracy chart', async ({
  app,
  page,
}) => {
  await page
    .getByTestId('accuracy-chart')
    .click({ position: { x: 44, y: 60 } });

  await expect(app.getButton('Earlier session')).toBeDisabled();
});

for (const { direction, endPosition, expectedRun } of [
  {
    direction: 'horizontal',
    endPosition: { x: 60, y: 10 },
    expectedRun: 'earlier',
  },
  {
    direction: 'vertical',
    endPosition: { x: 150, y: 110 },
    expectedRun: 'latest',
  },
]) {
  test(`shows the ${expectedRun} run after a ${direction} drag`, async ({
    app,
    page,
  }) => {
    const { x, y } = await page
      .getByTestId('accuracy-chart')
      .evaluate((chart) => chart.getBoundingClientRect());

    await page.mouse.move(x + 150, y + 10);
    await page.mouse.down();
    await page.mouse.move(x + endPosition.x, y + endPosition.y, { steps: 10 });
    await page.mouse.up();

    await expect(app.getText(`Accuracy, ${expectedRun} session`)).toBeVisible();
  });
}
