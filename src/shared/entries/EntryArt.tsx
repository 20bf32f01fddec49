import type { ReactNode } from 'react';

import type { Entry } from '../../domain/diary/entry';
import { listFamilyIds } from '../../domain/lexicon/lexicon';
import { FAMILY_COLORS } from '../../theme';
import { BandArt } from '../art/BandArt';
import { getEmotionColor } from './entryColors';

const MAX_BAND_COUNT = 3;

interface EntryArtProps {
  entry: Entry;
  height: number;
}

export function EntryArt({ entry, height }: EntryArtProps): ReactNode {
  const familyColors = listFamilyIds(entry.tagIds)
    .slice(0, MAX_BAND_COUNT)
    .map((familyId) => FAMILY_COLORS[familyId]);
  const colors =
    familyColors.length > 0 ? familyColors : [getEmotionColor(entry.emotion)];
  return <BandArt seed={entry.id} colors={colors} height={height} />;
}
