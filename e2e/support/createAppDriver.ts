import type { Page } from '@playwright/test';

export type AppDriver = ReturnType<typeof createAppDriver>;

export function createAppDriver(page: Page) {
  const getButton = (name: string | RegExp) =>
    page.getByRole('button', { name, exact: true });

  return {
    getButton,
    getText: (text: string | RegExp) =>
      page.getByText(text, { exact: true }).filter({ visible: true }),
    pressButton: (name: string | RegExp) => getButton(name).first().click(),
    openTab: (name: string) =>
      page.getByRole('tab', { name, exact: true }).click(),
    enterText: (label: string, text: string) =>
      page
        .getByLabel(label, { exact: true })
        .filter({ visible: true })
        .fill(text),

    async launchApp({ today = '2027-10-14', hasSampleData = false } = {}) {
      await page.goto('/');
      await page.getByRole('heading', { name: 'Stream' }).waitFor();
      await page.evaluate((date) => window.preview.setDate(date), today);
      if (hasSampleData) {
        await page.evaluate(() => window.preview.loadSampleData());
        await page.getByTestId('resurfacing-carousel').waitFor();
      }
    },
  };
}
