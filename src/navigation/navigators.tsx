import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { AppIcon, type StackParamList, type TabParamList } from '../shared';
import type { IconName } from '../theme';

export const Stack = createNativeStackNavigator<StackParamList>();
export const Tab = createBottomTabNavigator<TabParamList>();

export function createTabOptions(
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
