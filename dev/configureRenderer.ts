import { TextInput } from 'react-native';

import { applyFontScale } from './applyFontScale';
import { getSettings } from './previewSettings';

// react-native-web derives the window size from the root element and the visual viewport. The
// app's window is the phone frame, which is the body.
const width = { get: () => document.body.clientWidth };
const height = { get: () => document.body.clientHeight };
Object.defineProperties(document.documentElement, { clientWidth: width, clientHeight: height });
Object.defineProperties(window.visualViewport, { width, height });

const { fontScale } = getSettings();
if (fontScale !== 1) {
  applyFontScale(fontScale);
}

// BottomSheetTextInput calls currentlyFocusedInput, which react-native-web has under its old name.
Object.assign(TextInput.State, {
  currentlyFocusedInput: () => TextInput.State.currentlyFocusedField(),
});

const BROWSER_ONLY_WARNINGS = [
  // Paper always requests the native animation driver.
  'Animated: `useNativeDriver` is not supported',
  // @gorhom/bottom-sheet looks up a native view tag, which react-native-web does not have.
  'could not find scrollable ref!',
];

const printWarning = console.warn;
console.warn = (...values: unknown[]) => {
  if (!BROWSER_ONLY_WARNINGS.some(prefix => String(values[0]).startsWith(prefix))) {
    printWarning(...values);
  }
};
