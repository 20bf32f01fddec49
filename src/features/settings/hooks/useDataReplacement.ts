import { usePreventRemove } from '@react-navigation/native';

import {
  triggerHaptic,
  useAppNavigation,
  useAsyncAction,
  type AsyncAction,
} from '../../../shared';
import { useAppStore } from '../../../store/StoreContext';

/**
 * Runs a restore or an erase. The screen cannot be left while it is pending,
 * and the tabs remount afterwards, so that no screen holds a replaced record.
 */
export function useDataReplacement(
  replaceData: () => Promise<void>,
  successMessage: string,
): AsyncAction<[]> {
  const navigation = useAppNavigation();
  const showSnackbar = useAppStore((state) => state.showSnackbar);

  const replaceAction = useAsyncAction(async () => {
    await replaceData();
    navigation.reset({ routes: [{ name: 'Tabs' }] });
    triggerHaptic('success');
    showSnackbar(successMessage);
  }, null);

  usePreventRemove(replaceAction.isPending, ({ data: { action } }) => {
    if (action.type === 'RESET') {
      navigation.dispatch(action);
    }
  });

  return replaceAction;
}
