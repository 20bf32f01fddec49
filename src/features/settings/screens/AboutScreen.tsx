import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { version } from '../../../../package.json';
import disclaimer from '../../../content/disclaimer.json';
import fontLicenses from '../../../content/fontLicenses.json';
import {
  AppText,
  Card,
  ListRow,
  RowGroup,
  Screen,
  ScrollContent,
  StackHeader,
  useAppNavigation,
} from '../../../shared';
import { SPACING } from '../../../theme';
import { AppLogo } from '../components/AppLogo';
import { PrivacyStatement } from '../components/PrivacyStatement';
import { Section } from '../components/Section';

export function AboutScreen(): ReactNode {
  const navigation = useAppNavigation();
  return (
    <Screen header={<StackHeader title="About" />}>
      <ScrollContent>
        <View style={styles.identity}>
          <AppLogo size={88} />
          <AppText role="heading" variant="screenTitle" style={styles.name}>
            Redolent
          </AppText>
          <AppText variant="quoteSmall" isCentered>
            The diary that brings smells back.
          </AppText>
          <AppText variant="label" color="onSurfaceVariant">
            Version {version}
          </AppText>
        </View>
        <Section title="Your privacy">
          <PrivacyStatement />
        </Section>
        <Section title="About the training">
          <Card style={styles.disclaimer}>
            {disclaimer.paragraphs.map((paragraph) => (
              <AppText key={paragraph}>{paragraph}</AppText>
            ))}
          </Card>
        </Section>
        <Section title="Font licences">
          <RowGroup>
            {fontLicenses.map(({ fontName, licenseName }, fontIndex) => (
              <ListRow
                key={fontName}
                title={fontName}
                subtitle={licenseName}
                onPress={() =>
                  navigation.navigate('FontLicense', { fontIndex })
                }
              />
            ))}
          </RowGroup>
        </Section>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center', gap: SPACING.xs, paddingTop: SPACING.sm },
  name: { marginTop: SPACING.sm },
  disclaimer: { gap: SPACING.md },
});
