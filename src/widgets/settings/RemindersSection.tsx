import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import Eye from 'lucide-react-native/icons/eye';
import Repeat from 'lucide-react-native/icons/repeat';
import { useTranslation } from 'react-i18next';

import {
  REPEAT_MINUTE_OPTIONS,
  SNOOZE_MINUTE_OPTIONS,
  updateProfile,
  type Profile,
} from '../../features/profile/profile';
import { toSqlBoolean } from '../../shared/database/schema';
import { useCommand } from '../../shared/services/useCommand';
import { Card } from '../../shared/ui/layout/Card';
import { ChoiceRow } from '../../shared/ui/lists/ChoiceRow';
import { Divider } from '../../shared/ui/lists/Divider';
import { SwitchRow } from '../../shared/ui/lists/SwitchRow';

type RemindersSectionProps = {
  profile: Profile;
};

export const RemindersSection = ({ profile }: RemindersSectionProps) => {
  const { t } = useTranslation('settings');
  const updateCommand = useCommand(updateProfile);
  return (
    <Card variant="list" title={t('reminders.title')}>
      <ChoiceRow<number>
        icon={AlarmClock}
        label={t('reminders.snooze')}
        options={SNOOZE_MINUTE_OPTIONS.map(count => ({
          value: count,
          label: t('reminders.snoozeMinutes', { count }),
        }))}
        value={profile.snoozeMinutes}
        onChange={snoozeMinutes => updateCommand.mutate({ snoozeMinutes })}
      />
      <Divider />
      <ChoiceRow<number | null>
        icon={Repeat}
        label={t('reminders.repeat')}
        description={t('reminders.repeatText')}
        options={[
          ...REPEAT_MINUTE_OPTIONS.map(count => ({
            value: count,
            label: t('reminders.repeatMinutes', { count }),
          })),
          { value: null, label: t('reminders.repeatNever') },
        ]}
        value={profile.repeatMinutes}
        onChange={repeatMinutes => updateCommand.mutate({ repeatMinutes })}
      />
      <Divider />
      <SwitchRow
        icon={Eye}
        label={t('reminders.showNames')}
        description={t('reminders.showNamesText')}
        value={profile.showsNamesInNotifications === 1}
        onChange={isOn => updateCommand.mutate({ showsNamesInNotifications: toSqlBoolean(isOn) })}
      />
    </Card>
  );
};
