import { useAppNavigation } from '../navigation/routes';

/** Returns a function that pushes CardDetail. From another card, navigate would replace that card. */
export function useOpenCard(): (cardId: string) => void {
  const navigation = useAppNavigation();
  return (cardId) => {
    // The first push of a double tap has already taken the focus.
    if (navigation.isFocused()) {
      navigation.push('CardDetail', { cardId });
    }
  };
}
