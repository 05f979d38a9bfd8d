import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { use, useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, type TextInputInstance, type TextInputProps } from 'react-native';

import { sizes, spacing } from '../../theme/tokens';
import { typography } from '../../theme/typography';
import { useAppTheme } from '../../theme/useAppTheme';
import { SheetContext } from '../overlays/SheetContext';
import { InputFrame } from './InputFrame';

const MULTILINE_MIN_HEIGHT = 120;

// A sheet moves above the keyboard only for its own input, which wraps TextInput.
const SheetTextInput = BottomSheetTextInput as unknown as typeof TextInput;

export type InputProps = Omit<TextInputProps, 'style'> & { ref?: Ref<TextInputInstance> };

type FramedTextInputProps = InputProps & {
  hasError?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
};

export const FramedTextInput = ({
  hasError,
  leading,
  trailing,
  onFocus,
  onBlur,
  ...inputProps
}: FramedTextInputProps) => {
  const { colors, dark: isDark } = useAppTheme();
  const [isFocused, setIsFocused] = useState(false);
  const Input = use(SheetContext) ? SheetTextInput : TextInput;

  return (
    <InputFrame isFocused={isFocused} hasError={hasError}>
      {leading}
      <Input
        keyboardAppearance={isDark ? 'dark' : 'light'}
        placeholderTextColor={colors.onSurfaceVariant}
        cursorColor={colors.primary}
        {...inputProps}
        onFocus={event => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={event => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.input,
          inputProps.multiline && styles.multiline,
          { color: colors.onSurface },
        ]}
      />
      {trailing}
    </InputFrame>
  );
};

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    // InputFrame draws the focus indicator.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: MULTILINE_MIN_HEIGHT, verticalAlign: 'top' },
});
