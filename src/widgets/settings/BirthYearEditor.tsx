import { useTranslation } from 'react-i18next';

import { useBirthYearForm } from '../../features/profile/useBirthYearForm';
import { Button } from '../../shared/ui/controls/Button';
import { AppText } from '../../shared/ui/primitives/AppText';
import { BirthYearField } from './BirthYearField';

type BirthYearEditorProps = {
  initialYear: number | null;
  onSaved: () => void;
};

export const BirthYearEditor = ({ initialYear, onSaved }: BirthYearEditorProps) => {
  const { t } = useTranslation(['settings', 'common']);
  const form = useBirthYearForm(initialYear, onSaved);
  return (
    <>
      <AppText color="onSurfaceVariant">{t('birthYear.text')}</AppText>
      <BirthYearField form={form} />
      <Button label={t('common:save')} isLoading={form.isSaving} onPress={form.submitYear} />
      {initialYear !== null && (
        <Button variant="text" label={t('birthYear.remove')} onPress={form.clearYear} />
      )}
    </>
  );
};
