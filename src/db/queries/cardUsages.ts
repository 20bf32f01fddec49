import { getLocalDate, type Timestamp } from '../../domain/calendar/timestamp';
import type { Entry } from '../../domain/diary/entry';
import type { FirstUseDates } from '../../domain/lexicon/cardUsage';
import { CARDS } from '../../domain/lexicon/lexicon';
import type { PageRange, SqlExecutor } from '../database';
import { selectEntries } from '../repositories/entryRow';

/** Returns the date of the earliest entry that has each tag, with one index seek per card. */
export async function getFirstTagDates(
  executor: SqlExecutor,
): Promise<FirstUseDates> {
  const rows = await executor.selectRows<{
    cardId: string;
    firstUsedAt: Timestamp | null;
  }>(
    `SELECT value AS cardId,
       (SELECT min(occurredAt) FROM entryTags WHERE entryTags.cardId = value) AS firstUsedAt
     FROM json_each(?)`,
    [JSON.stringify(CARDS.map((card) => card.id))],
  );
  return new Map(
    rows.flatMap(({ cardId, firstUsedAt }) =>
      firstUsedAt === null ? [] : [[cardId, getLocalDate(firstUsedAt)]],
    ),
  );
}

/** Returns one page of the entries tagged with cardId, newest first. */
export function listCardUsages(
  executor: SqlExecutor,
  cardId: string,
  { offset, limit }: PageRange,
): Promise<Entry[]> {
  return selectEntries(
    executor,
    `WHERE id IN (
       SELECT entryId FROM entryTags WHERE cardId = ?
       ORDER BY occurredAt DESC, entryId DESC LIMIT ? OFFSET ?
     )
     ORDER BY occurredAt DESC, id DESC`,
    [cardId, limit, offset],
  );
}
