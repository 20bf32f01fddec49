import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { formatLongDate } from '../../src/domain/calendar/dateFormat';
import {
  AppButton,
  ListRow,
  RowGroup,
  SectionHeader,
  SwitchRow,
} from '../../src/shared';
import type { Preview } from './createPreview';

export function NotificationControls({
  preview,
}: {
  preview: Preview;
}): ReactNode {
  const { permissionStatus, pendingNotifications } = useStore(
    preview.notificationScheduler.store,
  );
  return (
    <>
      <SectionHeader
        title="Notifications"
        detail={`${pendingNotifications.length} pending`}
      />
      <RowGroup>
        <SwitchRow
          title="Deny permission"
          value={permissionStatus === 'denied'}
          onChange={(isDenied) =>
            preview.setPermissionStatus(isDenied ? 'denied' : 'granted')
          }
        />
        {pendingNotifications.map(({ date, body }) => (
          <ListRow
            key={date}
            title={formatLongDate(date)}
            subtitle={body}
            trailing={
              <AppButton
                label="Deliver"
                mode="text"
                onPress={() => preview.deliverNotification(date)}
              />
            }
          />
        ))}
      </RowGroup>
    </>
  );
}
