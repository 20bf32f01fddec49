import { useEffect } from 'react';

import { getCurrentDate } from '../../../services/clock';
import { useAppNavigation } from '../../../shared';
import { useDependencies } from '../../../store/StoreContext';

/** Opens the carousel for today's notification, and the year overview for any other day's. */
export function useNotificationPressNavigation(): void {
  const navigation = useAppNavigation();
  const { clock, notificationScheduler } = useDependencies();

  useEffect(
    () =>
      notificationScheduler.subscribeToPresses((date) => {
        if (date === getCurrentDate(clock)) {
          navigation.popTo('Tabs', {
            screen: 'EntryList',
            params: { scrollsToTop: true },
          });
        } else {
          navigation.push('YearOverview', { date });
        }
      }),
    [clock, navigation, notificationScheduler],
  );
}
