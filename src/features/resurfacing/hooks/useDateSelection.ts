import { useState } from 'react';

import {
  addDays,
  getWeekdayIndex,
  type CalendarDate,
} from '../../../domain/calendar/calendarDate';
import { getIsoWeek, getIsoWeekStart } from '../../../domain/calendar/isoWeek';
import { triggerHaptic } from '../../../shared';

export interface DateSelection {
  date: CalendarDate;
  /** The week-year that selectWeek counts from. */
  chartYear: number;
  selectDate: (date: CalendarDate) => void;
  /** Keeps the weekday, and keeps chartYear even when week 53 is in a later year. */
  selectWeek: (weekNumber: number) => void;
}

export function useDateSelection(initialDate: CalendarDate): DateSelection {
  const [date, setDate] = useState(initialDate);
  const [chartYear, setChartYear] = useState(getIsoWeek(initialDate).weekYear);

  return {
    date,
    chartYear,

    selectDate(nextDate) {
      setDate(nextDate);
      setChartYear(getIsoWeek(nextDate).weekYear);
    },

    selectWeek(weekNumber) {
      if (weekNumber !== getIsoWeek(date).weekNumber) {
        triggerHaptic('selection');
        setDate(
          addDays(
            getIsoWeekStart(chartYear, weekNumber),
            getWeekdayIndex(date),
          ),
        );
      }
    },
  };
}
