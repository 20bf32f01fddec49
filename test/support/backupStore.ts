import { createFakeClock } from '../../dev/fakes/createFakeClock';
import { createFakeFileService } from '../../dev/fakes/createFakeFileService';
import { createFakeNotificationScheduler } from '../../dev/fakes/createFakeNotificationScheduler';
import { generateEntries } from '../../dev/generatedData/generateEntries';
import { insertSampleData } from '../../dev/sampleData/insertSampleData';
import { createSeededRandom } from '../../src/domain/art/seededRandom';
import { parseBackup } from '../../src/domain/backup/parseBackup';
import { createAppStore } from '../../src/store/createAppStore';
import { buildBackupText } from './backupFixtures';
import { openTestDatabase } from './sqliteConnection';

const TODAY = '2027-10-14';
export const NOW = `${TODAY}T10:00:00+00:00`;

/** Creates a store on a database that holds the sample data. */
export async function createTestStore(filePath?: string) {
  const { connection, database } = await openTestDatabase(filePath);
  await insertSampleData(database, TODAY);
  const clock = createFakeClock(NOW, 'UTC');
  const fileService = createFakeFileService();
  const store = await createAppStore({
    database,
    clock,
    fileService,
    notificationScheduler: createFakeNotificationScheduler(clock, 'granted'),
    getRegionalSettings: () => ({}),
  });
  const actions = store.getState();

  async function exportText() {
    return fileService.cachedFiles.get((await actions.exportBackupFile()).uri);
  }

  async function importText(text: string) {
    await actions.restoreBackup(await parseBackup(text));
  }

  return {
    connection,
    database,
    fileService,
    store,
    actions,
    exportText,
    importText,
  };
}

export function buildLargeBackupText() {
  return buildBackupText(({ entries }) =>
    entries.push(
      ...generateEntries(createSeededRandom('backup'), TODAY, 10_000),
    ),
  );
}
