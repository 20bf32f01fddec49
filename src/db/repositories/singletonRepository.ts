import type { EntryDraft } from '../../domain/diary/entryDraft';
import type { Settings } from '../../domain/settings/settings';
import type { SqlExecutor } from '../database';
import { upsertRows } from '../upsertRows';

interface Singletons {
  settings: Settings;
  entryDraft: EntryDraft;
}

export async function findSingleton<Id extends keyof Singletons>(
  executor: SqlExecutor,
  id: Id,
): Promise<Singletons[Id] | null> {
  const [row] = await executor.selectRows<{ json: string }>(
    'SELECT json FROM singletons WHERE id = ?',
    [id],
  );
  return row === undefined ? null : (JSON.parse(row.json) as Singletons[Id]);
}

export function upsertSingleton<Id extends keyof Singletons>(
  executor: SqlExecutor,
  id: Id,
  record: Singletons[Id],
): Promise<void> {
  return upsertRows(executor, 'singletons', [
    { id, json: JSON.stringify(record) },
  ]);
}

export function deleteSingleton(
  executor: SqlExecutor,
  id: keyof Singletons,
): Promise<void> {
  return executor.executeStatement('DELETE FROM singletons WHERE id = ?', [id]);
}
