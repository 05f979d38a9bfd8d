import BellOff from 'lucide-react-native/icons/bell-off';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useReminderSettingsLink } from '../../features/reminders/useReminderSettingsLink';
import { useReminderStatus } from '../../features/reminders/useReminderStatus';
import { useReminderStore } from '../../features/reminders/useReminderStore';
import type { NotifierStatus } from '../../shared/services/notifier';
import { Banner } from '../../shared/ui/feedback/Banner';

/** Returns the system page that fixes the most serious problem in `status`, or null for none. */
const findSettingsPage = (status: NotifierStatus) => {
  if (!status.isPermissionGranted) {
    return 'notifications';
  }
  if (status.isChannelBlocked) {
    return 'reminderChannel';
  }
  return status.areExactAlarmsAllowed === false ? 'exactAlarms' : null;
};

export const ReminderBanners = () => {
  const { t } = useTranslation('today');
  const openSettingsPage = useReminderSettingsLink();
  const { data: status } = useReminderStatus();
  const hasSyncFailed = useStore(useReminderStore(), state => state.hasSyncFailed);
  const settingsPage = status && findSettingsPage(status);

  return (
    <>
      {hasSyncFailed && (
        <Banner
          tone="error"
          title={t('banners.syncFailedTitle')}
          text={t('banners.syncFailedText')}
        />
      )}
      {settingsPage && (
        <Banner
          tone="warning"
          icon={BellOff}
          title={t(`banners.${settingsPage}.title`)}
          text={t(`banners.${settingsPage}.text`)}
          action={{
            label: t('banners.openSettings'),
            onPress: () => openSettingsPage(settingsPage),
          }}
        />
      )}
    </>
  );
};
