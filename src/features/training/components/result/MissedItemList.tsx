import type { ReactNode } from 'react';
import { View } from 'react-native';

import { formatCount, joinParts } from '../../../../domain/text/textFormat';
import { listScoredRounds } from '../../../../domain/training/accuracy';
import { findItemCard } from '../../../../domain/training/findItemCard';
import { listMostMissedItems } from '../../../../domain/training/missedItems';
import type { SessionRun } from '../../../../domain/training/sessionRun';
import { ListRow, RowGroup, SectionHeader } from '../../../../shared';
import { useOpenCard } from '../../../../shared/lexicon/useOpenCard';
import { ItemIconTile } from '../ItemIconTile';

export function MissedItemList({ run }: { run: SessionRun }): ReactNode {
  const openCard = useOpenCard();
  const missedItems = listMostMissedItems(listScoredRounds(run));
  if (missedItems.length === 0) {
    return null;
  }
  return (
    <View>
      <SectionHeader title="Worth another sniff" />
      <RowGroup>
        {missedItems.map(({ itemName, missCount, mistakenFor }) => {
          const card = findItemCard(itemName);
          return (
            <ListRow
              key={itemName}
              title={itemName}
              subtitle={joinParts([
                formatCount(missCount, 'miss', 'misses'),
                mistakenFor && `taken for ${mistakenFor}`,
              ])}
              leading={<ItemIconTile itemName={itemName} />}
              onPress={card ? () => openCard(card.id) : undefined}
            />
          );
        })}
      </RowGroup>
    </View>
  );
}
