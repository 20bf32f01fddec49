import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { STATS_DELAY_DAYS } from '../../../../domain/bottles/wearStats';
import { formatCount } from '../../../../domain/text/textFormat';
import { AppText, Card } from '../../../../shared';
import { SPACING } from '../../../../theme';
import { StepMeter } from '../StepMeter';

export function StatsCountdown({
  daysUntilStats,
}: {
  daysUntilStats: number;
}): ReactNode {
  return (
    <Card>
      <AppText role="heading" variant="sectionTitle">
        Stats arrive in {formatCount(daysUntilStats, 'day')}
      </AppText>
      <StepMeter
        filledCount={STATS_DELAY_DAYS - daysUntilStats}
        stepCount={STATS_DELAY_DAYS}
        style={styles.meter}
      />
      <AppText variant="caption" color="onSurfaceVariant">
        Counted from the first wear on your shelf. Then you will see how often
        you reach for this one, what each wear costs and which months it belongs
        to.
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({ meter: { marginVertical: SPACING.md } });
