import type { ReactNode } from 'react';

import {
  ConfirmationSheet,
  ErrorBanner,
  ListRow,
  RowGroup,
  Screen,
  ScrollContent,
  StackHeader,
  useAppNavigation,
  useDisclosure,
} from '../../../shared';
import { useAppStore } from '../../../store/StoreContext';
import { NotificationSettings } from '../../resurfacing';
import { AppLogo } from '../components/AppLogo';
import { DataSettings } from '../components/menu/DataSettings';
import { Section } from '../components/Section';
import { TaskProgress } from '../components/TaskProgress';
import { useDataReplacement } from '../hooks/useDataReplacement';

export function SettingsMenuScreen(): ReactNode {
  const navigation = useAppNavigation();
  const eraseSheet = useDisclosure();
  const eraseAction = useDataReplacement(
    useAppStore((state) => state.eraseUserData),
    'Everything has been erased.',
  );

  return (
    <Screen header={<StackHeader title="Settings" />}>
      {eraseAction.isPending ? (
        <TaskProgress
          kind="erase"
          title="Erasing everything"
          message="Keep Redolent open until this has finished."
        />
      ) : (
        <ScrollContent>
          {eraseAction.hasFailed && (
            <ErrorBanner
              message="Erasing did not finish, so some of what you wrote may still be on this phone."
              onRetry={eraseAction.run}
            />
          )}
          <Section title="Returning">
            <NotificationSettings />
          </Section>
          <Section title="Your data">
            <DataSettings onErasePress={eraseSheet.open} />
          </Section>
          <Section title="About">
            <RowGroup>
              <ListRow
                title="Redolent"
                subtitle="No account, no network, no ads"
                leading={<AppLogo />}
                onPress={() => navigation.navigate('About')}
              />
            </RowGroup>
          </Section>
        </ScrollContent>
      )}
      <ConfirmationSheet
        isOpen={eraseSheet.isOpen}
        onClose={eraseSheet.close}
        title="Erase everything?"
        message="Every smell, bottle, wear and training result leaves this phone for good, along with your pantry and settings. Only a backup that you have already exported can bring them back."
        confirmLabel="Erase everything"
        onConfirm={async () => eraseAction.run()}
      />
    </Screen>
  );
}
