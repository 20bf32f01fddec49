import * as fc from 'fast-check';

import { BACKUP_V1_TEXT, replaceBackupValue } from './backupFixtures';

function listDescendants(parent: unknown, pathPrefix = '') {
  if (typeof parent !== 'object' || parent === null) {
    return [];
  }
  return Object.entries(parent).flatMap(([key, value]) => [
    { dotPath: pathPrefix + key, value },
    ...listDescendants(value, `${pathPrefix}${key}.`),
  ]);
}

const nodeArbitrary = fc.constantFrom(
  ...listDescendants(JSON.parse(BACKUP_V1_TEXT)),
);

const valueMutationArbitrary = fc
  .tuple(
    nodeArbitrary,
    fc.oneof(
      fc.jsonValue(),
      nodeArbitrary.map(({ value }) => value),
      fc.constantFrom(
        undefined,
        '',
        'a\0b',
        '\uD83D',
        'x'.repeat(1000),
        0,
        1e308,
      ),
    ),
  )
  .map(([{ dotPath }, value]) => replaceBackupValue(dotPath, value));

const textMutationArbitrary = fc
  .tuple(fc.nat(BACKUP_V1_TEXT.length), fc.nat(8), fc.string({ maxLength: 3 }))
  .map(
    ([index, deleteCount, insertedText]) =>
      BACKUP_V1_TEXT.slice(0, index) +
      insertedText +
      BACKUP_V1_TEXT.slice(index + deleteCount),
  );

/** The version 1 fixture with one value, or one range of characters, replaced. */
export const mutatedBackupArbitrary = fc.oneof(
  valueMutationArbitrary,
  textMutationArbitrary,
);
