import SunMoon from 'lucide-react-native/icons/sun-moon';
import { useTranslation } from 'react-i18next';

import { saveThemePreference } from '../../features/profile/themePreference';
import { useThemePreference } from '../../features/profile/useThemePreference';
import { THEME_PREFERENCES } from '../../shared/database/enums';
import { useCommand } from '../../shared/services/useCommand';
import { ChoiceChips } from '../../shared/ui/controls/ChoiceChips';
import { AppText } from '../../shared/ui/primitives/AppText';
import { SheetRow } from './SheetRow';

export const ThemeRow = () => {
  const { t } = useTranslation('settings');
  const { data: preference = 'system' } = useThemePreference();
  const saveCommand = useCommand(saveThemePreference);

  return (
    <SheetRow icon={SunMoon} label={t('theme.label')} value={t(`theme.options.${preference}`)}>
      {() => (
        <>
          <AppText color="onSurfaceVariant">{t('theme.text')}</AppText>
          <ChoiceChips
            accessibilityLabel={t('theme.label')}
            options={THEME_PREFERENCES.map(value => ({
              value,
              label: t(`theme.options.${value}`),
            }))}
            value={preference}
            onChange={saveCommand.mutate}
          />
        </>
      )}
    </SheetRow>
  );
};
