import type { ReactNode } from 'react';

import { useAnnouncement } from '../hooks/useAnnouncement';
import { AppText } from '../text/AppText';

export function FieldError({
  message,
}: {
  message: string | undefined;
}): ReactNode {
  useAnnouncement(message);
  if (message === undefined) {
    return null;
  }
  return (
    <AppText role="alert" variant="caption" color="error">
      {message}
    </AppText>
  );
}
