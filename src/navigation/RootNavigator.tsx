import { NavigationContainer } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTheme } from 'react-native-paper';
import { useReducedMotion } from 'react-native-reanimated';

import { useDeviceStateSync } from '../shared';
import { createNavigationTheme } from '../theme/navigationTheme';
import { Stack } from './navigators';
import { BOTTLE_SCREENS } from './screens/bottleScreens';
import { DIARY_SCREENS } from './screens/diaryScreens';
import { LEXICON_SCREENS } from './screens/lexiconScreens';
import { SETTINGS_SCREENS } from './screens/settingsScreens';
import { TRAINING_SCREENS } from './screens/trainingScreens';
import { TabNavigator } from './TabNavigator';

export function RootNavigator(): ReactNode {
  const theme = useTheme();
  const isMotionReduced = useReducedMotion();
  useDeviceStateSync();

  return (
    <NavigationContainer theme={createNavigationTheme(theme)}>
      <Stack.Navigator
        screenOptions={{
          headerShown: false,
          title: 'Redolent',
          animation: isMotionReduced ? 'none' : 'default',
        }}
      >
        <Stack.Screen name="Tabs" component={TabNavigator} />
        {DIARY_SCREENS}
        {TRAINING_SCREENS}
        {BOTTLE_SCREENS}
        {LEXICON_SCREENS}
        {SETTINGS_SCREENS}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
