import {
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { useAppNavigation } from '../navigation/routes';

interface UnsavedChangesGuard {
  isConfirming: boolean;
  cancelExit: () => void;
  confirmExit: () => void;
  /** Turns the guard off, then calls navigate. */
  exitWithoutConfirmation: (navigate: () => void) => void;
  isExiting: boolean;
}

/** Intercepts removal of the screen while isDirty. */
export function useUnsavedChangesGuard(
  isDirty: boolean,
  isAutosaved: boolean,
): UnsavedChangesGuard {
  const navigation = useAppNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(
    null,
  );
  const [exitRequest, setExitRequest] = useState<{
    navigate: () => void;
  } | null>(null);

  usePreventRemove(isDirty && exitRequest === null, ({ data: { action } }) => {
    // A notification press returns to the tabs, where an autosaved draft is offered again.
    if (isAutosaved && ['POP_TO', 'RESET'].includes(action.type)) {
      navigation.dispatch(action);
    } else {
      setBlockedAction(action);
    }
  });

  // usePreventRemove reads the last rendered value, so navigation must follow that render.
  useEffect(() => {
    exitRequest?.navigate();
  }, [exitRequest]);

  return {
    isConfirming: blockedAction !== null,
    cancelExit: () => setBlockedAction(null),
    confirmExit: () => blockedAction && navigation.dispatch(blockedAction),
    exitWithoutConfirmation: (navigate) => setExitRequest({ navigate }),
    isExiting: exitRequest !== null,
  };
}
