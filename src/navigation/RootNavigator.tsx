import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { useTheme } from 'react-native-paper';

import {
  EntryCommentEditorScreen,
  EntryCreateScreen,
  EntryDetailScreen,
  EntryEditScreen,
  EntrySearchScreen,
} from '../features/diary';
import { YearOverviewScreen } from '../features/resurfacing';
import { SettingsMenuScreen } from '../features/settings';
import { useDeviceStateSync, type StackParamList } from '../shared';
import { createNavigationTheme } from '../theme/navigationTheme';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<StackParamList>();

export function RootNavigator(): ReactNode {
  const theme = useTheme();
  useDeviceStateSync();

  return (
    <NavigationContainer theme={createNavigationTheme(theme)}>
      <Stack.Navigator
        screenOptions={{ headerShown: false, title: 'Redolent' }}
      >
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="EntrySearch" component={EntrySearchScreen} />
        <Stack.Screen name="EntryDetail" component={EntryDetailScreen} />
        <Stack.Screen name="EntryCreate" component={EntryCreateScreen} />
        <Stack.Screen name="EntryEdit" component={EntryEditScreen} />
        <Stack.Screen
          name="EntryCommentEditor"
          component={EntryCommentEditorScreen}
        />
        <Stack.Screen name="YearOverview" component={YearOverviewScreen} />
        <Stack.Screen name="Settings" component={SettingsMenuScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
