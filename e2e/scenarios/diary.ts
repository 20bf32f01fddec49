import { LONG_TEXT } from '../support/longText';
import type { Scenario } from './scenario';

export const writeFirstEntry: Scenario = async ({
  app,
  page,
  captureState,
}) => {
  await captureState('empty');
  await app.pressButton('Write your first smell');
  await app.pressButton('Save');
  await captureState('editor-invalid');
  await app.enterText('What did you smell?', 'Last tomato vines');
  await app.pressButton('Add a note');
  await captureState('note-picker');
  await page.getByRole('searchbox').fill('leaf');
  await page.getByRole('checkbox', { name: 'Tomato leaf' }).click();
  await captureState('note-search');
  await app.pressButton('Done');
  await app.selectOption('Sadness');
  await captureState('editor');
  await app.pressButton('Date: Today');
  await captureState('date-picker');
  await app.pressButton('Done');
  await app.pressButton(/^Time: /);
  await captureState('time-picker');
  await app.pressButton('Done');
  await app.enterText('Anchor', 'It smelled like August, but tired.');
  await app.pressButton('Close');
  await captureState('discard-sheet');
  await app.pressButton('Keep editing');
  await app.executeSql('PRAGMA query_only = ON');
  await app.pressButton('Save');
  await captureState('save-failure');
  await page.reload();
  await app.getButton(/Finish your draft/).waitFor();
  await captureState('draft');
  await app.openTab('Lexicon');
  await app.pressButtons(/^Citrus/, 'Bergamot', 'Write with this note');
  await captureState('draft-conflict');
  await app.pressButtons('Finish that one first', 'Save');
  await captureState('first-year');
  await app.pressButtons(/Your first smell/, 'This week');
  await captureState('overview-first-year');
  await app.pressButton('Next week');
  await captureState('overview-empty-week');
  await app.pressButtons('Back', /^Last tomato vines/);
  await page.getByRole('switch').click();
  await captureState('detail-resurfacing-disabled');
  await app.pressButton('Back');
  await captureState('list-resurfacing-disabled');
};

export const browseDiary: Scenario = async ({ app, page, captureState }) => {
  await app.loadSampleData();
  await captureState('list');
  await app.pressButton('Your year');
  await captureState('overview');
  await app.pressButton(/^Quinces on the windowsill/);
  await captureState('detail');
  await app.pressButton(/Bought three/);
  await captureState('comment-editor');
  await app.pressButtons('Close', 'Delete');
  await captureState('delete-sheet');
  await app.pressButtons('Cancel', 'Edit', /^Wearing/);
  await captureState('bottle-picker');
  await page.reload();
  await app.pressButton('Search your smells');
  await page.getByRole('searchbox').fill('gran');
  await captureState('search');
  await page.getByRole('searchbox').fill('xylophone');
  await captureState('search-empty');
};

export const browseLargeDiary: Scenario = async ({
  app,
  page,
  captureState,
}) => {
  await app.loadGeneratedData({ entryCount: 10_000 });
  await app.pressButton('Your year');
  await captureState('overview');
  await app.pressButtons('Back', 'Write a smell');
  await app.selectOption('Anticipation');
  for (const label of ['What did you smell?', 'Place', 'Anchor', 'People']) {
    await app.enterText(label, LONG_TEXT);
  }
  await page.keyboard.press('Enter');
  await captureState('editor-long-text');
  await app.pressButton('Save');
  await page.getByTestId('entry-card').first().scrollIntoViewIfNeeded();
  await captureState('list-long-text');
  await page
    .getByTestId('entry-card')
    .filter({ hasText: LONG_TEXT.slice(0, 20) })
    .click();
  await captureState('detail-long-text');
};
