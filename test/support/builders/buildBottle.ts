import { randomUUID } from 'node:crypto';
import * as v from 'valibot';

import { bottleSchema, type Bottle } from '../../../src/domain/bottles/bottle';

export function buildBottle(overrides: Partial<Bottle> = {}) {
  return v.parse(bottleSchema, {
    id: randomUUID(),
    name: 'Vesper Smoke',
    type: 'bottle',
    sizeMl: 50,
    currency: '£',
    trail: 2,
    createdAt: '2027-10-01T12:00:00+00:00',
    ...overrides,
  });
}
