import { useState } from 'react';

import {
  addDays,
  getWeekdayIndex,
  type CalendarDate,
} from '../../../domain/calendar/calendarDate';
import { getIsoWeek, getIsoWeekStart } from '../../../domain/calendar/isoWeek';
import { triggerHaptic } from '../../../shared';

const MAX_WEEK_NUMBER = 53;

interface DateSelection {
  date: CalendarDate;
  /** The week-year that selectWeek counts from. */
  chartYear: number;
  selectDate: (date: CalendarDate) => void;
  /** Selects the nearest occurrence of weekNumber. A week 53 in a later year does not move chartYear. */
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
      const weekDifference = getIsoWeek(date).weekNumber - weekNumber;
      if (weekDifference === 0) {
        return;
      }
      const year = chartYear + Math.round(weekDifference / MAX_WEEK_NUMBER);
      triggerHaptic('selection');
      setChartYear(year);
      setDate(
        addDays(getIsoWeekStart(year, weekNumber), getWeekdayIndex(date)),
      );
    },
  };
}
