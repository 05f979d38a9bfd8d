import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';

import { Icon } from '../primitives/Icon';
import type { IconComponent } from '../primitives/types';
import { SettingRowLayout } from './SettingRowLayout';

type SettingRowProps = {
  label: string;
  value?: string;
  icon?: IconComponent;
  onPress: () => void;
};

export const SettingRow = ({ label, value, icon, onPress }: SettingRowProps) => {
  const { t } = useTranslation();
  return (
    <SettingRowLayout
      aria-label={value === undefined ? label : t('labelWithValue', { label, value })}
      label={label}
      detail={value}
      icon={icon}
      trailing={<Icon icon={ChevronRight} />}
      onPress={() => onPress()}
    />
  );
};
