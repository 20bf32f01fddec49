import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { AppButton, AppText, ChipGroup, SectionHeader } from '../../src/shared';
import { SPACING } from '../../src/theme';
import { ClockControls } from './ClockControls';
import type { Preview } from './createPreview';
import { NotificationControls } from './NotificationControls';

export function PreviewControls({ preview }: { preview: Preview }): ReactNode {
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <AppText role="heading" variant="screenTitle">
        Redolent
      </AppText>
      <AppText color="onSurfaceVariant">
        A preview of the phone app. Write a smell, then move the clock on a year
        to see it return.
      </AppText>
      <SectionHeader title="Data" />
      <ChipGroup>
        <AppButton label="Load sample diary" onPress={preview.loadSampleData} />
        <AppButton
          label="Reset"
          mode="contained-tonal"
          onPress={preview.resetApp}
        />
      </ChipGroup>
      <AppText variant="caption" color="onSurfaceVariant">
        Both replace what is in the preview.
      </AppText>
      <ClockControls preview={preview} />
      <NotificationControls preview={preview} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.sm, paddingVertical: SPACING.lg },
});
