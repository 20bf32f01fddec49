import {
  addDays,
  countDaysBetween,
  parseDate,
  type CalendarDate,
} from '../calendar/calendarDate';
import { createRange, groupBy } from '../collections/arrays';
import { isFutureWear } from './wear';

export const STATS_DELAY_DAYS = 14;

const WEAR_RATE_WINDOW_DAYS = 90;
const MONTHS_PER_YEAR = 12;

export interface WearHistory {
  /** The wornOn of every wear of one bottle in ascending order, future dates and duplicates included. */
  wearDates: CalendarDate[];
  /** The earliest wornOn of any bottle. */
  firstWearDate: CalendarDate | null;
}

interface WearRate {
  wornDayCount: number;
  windowDayCount: number;
  ratio: number;
}

export interface WearStats {
  daysUntilStats: number;
  wearCount: number;
  lastWornOn: CalendarDate | null;
  wearRate: WearRate;
  costPerWear: number | null;
  /** The share of wears (0 to 1) in each calendar month, January first. */
  monthlyShares: number[];
}

function getLogAgeDays(
  firstWearDate: CalendarDate | null,
  today: CalendarDate,
): number {
  return firstWearDate === null || isFutureWear(firstWearDate, today)
    ? 0
    : countDaysBetween(firstWearDate, today);
}

function getDaysUntilStats(logAgeDays: number): number {
  return Math.max(0, STATS_DELAY_DAYS - logAgeDays);
}

function calculateWearRate(
  wearDates: readonly CalendarDate[],
  logAgeDays: number,
  today: CalendarDate,
): WearRate {
  // The window includes both the date of the first wear and today.
  const windowDayCount = Math.min(WEAR_RATE_WINDOW_DAYS, logAgeDays + 1);
  const startDate = addDays(today, 1 - windowDayCount);
  const wornDayCount = new Set(wearDates.filter((date) => date >= startDate))
    .size;
  return { wornDayCount, windowDayCount, ratio: wornDayCount / windowDayCount };
}

function calculateCostPerWear(
  pricePaid: number | null,
  wearCount: number,
): number | null {
  return pricePaid === null || wearCount === 0 ? null : pricePaid / wearCount;
}

function calculateMonthlyWearDistribution(
  wearDates: readonly CalendarDate[],
): number[] {
  const datesByMonth = groupBy(wearDates, (date) => parseDate(date).month);
  return createRange(MONTHS_PER_YEAR).map((index) => {
    const monthDates = datesByMonth.get(index + 1);
    return monthDates === undefined ? 0 : monthDates.length / wearDates.length;
  });
}

/** Returns every figure of one bottle. Future wears affect none of them. */
export function calculateWearStats(
  history: WearHistory,
  pricePaid: number | null,
  today: CalendarDate,
): WearStats {
  const wearDates = history.wearDates.filter(
    (date) => !isFutureWear(date, today),
  );
  const logAgeDays = getLogAgeDays(history.firstWearDate, today);
  return {
    daysUntilStats: getDaysUntilStats(logAgeDays),
    wearCount: wearDates.length,
    lastWornOn: wearDates.at(-1) ?? null,
    wearRate: calculateWearRate(wearDates, logAgeDays, today),
    costPerWear: calculateCostPerWear(pricePaid, wearDates.length),
    monthlyShares: calculateMonthlyWearDistribution(wearDates),
  };
}
