import {
  EntryCommentEditorScreen,
  EntryCreateScreen,
  EntryDetailScreen,
  EntryEditScreen,
  EntryListScreen,
  EntrySearchScreen,
} from '../../features/diary';
import { YearOverviewScreen } from '../../features/resurfacing';
import { createTabOptions, Stack, Tab } from '../navigators';

export const DIARY_TAB = (
  <Tab.Screen
    name="EntryList"
    component={EntryListScreen}
    options={createTabOptions('Stream', 'scent')}
  />
);

export const DIARY_SCREENS = (
  <>
    <Stack.Screen name="EntrySearch" component={EntrySearchScreen} />
    <Stack.Screen name="EntryDetail" component={EntryDetailScreen} />
    <Stack.Screen name="EntryCreate" component={EntryCreateScreen} />
    <Stack.Screen name="EntryEdit" component={EntryEditScreen} />
    <Stack.Screen
      name="EntryCommentEditor"
      component={EntryCommentEditorScreen}
    />
    <Stack.Screen
      name="YearOverview"
      component={YearOverviewScreen}
      // A full-screen back swipe would compete with dragging the chart.
      options={{ fullScreenGestureEnabled: false }}
    />
  </>
);
