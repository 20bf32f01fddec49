import { useRef, useState } from 'react';

import { useAppStore } from '../../store/StoreContext';

const WRITE_FAILURE_MESSAGE = 'That could not be saved.';

export interface AsyncAction<Parameters extends unknown[]> {
  /** Ignored while an earlier call is pending, so a double tap runs once. */
  run: (...parameters: Parameters) => void;
  isPending: boolean;
  hasFailed: boolean;
}

/**
 * Wraps a write for use as an event handler. On failure, shows failureMessage
 * in a snackbar with Retry; pass null to render hasFailed in the caller instead.
 */
export function useAsyncAction<Parameters extends unknown[]>(
  action: (...parameters: Parameters) => Promise<unknown>,
  failureMessage: string | null = WRITE_FAILURE_MESSAGE,
): AsyncAction<Parameters> {
  const showSnackbar = useAppStore((state) => state.showSnackbar);
  const [status, setStatus] = useState<'idle' | 'pending' | 'failed'>('idle');
  // A second tap can arrive before the pending status has rendered.
  const isLockedRef = useRef(false);

  function run(...parameters: Parameters): void {
    if (isLockedRef.current) {
      return;
    }
    isLockedRef.current = true;
    setStatus('pending');
    action(...parameters).then(
      () => {
        isLockedRef.current = false;
        setStatus('idle');
      },
      () => {
        isLockedRef.current = false;
        setStatus('failed');
        if (failureMessage !== null) {
          showSnackbar(failureMessage, {
            label: 'Retry',
            onPress: () => run(...parameters),
          });
        }
      },
    );
  }

  return {
    run,
    isPending: status === 'pending',
    hasFailed: status === 'failed',
  };
}
