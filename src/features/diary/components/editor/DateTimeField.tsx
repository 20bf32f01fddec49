import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { CalendarDate } from '../../../../domain/calendar/calendarDate';
import {
  formatRelativeDate,
  formatTime,
} from '../../../../domain/calendar/dateFormat';
import {
  getLocalDate,
  getLocalTime,
  type TimeOfDay,
  type Timestamp,
} from '../../../../domain/calendar/timestamp';
import { replaceLocalDateTime } from '../../../../domain/calendar/timeZone';
import {
  AppPressable,
  AppText,
  DatePicker,
  FormRow,
  TimePicker,
  useDisclosure,
} from '../../../../shared';
import { useAppStore } from '../../../../store/StoreContext';
import { MIN_TOUCH_SIZE, SPACING } from '../../../../theme';

interface DateTimeFieldProps {
  occurredAt: Timestamp;
  opensDatePicker: boolean;
  onChange: (occurredAt: Timestamp) => void;
}

export function DateTimeField({
  occurredAt,
  opensDatePicker,
  onChange,
}: DateTimeFieldProps): ReactNode {
  const today = useAppStore((state) => state.today);
  const timeZone = useAppStore((state) => state.timeZone);
  const uses24HourClock = useAppStore((state) => state.uses24HourClock);
  const datePicker = useDisclosure(opensDatePicker);
  const timePicker = useDisclosure();
  const date = getLocalDate(occurredAt);
  const time = getLocalTime(occurredAt);
  const dateLabel = formatRelativeDate(date, today);
  const timeLabel = formatTime(time, uses24HourClock);

  function handleConfirm(changes: {
    date?: CalendarDate;
    time?: TimeOfDay;
  }): void {
    onChange(
      replaceLocalDateTime(occurredAt, { date, time, ...changes }, timeZone),
    );
  }

  return (
    <FormRow icon="clock-outline">
      <View style={styles.row}>
        <AppPressable
          accessibilityLabel={`Date: ${dateLabel}`}
          onPress={datePicker.open}
          style={[styles.button, styles.dateButton]}
        >
          <AppText>{dateLabel}</AppText>
        </AppPressable>
        <AppPressable
          accessibilityLabel={`Time: ${timeLabel}`}
          onPress={timePicker.open}
          style={styles.button}
        >
          <AppText>{timeLabel}</AppText>
        </AppPressable>
      </View>
      {datePicker.isOpen && (
        <DatePicker
          title="When did you smell it?"
          date={date}
          maxDate={today}
          onConfirm={(value) => handleConfirm({ date: value })}
          onClose={datePicker.close}
        />
      )}
      {timePicker.isOpen && (
        <TimePicker
          title="At what time?"
          time={time}
          onConfirm={(value) => handleConfirm({ time: value })}
          onClose={timePicker.close}
        />
      )}
    </FormRow>
  );
}

const styles = StyleSheet.create({
  row: { columnGap: SPACING.lg, flexDirection: 'row', flexWrap: 'wrap' },
  button: {
    justifyContent: 'center',
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
  },
  dateButton: { flexGrow: 1 },
});
