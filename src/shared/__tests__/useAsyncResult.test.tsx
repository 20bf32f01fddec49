import { act, renderHook } from '@testing-library/react-native';

import { flushUpdates } from '../../../test/support/interactions';
import { useAsyncResult } from '../hooks/useAsyncResult';

const LOAD_DURATION_MS = 1000;

it('skips a load whose cacheKey is superseded before it starts', async () => {
  const loadValue = jest.fn(
    (cacheKey) =>
      new Promise((resolve) => setTimeout(resolve, LOAD_DURATION_MS, cacheKey)),
  );
  const { result, rerender } = renderHook(
    (cacheKey) => useAsyncResult(cacheKey, () => loadValue(cacheKey)),
    { initialProps: 'r' },
  );
  await flushUpdates();

  rerender('ro');
  rerender('ros');
  await act(() => jest.advanceTimersByTimeAsync(2 * LOAD_DURATION_MS));

  expect(loadValue.mock.calls).toEqual([['r'], ['ros']]);
  expect(result.current.data).toBe('ros');
});
