import type { ReactNode } from 'react';
import { DatePickerModal } from 'react-native-paper-dates';

import {
  buildDate,
  getYear,
  MIN_YEAR,
  parseDate,
  type CalendarDate,
} from '../../domain/calendar/calendarDate';
import { PICKER_LOCALE } from './pickerLocale';

interface DatePickerProps {
  title: string;
  date: CalendarDate;
  maxDate: CalendarDate;
  onConfirm: (date: CalendarDate) => void;
  onClose: () => void;
}

function toPickerDate(date: CalendarDate): Date {
  const { year, month, day } = parseDate(date);
  return new Date(year, month - 1, day);
}

/** A modal calendar that is visible while mounted. */
export function DatePicker({
  title,
  date,
  maxDate,
  onConfirm,
  onClose,
}: DatePickerProps): ReactNode {
  function handleConfirm({
    date: pickerDate,
  }: {
    date: Date | undefined;
  }): void {
    onClose();
    if (pickerDate !== undefined) {
      onConfirm(
        buildDate(
          pickerDate.getFullYear(),
          pickerDate.getMonth() + 1,
          pickerDate.getDate(),
        ),
      );
    }
  }

  return (
    <DatePickerModal
      visible
      mode="single"
      animationType="fade"
      locale={PICKER_LOCALE}
      label={title}
      saveLabel="Done"
      startWeekOnMonday
      // The picker's text input confirms the previous date when the typed one is invalid.
      allowEditing={false}
      date={toPickerDate(date)}
      startYear={MIN_YEAR}
      endYear={Math.max(getYear(date), getYear(maxDate))}
      validRange={{
        startDate: toPickerDate(buildDate(MIN_YEAR, 1, 1)),
        endDate: toPickerDate(maxDate),
      }}
      onConfirm={handleConfirm}
      onDismiss={onClose}
    />
  );
}
