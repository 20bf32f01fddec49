import { SCENARIOS } from '../scenarios';
import { test } from '../support/fixtures';

const ANIMATION_DELAY_MS = 900;

const VARIANTS = {
  light: {},
  dark: { colorScheme: 'dark' },
  small: { viewport: { width: 320, height: 568 } },
  tablet: { viewport: { width: 820, height: 1180 } },
  'large-text': { fontScale: 2 },
};

for (const [variantName, { fontScale, ...options }] of Object.entries(
  VARIANTS,
)) {
  test.describe(variantName, () => {
    test.use(options);

    for (const [scenarioName, runScenario] of SCENARIOS) {
      test(scenarioName, async ({ app, page }) => {
        await app.launchApp({ fontScale });
        await runScenario({
          app,
          page,
          async captureState(stateName) {
            await page.mouse.move(0, 0);
            await page.waitForTimeout(ANIMATION_DELAY_MS);
            await page.screenshot({
              path: `screenshots/${variantName}/${scenarioName}-${stateName}.png`,
            });
          },
        });
      });
    }
  });
}
