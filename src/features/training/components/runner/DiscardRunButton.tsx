import type { ReactNode } from 'react';

import { abandonRun } from '../../../../domain/training/runEvents';
import type { SessionRun } from '../../../../domain/training/sessionRun';
import { getCurrentTimestamp } from '../../../../services/clock';
import {
  AppIconButton,
  ConfirmationSheet,
  useAppNavigation,
  useDisclosure,
} from '../../../../shared';
import { useAppStore, useDependencies } from '../../../../store/StoreContext';

export function DiscardRunButton({ run }: { run: SessionRun }): ReactNode {
  const navigation = useAppNavigation();
  const { clock } = useDependencies();
  const saveSessionRun = useAppStore((state) => state.saveSessionRun);
  const sheet = useDisclosure();

  async function discardRun(): Promise<void> {
    await saveSessionRun(abandonRun(run, getCurrentTimestamp(clock)));
    navigation.popTo('Tabs', { screen: 'SessionList' });
  }

  return (
    <>
      <AppIconButton
        icon="trash-can-outline"
        label="Discard"
        onPress={sheet.open}
      />
      <ConfirmationSheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        title="Discard this session?"
        message="Its rounds will not count. To finish it later, close it instead."
        confirmLabel="Discard session"
        cancelLabel="Keep going"
        onConfirm={discardRun}
      />
    </>
  );
}
