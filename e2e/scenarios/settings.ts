import type { Scenario } from './scenario';

export const browseSettings: Scenario = async ({ app, page, captureState }) => {
  await app.loadSampleData();
  await app.pressButton('Settings');
  await captureState('menu');
  await page.evaluate(() => window.preview.setPermissionStatus('denied'));
  await captureState('permission-denied');
  await app.pressButton(/^Export spreadsheets/);
  await captureState('csv-files');
  await app.pressButtons('Back', /^Import a backup/);
  await captureState('import');
  await app.uploadFile('package.json');
  await captureState('import-rejected');
  await app.uploadFile('test/fixtures/backup-v1.json');
  await captureState('import-preview');
  await app.pressButtons('Back', /^Erase/);
  await captureState('erase-sheet');
  await app.pressButtons('Cancel', /^Redolent/);
  await captureState('about');
  await app.pressButton(/^Inter/);
  await captureState('font-license');
  await app.executeSql('PRAGMA user_version = 99');
  await page.reload();
  await app.getButton('Retry').waitFor();
  await captureState('startup-failure');
};
