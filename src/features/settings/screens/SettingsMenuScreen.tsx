import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import {
  Screen,
  SectionHeader,
  StackHeader,
  useBottomPadding,
} from '../../../shared';
import { SCREEN_MARGIN } from '../../../theme';
import { NotificationSettings } from '../../resurfacing';

export function SettingsMenuScreen(): ReactNode {
  const bottomPadding = useBottomPadding();
  return (
    <Screen header={<StackHeader title="Settings" />}>
      <ScrollView contentContainerStyle={[styles.content, bottomPadding]}>
        <SectionHeader title="Returning" />
        <NotificationSettings />
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SCREEN_MARGIN },
});
