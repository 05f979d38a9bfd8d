import SunMoon from 'lucide-react-native/icons/sun-moon';
import { useTranslation } from 'react-i18next';

import { useThemePreference } from '../../features/profile/profileHooks';
import { saveThemePreference } from '../../features/profile/themePreference';
import { THEME_PREFERENCES } from '../../shared/database/enums';
import { useCommand } from '../../shared/services/useCommand';
import { ChoiceRow } from '../../shared/ui/lists/ChoiceRow';

export const ThemeRow = () => {
  const { t } = useTranslation('settings');
  const { data: preference = 'system' } = useThemePreference();
  const saveCommand = useCommand(saveThemePreference);

  return (
    <ChoiceRow
      icon={SunMoon}
      label={t('theme.label')}
      description={t('theme.text')}
      options={THEME_PREFERENCES.map(value => ({ value, label: t(`theme.options.${value}`) }))}
      value={preference}
      onChange={saveCommand.mutate}
    />
  );
};
