import type { ReactNode } from 'react';

import fontLicenses from '../../../content/fontLicenses.json';
import { getItemAt } from '../../../domain/collections/arrays';
import {
  AppText,
  Screen,
  ScrollContent,
  StackHeader,
  type ScreenProps,
} from '../../../shared';

export function FontLicenseScreen({
  route,
}: ScreenProps<'FontLicense'>): ReactNode {
  const { fontName, notice, paragraphs } = getItemAt(
    fontLicenses,
    route.params.fontIndex,
  );
  return (
    <Screen header={<StackHeader title={fontName} />}>
      <ScrollContent>
        <AppText variant="rowLabel">{notice}</AppText>
        {paragraphs.map((paragraph) => (
          <AppText key={paragraph} variant="caption" color="onSurfaceVariant">
            {paragraph}
          </AppText>
        ))}
      </ScrollContent>
    </Screen>
  );
}
