import * as bottleScenarios from './bottles';
import * as diaryScenarios from './diary';
import * as lexiconScenarios from './lexicon';
import * as settingsScenarios from './settings';
import * as trainingScenarios from './training';

export const SCENARIOS = Object.entries({
  ...diaryScenarios,
  ...trainingScenarios,
  ...bottleScenarios,
  ...lexiconScenarios,
  ...settingsScenarios,
});
