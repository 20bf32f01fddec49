import {
  useNavigation,
  type NavigatorScreenParams,
} from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

export type TabParamList = {
  EntryList: { scrollsToTop: boolean } | undefined;
};

export type StackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  EntrySearch: undefined;
  EntryDetail: { entryId: string };
  EntryCreate: { tagId?: string; opensDatePicker?: boolean } | undefined;
  EntryEdit: { entryId: string };
};

export type ScreenProps<Name extends keyof StackParamList> =
  NativeStackScreenProps<StackParamList, Name>;

type AppNavigation = NativeStackNavigationProp<StackParamList>;

export function useAppNavigation(): AppNavigation {
  return useNavigation<AppNavigation>();
}
