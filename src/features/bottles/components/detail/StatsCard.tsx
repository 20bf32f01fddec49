import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';

import type { Bottle } from '../../../../domain/bottles/bottle';
import { formatMoney } from '../../../../domain/bottles/bottleFormat';
import { formatLastWearDate } from '../../../../domain/bottles/wearFormat';
import type { WearStats } from '../../../../domain/bottles/wearStats';
import { formatPercentage } from '../../../../domain/text/textFormat';
import { AppText, Card } from '../../../../shared';
import { useAppStore } from '../../../../store/StoreContext';
import { SPACING } from '../../../../theme';
import { getBottleAccent } from '../art/bottleColors';
import { MonthlyWearChart } from './MonthlyWearChart';
import { StatsCountdown } from './StatsCountdown';

interface StatsCardProps {
  bottle: Bottle;
  stats: WearStats;
}

function Figure({
  label,
  value,
}: {
  label: string;
  value: string | null;
}): ReactNode {
  return (
    <View
      accessible
      aria-label={`${label}: ${value ?? 'none'}`}
      style={styles.figure}
    >
      <AppText variant="cardTitle">{value ?? '—'}</AppText>
      <AppText variant="label" color="onSurfaceVariant">
        {label}
      </AppText>
    </View>
  );
}

export function StatsCard({ bottle, stats }: StatsCardProps): ReactNode {
  const today = useAppStore((state) => state.today);
  const decimalSeparator = useAppStore((state) => state.decimalSeparator);
  const { daysUntilStats, wearRate, costPerWear, lastWornOn } = stats;

  if (daysUntilStats > 0) {
    return <StatsCountdown daysUntilStats={daysUntilStats} />;
  }
  return (
    <Card style={styles.card}>
      <View style={styles.figures}>
        <Figure
          label="Reach-for rate"
          value={formatPercentage(wearRate.ratio)}
        />
        <Figure
          label="Per wear"
          value={
            costPerWear === null
              ? null
              : formatMoney(costPerWear, bottle.currency, decimalSeparator)
          }
        />
        <Figure
          label="Last worn"
          value={
            lastWornOn === null ? null : formatLastWearDate(lastWornOn, today)
          }
        />
      </View>
      <AppText variant="caption" color="onSurfaceVariant">
        Worn on {wearRate.wornDayCount} of the last {wearRate.windowDayCount}{' '}
        days
      </AppText>
      <Divider bold style={styles.divider} />
      <MonthlyWearChart
        monthlyShares={stats.monthlyShares}
        color={getBottleAccent(bottle.noteIds)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, paddingVertical: 14 },
  figures: {
    columnGap: SPACING.md,
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: SPACING.sm,
  },
  figure: { flexGrow: 1, maxWidth: '100%' },
  divider: { marginVertical: SPACING.xs },
});
