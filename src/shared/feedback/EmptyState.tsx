import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { SPACING } from '../../theme';
import { AppText } from '../text/AppText';

interface EmptyStateProps {
  illustration: ReactNode;
  title: string;
  message: string;
  /** Renders smaller and without a ScrollView, for use inside a list. */
  isInline?: boolean;
  /** Action buttons. */
  children?: ReactNode;
}

export function EmptyState({
  illustration,
  title,
  message,
  isInline = false,
  children,
}: EmptyStateProps): ReactNode {
  const content = (
    <View style={styles.content}>
      <View style={isInline ? styles.inlineIllustration : styles.illustration}>
        {illustration}
      </View>
      <AppText
        role="heading"
        variant={isInline ? 'sectionTitle' : 'cardTitle'}
        isCentered
      >
        {title}
      </AppText>
      <AppText color="onSurfaceVariant" isCentered style={styles.message}>
        {message}
      </AppText>
      {children}
    </View>
  );
  return isInline ? (
    content
  ) : (
    <ScrollView
      contentContainerStyle={styles.scrollContent}
      keyboardShouldPersistTaps="handled"
    >
      {content}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollContent: { flexGrow: 1, justifyContent: 'center' },
  content: {
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.xl,
    paddingVertical: SPACING.lg,
  },
  illustration: { marginBottom: SPACING.sm, maxWidth: 300, width: '84%' },
  inlineIllustration: { width: 180 },
  message: { marginBottom: SPACING.md, maxWidth: 340 },
});
