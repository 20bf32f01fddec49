import { useEffect, useRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { joinParts } from '../../../../domain/text/textFormat';
import { AppText, useAnnouncement } from '../../../../shared';
import { SCREEN_MARGIN, SPACING } from '../../../../theme';
import { useIsShortWindow } from '../../hooks/useIsShortWindow';
import { ActionFooter } from '../ActionFooter';
import { FlexibleIllustration } from './FlexibleIllustration';

interface StepLayoutProps {
  illustration: ReactNode;
  /** Shown above prompt. */
  overline?: string;
  prompt: string;
  /** Shown under prompt. */
  detail?: ReactNode;
  /** The choices, shown just above footer. */
  children?: ReactNode;
  footer: ReactNode;
}

/** One instruction, with its controls at the bottom of the screen. */
export function StepLayout({
  illustration,
  overline,
  prompt,
  detail,
  children,
  footer,
}: StepLayoutProps): ReactNode {
  const isShortWindow = useIsShortWindow();
  const spacing = isShortWindow ? SPACING.xs : SPACING.md;
  const scrollViewRef = useRef<ScrollView>(null);

  useEffect(() => {
    scrollViewRef.current?.scrollTo({ y: 0, animated: false });
  }, [overline, prompt]);
  useAnnouncement(joinParts([overline ?? null, prompt], '. '));

  return (
    <>
      <ScrollView ref={scrollViewRef} contentContainerStyle={styles.content}>
        <View
          style={[
            styles.instruction,
            { gap: spacing, paddingVertical: spacing },
          ]}
        >
          <FlexibleIllustration>{illustration}</FlexibleIllustration>
          {overline !== undefined && (
            <AppText variant="rowTitle" color="primary" isCentered>
              {overline}
            </AppText>
          )}
          <AppText
            role="heading"
            variant={isShortWindow ? 'sectionTitle' : 'cardTitle'}
            isCentered
            style={styles.text}
          >
            {prompt}
          </AppText>
          {detail}
        </View>
        {children}
      </ScrollView>
      <ActionFooter>{footer}</ActionFooter>
    </>
  );
}

export function StepMessage({ text }: { text: string }): ReactNode {
  return (
    <AppText color="onSurfaceVariant" isCentered style={styles.text}>
      {text}
    </AppText>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: SCREEN_MARGIN },
  instruction: { alignItems: 'center', flexGrow: 1, justifyContent: 'center' },
  text: { maxWidth: 340 },
});
