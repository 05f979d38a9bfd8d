import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { use, useState, type Ref } from 'react';
import { StyleSheet, TextInput, type TextInputInstance, type TextInputProps } from 'react-native';

import { sizes, spacing } from '../../theme/tokens';
import { typography } from '../../theme/typography';
import { useAppTheme } from '../../theme/useAppTheme';
import { SheetContext } from '../overlays/SheetContext';
import { AppText } from '../primitives/AppText';
import { Field, type FieldTexts } from './Field';
import { InputFrame } from './InputFrame';

const MULTILINE_MIN_HEIGHT = 120;

// A sheet moves above the keyboard only for its own input, which wraps TextInput.
const SheetTextInput = BottomSheetTextInput as unknown as typeof TextInput;

export type TextFieldProps = FieldTexts &
  Omit<TextInputProps, 'style'> & {
    suffix?: string;
    counter?: string;
    /** Shows only the input, for a table that shows `label` and `error` itself. */
    isBare?: boolean;
    ref?: Ref<TextInputInstance>;
  };

export const TextField = ({
  label,
  hint,
  error,
  suffix,
  counter,
  isBare,
  ...props
}: TextFieldProps) => {
  const { colors, dark: isDark } = useAppTheme();
  const [isFocused, setIsFocused] = useState(false);
  const Input = use(SheetContext) ? SheetTextInput : TextInput;
  const { multiline, onFocus, onBlur } = props;

  const frame = (
    <InputFrame isFocused={isFocused} hasError={Boolean(error)}>
      <Input
        aria-label={label}
        accessibilityHint={error ?? hint}
        keyboardAppearance={isDark ? 'dark' : 'light'}
        placeholderTextColor={colors.onSurfaceVariant}
        cursorColor={colors.primary}
        {...props}
        onFocus={event => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={event => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, multiline && styles.multiline, { color: colors.onSurface }]}
      />
      {Boolean(suffix) && (
        <AppText color="onSurfaceVariant" style={styles.suffix}>
          {suffix}
        </AppText>
      )}
    </InputFrame>
  );

  return isBare ? (
    frame
  ) : (
    <Field label={label} hint={hint} error={error} counter={counter}>
      {frame}
    </Field>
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
  suffix: { maxWidth: '50%', paddingRight: spacing.lg },
});
