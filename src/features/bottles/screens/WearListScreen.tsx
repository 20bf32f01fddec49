import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { listWears } from '../../../db/repositories/wearRepository';
import type { Wear } from '../../../domain/bottles/wear';
import { formatMonthYear } from '../../../domain/calendar/dateFormat';
import { groupBy } from '../../../domain/collections/arrays';
import {
  AppIconButton,
  QueryBoundary,
  RowGroup,
  Screen,
  SectionHeader,
  StackHeader,
  useBottomPadding,
  useDisclosure,
  usePagedQuery,
  type ScreenProps,
} from '../../../shared';
import { SCREEN_MARGIN, SPACING } from '../../../theme';
import { BottleLoader } from '../components/BottleLoader';
import { EmptyWearList } from '../components/wears/EmptyWearList';
import { WearDatePicker } from '../components/wears/WearDatePicker';
import { WearRow } from '../components/wears/WearRow';

function renderMonth({
  item: [title, wears],
}: {
  item: [string, Wear[]];
}): ReactElement {
  return (
    <View style={styles.month}>
      <SectionHeader title={title} />
      <RowGroup>
        {wears.map((wear) => (
          <WearRow key={wear.id} wear={wear} />
        ))}
      </RowGroup>
    </View>
  );
}

export function WearListScreen({ route }: ScreenProps<'WearList'>): ReactNode {
  const { bottleId } = route.params;
  const bottomPadding = useBottomPadding();
  const datePicker = useDisclosure();
  const wearsQuery = usePagedQuery('wears', listWears, bottleId);

  return (
    <BottleLoader bottleId={bottleId}>
      {(bottle) => (
        <Screen
          header={
            <StackHeader title={bottle.name}>
              <AppIconButton
                icon="calendar-plus"
                label="Add a date"
                onPress={datePicker.open}
              />
            </StackHeader>
          }
        >
          <QueryBoundary query={wearsQuery}>
            {(wears) => (
              <FlashList
                data={[
                  ...groupBy(wears, (wear) => formatMonthYear(wear.wornOn)),
                ]}
                renderItem={renderMonth}
                keyExtractor={([title]) => title}
                maintainVisibleContentPosition={{ disabled: true }}
                onEndReached={wearsQuery.loadNextPage}
                onEndReachedThreshold={2}
                ListEmptyComponent={EmptyWearList}
                contentContainerStyle={[styles.list, bottomPadding]}
              />
            )}
          </QueryBoundary>
          {datePicker.isOpen && (
            <WearDatePicker bottleId={bottleId} onClose={datePicker.close} />
          )}
        </Screen>
      )}
    </BottleLoader>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: SCREEN_MARGIN },
  month: { paddingBottom: SPACING.sm },
});
