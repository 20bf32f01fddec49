import type { EntryComment } from '../../domain/diary/entryComment';
import type { SqlExecutor } from '../database';
import { upsertRows } from '../upsertRows';

export function upsertEntryComments(
  executor: SqlExecutor,
  comments: readonly EntryComment[],
): Promise<void> {
  return upsertRows(executor, 'entryComments', comments);
}

export function deleteEntryComment(
  executor: SqlExecutor,
  commentId: string,
): Promise<void> {
  return executor.executeStatement('DELETE FROM entryComments WHERE id = ?', [
    commentId,
  ]);
}

/** Returns the comments of entryId, newest first. */
export function listEntryComments(
  executor: SqlExecutor,
  entryId: string,
): Promise<EntryComment[]> {
  return executor.selectRows(
    'SELECT * FROM entryComments WHERE entryId = ? ORDER BY createdAt DESC, rowid DESC',
    [entryId],
  );
}
