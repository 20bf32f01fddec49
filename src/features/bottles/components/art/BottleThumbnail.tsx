import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import type { Bottle } from '../../../../domain/bottles/bottle';
import { getTintStyle, RADIUS } from '../../../../theme';
import { BottleArt } from './BottleArt';
import { getBottleAccent } from './bottleColors';

/** The leading element of a ListRow, the same size as an IconTile. */
export function BottleThumbnail({ bottle }: { bottle: Bottle }): ReactNode {
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.tile,
        getTintStyle(colors, getBottleAccent(bottle.noteIds)),
      ]}
    >
      <BottleArt bottle={bottle} height={40} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    borderRadius: RADIUS.tile,
    height: 44,
    width: 44,
  },
});
