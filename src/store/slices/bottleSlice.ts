import type { SqlExecutor } from '../../db/database';
import { deleteBottle } from '../../db/repositories/bottleRepository';
import { upsertDocuments } from '../../db/repositories/documentRepository';
import {
  deleteSingleton,
  findSingleton,
  upsertSingleton,
} from '../../db/repositories/singletonRepository';
import {
  deleteWear,
  deleteWearsOnDate,
  insertWearIfAbsent,
  listWearsOnDate,
  upsertWears,
} from '../../db/repositories/wearRepository';
import type { Bottle } from '../../domain/bottles/bottle';
import {
  findWearRejection,
  type Wear,
  type WearRejection,
} from '../../domain/bottles/wear';
import type { CalendarDate } from '../../domain/calendar/calendarDate';
import { upsertById } from '../../domain/collections/arrays';
import { isDraftEmpty, type EntryDraft } from '../../domain/diary/entryDraft';
import { getCurrentDate } from '../../services/clock';
import type { SliceContext } from '../storeTypes';

export interface BottleSlice {
  saveBottle: (bottle: Bottle) => Promise<void>;
  /** Also deletes the bottle's wears, and clears bottleId from entries and the entry draft. */
  deleteBottle: (bottleId: string) => Promise<void>;
  /** Inserts wear unless its bottle already has a wear on that date. */
  logWear: (wear: Wear) => Promise<void>;
  /** Upserts wear by id and returns null, or returns why its date was rejected. */
  saveWear: (wear: Wear) => Promise<WearRejection | null>;
  deleteWear: (wearId: string) => Promise<void>;
  deleteWearsOnDate: (bottleId: string, wornOn: CalendarDate) => Promise<void>;
}

/** Clears bottleId from the stored draft, deletes a draft that this leaves empty, and returns the result. */
async function unlinkEntryDraft(
  executor: SqlExecutor,
  bottleId: string,
): Promise<EntryDraft | null> {
  const storedDraft = await findSingleton(executor, 'entryDraft');
  if (storedDraft?.bottleId !== bottleId) {
    return storedDraft;
  }
  const draft = { ...storedDraft, bottleId: null };
  if (isDraftEmpty(draft)) {
    await deleteSingleton(executor, 'entryDraft');
    return null;
  }
  await upsertSingleton(executor, 'entryDraft', draft);
  return draft;
}

export function createBottleSlice({
  database,
  clock,
  getState,
  setState,
}: SliceContext): BottleSlice {
  return {
    async saveBottle(bottle) {
      await upsertDocuments(database, 'bottles', [bottle]);
      setState(({ bottles }) => ({ bottles: upsertById(bottles, bottle) }));
    },

    async deleteBottle(bottleId) {
      const entryDraft = await database.runTransaction(async (transaction) => {
        await deleteBottle(transaction, bottleId);
        return unlinkEntryDraft(transaction, bottleId);
      });
      setState(({ bottles }) => ({
        bottles: bottles.filter(({ id }) => id !== bottleId),
        entryDraft,
      }));
      getState().invalidateQueries('entries', 'wears');
    },

    async logWear(wear) {
      await insertWearIfAbsent(database, wear);
      getState().invalidateQueries('wears');
    },

    async saveWear(wear) {
      const rejection = await database.runTransaction(async (transaction) => {
        const sameDayWears = await listWearsOnDate(
          transaction,
          wear.bottleId,
          wear.wornOn,
        );
        const result = findWearRejection(
          wear,
          sameDayWears,
          getCurrentDate(clock),
        );
        if (result === null) {
          await upsertWears(transaction, [wear]);
        }
        return result;
      });
      getState().invalidateQueries('wears');
      return rejection;
    },

    async deleteWear(wearId) {
      await deleteWear(database, wearId);
      getState().invalidateQueries('wears');
    },

    async deleteWearsOnDate(bottleId, wornOn) {
      await deleteWearsOnDate(database, bottleId, wornOn);
      getState().invalidateQueries('wears');
    },
  };
}
