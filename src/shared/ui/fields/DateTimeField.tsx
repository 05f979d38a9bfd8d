import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';

import type { DateTimePickerProps } from '../../services/nativeComponents';
import { Field, type FieldTexts } from './Field';
import { FieldButton } from './FieldButton';
import { InputFrame } from './InputFrame';
import { useDateTimePicker } from './useDateTimePicker';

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
  const { picker, isPickerOpen, openPicker } = useDateTimePicker({
    ...pickerProps,
    title: label,
    onConfirm: onChange,
  });

  return (
    <Field label={label} hint={hint} error={error}>
      <InputFrame isFocused={isPickerOpen} hasError={Boolean(error)}>
        <FieldButton
          label={label}
          valueText={valueText}
          icon={pickerProps.mode === 'date' ? Calendar : Clock}
          onPress={openPicker}
        />
      </InputFrame>
      {picker}
    </Field>
  );
};
