import { Fragment, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Divider } from 'react-native-paper';

import { listMostMissedItems } from '../../../../domain/training/missedItems';
import type { SessionRun } from '../../../../domain/training/sessionRun';
import { AppText, Card, MissedItemRow } from '../../../../shared';
import { SPACING } from '../../../../theme';

const MAX_ITEM_COUNT = 5;

export function MissedItemsCard({
  scoredRuns,
}: {
  scoredRuns: readonly SessionRun[];
}): ReactNode {
  const rounds = scoredRuns.flatMap((run) => run.rounds);
  const missedItems = listMostMissedItems(rounds).slice(0, MAX_ITEM_COUNT);
  return (
    <Card testID="missed-items-card" style={styles.card}>
      <AppText role="heading" variant="sectionTitle">
        What gets past you
      </AppText>
      {missedItems.map((missedItem, index) => (
        <Fragment key={missedItem.itemName}>
          {index > 0 && <Divider bold />}
          <MissedItemRow missedItem={missedItem} />
        </Fragment>
      ))}
      {missedItems.length === 0 && (
        <AppText
          variant="caption"
          color="onSurfaceVariant"
          style={styles.emptyMessage}
        >
          Nothing so far. You have named every jar.
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: SPACING.xs },
  emptyMessage: { marginBottom: SPACING.md, marginTop: SPACING.sm },
});
