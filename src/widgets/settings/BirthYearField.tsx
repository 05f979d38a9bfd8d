import { useTranslation } from 'react-i18next';

import type { BirthYearForm } from '../../features/profile/useBirthYearForm';
import { FormTextField } from '../../shared/ui/fields/FormTextField';

type BirthYearFieldProps = {
  form: BirthYearForm;
};

export const BirthYearField = ({ form }: BirthYearFieldProps) => {
  const { t } = useTranslation('settings');
  return (
    <FormTextField
      control={form.control}
      name="birthYear"
      label={t('birthYear.label')}
      hint={t('birthYear.hint')}
      inputMode="numeric"
      autoComplete="birthdate-year"
      onSubmitEditing={form.submitYear}
    />
  );
};
