import type { ReactNode } from 'react';

import { useNotificationPressNavigation } from '../../hooks/useNotificationPressNavigation';
import { useScheduleRebuild } from '../../hooks/useScheduleRebuild';

/** A component, so that the store subscriptions of its hooks do not re-render the navigator. */
export function NotificationSync(): ReactNode {
  useScheduleRebuild();
  useNotificationPressNavigation();
  return null;
}
