import type { FieldPathByValue } from 'react-hook-form';

import type { MedicationValues } from '../../features/medications/form/formValues';
import { FormTextField } from '../../shared/ui/fields/FormTextField';
import { AMOUNT_INPUT_PROPS, INTEGER_INPUT_PROPS } from '../../shared/ui/fields/numberInputProps';
import type { TextFieldProps } from '../../shared/ui/fields/TextField';
import { ScrollAnchor } from './ScrollAnchor';
import { useEditorForm } from './useEditorForm';

const INPUT_PROPS = { text: {}, amount: AMOUNT_INPUT_PROPS, integer: INTEGER_INPUT_PROPS };

type EditorTextFieldProps = Omit<TextFieldProps, 'value' | 'onBlur' | 'ref'> & {
  name: FieldPathByValue<MedicationValues, string>;
  kind?: keyof typeof INPUT_PROPS;
};

export const EditorTextField = ({
  name,
  kind = 'text',
  ...textFieldProps
}: EditorTextFieldProps) => {
  const { control } = useEditorForm();
  return (
    <ScrollAnchor name={name}>
      <FormTextField control={control} name={name} {...INPUT_PROPS[kind]} {...textFieldProps} />
    </ScrollAnchor>
  );
};
