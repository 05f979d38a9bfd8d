import { TextInput } from 'react-native';

// react-native-web reports the root element's client size as the window size. The app's window is
// the phone frame, which is the body.
Object.defineProperties(document.documentElement, {
  clientWidth: { get: () => document.body.clientWidth },
  clientHeight: { get: () => document.body.clientHeight },
});

// BottomSheetTextInput calls currentlyFocusedInput, which react-native-web has under its old name.
Object.assign(TextInput.State, {
  currentlyFocusedInput: () => TextInput.State.currentlyFocusedField(),
});
