import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing } from '../../theme/tokens';
import { AppText } from '../primitives/AppText';
import { Field, type FieldTexts } from './Field';
import { FramedTextInput, type InputProps } from './FramedTextInput';

export type TextFieldProps = FieldTexts & InputProps & { suffix?: string; counter?: string };

/** `counter` defaults to the character count in a `multiline` field with a `maxLength`. */
export const TextField = ({
  label,
  hint,
  error,
  suffix,
  counter,
  ...inputProps
}: TextFieldProps) => {
  const { t } = useTranslation();
  const { multiline, maxLength, value = '' } = inputProps;
  const defaultCounter =
    multiline && maxLength ? t('characterCount', { length: value.length, maxLength }) : undefined;

  return (
    <Field label={label} hint={hint} error={error} counter={counter ?? defaultCounter}>
      <FramedTextInput
        aria-label={label}
        accessibilityHint={error ?? hint}
        hasError={Boolean(error)}
        trailing={
          Boolean(suffix) && (
            <AppText color="onSurfaceVariant" style={styles.suffix}>
              {suffix}
            </AppText>
          )
        }
        {...inputProps}
      />
    </Field>
  );
};

const styles = StyleSheet.create({
  suffix: { maxWidth: '50%', paddingRight: spacing.lg },
});
