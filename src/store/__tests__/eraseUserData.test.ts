import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { BACKUP_V1_TEXT } from '../../../test/support/backupFixtures';
import { createTestStore, NOW } from '../../../test/support/backupStore';
import { buildEntry } from '../../../test/support/builders/buildEntry';
import { createTemporaryPath } from '../../../test/support/temporaryFiles';
import { getRecordCounts } from '../../db/queries/recordCounts';
import { createEmptyDraft } from '../../domain/diary/entryDraft';

describe('eraseUserData', () => {
  it('empties every table', async () => {
    const { database, actions } = await createTestStore();

    await actions.eraseUserData();

    expect(new Set(Object.values(await getRecordCounts(database)))).toEqual(
      new Set([0]),
    );
  });

  it('leaves no erased text in the database or WAL file', async () => {
    const filePath = createTemporaryPath('diary.db');
    const directory = path.dirname(filePath);
    const { database, actions, importText } = await createTestStore(filePath);
    await importText(BACKUP_V1_TEXT);
    await database.executeScript('PRAGMA wal_checkpoint');
    await actions.saveEntry(
      buildEntry({ id: 'deleted', subject: 'Deleted earlier' }),
    );
    await actions.deleteEntry('deleted');
    await actions.saveEntryDraft({
      ...createEmptyDraft('draft', NOW),
      subject: 'Half written',
    });
    const texts = [
      'Wet slate',
      'wet slate',
      'not the cream',
      'Vesper Smoke',
      'Nutmeg',
      'Deleted earlier',
      'Half written',
    ];
    const listStoredTexts = () =>
      texts.filter((text) =>
        readdirSync(directory).some((name) =>
          readFileSync(path.join(directory, name)).includes(text),
        ),
      );
    expect(listStoredTexts()).toEqual(texts);

    await actions.eraseUserData();

    expect(listStoredTexts()).toEqual([]);
  });
});
