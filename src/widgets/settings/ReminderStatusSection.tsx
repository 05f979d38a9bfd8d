import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import BellOff from 'lucide-react-native/icons/bell-off';
import BellRing from 'lucide-react-native/icons/bell-ring';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import { useTranslation } from 'react-i18next';

import { canDisplay } from '../../features/reminders/notifierState';
import { useReminderStatus } from '../../features/reminders/reminderHooks';
import {
  sendTestReminder,
  TEST_REMINDER_DELAY_SECONDS,
  type ReminderStatus,
} from '../../features/reminders/reminderStatus';
import { formatShortDate } from '../../shared/locale/formatDateTime';
import { useCommand } from '../../shared/services/useCommand';
import { toCalendarDate } from '../../shared/time/calendarDate';
import { useToday } from '../../shared/time/useNow';
import { Button } from '../../shared/ui/controls/Button';
import { Banner } from '../../shared/ui/feedback/Banner';
import { QueryContent } from '../../shared/ui/feedback/QueryContent';
import { useShowToast } from '../../shared/ui/feedback/useShowToast';
import { Card } from '../../shared/ui/layout/Card';
import { CardInset } from './CardInset';
import { SystemSettingRow } from './SystemSettingRow';

type StatusProps = {
  status: ReminderStatus;
};

const StatusBanner = ({ status }: StatusProps) => {
  const { t } = useTranslation('settings', { keyPrefix: 'status' });
  const today = useToday();

  if (!canDisplay(status)) {
    return <Banner tone="warning" icon={BellOff} title={t('blocked')} text={t('blockedText')} />;
  }
  if (status.scheduledUntil === null) {
    return <Banner tone="neutral" title={t('noneScheduled')} text={t('noneScheduledText')} />;
  }
  return (
    <Banner
      tone="primary"
      icon={CalendarCheck}
      title={t('scheduledUntil', {
        date: formatShortDate(toCalendarDate(status.scheduledUntil), today),
      })}
      text={t('scheduledText')}
    />
  );
};

const TestReminderButton = ({ status, isAlarm }: StatusProps & { isAlarm: boolean }) => {
  const { t } = useTranslation('settings', { keyPrefix: 'status' });
  const showToast = useShowToast();
  // Android accepts a notification for a blocked channel and never displays it.
  const isBlocked = isAlarm ? status.isAlarmMuted : status.isChannelBlocked;
  const testCommand = useCommand(sendTestReminder, result =>
    showToast(
      result === 'denied' || isBlocked
        ? { message: t('testBlocked'), tone: 'warning' }
        : { message: t('testSent', { seconds: TEST_REMINDER_DELAY_SECONDS }) },
    ),
  );

  return (
    <Button
      variant="tonal"
      icon={isAlarm ? AlarmClock : BellRing}
      label={t(isAlarm ? 'sendTestAlarm' : 'sendTest')}
      isLoading={testCommand.isPending}
      onPress={() => testCommand.mutate({ isAlarm })}
    />
  );
};

export const ReminderStatusSection = () => {
  const { t } = useTranslation('settings');
  const statusQuery = useReminderStatus();
  return (
    <Card variant="list" title={t('status.title')}>
      <QueryContent query={statusQuery}>
        {status => (
          <>
            <CardInset>
              <StatusBanner status={status} />
            </CardInset>
            <SystemSettingRow page="notifications" hasProblem={!status.isPermissionGranted} />
            {status.isChannelBlocked && <SystemSettingRow page="reminderChannel" hasProblem />}
            {canDisplay(status) && (
              <SystemSettingRow page="reminderSound" hasProblem={status.isMuted} />
            )}
            {status.isAlarmMuted && <SystemSettingRow page="alarmChannel" hasProblem />}
            {status.areExactAlarmsAllowed !== null && (
              <SystemSettingRow page="exactAlarms" hasProblem={!status.areExactAlarmsAllowed} />
            )}
            {status.isBatteryOptimized !== null && (
              <SystemSettingRow page="batteryOptimization" hasProblem={status.isBatteryOptimized} />
            )}
            <CardInset>
              <TestReminderButton status={status} isAlarm={false} />
              <TestReminderButton status={status} isAlarm />
            </CardInset>
          </>
        )}
      </QueryContent>
    </Card>
  );
};
