import type { Page } from '@playwright/test';

const CLOCK_PAUSE_MARGIN_MS = 30_000;
const FRAME_DURATION_MS = 16;
const DOUBLE_TAP_FRAME_COUNT = 20;

export type AppDriver = ReturnType<typeof createAppDriver>;

export function createAppDriver(page: Page) {
  const getButton = (name: string | RegExp) =>
    page.getByRole('button', { name, exact: true });
  const pressButton = (name: string | RegExp) =>
    getButton(name).first().click();
  const waitForEntryList = () =>
    page.getByRole('button', { name: 'Write a smell' }).waitFor();

  async function tapAtPointer() {
    await page.mouse.down();
    await page.mouse.up();
  }

  async function loadSampleData() {
    await page.evaluate(() => window.preview.loadSampleData());
    await waitForEntryList();
  }

  return {
    getButton,
    pressButton,
    loadSampleData,
    getText: (text: string | RegExp) =>
      page.getByText(text, { exact: true }).filter({ visible: true }),
    openTab: (name: string) =>
      page.getByRole('tab', { name, exact: true }).click(),
    selectOption: (name: string) =>
      page.getByRole('radio', { name, exact: true }).click(),
    enterText: (label: string, text: string) =>
      page
        .getByLabel(label, { exact: true })
        .filter({ visible: true })
        .fill(text),
    executeSql: (sql: string) =>
      page.evaluate(
        async (script) =>
          (await window.preview.services.openDatabase()).executeScript(script),
        sql,
      ),

    async pressButtons(...names: (string | RegExp)[]) {
      for (const name of names) {
        await pressButton(name);
      }
    },

    async launchApp({
      today = '2027-10-14',
      hasSampleData = false,
      fontScale = 1,
    } = {}) {
      await page.goto(`/?fontScale=${fontScale}`);
      await page.getByRole('heading', { name: 'Stream' }).waitFor();
      await page.evaluate((date) => window.preview.setDate(date), today);
      if (hasSampleData) {
        await loadSampleData();
      }
    },

    /** options must include an entryCount. */
    async loadGeneratedData(options) {
      await page.evaluate(
        (generatorOptions) =>
          window.preview.loadGeneratedData(generatorOptions),
        { seed: 'e2e', ...options },
      );
      await waitForEntryList();
    },

    /** Pauses the page's clock, so that the interval between the taps does not depend on machine load. */
    async doubleTapButton(name: string | RegExp) {
      await getButton(name).hover();
      await page.clock.pauseAt(Date.now() + CLOCK_PAUSE_MARGIN_MS);
      await tapAtPointer();
      for (
        let frameIndex = 0;
        frameIndex < DOUBLE_TAP_FRAME_COUNT;
        frameIndex += 1
      ) {
        await page.clock.runFor(FRAME_DURATION_MS);
      }
      await tapAtPointer();
      await page.clock.resume();
    },

    /** file is a path, or a name, mimeType and buffer. */
    async uploadFile(file) {
      const chooserPromise = page.waitForEvent('filechooser');
      await pressButton(/^Choose (a|another) file$/);
      await (await chooserPromise).setFiles(file);
    },
  };
}
