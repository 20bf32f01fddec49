import { Portal, PortalProvider } from '@gorhom/portal';
import { useImperativeHandle, useState } from 'react';

export {
  View as BottomSheetBackdrop,
  FlatList as BottomSheetFlatList,
  ScrollView as BottomSheetScrollView,
  TextInput as BottomSheetTextInput,
} from 'react-native';

export const BottomSheetModalProvider = PortalProvider;

/** Unlike the upstream mock, renders children in a portal, and only between present and dismiss. */
export function BottomSheetModal({ ref, onChange, onDismiss, children }) {
  const [isPresented, setIsPresented] = useState(false);
  useImperativeHandle(ref, () => ({
    present() {
      setIsPresented(true);
      onChange(0);
    },
    dismiss() {
      setIsPresented(false);
      onDismiss();
    },
  }));
  return isPresented ? <Portal>{children}</Portal> : null;
}
