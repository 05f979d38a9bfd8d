import { Picker } from '@react-native-picker/picker';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';

import { sizes, spacing } from '../../theme/tokens';
import { typography } from '../../theme/typography';
import { useAppTheme } from '../../theme/useAppTheme';
import type { Option, OptionValue } from '../primitives/types';
import { Field } from './Field';
import { FieldButton } from './FieldButton';
import { InputFrame } from './InputFrame';

type PickerFieldProps<Value extends OptionValue> = {
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
};

/** A drop-down menu. On iOS, where the picker is a wheel, the field expands to show it. */
export const PickerField = <Value extends OptionValue>({
  label,
  options,
  value,
  onChange,
}: PickerFieldProps<Value>) => {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const [isWheelOpen, setIsWheelOpen] = useState(false);
  const isWheel = Platform.OS === 'ios';

  const findOption = (key: string) => options.find(option => String(option.value) === key);

  const handleValueChange = (key: string) => {
    const option = findOption(key);
    if (option) {
      onChange(option.value);
    }
  };

  const dropdownColors = { color: colors.onSurface, backgroundColor: colors.surfaceContainerHigh };
  const picker = (
    <Picker
      accessibilityLabel={label}
      mode="dropdown"
      selectedValue={String(value)}
      onValueChange={handleValueChange}
      dropdownIconColor={colors.primary}
      itemStyle={{ color: colors.onSurface }}
      style={!isWheel && [styles.dropdown, dropdownColors]}
    >
      {options.map(option => (
        <Picker.Item key={option.value} label={option.label} value={String(option.value)} />
      ))}
    </Picker>
  );

  return (
    <Field label={label}>
      <InputFrame isFocused={isWheelOpen}>
        {isWheel ? (
          <FieldButton
            label={label}
            valueText={findOption(String(value))?.label ?? t('notSet')}
            icon={isWheelOpen ? ChevronUp : ChevronDown}
            onPress={() => setIsWheelOpen(!isWheelOpen)}
          />
        ) : (
          picker
        )}
      </InputFrame>
      {isWheelOpen && picker}
    </Field>
  );
};

const styles = StyleSheet.create({
  dropdown: {
    ...typography.body,
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    marginHorizontal: spacing.lg,
    borderWidth: 0,
  },
});
