import {
  useNavigation,
  type NavigatorScreenParams,
} from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

import type { CalendarDate } from '../../domain/calendar/calendarDate';
import type { EntryComment } from '../../domain/diary/entryComment';

export type TabParamList = {
  EntryList: { scrollsToTop: boolean } | undefined;
};

export type StackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  EntrySearch: undefined;
  EntryDetail: { entryId: string };
  EntryCreate: { tagId?: string; isBackdated?: boolean } | undefined;
  EntryEdit: { entryId: string };
  EntryCommentEditor: { entryId: string; comment?: EntryComment };
  YearOverview: { date: CalendarDate } | undefined;
  Settings: undefined;
};

export type ScreenProps<Name extends keyof StackParamList> =
  NativeStackScreenProps<StackParamList, Name>;

type AppNavigation = NativeStackNavigationProp<StackParamList>;

export function useAppNavigation(): AppNavigation {
  return useNavigation<AppNavigation>();
}
