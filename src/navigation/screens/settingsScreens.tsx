import { SettingsMenuScreen } from '../../features/settings';
import { Stack } from '../navigators';

export const SETTINGS_SCREENS = (
  <Stack.Screen name="Settings" component={SettingsMenuScreen} />
);
