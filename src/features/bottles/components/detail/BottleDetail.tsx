import type { ReactNode } from 'react';
import { useTheme } from 'react-native-paper';

import type { Bottle } from '../../../../domain/bottles/bottle';
import {
  AppIconButton,
  Screen,
  Sheet,
  StackHeader,
  useAppNavigation,
  useDisclosure,
} from '../../../../shared';
import { getTintStyle } from '../../../../theme';
import { getBottleAccent } from '../art/bottleColors';
import { BottleHero } from './BottleHero';
import { BottleSections } from './BottleSections';
import { RemovalOptions } from './RemovalOptions';

export function BottleDetail({ bottle }: { bottle: Bottle }): ReactNode {
  const { colors } = useTheme();
  const navigation = useAppNavigation();
  const removalSheet = useDisclosure();
  const { backgroundColor } = getTintStyle(
    colors,
    getBottleAccent(bottle.noteIds),
    'header',
  );
  const removalLabel =
    bottle.archivedAt === null ? 'Archive or delete' : 'Delete for good';

  function handleRemoved(): void {
    removalSheet.close();
    navigation.goBack();
  }

  return (
    <Screen
      headerColor={backgroundColor}
      header={
        <StackHeader>
          <AppIconButton
            icon="pencil-outline"
            label="Edit"
            onPress={() =>
              navigation.navigate('BottleEdit', { bottleId: bottle.id })
            }
          />
          <AppIconButton
            icon="trash-can-outline"
            label={removalLabel}
            onPress={removalSheet.open}
          />
        </StackHeader>
      }
    >
      <BottleSections
        bottle={bottle}
        hero={<BottleHero bottle={bottle} backgroundColor={backgroundColor} />}
      />
      <Sheet
        isOpen={removalSheet.isOpen}
        onClose={removalSheet.close}
        title={`${removalLabel}?`}
      >
        <RemovalOptions
          bottle={bottle}
          onRemoved={handleRemoved}
          onCancel={removalSheet.close}
        />
      </Sheet>
    </Screen>
  );
}
