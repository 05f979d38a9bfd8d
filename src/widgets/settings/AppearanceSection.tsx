import SunMoon from 'lucide-react-native/icons/sun-moon';
import { useTranslation } from 'react-i18next';

import { saveThemePreference } from '../../features/profile/themePreference';
import { useThemePreference } from '../../features/profile/useThemePreference';
import { THEME_PREFERENCES } from '../../shared/database/enums';
import { useCommand } from '../../shared/services/useCommand';
import { AppText } from '../../shared/ui/AppText';
import { Card } from '../../shared/ui/Card';
import { SegmentedControl } from '../../shared/ui/SegmentedControl';
import { SheetRow } from './SheetRow';

export const AppearanceSection = () => {
  const { t } = useTranslation('settings');
  const { data: preference = 'system' } = useThemePreference();
  const saveCommand = useCommand(saveThemePreference);
  const options = THEME_PREFERENCES.map(value => ({
    value,
    label: t(`appearance.themes.${value}`),
  }));

  return (
    <Card variant="list" title={t('appearance.title')}>
      <SheetRow
        icon={SunMoon}
        label={t('appearance.theme')}
        value={t(`appearance.themes.${preference}`)}
      >
        {() => (
          <>
            <SegmentedControl
              accessibilityLabel={t('appearance.theme')}
              options={options}
              value={preference}
              onChange={saveCommand.mutate}
            />
            <AppText variant="caption" color="onSurfaceVariant" isCentered>
              {t('appearance.themeText')}
            </AppText>
          </>
        )}
      </SheetRow>
    </Card>
  );
};
