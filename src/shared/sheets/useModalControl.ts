import type {
  BottomSheetModal,
  BottomSheetModalProps,
} from '@gorhom/bottom-sheet';
import { useEffect, useEffectEvent, useRef, useState, type Ref } from 'react';
import { BackHandler, Keyboard } from 'react-native';

import { useAppStore } from '../../store/StoreContext';
import { useAppNavigation } from '../navigation/routes';

interface ModalControlProps extends Pick<
  BottomSheetModalProps,
  'onAnimate' | 'onChange' | 'onDismiss'
> {
  ref: Ref<BottomSheetModal>;
}

/** Returns the props that make a BottomSheetModal follow isOpen and close on Android Back or when its screen loses focus. */
export function useModalControl(
  isOpen: boolean,
  onClose: () => void,
): ModalControlProps {
  const registerOpenSheet = useAppStore((state) => state.registerOpenSheet);
  const modalRef = useRef<BottomSheetModal>(null);
  const [isPresented, setIsPresented] = useState(false);
  const navigation = useAppNavigation();
  const closeSheet = useEffectEvent(onClose);

  useEffect(() => {
    if (!isOpen) {
      return undefined;
    }
    Keyboard.dismiss();
    modalRef.current?.present();
    const unregisterSheet = registerOpenSheet();
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        closeSheet();
        return true;
      },
    );
    const removeBlurListener = navigation.addListener('blur', () =>
      closeSheet(),
    );
    return () => {
      subscription.remove();
      removeBlurListener();
      unregisterSheet();
    };
  }, [isOpen, navigation, registerOpenSheet]);

  // Calling dismiss before the modal is presented prevents it from opening again.
  useEffect(() => {
    if (isPresented && !isOpen) {
      Keyboard.dismiss();
      modalRef.current?.dismiss();
    }
  }, [isOpen, isPresented]);

  function handleIndexChange(index: number): void {
    if (index >= 0) {
      setIsPresented(true);
    }
  }

  return {
    ref: modalRef,
    onAnimate: (_fromIndex, toIndex) => handleIndexChange(toIndex),
    onChange: handleIndexChange,
    onDismiss() {
      setIsPresented(false);
      onClose();
    },
  };
}
