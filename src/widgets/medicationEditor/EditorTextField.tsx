import type { FieldPathByValue } from 'react-hook-form';
import { Platform } from 'react-native';

import type { MedicationValues } from '../../features/medications/form/formValues';
import { FormTextField } from '../../shared/ui/FormTextField';
import type { TextFieldProps } from '../../shared/ui/TextField';
import { AMOUNT_KEYBOARD_TYPE } from '../medications/amountKeyboard';
import { ScrollAnchor } from './ScrollAnchor';
import { useEditorForm } from './useEditorForm';

// Focus selects a number, so that typing 2 over the default 1 gives 2 and not 12. Android is
// excluded: it selects again on the next layout, which can drop the first typed digit.
const SELECTS_ON_FOCUS = Platform.OS !== 'android';

const INPUT_PROPS = {
  text: {},
  amount: {
    keyboardType: AMOUNT_KEYBOARD_TYPE,
    selectTextOnFocus: SELECTS_ON_FOCUS,
    autoCorrect: false,
  },
  integer: { keyboardType: 'number-pad', selectTextOnFocus: SELECTS_ON_FOCUS },
} as const;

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
