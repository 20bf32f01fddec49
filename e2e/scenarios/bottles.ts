import { LONG_TEXT } from '../support/longText';
import type { Scenario } from './scenario';

export const addFirstBottle: Scenario = async ({ app, captureState }) => {
  await app.openTab('Shelf');
  await captureState('empty');
  await app.pressButton('Add your first bottle');
  await app.enterText('Size in ml', 'a lot');
  await app.pressButton('Save');
  await captureState('editor-invalid');
  await app.enterText('Size in ml', '7.5');
  await app.enterText('Name', LONG_TEXT);
  await app.enterText('Drydown', LONG_TEXT);
  await captureState('editor-long-text');
  await app.pressButton('Save');
  await app.getText(/^Stats arrive/).scrollIntoViewIfNeeded();
  await captureState('detail-without-stats');
  await app.pressButtons('Back', 'Decants');
  await captureState('filter-empty');
};

export const browseBottles: Scenario = async ({ app, captureState }) => {
  await app.loadSampleData();
  await app.openTab('Shelf');
  await captureState('list');
  await app.pressButton('Sort');
  await captureState('sort-sheet');
  await app.selectOption('Name');
  await app.pressButton(/^Season/);
  await captureState('season-sheet');
  await app.selectOption('Any season');
  await app.pressButton(/^Candle Hour, /);
  await captureState('detail');
  await app.pressButton('Edit');
  await captureState('editor');
  await app.pressButtons('Close', /delete$/i);
  await captureState('removal-sheet');
  await app.pressButtons('Cancel', 'Wore today: Candle Hour');
  await app.getButton('See every wear').scrollIntoViewIfNeeded();
  await captureState('detail-wears');
  await app.pressButton('See every wear');
  await captureState('wear-list');
  await app.pressButton(/14 October 2027/);
  await captureState('wear-sheet');
};
