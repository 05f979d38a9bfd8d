import { useTranslation } from 'react-i18next';

import type { PatientForm } from '../../features/report/usePatientForm';
import { TextField } from '../../shared/ui/fields/TextField';

type PatientNameFieldProps = {
  form: PatientForm;
  hint?: string;
};

export const PatientNameField = ({ form, hint }: PatientNameFieldProps) => {
  const { t } = useTranslation('report');
  return (
    <TextField
      {...form.getFieldProps('patientName')}
      label={t('patient.name')}
      hint={hint}
      autoCapitalize="words"
      autoComplete="name"
      autoCorrect={false}
    />
  );
};
