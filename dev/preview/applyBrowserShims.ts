import { TextInput } from 'react-native';

/** Makes react-native-web's inputs and screens behave as they do on a phone. */
export function applyBrowserShims(): void {
  // BottomSheetTextInput calls currentlyFocusedInput, which react-native-web lacks.
  Object.assign(TextInput.State, {
    currentlyFocusedInput: () => TextInput.State.currentlyFocusedField(),
  });

  const styleElement = document.createElement('style');
  styleElement.textContent = `
    input, textarea { outline: none; }
    textarea { field-sizing: content; }
    * { scrollbar-width: none; }
    /* A covered screen keeps its layout. At zero height, FlashList renders and loads every row. */
    [aria-hidden=true][style*="display: none"] { display: flex !important; visibility: hidden; }`;
  document.head.append(styleElement);
}
