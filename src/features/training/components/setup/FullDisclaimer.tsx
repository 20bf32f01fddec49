import type { ReactNode } from 'react';

import disclaimer from '../../../../content/disclaimer.json';
import { FOUNDATIONS_ITEMS } from '../../../../domain/training/sessionDefinitions';
import {
  ErrorBanner,
  Screen,
  StackHeader,
  useAsyncAction,
} from '../../../../shared';
import { useAppStore } from '../../../../store/StoreContext';
import { JarsIllustration } from '../illustrations/JarsIllustration';
import { StepButton } from '../runner/StepButton';
import { StepLayout, StepMessage } from '../runner/StepLayout';

export function FullDisclaimer(): ReactNode {
  const updateSettings = useAppStore((state) => state.updateSettings);
  const acceptAction = useAsyncAction(
    () => updateSettings({ disclaimerSeen: true }),
    null,
  );
  return (
    <Screen header={<StackHeader isModal />}>
      <StepLayout
        illustration={<JarsIllustration items={FOUNDATIONS_ITEMS} />}
        prompt="Before your first sniff"
        detail={disclaimer.paragraphs.map((paragraph) => (
          <StepMessage key={paragraph} text={paragraph} />
        ))}
        footer={
          <>
            {acceptAction.hasFailed && (
              <ErrorBanner
                message="That could not be saved."
                onRetry={acceptAction.run}
              />
            )}
            <StepButton label="I understand" onPress={acceptAction.run} />
          </>
        }
      />
    </Screen>
  );
}
