import * as fc from 'fast-check';

import {
  buildLargeBackupText,
  createTestStore,
  NOW,
} from '../../../test/support/backupStore';
import { assertProperty } from '../../../test/support/properties';
import { userDataArbitrary } from '../../../test/support/userDataArbitrary';
import { readUserData } from '../../db/userData/readUserData';
import { parseBackup } from '../../domain/backup/parseBackup';

describe('export, erase and import', () => {
  it('returns generated data unchanged', async () => {
    const { database, actions, exportText, importText } =
      await createTestStore();

    await assertProperty(
      fc.asyncProperty(userDataArbitrary, async (data) => {
        await actions.restoreBackup({ exportedAt: NOW, data });

        const text = await exportText();
        await actions.eraseUserData();
        await importText(text);

        expect(await readUserData(database)).toEqual(data);
      }),
      100,
    );
  });

  it('returns the sample data unchanged', async () => {
    const { database, actions, exportText, importText } =
      await createTestStore();
    const expected = await readUserData(database);

    const text = await exportText();
    await actions.eraseUserData();
    await importText(text);

    expect(await readUserData(database)).toEqual(expected);
  });

  it('keeps every record, in order, across batches', async () => {
    const { exportText, importText } = await createTestStore();
    const text = buildLargeBackupText();

    await importText(text);

    expect((await parseBackup(await exportText())).data).toEqual(
      (await parseBackup(text)).data,
    );
  });
});

describe('exportBackupFile', () => {
  it('leaves out a write that is requested while it reads', async () => {
    const { connection, database, store, actions, exportText } =
      await createTestStore();
    const expected = await readUserData(database);
    const unsubscribe = store.subscribe(({ dataTask }) => {
      if (dataTask.progress > 0) {
        unsubscribe();
        void actions.deleteEntry(expected.entryComments[0].entryId);
      }
    });

    const { data } = await parseBackup(await exportText());

    expect(connection.statementLog.at(-1).sql).toMatch(/^DELETE/);
    expect(data).toEqual(expected);
  });
});
