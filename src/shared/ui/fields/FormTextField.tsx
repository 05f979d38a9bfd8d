import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';

import { TextField, type TextFieldProps } from './TextField';

type FormTextFieldProps<Values extends FieldValues, Output> = Omit<
  TextFieldProps,
  'value' | 'onBlur' | 'ref'
> & {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
};

/** Binds a string value of a form. `error` defaults to the message of the field's error. */
export const FormTextField = <Values extends FieldValues, Output>({
  control,
  name,
  error,
  onChangeText,
  ...textFieldProps
}: FormTextFieldProps<Values, Output>) => {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });

  const handleChangeText = (text: string) => {
    onChange(text);
    onChangeText?.(text);
  };

  return (
    <TextField
      {...textFieldProps}
      ref={ref}
      value={value}
      error={error ?? fieldState.error?.message}
      onChangeText={handleChangeText}
      onBlur={onBlur}
    />
  );
};
