import type { SqlExecutor } from '../../db/database';
import type { QueryTopic } from '../../store/slices/querySlice';
import { useAppStore, useDependencies } from '../../store/StoreContext';
import { useAsyncResult, type AsyncResult } from './useAsyncResult';

export type QueryResult<Data> = AsyncResult<Data>;

/**
 * Runs a repository function, and again when parameters change or topic is
 * invalidated. parameters are compared as JSON.
 */
export function useQuery<Parameters extends unknown[], Data>(
  topic: QueryTopic,
  runQuery: (executor: SqlExecutor, ...parameters: Parameters) => Promise<Data>,
  ...parameters: Parameters
): QueryResult<Data> {
  const { database } = useDependencies();
  const revision = useAppStore((state) => state.queryRevisions[topic]);
  return useAsyncResult(JSON.stringify([revision, parameters]), () =>
    runQuery(database, ...parameters),
  );
}

/** Returns a result that has data once both queries do, and fails when either does. */
export function combineQueries<First, Second>(
  first: QueryResult<First>,
  second: QueryResult<Second>,
): QueryResult<[First, Second]> {
  return {
    data:
      first.data === undefined || second.data === undefined
        ? undefined
        : [first.data, second.data],
    error: first.error ?? second.error,
    hasFailed: first.hasFailed || second.hasFailed,
    retry() {
      first.retry();
      second.retry();
    },
  };
}
