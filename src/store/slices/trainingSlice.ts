import { upsertDocuments } from '../../db/repositories/documentRepository';
import { upsertById } from '../../domain/collections/arrays';
import type { SessionRun } from '../../domain/training/sessionRun';
import type { SliceContext } from '../storeTypes';

export interface TrainingSlice {
  saveSessionRun: (run: SessionRun) => Promise<void>;
}

export function createTrainingSlice({
  database,
  setState,
}: SliceContext): TrainingSlice {
  return {
    async saveSessionRun(run) {
      await upsertDocuments(database, 'sessionRuns', [run]);
      setState(({ sessionRuns }) => ({
        sessionRuns: upsertById(sessionRuns, run),
      }));
    },
  };
}
