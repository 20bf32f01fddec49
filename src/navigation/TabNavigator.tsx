import type { ReactNode } from 'react';

import { NotificationSync } from '../features/resurfacing';
import { useHasSideRail } from '../shared';
import { Tab } from './navigators';
import { BOTTLE_TAB } from './screens/bottleScreens';
import { DIARY_TAB } from './screens/diaryScreens';
import { LEXICON_TAB } from './screens/lexiconScreens';
import { PROGRESS_TAB } from './screens/progressScreens';
import { TRAINING_TAB } from './screens/trainingScreens';
import { TabBar } from './TabBar';

export function TabNavigator(): ReactNode {
  const hasSideRail = useHasSideRail();
  return (
    <>
      <Tab.Navigator
        tabBar={(props) => <TabBar {...props} />}
        screenOptions={{
          headerShown: false,
          tabBarPosition: hasSideRail ? 'left' : 'bottom',
        }}
      >
        {DIARY_TAB}
        {TRAINING_TAB}
        {PROGRESS_TAB}
        {BOTTLE_TAB}
        {LEXICON_TAB}
      </Tab.Navigator>
      <NotificationSync />
    </>
  );
}
