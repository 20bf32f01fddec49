import type { ReactNode } from 'react';

import { AppText } from '../text/AppText';

export function FieldError({
  message,
}: {
  message: string | undefined;
}): ReactNode {
  if (message === undefined) {
    return null;
  }
  return (
    <AppText role="alert" aria-live="polite" variant="caption" color="error">
      {message}
    </AppText>
  );
}
