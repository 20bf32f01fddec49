import type { ReactNode } from 'react';
import { TimePickerModal } from 'react-native-paper-dates';

import {
  buildTime,
  parseTime,
  type TimeOfDay,
} from '../../domain/calendar/timestamp';
import { useAppStore } from '../../store/StoreContext';
import { PICKER_LOCALE } from './pickerLocale';

interface TimePickerProps {
  title: string;
  time: TimeOfDay;
  onConfirm: (time: TimeOfDay) => void;
  onClose: () => void;
}

/** A modal clock that is visible while mounted. */
export function TimePicker({
  title,
  time,
  onConfirm,
  onClose,
}: TimePickerProps): ReactNode {
  const uses24HourClock = useAppStore((state) => state.uses24HourClock);
  return (
    <TimePickerModal
      visible
      locale={PICKER_LOCALE}
      label={title}
      confirmLabel="Done"
      use24HourClock={uses24HourClock}
      {...parseTime(time)}
      onConfirm={({ hours, minutes }) => {
        onClose();
        // The picker can report midnight as hour 24.
        onConfirm(buildTime(hours % 24, minutes));
      }}
      onDismiss={onClose}
    />
  );
}
