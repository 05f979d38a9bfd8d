import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import { useState } from 'react';

import type { DateTimePickerProps } from '../../services/nativeComponents';
import { useServices } from '../../services/ServicesContext';
import { Field, type FieldTexts } from './Field';
import { FieldButton } from './FieldButton';
import { InputFrame } from './InputFrame';

type DateTimeFieldProps = FieldTexts &
  Pick<DateTimePickerProps, 'mode' | 'value' | 'minimumDate' | 'maximumDate'> & {
    /** The text in the field. `value` is only the picker's initial selection. */
    valueText: string;
    onChange: (value: Date) => void;
  };

export const DateTimeField = ({
  label,
  hint,
  error,
  valueText,
  onChange,
  ...pickerProps
}: DateTimeFieldProps) => {
  const { DateTimePicker } = useServices().components;
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  const handleConfirm = (value: Date) => {
    setIsPickerOpen(false);
    onChange(value);
  };

  return (
    <Field label={label} hint={hint} error={error}>
      <InputFrame isFocused={isPickerOpen} hasError={Boolean(error)}>
        <FieldButton
          label={label}
          valueText={valueText}
          icon={pickerProps.mode === 'date' ? Calendar : Clock}
          onPress={() => setIsPickerOpen(true)}
        />
      </InputFrame>
      {isPickerOpen && (
        <DateTimePicker
          {...pickerProps}
          title={label}
          onConfirm={handleConfirm}
          onDismiss={() => setIsPickerOpen(false)}
        />
      )}
    </Field>
  );
};
