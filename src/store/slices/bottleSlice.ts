import { upsertDocuments } from '../../db/repositories/documentRepository';
import type { Bottle } from '../../domain/bottles/bottle';
import { upsertById } from '../../domain/collections/arrays';
import type { SliceContext } from '../storeTypes';

export interface BottleSlice {
  saveBottle: (bottle: Bottle) => Promise<void>;
}

export function createBottleSlice({
  database,
  setState,
}: SliceContext): BottleSlice {
  return {
    async saveBottle(bottle) {
      await upsertDocuments(database, 'bottles', [bottle]);
      setState(({ bottles }) => ({ bottles: upsertById(bottles, bottle) }));
    },
  };
}
