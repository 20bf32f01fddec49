import {
  FlashList,
  type FlashListProps,
  type FlashListRef,
} from '@shopify/flash-list';
import type { ReactElement, ReactNode, Ref } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Entry } from '../../domain/diary/entry';
import { SCREEN_MARGIN } from '../../theme';
import { SectionHeader } from '../layout/SectionHeader';
import { useBottomPadding } from '../layout/useBottomPadding';
import { EntryCard } from './EntryCard';

export type EntryListRow =
  | { type: 'heading'; title: string; detail?: string }
  | { type: 'entry'; entry: Entry; dateLabel?: string };

interface EntryRowListProps extends Pick<
  FlashListProps<EntryListRow>,
  | 'onEndReached'
  | 'ListHeaderComponent'
  | 'ListFooterComponent'
  | 'ListEmptyComponent'
  | 'contentContainerStyle'
  | 'testID'
> {
  rows: EntryListRow[];
  ref?: Ref<FlashListRef<EntryListRow>>;
}

function renderRow({ item: row }: { item: EntryListRow }): ReactElement {
  if (row.type === 'entry') {
    return <EntryCard entry={row.entry} dateLabel={row.dateLabel} />;
  }
  return (
    <View style={styles.heading}>
      <SectionHeader title={row.title} detail={row.detail} />
    </View>
  );
}

/** A virtualised list of entry cards and section headings. */
export function EntryRowList({
  rows,
  ...listProps
}: EntryRowListProps): ReactNode {
  const bottomPadding = useBottomPadding();
  return (
    <FlashList
      data={rows}
      renderItem={renderRow}
      keyExtractor={(row) => (row.type === 'entry' ? row.entry.id : row.title)}
      getItemType={(row) => row.type}
      // When enabled, a row inserted at the top appears above the viewport.
      maintainVisibleContentPosition={{ disabled: true }}
      onEndReachedThreshold={2}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={bottomPadding}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: SCREEN_MARGIN },
});
