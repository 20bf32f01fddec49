import type { ReactNode } from 'react';

import { IconTile } from '../icons/IconTile';
import { getItemAccent } from './getItemAccent';

export function ItemIconTile({ itemName }: { itemName: string }): ReactNode {
  const { icon, color } = getItemAccent(itemName);
  return <IconTile icon={icon} accentColor={color} />;
}
