import BellOff from 'lucide-react-native/icons/bell-off';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import {
  useReminderSettingsLink,
  useReminderStatus,
  useReminderStore,
} from '../../../features/reminders/reminderHooks';
import { findReminderProblem } from '../../../features/reminders/reminderStatus';
import { CollapsibleBanner } from './CollapsibleBanner';

type ReminderBannersProps = {
  isCollapsed: boolean;
};

export const ReminderBanners = ({ isCollapsed }: ReminderBannersProps) => {
  const { t } = useTranslation('today');
  const openSettingsPage = useReminderSettingsLink();
  const { data: status } = useReminderStatus();
  const hasSyncFailed = useStore(useReminderStore(), state => state.hasSyncFailed);
  const problem = status && findReminderProblem(status);

  return (
    <>
      {hasSyncFailed && (
        <CollapsibleBanner
          isCollapsed={isCollapsed}
          tone="error"
          title={t('banners.syncFailedTitle')}
          text={t('banners.syncFailedText')}
        />
      )}
      {problem && (
        <CollapsibleBanner
          isCollapsed={isCollapsed}
          tone="warning"
          icon={BellOff}
          title={t(`banners.${problem}.title`)}
          text={t(`banners.${problem}.text`)}
          action={{
            label: t('banners.openSettings'),
            onPress: () => openSettingsPage(problem),
          }}
        />
      )}
    </>
  );
};
