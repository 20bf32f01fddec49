import { useEffect, useState } from 'react';

export const DOUBLE_TAP_INTERVAL_MS = 400;

/** Returns true for DOUBLE_TAP_INTERVAL_MS after mounting and after layoutKey changes. */
export function useIsWithinDoubleTapInterval(
  layoutKey: string | number,
): boolean {
  const [elapsedKey, setElapsedKey] = useState<string | number | null>(null);

  useEffect(() => {
    const timeoutId = setTimeout(
      () => setElapsedKey(layoutKey),
      DOUBLE_TAP_INTERVAL_MS,
    );
    return () => clearTimeout(timeoutId);
  }, [layoutKey]);

  return elapsedKey !== layoutKey;
}
