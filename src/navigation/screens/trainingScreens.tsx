import {
  PantryShelfEditorScreen,
  PantryShelfListScreen,
  SessionListScreen,
  SessionResultScreen,
  SessionRunnerScreen,
} from '../../features/training';
import { createTabOptions, Stack, Tab } from '../navigators';

export const TRAINING_TAB = (
  <Tab.Screen
    name="SessionList"
    component={SessionListScreen}
    options={createTabOptions('Train', 'bullseye-arrow')}
  />
);

export const TRAINING_SCREENS = (
  <>
    <Stack.Screen name="SessionRunner" component={SessionRunnerScreen} />
    <Stack.Screen name="SessionResult" component={SessionResultScreen} />
    <Stack.Screen name="PantryShelfList" component={PantryShelfListScreen} />
    <Stack.Screen
      name="PantryShelfEditor"
      component={PantryShelfEditorScreen}
    />
  </>
);
