import { randomUUID } from 'node:crypto';
import * as v from 'valibot';

import { entrySchema, type Entry } from '../../../src/domain/diary/entry';

/** `date` is shorthand for an occurredAt at 12:00 UTC. */
export function buildEntry({
  date = '2027-10-01',
  ...overrides
}: Partial<Entry> & { date?: string } = {}) {
  const timestamp = `${date}T12:00:00+00:00`;
  return v.parse(entrySchema, {
    id: randomUUID(),
    subject: 'Wet slate',
    occurredAt: timestamp,
    createdAt: timestamp,
    updatedAt: timestamp,
    ...overrides,
  });
}
