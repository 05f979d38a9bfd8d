import { Platform } from 'react-native';

// Focus selects a number, so that typing 2 over the default 1 gives 2 and not 12. Android is
// excluded: it selects again on the next layout, which can drop the first typed digit.
const SELECTS_ON_FOCUS = Platform.OS !== 'android';

export const AMOUNT_INPUT_PROPS = {
  // Only iOS has a numeric keyboard with both a decimal separator and the slash of a fraction.
  keyboardType: Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'decimal-pad',
  selectTextOnFocus: SELECTS_ON_FOCUS,
  autoCorrect: false,
} as const;

export const INTEGER_INPUT_PROPS = {
  keyboardType: 'number-pad',
  selectTextOnFocus: SELECTS_ON_FOCUS,
} as const;
