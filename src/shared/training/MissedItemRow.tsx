import type { ReactNode } from 'react';

import { formatCount } from '../../domain/text/textFormat';
import { findItemCard } from '../../domain/training/findItemCard';
import type { MissedItem } from '../../domain/training/missedItems';
import { COMPACT_MAX_FONT_SCALE } from '../../theme';
import { ListRow } from '../layout/ListRow';
import { useOpenCard } from '../lexicon/useOpenCard';
import { AppText } from '../text/AppText';
import { ItemIconTile } from './ItemIconTile';

function formatWrongAnswer({ missCount, mistakenFor }: MissedItem): string {
  if (mistakenFor === null) {
    return 'You could not tell';
  }
  return `${missCount === 1 ? 'Taken' : 'Mostly taken'} for ${mistakenFor}`;
}

/** Opens the item's lexicon card, if it has one. */
export function MissedItemRow({
  missedItem,
}: {
  missedItem: MissedItem;
}): ReactNode {
  const openCard = useOpenCard();
  const card = findItemCard(missedItem.itemName);
  return (
    <ListRow
      title={missedItem.itemName}
      subtitle={formatWrongAnswer(missedItem)}
      leading={<ItemIconTile itemName={missedItem.itemName} />}
      trailing={
        <AppText
          variant="label"
          color="onSurfaceVariant"
          maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
        >
          {formatCount(missedItem.missCount, 'miss', 'misses')}
        </AppText>
      }
      onPress={card ? () => openCard(card.id) : undefined}
    />
  );
}
