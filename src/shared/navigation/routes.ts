import {
  useNavigation,
  type NavigatorScreenParams,
} from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

import type { BottleRoutes } from './bottleRoutes';
import type { DiaryRoutes } from './diaryRoutes';
import type { LexiconRoutes } from './lexiconRoutes';
import type { SettingsRoutes } from './settingsRoutes';
import type { TrainingRoutes } from './trainingRoutes';

export type TabParamList = {
  EntryList: { scrollsToTop: boolean } | undefined;
  SessionList: undefined;
  Progress: undefined;
  BottleList: undefined;
  Lexicon: undefined;
};

export type StackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
} & DiaryRoutes &
  TrainingRoutes &
  BottleRoutes &
  LexiconRoutes &
  SettingsRoutes;

export type ScreenProps<Name extends keyof StackParamList> =
  NativeStackScreenProps<StackParamList, Name>;

type AppNavigation = NativeStackNavigationProp<StackParamList>;

export function useAppNavigation(): AppNavigation {
  return useNavigation<AppNavigation>();
}
