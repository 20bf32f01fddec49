import type { SliceContext } from '../storeTypes';

/** A group of tables that screens read from SQLite instead of from the store. */
export type QueryTopic = 'entries' | 'wears';

export interface QuerySlice {
  queryRevisions: Record<QueryTopic, number>;
  /** Reruns every mounted query of topics. */
  invalidateQueries: (...topics: QueryTopic[]) => void;
}

export function createQuerySlice({
  getState,
  setState,
}: SliceContext): QuerySlice {
  return {
    queryRevisions: { entries: 0, wears: 0 },

    invalidateQueries(...topics) {
      const queryRevisions = { ...getState().queryRevisions };
      for (const topic of topics) {
        queryRevisions[topic] += 1;
      }
      setState({ queryRevisions });
    },
  };
}
