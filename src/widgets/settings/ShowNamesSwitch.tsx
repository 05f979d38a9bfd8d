import { useTranslation } from 'react-i18next';

import { updateProfile, type Profile } from '../../features/profile/profile';
import { toSqlBoolean } from '../../shared/database/schema';
import { useCommand } from '../../shared/services/useCommand';
import { SwitchRow } from '../../shared/ui/lists/SwitchRow';
import type { IconComponent } from '../../shared/ui/primitives/types';

type ShowNamesSwitchProps = {
  profile: Profile;
  icon?: IconComponent;
};

export const ShowNamesSwitch = ({ profile, icon }: ShowNamesSwitchProps) => {
  const { t } = useTranslation('settings');
  const updateCommand = useCommand(updateProfile);
  return (
    <SwitchRow
      icon={icon}
      label={t('reminders.showNames')}
      description={t('reminders.showNamesText')}
      value={profile.showsNamesInNotifications === 1}
      onChange={isOn => updateCommand.mutate({ showsNamesInNotifications: toSqlBoolean(isOn) })}
    />
  );
};
