import { useEffect, useEffectEvent, useState } from 'react';

import { createTaskQueue } from '../../domain/collections/taskQueue';

export interface AsyncResult<Data> {
  /** Undefined until the first load. Keeps its value while a later load is pending. */
  data: Data | undefined;
  error: unknown;
  hasFailed: boolean;
  retry: () => void;
}

/**
 * Calls load on mount and whenever cacheKey changes. Loads run one at a time
 * and a superseded one is skipped, so fast typing does not queue stale queries.
 */
export function useAsyncResult<Data>(
  cacheKey: string,
  load: () => Promise<Data>,
): AsyncResult<Data> {
  const [state, setState] = useState<{
    data?: Data;
    error?: unknown;
    hasFailed: boolean;
  }>({ hasFailed: false });
  const [attemptCount, setAttemptCount] = useState(0);
  const [enqueueTask] = useState(createTaskQueue);
  const loadLatest = useEffectEvent(load);

  useEffect(() => {
    let isCurrent = true;
    void enqueueTask(async () => {
      if (isCurrent) {
        await loadLatest().then(
          (data) => isCurrent && setState({ data, hasFailed: false }),
          (error: unknown) => isCurrent && setState({ error, hasFailed: true }),
        );
      }
    });
    return () => {
      isCurrent = false;
    };
  }, [cacheKey, attemptCount, enqueueTask]);

  return {
    data: state.data,
    error: state.error,
    hasFailed: state.hasFailed,
    retry() {
      setState({ hasFailed: false });
      setAttemptCount((count) => count + 1);
    },
  };
}
