import Languages from 'lucide-react-native/icons/languages';
import { useTranslation } from 'react-i18next';

import { updateProfile } from '../../features/profile/profile';
import { LANGUAGES, type Language } from '../../shared/database/enums';
import { useCommand } from '../../shared/services/useCommand';
import { ChoiceRow } from '../../shared/ui/lists/ChoiceRow';

/** Untranslated, so that users can find their language while the app is in another one. */
const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  es: 'Español',
  de: 'Deutsch',
  fr: 'Français',
  'pt-BR': 'Português (Brasil)',
  ru: 'Русский',
};

type LanguageRowProps = {
  /** Null follows the device. */
  language: Language | null;
};

export const LanguageRow = ({ language }: LanguageRowProps) => {
  const { t } = useTranslation('settings');
  const updateCommand = useCommand(updateProfile);

  return (
    <ChoiceRow<Language | 'system'>
      icon={Languages}
      label={t('language.label')}
      description={t('language.text')}
      options={[
        { value: 'system', label: t('language.system') },
        ...LANGUAGES.map(value => ({ value, label: LANGUAGE_NAMES[value] })),
      ]}
      value={language ?? 'system'}
      onChange={value => updateCommand.mutate({ language: value === 'system' ? null : value })}
    />
  );
};
