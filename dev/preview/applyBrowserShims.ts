import { TextInput } from 'react-native';

/** Makes react-native-web's text inputs behave as they do on a phone. */
export function applyBrowserShims(): void {
  // BottomSheetTextInput calls currentlyFocusedInput, which react-native-web lacks.
  Object.assign(TextInput.State, {
    currentlyFocusedInput: () => TextInput.State.currentlyFocusedField(),
  });

  const styleElement = document.createElement('style');
  styleElement.textContent = `
    input, textarea { outline: none; }
    textarea { field-sizing: content; }
    * { scrollbar-width: none; }`;
  document.head.append(styleElement);
}
