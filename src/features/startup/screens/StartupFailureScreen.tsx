import type { ReactNode } from 'react';

import { UnsupportedSchemaVersionError } from '../../../db/initializeDatabase';
import { FailureState, Screen } from '../../../shared';

const NEWER_VERSION_TEXT = {
  title: 'This diary needs a newer Redolent',
  message:
    'It was last opened by a later version of the app. Update Redolent to read it. Nothing has been changed.',
};

const OPEN_FAILURE_TEXT = {
  title: 'Your diary would not open',
  message:
    'Nothing has been changed or removed. If the phone is nearly full, free some space and try again.',
};

interface StartupFailureScreenProps {
  error: unknown;
  onRetry: () => void;
}

export function StartupFailureScreen({
  error,
  onRetry,
}: StartupFailureScreenProps): ReactNode {
  const text =
    error instanceof UnsupportedSchemaVersionError
      ? NEWER_VERSION_TEXT
      : OPEN_FAILURE_TEXT;
  return (
    <Screen>
      <FailureState {...text} onRetry={onRetry} />
    </Screen>
  );
}
