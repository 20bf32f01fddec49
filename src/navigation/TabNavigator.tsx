import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';

import { EntryListScreen } from '../features/diary';
import { NotificationSync } from '../features/resurfacing';
import { AppIcon, useHasSideRail, type TabParamList } from '../shared';
import type { IconName } from '../theme';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabParamList>();

function createTabOptions(
  title: string,
  icon: IconName,
): BottomTabNavigationOptions {
  return {
    title,
    tabBarIcon: ({ color, size }) => (
      <AppIcon name={icon} color={color} size={size} />
    ),
  };
}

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
        <Tab.Screen
          name="EntryList"
          component={EntryListScreen}
          options={createTabOptions('Stream', 'scent')}
        />
      </Tab.Navigator>
      <NotificationSync />
    </>
  );
}
