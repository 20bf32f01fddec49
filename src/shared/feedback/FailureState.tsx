import type { ReactNode } from 'react';

import { AppButton } from '../controls/AppButton';
import { FailureIllustration } from '../illustrations/FailureIllustration';
import { EmptyState } from './EmptyState';

interface FailureStateProps {
  title?: string;
  message?: string;
  onRetry: () => void;
}

export function FailureState({
  title = 'This would not open',
  message = 'Nothing you have written is lost. Try once more.',
  onRetry,
}: FailureStateProps): ReactNode {
  return (
    <EmptyState
      illustration={<FailureIllustration />}
      title={title}
      message={message}
    >
      <AppButton label="Retry" size="large" onPress={onRetry} />
    </EmptyState>
  );
}
