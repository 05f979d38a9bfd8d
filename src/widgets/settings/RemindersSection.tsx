import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import Eye from 'lucide-react-native/icons/eye';
import Repeat from 'lucide-react-native/icons/repeat';
import { useTranslation } from 'react-i18next';

import { updateProfile, type Profile } from '../../features/profile/profile';
import { useCommand } from '../../shared/services/useCommand';
import { Card } from '../../shared/ui/layout/Card';
import { Divider } from '../../shared/ui/lists/Divider';
import { SwitchRow } from '../../shared/ui/lists/SwitchRow';
import { SheetRow } from './SheetRow';
import { ShowNamesSwitch } from './ShowNamesSwitch';
import { SnoozeEditor } from './SnoozeEditor';

type RemindersSectionProps = {
  profile: Profile;
};

export const RemindersSection = ({ profile }: RemindersSectionProps) => {
  const { t } = useTranslation('settings');
  const updateCommand = useCommand(updateProfile);
  return (
    <Card variant="list" title={t('reminders.title')}>
      <SheetRow
        icon={AlarmClock}
        label={t('reminders.snooze')}
        value={t('reminders.snoozeMinutes', { count: profile.snoozeMinutes })}
      >
        {closeSheet => <SnoozeEditor initialMinutes={profile.snoozeMinutes} onSaved={closeSheet} />}
      </SheetRow>
      <Divider />
      <SwitchRow
        icon={Repeat}
        label={t('reminders.repeat')}
        description={t('reminders.repeatText')}
        value={profile.repeatMinutes !== null}
        onChange={isOn => updateCommand.mutate({ repeatMinutes: isOn ? 30 : null })}
      />
      <Divider />
      <ShowNamesSwitch icon={Eye} profile={profile} />
    </Card>
  );
};
