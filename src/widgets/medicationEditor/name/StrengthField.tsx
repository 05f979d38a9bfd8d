import { useTranslation } from 'react-i18next';

import { EditorTextField } from '../EditorTextField';

export const StrengthField = () => {
  const { t } = useTranslation('editor');
  return (
    <EditorTextField
      name="strength"
      label={t('strength.label')}
      placeholder={t('strength.placeholder')}
      autoCapitalize="none"
      autoCorrect={false}
    />
  );
};
