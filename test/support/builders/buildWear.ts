import { randomUUID } from 'node:crypto';
import * as v from 'valibot';

import { wearSchema, type Wear } from '../../../src/domain/bottles/wear';

export function buildWear(overrides: Pick<Wear, 'bottleId'> & Partial<Wear>) {
  return v.parse(wearSchema, {
    id: randomUUID(),
    wornOn: '2027-10-01',
    ...overrides,
  });
}
