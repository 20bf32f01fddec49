import type { ReactNode } from 'react';

import { getSessionDefinition } from '../../../../domain/training/sessionDefinitions';
import type { SessionRun } from '../../../../domain/training/sessionRun';
import { Screen, StackHeader, useAppNavigation } from '../../../../shared';
import { JarsIllustration } from '../illustrations/JarsIllustration';
import { DiscardRunButton } from './DiscardRunButton';
import { StepButton } from './StepButton';
import { StepLayout, StepMessage } from './StepLayout';

interface MissingItemsNoticeProps {
  run: SessionRun;
  shelfId: number;
}

/** Replaces the rounds of an imported run whose shelf cannot fill its jars. */
export function MissingItemsNotice({
  run,
  shelfId,
}: MissingItemsNoticeProps): ReactNode {
  const navigation = useAppNavigation();
  const { title, jarCount } = getSessionDefinition(run.sessionDefId);
  return (
    <Screen
      header={
        <StackHeader title={title} isModal>
          <DiscardRunButton run={run} />
        </StackHeader>
      }
    >
      <StepLayout
        illustration={<JarsIllustration items={[]} />}
        prompt="This shelf has run low"
        detail={
          <StepMessage
            text={`Your rounds are kept. Shelf ${shelfId} needs ${jarCount} items before you can carry on.`}
          />
        }
        footer={
          <StepButton
            label="Add items to this shelf"
            onPress={() =>
              navigation.navigate('PantryShelfEditor', { shelfId })
            }
          />
        }
      />
    </Screen>
  );
}
