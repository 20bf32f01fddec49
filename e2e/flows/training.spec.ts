import { expect, test } from '../support/fixtures';

test('resumes the first session after a reload and finishes it', async ({
  app,
  page,
}) => {
  await app.launchApp();
  await app.openTab('Train');
  for (const name of ['Start this session', 'I understand', 'Begin', 'Hit']) {
    await app.pressButton(name);
  }
  await app.getText('Round 2 of 2').waitFor();

  await page.reload();
  await app.openTab('Train');
  await app.pressButton('Resume First sniff, 1 of 2 rounds kept');
  await app.pressButton('Hit');
  await app.pressButton('Finish');

  await expect(app.getText('Now unlocked: Near and far')).toBeVisible();
});

test('records one round on a double tap', async ({ app }) => {
  await app.launchApp({ hasSampleData: true });
  await app.openTab('Train');
  await app.pressButton(/^Near and far/);
  await app.pressButton('Begin');

  await app.doubleTapButton('Hit');
  await app.pressButton('Close');

  await expect(
    app.getButton('Resume Near and far, 1 of 4 rounds kept'),
  ).toBeVisible();
});

test('fits eight answers, Hit and Miss on a 320 × 568 screen', async ({
  app,
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await app.launchApp();
  await page.evaluate(() =>
    window.preview.loadGeneratedData({ seed: 'training', runCount: 38 }),
  );
  await app.openTab('Train');
  await app.pressButton(/^The full shelf/);
  await app.pressButton('I understand');
  await app.pressButton('Begin');

  const answers = page.getByRole('radio');
  await expect(answers).toHaveCount(9);
  for (const control of [
    ...(await answers.all()),
    app.getButton('Hit'),
    app.getButton('Miss'),
  ]) {
    await expect(control).toBeInViewport({ ratio: 1 });
  }
});
