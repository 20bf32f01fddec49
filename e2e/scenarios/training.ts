import type { Scenario } from './scenario';

export const startTraining: Scenario = async ({ app, page, captureState }) => {
  await app.openTab('Progress');
  await captureState('progress-empty');
  await app.openTab('Train');
  await captureState('list');
  await app.pressButton('Start this session');
  await captureState('disclaimer');
  await app.pressButton('I understand');
  await captureState('setup');
  await app.pressButtons('Begin', 'Use a timer');
  await captureState('attention-round');
  await app.pressButton('Hit');
  await app.getText('Round 2 of 2').waitFor();
  await app.pressButton('Miss');
  await captureState('finish');
  await app.pressButton('Finish');
  await captureState('result-unscored');
  await app.pressButton('Back to Train');
  await page.getByRole('tab', { name: /^Pantry/ }).click();
  await app.pressButton(/Your own kitchen/);
  await captureState('setup-without-items');
  await app.pressButtons('Add items to this shelf', /Basil$/, /Mint$/);
  await captureState('pantry-editor');
};

export const runScoredSessions: Scenario = async ({
  app,
  page,
  captureState,
}) => {
  await app.loadSampleData();
  await app.openTab('Train');
  await captureState('list');
  await app.pressButton(/^Resume/);
  await app.selectOption('Cloves');
  await captureState('blind-round');
  await app.pressButton('Miss');
  await captureState('target-selection');
  await app.pressButtons('Coffee', 'Discard');
  await captureState('discard-sheet');
  await app.pressButton('Keep going');
  await app.selectOption('Mint');
  await app.pressButtons('Hit', 'Finish');
  await captureState('result');
  await app.pressButtons('Back to Train', /^Three words/, 'Begin');
  await captureState('description-round');
  await app.pressButtons('Close', /^Hold that smell/, 'Begin');
  await captureState('memory-sniff');
  await app.pressButton('I’ve smelled it');
  await captureState('memory-delay');
  await page.evaluate(() => window.preview.setDate('2027-10-15'));
  await captureState('memory-timeout');
  await app.pressButton('Close');
  await page.getByRole('tab', { name: /^Pantry/ }).click();
  await app.pressButton(/^Your shelves/);
  await captureState('pantry-list');
  await app.pressButtons(
    /Seeds and leaves/,
    'Remove Oregano',
    'Save',
    'Back',
    /What’s for dinner/,
    'Use another shelf',
  );
  await captureState('shelf-picker');
};

export const browseProgress: Scenario = async ({ app, captureState }) => {
  await app.loadSampleData();
  await app.openTab('Progress');
  await captureState('charts');
  await app
    .getText(/^Mostly taken for/)
    .last()
    .scrollIntoViewIfNeeded();
  await captureState('missed-items');
  await app.loadGeneratedData({ entryCount: 500, runCount: 500 });
  await app.openTab('Progress');
  await captureState('charts-500-runs');
  await app.openTab('Train');
  await app.pressButtons('Train this shelf', 'I understand', 'Begin');
  await captureState('eight-answers');
};
