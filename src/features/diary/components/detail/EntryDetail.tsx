import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import {
  formatLongDate,
  formatTime,
} from '../../../../domain/calendar/dateFormat';
import {
  getLocalDate,
  getLocalTime,
} from '../../../../domain/calendar/timestamp';
import type { Entry } from '../../../../domain/diary/entry';
import {
  AppIconButton,
  AppText,
  DeleteButton,
  EntryArt,
  getEmotionColor,
  HeroPanel,
  NoteList,
  Screen,
  StackHeader,
  useAppNavigation,
  useBottomPadding,
} from '../../../../shared';
import { useAppStore } from '../../../../store/StoreContext';
import {
  getTintStyle,
  getTitleVariant,
  SCREEN_MARGIN,
  SPACING,
} from '../../../../theme';
import { ResurfacingSwitch } from '../../../resurfacing';
import { useEntryDeletion } from '../../hooks/useEntryDeletion';
import { EntryComments } from './EntryComments';
import { EntryMetadata } from './EntryMetadata';

export function EntryDetail({ entry }: { entry: Entry }): ReactNode {
  const { colors } = useTheme();
  const navigation = useAppNavigation();
  const bottomPadding = useBottomPadding();
  const uses24HourClock = useAppStore((state) => state.uses24HourClock);
  const deletion = useEntryDeletion(entry.id);
  const { backgroundColor } = getTintStyle(
    colors,
    getEmotionColor(entry.emotion),
    'header',
  );

  async function handleDelete(): Promise<void> {
    await deletion.onDelete();
    navigation.goBack();
  }

  return (
    <Screen
      headerColor={backgroundColor}
      header={
        <StackHeader>
          <AppIconButton
            icon="pencil-outline"
            label="Edit"
            onPress={() =>
              navigation.navigate('EntryEdit', { entryId: entry.id })
            }
          />
          <DeleteButton {...deletion} onDelete={handleDelete} />
        </StackHeader>
      }
    >
      <ScrollView contentContainerStyle={bottomPadding}>
        <HeroPanel
          backgroundColor={backgroundColor}
          art={<EntryArt entry={entry} height={112} />}
        >
          <AppText variant="caption" color="onSurfaceVariant">
            {formatLongDate(getLocalDate(entry.occurredAt))},{' '}
            {formatTime(getLocalTime(entry.occurredAt), uses24HourClock)}
          </AppText>
          <AppText
            role="heading"
            variant={getTitleVariant(entry.subject)}
            selectable
          >
            {entry.subject}
          </AppText>
          {entry.anchor !== '' && (
            <AppText variant="quoteLarge" selectable>
              {entry.anchor}
            </AppText>
          )}
          <NoteList cardIds={entry.tagIds} style={styles.notes} />
        </HeroPanel>
        <View style={styles.sections}>
          <EntryMetadata entry={entry} />
          <EntryComments entry={entry} />
          <ResurfacingSwitch entry={entry} />
        </View>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  notes: { marginTop: SPACING.xs },
  sections: {
    gap: SPACING.sm,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: SPACING.lg,
  },
});
