import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';

import { Icon } from '../primitives/Icon';
import type { ChoiceProps, IconComponent, Option, OptionValue } from '../primitives/types';
import { MenuRow } from './MenuRow';

type ChoiceListProps<Value extends OptionValue> = Omit<ChoiceProps<Value>, 'options'> & {
  options: readonly (Option<Value> & { detail?: string; icon?: IconComponent })[];
};

/** Lists `options` as menu rows, with a check mark on the one that has `value`. */
export const ChoiceList = <Value extends OptionValue>({
  accessibilityLabel,
  options,
  value,
  onChange,
}: ChoiceListProps<Value>) => (
  <View role="radiogroup" aria-label={accessibilityLabel}>
    {options.map(option => (
      <MenuRow
        key={String(option.value)}
        role="radio"
        aria-checked={option.value === value}
        label={option.label}
        detail={option.detail}
        icon={option.icon}
        labelColor={option.value === value ? 'primary' : 'onSurface'}
        trailing={option.value === value && <Icon icon={Check} color="primary" />}
        onPress={() => onChange(option.value)}
      />
    ))}
  </View>
);
