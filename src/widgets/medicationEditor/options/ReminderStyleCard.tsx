import Bell from 'lucide-react-native/icons/bell';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { joinDetails } from '../../../shared/locale/formatList';
import { CardSwitchRow } from '../CardSwitchRow';
import { useEditorForm } from '../useEditorForm';
import { OptionCard } from './OptionCard';

export const ReminderStyleCard = () => {
  const { t } = useTranslation('editor');
  const { control } = useEditorForm();
  const { field: alarmField } = useController({ control, name: 'ringsAsAlarm' });
  const { field: homeTimeField } = useController({ control, name: 'alwaysKeepsHomeTime' });
  const summary = joinDetails([
    t(alarmField.value ? 'reminders.alarm' : 'reminders.notification'),
    homeTimeField.value && t('reminders.homeTime'),
  ]);

  return (
    <OptionCard title={t('reminders.title')} icon={Bell} summary={summary}>
      <CardSwitchRow
        label={t('reminders.ringsAsAlarm')}
        description={t(
          Platform.OS === 'ios' ? 'reminders.iosAlarmHint' : 'reminders.androidAlarmHint',
        )}
        value={alarmField.value}
        onChange={alarmField.onChange}
      />
      <CardSwitchRow
        label={t('reminders.keepsHomeTime')}
        description={t('reminders.keepsHomeTimeHint')}
        value={homeTimeField.value}
        onChange={homeTimeField.onChange}
      />
    </OptionCard>
  );
};
