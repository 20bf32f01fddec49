import type { SliceContext } from '../storeTypes';

interface SnackbarAction {
  label: string;
  onPress: () => void;
}

interface SnackbarMessage {
  id: number;
  text: string;
  action?: SnackbarAction;
}

export interface SnackbarSlice {
  snackbarMessage: SnackbarMessage | null;
  showSnackbar: (text: string, action?: SnackbarAction) => void;
  /** Does nothing when a newer message has replaced messageId. */
  dismissSnackbar: (messageId: number) => void;
}

export function createSnackbarSlice({
  getState,
  setState,
}: SliceContext): SnackbarSlice {
  let lastMessageId = 0;

  return {
    snackbarMessage: null,

    showSnackbar(text, action) {
      lastMessageId += 1;
      setState({ snackbarMessage: { id: lastMessageId, text, action } });
    },

    dismissSnackbar(messageId) {
      if (getState().snackbarMessage?.id === messageId) {
        setState({ snackbarMessage: null });
      }
    },
  };
}
