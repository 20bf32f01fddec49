import * as fc from 'fast-check';
import { cpSync } from 'node:fs';
import path from 'node:path';

import { BACKUP_V1_TEXT } from '../../../test/support/backupFixtures';
import {
  buildLargeBackupText,
  createTestStore,
} from '../../../test/support/backupStore';
import { mutatedBackupArbitrary } from '../../../test/support/mutatedBackupArbitrary';
import { assertProperty } from '../../../test/support/properties';
import {
  openTestDatabase,
  readSchema,
} from '../../../test/support/sqliteConnection';
import { createTemporaryPath } from '../../../test/support/temporaryFiles';
import { readUserData } from '../../db/userData/readUserData';
import { MAX_BACKUP_BYTE_COUNT } from '../../domain/backup/backup';
import { InvalidBackupError } from '../../domain/backup/InvalidBackupError';
import { parseBackup } from '../../domain/backup/parseBackup';
import { createRange } from '../../domain/collections/arrays';

describe('readBackupFile', () => {
  it('rejects a file above the size limit without reading it', async () => {
    const { actions } = await createTestStore();
    const file = {
      name: 'backup.json',
      byteCount: MAX_BACKUP_BYTE_COUNT + 1,
      readText: jest.fn(),
      deleteCopy: jest.fn(),
    };

    await expect(actions.readBackupFile(file)).rejects.toMatchObject({
      userTitle: 'This file is too large',
    });
    expect(file.readText).not.toHaveBeenCalled();
  });

  it.each([
    ['valid', BACKUP_V1_TEXT],
    ['invalid', '{'],
  ])(
    'deletes the cached copy of a file that is %s',
    async (_validity, text) => {
      const { actions, fileService } = await createTestStore();
      fileService.setPickedFile({ name: 'backup.json', text });

      await Promise.allSettled([
        actions.readBackupFile(await fileService.pickFile()),
      ]);

      expect(fileService.cachedFiles.size).toBe(0);
    },
  );
});

describe('restoreBackup', () => {
  it('gives the same data twice as once', async () => {
    const { database, importText } = await createTestStore();

    await importText(BACKUP_V1_TEXT);
    await importText(BACKUP_V1_TEXT);

    expect(await readUserData(database)).toEqual(
      (await parseBackup(BACKUP_V1_TEXT)).data,
    );
  });

  it('restores 10,000 entries in at most 100 SQL calls', async () => {
    const { connection, importText } = await createTestStore();
    connection.statementLog.length = 0;

    await importText(buildLargeBackupText());

    expect(connection.statementLog.length).toBeLessThanOrEqual(100);
  });

  it('lets a timer observe each step of its progress', async () => {
    const { store, importText } = await createTestStore();
    const observedValues = new Set();
    store.subscribe(() =>
      setTimeout(() => observedValues.add(store.getState().dataTask?.progress)),
    );

    await importText(buildLargeBackupText());

    expect(
      [...observedValues].filter((value) => value > 0.1 && value < 0.9),
    ).toHaveLength(4);
  });

  it('keeps every table, index and trigger', async () => {
    const { database, importText } = await createTestStore();
    const expected = await readSchema(database);

    await importText(BACKUP_V1_TEXT);

    expect(await readSchema(database)).toEqual(expected);
  });

  it('fills entryTags as the triggers do', async () => {
    const { database, exportText, importText } = await createTestStore();
    const expected = await database.selectRows('SELECT * FROM entryTags');

    await importText(await exportText());

    expect(await database.selectRows('SELECT * FROM entryTags')).toEqual(
      expected,
    );
  });

  it('leaves the old data whole when any one statement fails', async () => {
    const reference = await createTestStore();
    reference.connection.statementLog.length = 0;
    await reference.importText(BACKUP_V1_TEXT);
    const { connection, database, importText } = await createTestStore();
    const expected = await readUserData(database);

    for (const index of createRange(reference.connection.statementLog.length)) {
      connection.statementLog.length = 0;
      connection.setFailurePredicate(
        () => connection.statementLog.length === index + 1,
      );
      await expect(importText(BACKUP_V1_TEXT)).rejects.toThrow(
        'injected failure',
      );
      connection.setFailurePredicate(null);

      expect(await readUserData(database)).toEqual(expected);
    }
  });

  it('leaves the old data whole when the process is killed before the commit', async () => {
    const filePath = createTemporaryPath('diary.db');
    const copyPath = createTemporaryPath('diary.db');
    const { database, store, importText } = await createTestStore(filePath);
    const expected = await readUserData(database);
    // A small cache makes SQLite write uncommitted pages to the WAL file.
    await database.executeScript('PRAGMA cache_size = 10');
    const unsubscribe = store.subscribe(({ dataTask }) => {
      if (dataTask.progress === 1) {
        unsubscribe();
        cpSync(path.dirname(filePath), path.dirname(copyPath), {
          recursive: true,
        });
      }
    });

    await importText(buildLargeBackupText());

    const copy = await openTestDatabase(copyPath);
    expect(await readUserData(copy.database)).toEqual(expected);
  });

  it('either stores a mutated backup as parsed or rejects it in plain words', async () => {
    const { database, actions } = await createTestStore();

    await assertProperty(
      fc.asyncProperty(mutatedBackupArbitrary, async (text) => {
        const [result] = await Promise.allSettled([parseBackup(text)]);
        if (result.status === 'rejected') {
          expect(result.reason).toBeInstanceOf(InvalidBackupError);
          expect(result.reason.userMessage).not.toMatch(
            /Invalid|Expected|received/,
          );
          return;
        }
        await actions.restoreBackup(result.value);
        expect(JSON.stringify(await readUserData(database))).toBe(
          JSON.stringify(result.value.data),
        );
      }),
      2000,
    );
  });
});
