import * as fc from 'fast-check';
import { parse } from 'papaparse';

import {
  BACKUP_V1_TEXT,
  buildBackupText,
  replaceBackupValue,
} from '../../../../test/support/backupFixtures';
import { buildEntry } from '../../../../test/support/builders/buildEntry';
import { assertProperty } from '../../../../test/support/properties';
import { userDataArbitrary } from '../../../../test/support/userDataArbitrary';
import { createRange } from '../../collections/arrays';
import { buildCsvTables } from '../csvTables';
import { parseBackup } from '../parseBackup';
import { BATCH_RECORD_COUNT, ignoreProgress } from '../progress';
import { serializeCsv } from '../serializeCsv';

async function serializeTable(table) {
  return (await serializeCsv(table, ignoreProgress)).join('');
}

async function buildCsv(tableName: string, backupText = BACKUP_V1_TEXT) {
  const { data } = await parseBackup(backupText);
  return serializeTable(
    buildCsvTables(data).find(({ name }) => name === tableName),
  );
}

function parseRows(csv: string) {
  const { data, errors } = parse(csv, {
    header: true,
    delimiter: ',',
    newline: '\r\n',
    skipEmptyLines: true,
  });
  expect(errors).toEqual([]);
  return data;
}

it('writes a byte-order mark, a header and CRLF line endings', async () => {
  expect(await buildCsv('shelves')).toBe(
    '\uFEFFid,name,items\r\n1,Warm spices,Cloves; Nutmeg; Cinnamon; Cardamom\r\n',
  );
});

it('writes the header of an empty table', async () => {
  expect(await buildCsv('wears', replaceBackupValue('wears', []))).toBe(
    '\uFEFFid,bottleId,bottleName,wornOn\r\n',
  );
});

it.each([
  ['entries', { bottleName: 'Vesper Smoke', tags: 'Vanilla; Coffee' }],
  ['entryComments', { entrySubject: 'Crème brûlée at the corner café' }],
  ['bottles', { notes: 'Clove; Coffee' }],
  ['wears', { bottleName: 'Vesper Smoke' }],
  [
    'sessionRuns',
    { shelfName: 'Warm spices', sessionTitle: expect.stringMatching(/\w/) },
  ],
])('writes names beside the ids of %s', async (tableName, expected) => {
  expect(parseRows(await buildCsv(tableName))[0]).toMatchObject(expected);
});

it('writes each round as a row that refers to its run', async () => {
  expect(parseRows(await buildCsv('rounds'))).toMatchObject([
    {
      sessionRunId: 'd5a6b7c8-9e0f-4a1b-8c2d-3e4f5a6b7c41',
      roundNumber: '1',
      target: 'Nutmeg',
      hit: 'false',
    },
  ]);
});

it('writes null as an empty cell', async () => {
  expect(parseRows(await buildCsv('entries'))[1]).toMatchObject({
    emotion: '',
    bottleName: '',
  });
});

it.each(['=1+1', '+1', '-1', '@SUM(A1)', '=1+1\nsecond line', '＝1+1'])(
  'prefixes the formula %j with an apostrophe',
  async (place) => {
    const csv = await buildCsv(
      'entries',
      replaceBackupValue('entries.0.place', place),
    );

    expect(parseRows(csv)[0].place).toBe(`'${place}`);
  },
);

it('keeps commas, quotes, line breaks and emoji inside one cell', async () => {
  const place = 'Lyon, "old town"\r\nby the river 🍋';

  const csv = await buildCsv(
    'entries',
    replaceBackupValue('entries.0.place', place),
  );

  expect(parseRows(csv)[0].place).toBe(place);
});

it('writes one row per record across batches', async () => {
  const backupText = buildBackupText(({ entries }) =>
    entries.push(...createRange(BATCH_RECORD_COUNT).map(() => buildEntry())),
  );

  expect(parseRows(await buildCsv('entries', backupText))).toHaveLength(
    BATCH_RECORD_COUNT + 2,
  );
});

it('never starts a cell of any table with a formula character', () =>
  assertProperty(
    fc.asyncProperty(userDataArbitrary, async (data) => {
      for (const table of buildCsvTables(data)) {
        const cells = parseRows(await serializeTable(table)).flatMap(
          Object.values,
        );

        expect(cells.filter((cell) => /^\s*[=+\-@]/.test(cell))).toEqual([]);
      }
    }),
    100,
  ));
