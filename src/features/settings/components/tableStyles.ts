import type { CsvTableName } from '../../../domain/backup/csvTables';
import { FAMILY_COLORS, type IconName } from '../../../theme';

export const TABLE_STYLES: Record<
  CsvTableName,
  { icon: IconName; accentColor: string }
> = {
  entries: { icon: 'scent', accentColor: FAMILY_COLORS.citrus },
  entryComments: {
    icon: 'format-quote-open',
    accentColor: FAMILY_COLORS.floral,
  },
  bottles: {
    icon: 'bottle-tonic-outline',
    accentColor: FAMILY_COLORS.resinous,
  },
  wears: { icon: 'calendar-check-outline', accentColor: FAMILY_COLORS.fruity },
  shelves: { icon: 'shaker-outline', accentColor: FAMILY_COLORS.green },
  sessionRuns: { icon: 'bullseye-arrow', accentColor: FAMILY_COLORS.herbal },
  rounds: { icon: 'format-list-checks', accentColor: FAMILY_COLORS.earthy },
  settings: { icon: 'cog-outline', accentColor: FAMILY_COLORS.household },
};
