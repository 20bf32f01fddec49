import type { ReactNode } from 'react';
import { Platform } from 'react-native';

import { IconTile, ListRow, RowGroup } from '../../../shared';
import { EMOTION_COLORS } from '../../../theme';

const STORAGE_TEXT =
  Platform.OS === 'android'
    ? 'Android’s cloud backup leaves your diary out, so export a backup now and then.'
    : 'Your diary is also part of this device’s own backups, to iCloud or a computer, if you use them.';

export function PrivacyStatement(): ReactNode {
  return (
    <RowGroup>
      <ListRow
        title="Redolent sends nothing"
        subtitle="No account, analytics, crash reports or ads. You choose where exports go."
        leading={
          <IconTile
            icon="cloud-off-outline"
            accentColor={EMOTION_COLORS.surprise}
          />
        }
      />
      <ListRow
        title="Kept on this phone"
        subtitle={STORAGE_TEXT}
        leading={
          <IconTile icon="cellphone" accentColor={EMOTION_COLORS.trust} />
        }
      />
      <ListRow
        title="No camera, photos or location"
        subtitle="It asks only to show notifications, and they never contain your words."
        leading={
          <IconTile
            icon="eye-off-outline"
            accentColor={EMOTION_COLORS.anticipation}
          />
        }
      />
    </RowGroup>
  );
}
