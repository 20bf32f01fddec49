import {
  BACKUP_V1_TEXT,
  buildBackupText,
  replaceBackupValue,
} from '../../../../test/support/backupFixtures';
import { buildEntry } from '../../../../test/support/builders/buildEntry';
import { createRange } from '../../collections/arrays';
import { TABLE_NAMES } from '../backup';
import { parseBackup } from '../parseBackup';
import { BATCH_RECORD_COUNT } from '../progress';

const fixtureJson = JSON.parse(BACKUP_V1_TEXT);

function reverseKeys(_key, value) {
  return value?.constructor === Object
    ? Object.fromEntries(Object.entries(value).reverse())
    : value;
}

describe('a valid file', () => {
  it('keeps every value of the version 1 fixture', async () => {
    const { exportedAt, data } = await parseBackup(BACKUP_V1_TEXT);

    expect({
      app: 'redolent',
      schemaVersion: 1,
      exportedAt,
      ...data,
    }).toMatchObject(fixtureJson);
  });

  it.each([
    ['a byte-order mark', `\uFEFF${BACKUP_V1_TEXT}`],
    ['CRLF line endings', BACKUP_V1_TEXT.replaceAll('\n', '\r\n')],
    ['tab indentation', JSON.stringify(fixtureJson, null, '\t')],
    ['reversed key order', JSON.stringify(fixtureJson, reverseKeys)],
    ['an unknown top-level key', replaceBackupValue('photos', [1])],
    ['an unknown record key', replaceBackupValue('entries.0.weather', 'rain')],
  ])('equals the clean file with %s', async (_description, text) => {
    expect(await parseBackup(text)).toEqual(await parseBackup(BACKUP_V1_TEXT));
  });

  it.each([
    ['entries.0.anchor', ''],
    ['entries.0.emotion', null],
    ['entries.0.people', []],
    ['entries.0.bottleId', null],
    ['entries.1.isResurfacingEnabled', true],
    ['bottles.0.pricePaid', null],
    ['sessionRuns.0.rounds.0.answer', null],
    ['settings.disclaimerSeen', false],
  ])('defaults a missing %s to %j', async (dotPath, expected) => {
    const { data } = await parseBackup(replaceBackupValue(dotPath, undefined));

    expect(data).toHaveProperty(dotPath, expected);
  });

  it.each([
    '2024-10-14T23:40:00Z',
    '2024-10-14T23:40:00.123-07:00',
    '2024-10-14T00:10+09:00',
  ])('keeps the timestamp %s as written', async (timestamp) => {
    const { data } = await parseBackup(
      replaceBackupValue('entries.0.occurredAt', timestamp),
    );

    expect(data.entries[0].occurredAt).toBe(timestamp);
  });
});

