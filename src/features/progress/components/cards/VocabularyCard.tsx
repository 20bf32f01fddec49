import type { ReactNode } from 'react';

import { CARDS } from '../../../../domain/lexicon/lexicon';
import { AppButton, AppText, useFirstUseDates } from '../../../../shared';
import { VocabularyChart } from '../charts/VocabularyChart';
import { StatCard } from './StatCard';

export function VocabularyCard(): ReactNode {
  const { data: firstUseDates, hasFailed, retry } = useFirstUseDates();
  return (
    <StatCard label="Vocabulary" testID="vocabulary-card">
      <AppText variant="cardTitle">
        {firstUseDates?.size ?? '—'}
        <AppText variant="caption" color="onSurfaceVariant">
          {` / ${CARDS.length}`}
        </AppText>
      </AppText>
      {firstUseDates && <VocabularyChart firstUseDates={firstUseDates} />}
      {hasFailed && (
        <>
          <AppText role="alert" variant="caption" color="error">
            Your words could not be counted.
          </AppText>
          <AppButton mode="text" label="Retry" onPress={retry} />
        </>
      )}
    </StatCard>
  );
}
