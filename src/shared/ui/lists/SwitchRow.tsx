import { Switch } from 'react-native-paper';

import { useAppTheme } from '../../theme/useAppTheme';
import type { IconComponent } from '../primitives/types';
import { ListRow } from './ListRow';

type SwitchRowProps = {
  label: string;
  description?: string;
  icon?: IconComponent;
  value: boolean;
  onChange: (value: boolean) => void;
};

/** The whole row is the touch target, but only the switch is a control for screen readers. */
export const SwitchRow = ({ label, description, icon, value, onChange }: SwitchRowProps) => {
  const { colors } = useAppTheme();
  return (
    <ListRow
      accessible={false}
      role={undefined}
      aria-label={undefined}
      tabIndex={-1}
      label={label}
      detail={description}
      icon={icon}
      onPress={() => onChange(!value)}
      trailing={
        <Switch
          accessibilityLabel={label}

          trackColor={{ false: colors.outline, true: colors.primary }}
          value={value}
          onValueChange={onChange}
        />
      }
    />
  );
};