describe('an invalid file', () => {
  it.each([
    ['an empty file', ' \n', 'This file is empty'],
    [
      'a truncated file',
      BACKUP_V1_TEXT.slice(0, 900),
      'This file is cut short or damaged',
    ],
    ['plain text', 'Dear diary', 'This is not a Redolent backup'],
    [
      'a CSV export',
      '\uFEFFid,subject\r\n1,Wet slate\r\n',
      'This is not a Redolent backup',
    ],
    [
      'the JSON of another app',
      '{"schemaVersion":1,"entries":[]}',
      'This is not a Redolent backup',
    ],
    ['JSON null', 'null', 'This is not a Redolent backup'],
  ])('rejects %s', async (_description, text, userTitle) => {
    await expect(parseBackup(text)).rejects.toMatchObject({ userTitle });
  });

  it('suggests an update for an unknown schemaVersion, whatever its tables are', async () => {
    await expect(
      parseBackup('{"app":"redolent","schemaVersion":2}'),
    ).rejects.toMatchObject({
      userMessage: 'Update Redolent, then try again.',
    });
  });

  it.each(TABLE_NAMES)(
    'rejects a file without the table %s',
    async (tableName) => {
      await expect(
        parseBackup(replaceBackupValue(tableName, undefined)),
      ).rejects.toMatchObject({
        userMessage: expect.stringMatching(
          /^The file has a problem with its [a-z ]+\. It is missing\.$/,
        ),
      });
    },
  );

  it.each([
    [
      'schemaVersion',
      undefined,
      'The file has a problem with its version. It is missing.',
    ],
    [
      'entryComments',
      {},
      'The file has a problem with its added lines. It should be a list.',
    ],
    [
      'settings',
      undefined,
      'The file has a problem with its settings. It is missing.',
    ],
    ['entries.1', 7, 'Entry 2 cannot be read. Its details are missing.'],
    [
      'entries.1.subject',
      undefined,
      'Entry 2 has a problem with its subject. It is missing.',
    ],
    [
      'entries.1.id',
      fixtureJson.entries[0].id,
      `Entry 2 (“Wet slate”) has a problem with its id (“${fixtureJson.entries[0].id}”). An earlier entry has the same one.`,
    ],
    [
      'entries.1.id',
      'a\0b',
      'Entry 2 (“Wet slate”) has a problem with its id (“ab”). It has stray characters in it.',
    ],
    [
      'entries.1.occurredAt',
      '2026-02-30T07:30Z',
      'Entry 2 (“Wet slate”) has a problem with its date (“2026-02-30T07:30Z”). It should be a real date and time, written like 2027-01-09T10:15:00+00:00.',
    ],
    [
      'wears.0.wornOn',
      '14/10/2024',
      'Wear 1 has a problem with its date (“14/10/2024”). It should be a real date, written like 2027-01-09.',
    ],
    [
      'entryComments.0.text',
      ' ',
      'Added line 1 has a problem with its text. It is empty.',
    ],
    [
      'entries.1.emotion',
      'bliss',
      'Entry 2 (“Wet slate”) has a problem with its emotion (“bliss”). It is not one of the choices in Redolent.',
    ],
    [
      'entries.1.tagIds',
      ['coffee', 'moon-dust'],
      'Entry 2 (“Wet slate”) has a problem with its notes, no. 2 (“moon-dust”). This note is not in the lexicon.',
    ],
    [
      'entries.1.bottleId',
      'b9',
      'Entry 2 (“Wet slate”) has a problem with its bottle (“b9”). That bottle is not in the backup.',
    ],
    [
      'entries',
      [],
      `Added line 1 (“I can still get the sugar, not the cream…”) has a problem with its entry (“${fixtureJson.entries[0].id}”). That entry is not in the backup.`,
    ],
    [
      'bottles.0.pricePaid',
      -5,
      'Bottle 1 (“Vesper Smoke”) has a problem with its price paid (“-5”). A price cannot be negative.',
    ],
    [
      'wears.0.bottleId',
      'b9',
      'Wear 1 has a problem with its bottle (“b9”). That bottle is not in the backup.',
    ],
    [
      'shelves.0.id',
      9,
      'Pantry shelf 1 (“Warm spices”) has a problem with its id (“9”). It is too high.',
    ],
    [
      'sessionRuns.0.rounds.0.hit',
      'yes',
      'Training session 1 has a problem with its rounds, no. 1, hit (“yes”). It should be true or false.',
    ],
  ])(
    'names the record and the field when %s is %j',
    async (dotPath, value, userMessage) => {
      await expect(
        parseBackup(replaceBackupValue(dotPath, value)),
      ).rejects.toMatchObject({ userMessage });
    },
  );

  it('numbers a record from the start of its table, not of its batch', async () => {
    const text = buildBackupText((json) => {
      json.entries = [
        ...createRange(BATCH_RECORD_COUNT).map(() => buildEntry()),
        null,
      ];
    });

    await expect(parseBackup(text)).rejects.toMatchObject({
      userMessage: expect.stringContaining(`Entry ${BATCH_RECORD_COUNT + 1} `),
    });
  });
});
