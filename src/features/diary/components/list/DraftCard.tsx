import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatDraftTitle } from '../../../../domain/diary/entryDraft';
import {
  IconTile,
  ListRow,
  RowGroup,
  useAppNavigation,
} from '../../../../shared';
import { useAppStore } from '../../../../store/StoreContext';
import { SCREEN_MARGIN, SPACING } from '../../../../theme';

/** Offers the draft that was open when the app was last killed. */
export function DraftCard(): ReactNode {
  const navigation = useAppNavigation();
  const isFocused = useIsFocused();
  const draft = useAppStore((state) => (isFocused ? state.entryDraft : null));
  if (draft === null) {
    return null;
  }
  return (
    <View style={styles.container}>
      <RowGroup>
        <ListRow
          title="Finish your draft"
          subtitle={formatDraftTitle(draft)}
          subtitleLineCount={1}
          leading={<IconTile icon="pencil-outline" />}
          onPress={() => navigation.navigate('EntryCreate')}
        />
      </RowGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: SCREEN_MARGIN, paddingVertical: SPACING.xs },
});
