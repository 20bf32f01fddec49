import type { Scenario } from './scenario';

export const browseLexicon: Scenario = async ({ app, page, captureState }) => {
  await app.loadSampleData();
  await app.openTab('Lexicon');
  await captureState('families');
  await app.pressButton(/^Fruity/);
  await captureState('family');
  await app.pressButton('Quince, used');
  await captureState('card');
  await app.pressButtons('Back', 'Durian');
  await captureState('card-unused');
  await app.pressButtons('Back', 'Back');
  await page.getByRole('searchbox').fill('smoke');
  await captureState('search');
  await page.getByRole('searchbox').fill('xylophone');
  await captureState('search-empty');
};
