import type { ReactNode } from 'react';

import type { FamilyId } from '../../domain/lexicon/lexicon';
import { FAMILY_COLORS, FAMILY_ICONS } from '../../theme';
import { IconTile } from '../icons/IconTile';

export function FamilyIconTile({
  familyId,
}: {
  familyId: FamilyId;
}): ReactNode {
  return (
    <IconTile
      icon={FAMILY_ICONS[familyId]}
      accentColor={FAMILY_COLORS[familyId]}
    />
  );
}
