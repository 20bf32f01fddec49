import { expect, test } from '../support/fixtures';

test.beforeEach(async ({ app }) => {
  await app.launchApp({ hasSampleData: true });
  await app.pressButton('Your year');
});

test('selects the nearest occurrence of a week by a tap on the radial chart', async ({
  page,
}) => {
  await page.getByRole('slider').click({ position: { x: 176, y: 50 } });

  await expect(page.getByRole('slider')).toContainText('20283–9 JanWeek 1 ·');
});

test('selects a week by a drag around the radial chart', async ({ page }) => {
  const chart = page.getByRole('slider');

  await chart.dragTo(chart, {
    sourcePosition: { x: 60, y: 150 },
    targetPosition: { x: 190, y: 50 },
    steps: 10,
  });

  await expect(chart).toContainText('Week 2 ·');
});
