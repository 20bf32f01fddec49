import {
  deleteEntryComment,
  upsertEntryComments,
} from '../../db/repositories/entryCommentRepository';
import {
  deleteEntry,
  upsertEntries,
} from '../../db/repositories/entryRepository';
import {
  deleteSingleton,
  findSingleton,
  upsertSingleton,
} from '../../db/repositories/singletonRepository';
import type { Entry } from '../../domain/diary/entry';
import type { EntryComment } from '../../domain/diary/entryComment';
import type { EntryDraft } from '../../domain/diary/entryDraft';
import type { SliceContext } from '../storeTypes';

export interface EntrySlice {
  /** Upserts entry by id, and deletes the stored draft if it has the same id. */
  saveEntry: (entry: Entry) => Promise<void>;
  deleteEntry: (entryId: string) => Promise<void>;
  saveEntryComment: (comment: EntryComment) => Promise<void>;
  deleteEntryComment: (commentId: string) => Promise<void>;
  saveEntryDraft: (draft: EntryDraft) => Promise<void>;
  deleteEntryDraft: () => Promise<void>;
}

export function createEntrySlice({
  database,
  getState,
  setState,
}: SliceContext): EntrySlice {
  /** An open editor keeps its bottleId when that bottle is deleted on another screen. */
  function clearDeletedBottleId<Value extends Entry>(entry: Value): Value {
    const hasBottle = getState().bottles.some(
      ({ id }) => id === entry.bottleId,
    );
    return hasBottle ? entry : { ...entry, bottleId: null };
  }

  return {
    async saveEntry(entry) {
      const entryDraft = await database.runTransaction(async (transaction) => {
        await upsertEntries(transaction, [clearDeletedBottleId(entry)]);
        const storedDraft = await findSingleton(transaction, 'entryDraft');
        if (storedDraft?.id !== entry.id) {
          return storedDraft;
        }
        await deleteSingleton(transaction, 'entryDraft');
        return null;
      });
      setState({ entryDraft });
      getState().invalidateQueries('entries');
    },

    async deleteEntry(entryId) {
      await deleteEntry(database, entryId);
      getState().invalidateQueries('entries');
    },

    async saveEntryComment(comment) {
      await upsertEntryComments(database, [comment]);
      getState().invalidateQueries('entries');
    },

    async deleteEntryComment(commentId) {
      await deleteEntryComment(database, commentId);
      getState().invalidateQueries('entries');
    },

    async saveEntryDraft(draft) {
      const entryDraft = clearDeletedBottleId(draft);
      await upsertSingleton(database, 'entryDraft', entryDraft);
      setState({ entryDraft });
    },

    async deleteEntryDraft() {
      await deleteSingleton(database, 'entryDraft');
      setState({ entryDraft: null });
    },
  };
}
