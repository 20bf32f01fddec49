import type { Page } from '@playwright/test';

import { SCENARIOS } from '../scenarios';
import { expect, test } from '../support/fixtures';

const RENDER_DELAY_MS = 300;
/** Rendered wholly by react-native-paper-dates, which has no props to label its backdrop or date input. */
const LIBRARY_STATE_NAMES = ['date-picker', 'time-picker'];
const CONTROL_ROLES = [
  'button',
  'checkbox',
  'radio',
  'searchbox',
  'slider',
  'switch',
  'tab',
  'textbox',
];

/** Returns the focusable nodes of the accessibility tree that lack a control role or a readable name. */
async function listUnlabelledControls(page: Page) {
  const session = await page.context().newCDPSession(page);
  const { nodes } = await session.send('Accessibility.getFullAXTree');
  await session.detach();
  return nodes
    .filter(({ properties }) =>
      properties?.some(
        ({ name, value }) => name === 'focusable' && value.value,
      ),
    )
    .map(({ role, name }) => ({ role: role.value, name: name.value }))
    .filter(({ role }) => role !== 'RootWebArea')
    .filter(
      ({ role, name }) => !CONTROL_ROLES.includes(role) || !/\w/.test(name),
    );
}

for (const [scenarioName, runScenario] of SCENARIOS) {
  test(`every control in ${scenarioName} has a role and a name`, async ({
    app,
    page,
  }) => {
    await app.launchApp();
    await runScenario({
      app,
      page,
      async captureState(stateName) {
        if (LIBRARY_STATE_NAMES.includes(stateName)) {
          return;
        }
        await page.waitForTimeout(RENDER_DELAY_MS);
        expect.soft(await listUnlabelledControls(page), stateName).toEqual([]);
      },
    });
  });
}
