import { upsertDocuments } from '../../db/repositories/documentRepository';
import { upsertById } from '../../domain/collections/arrays';
import type { PantryShelf } from '../../domain/training/pantryShelf';
import type { SessionRun } from '../../domain/training/sessionRun';
import type { SliceContext } from '../storeTypes';

export interface TrainingSlice {
  savePantryShelf: (shelf: PantryShelf) => Promise<void>;
  saveSessionRun: (run: SessionRun) => Promise<void>;
}

export function createTrainingSlice({
  database,
  setState,
}: SliceContext): TrainingSlice {
  return {
    async savePantryShelf(shelf) {
      await upsertDocuments(database, 'pantryShelves', [shelf]);
      setState(({ pantryShelves }) => ({
        pantryShelves: upsertById(pantryShelves, shelf),
      }));
    },

    async saveSessionRun(run) {
      await upsertDocuments(database, 'sessionRuns', [run]);
      setState(({ sessionRuns }) => ({
        sessionRuns: upsertById(sessionRuns, run),
      }));
    },
  };
}
