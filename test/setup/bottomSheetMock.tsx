import { useImperativeHandle, useState } from 'react';

export {
  View as BottomSheetBackdrop,
  FlatList as BottomSheetFlatList,
  ScrollView as BottomSheetScrollView,
  TextInput as BottomSheetTextInput,
} from 'react-native';

export function BottomSheetModalProvider({ children }) {
  return children;
}

/** Unlike the upstream mock, renders children only between present and dismiss. */
export function BottomSheetModal({ ref, onDismiss, children }) {
  const [isPresented, setIsPresented] = useState(false);
  useImperativeHandle(ref, () => ({
    present: () => setIsPresented(true),
    dismiss() {
      setIsPresented(false);
      onDismiss();
    },
  }));
  return isPresented ? children : null;
}
