import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { SessionRun } from '../../../../domain/training/sessionRun';
import { findUnlockedSession } from '../../../../domain/training/sessionStates';
import { formatSessionDetails } from '../../../../domain/training/trainingFormat';
import { Card, ListRow, useAppNavigation } from '../../../../shared';
import { useAppStore } from '../../../../store/StoreContext';
import { FAMILY_COLORS } from '../../../../theme';
import { StatusBadge } from '../StatusBadge';

export function UnlockedSessionCard({ run }: { run: SessionRun }): ReactNode {
  const navigation = useAppNavigation();
  const runs = useAppStore((state) => state.sessionRuns);
  const definition = findUnlockedSession(run, runs);
  if (definition === null) {
    return null;
  }
  return (
    <Card accentColor={FAMILY_COLORS.herbal} style={styles.card}>
      <ListRow
        title={`Now unlocked: ${definition.title}`}
        subtitle={formatSessionDetails(definition)}
        leading={
          <StatusBadge tone="primary" content="lock-open-variant-outline" />
        }
        onPress={() =>
          navigation.replace('SessionRunner', { sessionDefId: definition.id })
        }
      />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingVertical: 0 } });
