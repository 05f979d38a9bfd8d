import CircleCheck from 'lucide-react-native/icons/circle-check';
import ExternalLink from 'lucide-react-native/icons/external-link';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';

import { useReminderSettingsLink } from '../../features/reminders/reminderHooks';
import type { SystemSettingsPage } from '../../shared/services/permissions';
import { sizes } from '../../shared/theme/tokens';
import { Divider } from '../../shared/ui/lists/Divider';
import { ListRow } from '../../shared/ui/lists/ListRow';
import { Icon } from '../../shared/ui/primitives/Icon';

type SystemSettingRowProps = {
  page: Exclude<SystemSettingsPage, 'app'>;
  hasProblem: boolean;
};

/** Shows the state of a system setting that reminders depend on, and links to its page. */
export const SystemSettingRow = ({ page, hasProblem }: SystemSettingRowProps) => {
  const { t } = useTranslation('settings');
  const openSettingsPage = useReminderSettingsLink();
  const label = t(`status.${page}.label`);
  const value = t(`status.${page}.${hasProblem ? 'problem' : 'ok'}`);

  return (
    <>
      <ListRow
        accessibilityHint={t('status.linkHint')}
        label={label}
        detail={value}
        icon={hasProblem ? TriangleAlert : CircleCheck}
        iconColor={hasProblem ? 'warning' : 'success'}
        trailing={<Icon icon={ExternalLink} size={sizes.smallIcon} />}
        onPress={() => openSettingsPage(page)}
      />
      <Divider />
    </>
  );
};
