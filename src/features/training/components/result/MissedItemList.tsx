import type { ReactNode } from 'react';
import { View } from 'react-native';

import { listScoredRounds } from '../../../../domain/training/accuracy';
import { listMostMissedItems } from '../../../../domain/training/missedItems';
import type { SessionRun } from '../../../../domain/training/sessionRun';
import { MissedItemRow, RowGroup, SectionHeader } from '../../../../shared';

export function MissedItemList({ run }: { run: SessionRun }): ReactNode {
  const missedItems = listMostMissedItems(listScoredRounds(run));
  if (missedItems.length === 0) {
    return null;
  }
  return (
    <View>
      <SectionHeader title="Worth another sniff" />
      <RowGroup>
        {missedItems.map((missedItem) => (
          <MissedItemRow key={missedItem.itemName} missedItem={missedItem} />
        ))}
      </RowGroup>
    </View>
  );
}
