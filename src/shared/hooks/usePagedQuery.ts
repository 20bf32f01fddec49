import { useRef, useState } from 'react';

import type { PageRange, SqlExecutor } from '../../db/database';
import type { QueryTopic } from '../../store/slices/querySlice';
import { useAppStore, useDependencies } from '../../store/StoreContext';
import { useAsyncResult } from './useAsyncResult';
import type { QueryResult } from './useQuery';

export const PAGE_ROW_COUNT = 40;

interface PagedQueryResult<Item> extends QueryResult<Item[]> {
  loadNextPage: () => void;
}

/**
 * Reads a list one page at a time. A new filter restarts at the first page;
 * invalidating topic reloads every loaded row, so the scroll position holds.
 */
export function usePagedQuery<Filter, Item>(
  topic: QueryTopic,
  listPage: (
    executor: SqlExecutor,
    filter: Filter,
    range: PageRange,
  ) => Promise<Item[]>,
  filter: Filter,
  firstPageRowCount = PAGE_ROW_COUNT,
): PagedQueryResult<Item> {
  const { database } = useDependencies();
  const revision = useAppStore((state) => state.queryRevisions[topic]);
  const filterKey = JSON.stringify(filter);
  const listKey = `${revision}:${filterKey}`;
  const [request, setRequest] = useState({
    filterKey,
    rowCount: firstPageRowCount,
  });
  const rowCount =
    request.filterKey === filterKey ? request.rowCount : firstPageRowCount;
  const cacheRef = useRef<{ listKey: string; items: Item[] }>({
    listKey,
    items: [],
  });

  const result = useAsyncResult(`${rowCount}:${listKey}`, async () => {
    const cachedItems =
      cacheRef.current.listKey === listKey ? cacheRef.current.items : [];
    const offset = cachedItems.length;
    const page = await listPage(database, filter, {
      offset,
      limit: rowCount - offset,
    });
    const items = [...cachedItems, ...page];
    cacheRef.current = { listKey, items };
    return items;
  });

  function loadNextPage(): void {
    if (result.data?.length === rowCount) {
      setRequest({ filterKey, rowCount: rowCount + PAGE_ROW_COUNT });
    }
  }

  return { ...result, loadNextPage };
}
