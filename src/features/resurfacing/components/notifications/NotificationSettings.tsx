import type { ReactNode } from 'react';

import {
  formatTime,
  formatUpcomingDate,
} from '../../../../domain/calendar/dateFormat';
import { joinParts } from '../../../../domain/text/textFormat';
import {
  IconTile,
  ListRow,
  RowGroup,
  SwitchRow,
  TimePicker,
  useAsyncAction,
  useDisclosure,
} from '../../../../shared';
import { useAppStore } from '../../../../store/StoreContext';
import { EMOTION_COLORS } from '../../../../theme';
import { NotificationWarning } from './NotificationWarning';

export function NotificationSettings(): ReactNode {
  const settings = useAppStore((state) => state.settings);
  const today = useAppStore((state) => state.today);
  const uses24HourClock = useAppStore((state) => state.uses24HourClock);
  const nextDate = useAppStore((state) => state.nextNotificationDate);
  const enableAction = useAsyncAction(
    useAppStore((state) => state.enableNotifications),
  );
  const updateAction = useAsyncAction(
    useAppStore((state) => state.updateSettings),
  );
  const timePicker = useDisclosure();

  return (
    <>
      <RowGroup>
        <SwitchRow
          title="Tell me when a smell returns"
          leading={
            <IconTile icon="bell-outline" accentColor={EMOTION_COLORS.joy} />
          }
          value={settings.isNotificationEnabled}
          onChange={(isEnabled) =>
            isEnabled
              ? enableAction.run()
              : updateAction.run({ isNotificationEnabled: false })
          }
        />
        {settings.isNotificationEnabled && (
          <ListRow
            title="Time of day"
            subtitle={joinParts([
              `Around ${formatTime(settings.notificationTime, uses24HourClock)}`,
              nextDate && `next one ${formatUpcomingDate(nextDate, today)}`,
            ])}
            leading={
              <IconTile
                icon="clock-outline"
                accentColor={EMOTION_COLORS.anticipation}
              />
            }
            onPress={timePicker.open}
          />
        )}
        {settings.isNotificationEnabled && (
          <SwitchRow
            title="Anniversaries only"
            subtitle="Stay quiet for the rest of the week"
            leading={
              <IconTile
                icon="calendar-star"
                accentColor={EMOTION_COLORS.trust}
              />
            }
            value={settings.isNotificationAnniversaryOnly}
            onChange={(isNotificationAnniversaryOnly) =>
              updateAction.run({ isNotificationAnniversaryOnly })
            }
          />
        )}
      </RowGroup>
      <NotificationWarning />
      {timePicker.isOpen && (
        <TimePicker
          title="Time of day"
          time={settings.notificationTime}
          onConfirm={(notificationTime) =>
            updateAction.run({ notificationTime })
          }
          onClose={timePicker.close}
        />
      )}
    </>
  );
}
