import { findItemCard } from '../../domain/training/findItemCard';
import { FAMILY_COLORS, FAMILY_ICONS, type IconName } from '../../theme';

interface ItemAccent {
  icon: IconName;
  color: string;
}

const UNMATCHED_ITEM_ACCENT: ItemAccent = {
  icon: 'scent',
  color: FAMILY_COLORS.smoky,
};

/** Returns the icon and colour of the family of itemName's card. */
export function getItemAccent(itemName: string): ItemAccent {
  const familyId = findItemCard(itemName)?.familyId;
  return familyId === undefined
    ? UNMATCHED_ITEM_ACCENT
    : { icon: FAMILY_ICONS[familyId], color: FAMILY_COLORS[familyId] };
}
