import { CommonActions } from '@react-navigation/native';
import { useEffect } from 'react';

import { getItemAt } from '../../../domain/collections/arrays';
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
          // Replaces the screens above the tabs, so that no editor stays open underneath.
          const tabsRoute = getItemAt(navigation.getState().routes, 0);
          navigation.dispatch(
            CommonActions.reset({
              index: 1,
              routes: [
                { key: tabsRoute.key, name: 'Tabs' },
                { name: 'YearOverview', params: { date } },
              ],
            }),
          );
        }
      }),
    [clock, navigation, notificationScheduler],
  );
}
