import { Platform } from 'react-native';

/** Only iOS has a numeric keyboard with both a decimal separator and the slash of a fraction. */
export const AMOUNT_KEYBOARD_TYPE =
  Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'decimal-pad';
