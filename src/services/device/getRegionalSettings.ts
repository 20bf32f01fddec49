import { getCalendars, getLocales } from 'expo-localization';

import type { RegionalSettings } from '../services';

export function getRegionalSettings(): RegionalSettings {
  const [locale] = getLocales();
  const [calendar] = getCalendars();
  return {
    uses24HourClock: calendar.uses24hourClock ?? true,
    decimalSeparator: locale.decimalSeparator ?? '.',
    currencySymbol: locale.currencySymbol ?? '£',
  };
}
