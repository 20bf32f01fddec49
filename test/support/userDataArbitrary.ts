import * as fc from 'fast-check';
import * as v from 'valibot';

import { RECORD_SCHEMAS, type UserData } from '../../src/domain/backup/backup';
import {
  BOTTLE_TYPES,
  SEASONS,
  TRAIL_LEVELS,
} from '../../src/domain/bottles/bottle';
import { EMOTIONS, INTENSITIES } from '../../src/domain/diary/emotion';
import { CARDS } from '../../src/domain/lexicon/lexicon';
import { SESSION_DEFINITIONS } from '../../src/domain/training/sessionDefinitions';
import { createDateArbitrary } from './properties';

const SPECIAL_TEXTS = [
  '"',
  "'",
  '\\',
  '\\u0000',
  ',',
  ';',
  '\n',
  '\r\n',
  '\t',
  '\u2028',
  '\0',
  '\uD83D',
  '\uFEFF',
  '=',
  '+',
  '-',
  '@',
  '%',
  '🍋',
  '👩‍🍳',
  'null',
  '1e3',
  '[1]',
];

const text = fc.string({
  unit: fc.oneof(
    fc.constantFrom(...SPECIAL_TEXTS),
    fc.string({ unit: 'binary', minLength: 1, maxLength: 1 }),
  ),
  minLength: 1,
  maxLength: 6,
});
const timestamp = fc
  .tuple(
    createDateArbitrary(),
    fc.constantFrom('T00:00:00+14:00', 'T23:59:59.999-11:00', 'T07:30Z'),
  )
  .map((parts) => parts.join(''));
const cardIds = fc.uniqueArray(fc.constantFrom(...CARDS.map(({ id }) => id)));
const shelfId = fc.integer({ min: 1, max: 8 });

/** Generates the records that an editor would store: the valid inputs, after their schema's transforms. */
function createTableArbitrary(tableName, fields) {
  const record = fc
    .record({ id: fc.uuid(), ...fields })
    .map((input) => v.safeParse(RECORD_SCHEMAS[tableName], input))
    .filter(({ success }) => success)
    .map(({ output }) => output);
  return fc.uniqueArray(record, {
    selector: ({ id }) => id,
    minLength: 1,
    maxLength: 4,
  });
}

function createIdArbitrary(records) {
  return fc.constantFrom(...records.map(({ id }) => id));
}

const bottlesArbitrary = createTableArbitrary('bottles', {
  name: text,
  house: fc.option(text),
  type: fc.constantFrom(...BOTTLE_TYPES),
  sizeMl: fc.double({ min: 0.001, max: 1000, noNaN: true }),
  pricePaid: fc.option(fc.double({ min: 0, max: 100_000, noNaN: true })),
  currency: text,
  noteIds: cardIds,
  seasons: fc.subarray([...SEASONS]),
  trail: fc.constantFrom(...TRAIL_LEVELS),
  opening: text,
  heart: text,
  drydown: text,
  createdAt: timestamp,
  archivedAt: fc.option(timestamp),
});

const sessionRunsArbitrary = createTableArbitrary('sessionRuns', {
  sessionDefId: createIdArbitrary(SESSION_DEFINITIONS),
  shelfId: fc.option(shelfId),
  status: fc.constantFrom('inProgress', 'completed', 'abandoned'),
  startedAt: timestamp,
  finishedAt: fc.option(timestamp),
  rounds: fc.array(
    fc.record({
      target: text,
      answer: fc.option(text),
      hit: fc.boolean(),
      smelledAt: timestamp,
      recalledAt: timestamp,
    }),
    { maxLength: 3 },
  ),
  items: fc.array(text, { maxLength: 4 }),
  pendingSniffTimestamps: fc.array(timestamp, { maxLength: 3 }),
  recallStartedAt: fc.option(timestamp),
});

const settingsArbitrary = fc.record({
  firstLaunchAt: timestamp,
  disclaimerSeen: fc.boolean(),
  isNotificationEnabled: fc.boolean(),
  isNotificationAnniversaryOnly: fc.boolean(),
  isNotificationInvitationDismissed: fc.boolean(),
  notificationTime: fc.constantFrom('00:00', '09:00', '23:59'),
});

function createEntriesArbitrary(bottles) {
  return createTableArbitrary('entries', {
    subject: text,
    anchor: text,
    emotion: fc.option(fc.constantFrom(...EMOTIONS)),
    intensity: fc.option(fc.constantFrom(...INTENSITIES)),
    place: text,
    people: fc.array(text, { maxLength: 3 }),
    bottleId: fc.option(createIdArbitrary(bottles)),
    tagIds: cardIds,
    isResurfacingEnabled: fc.boolean(),
    occurredAt: timestamp,
    createdAt: timestamp,
    updatedAt: timestamp,
  });
}

export const userDataArbitrary: fc.Arbitrary<UserData> = bottlesArbitrary.chain(
  (bottles) =>
    createEntriesArbitrary(bottles).chain((entries) =>
      fc.record({
        entries: fc.constant(entries),
        entryComments: createTableArbitrary('entryComments', {
          entryId: createIdArbitrary(entries),
          text,
          createdAt: timestamp,
        }),
        bottles: fc.constant(bottles),
        wears: createTableArbitrary('wears', {
          bottleId: createIdArbitrary(bottles),
          wornOn: createDateArbitrary(),
        }),
        shelves: createTableArbitrary('shelves', {
          id: shelfId,
          name: text,
          items: fc.array(text, { maxLength: 4 }),
        }).map((shelves) =>
          shelves.toSorted((first, second) => first.id - second.id),
        ),
        sessionRuns: sessionRunsArbitrary,
        settings: settingsArbitrary,
      }),
    ),
);
