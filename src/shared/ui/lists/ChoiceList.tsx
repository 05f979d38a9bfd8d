import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';

import { Icon } from '../primitives/Icon';
import type { ChoiceProps, OptionValue } from '../primitives/types';
import { MenuRow } from './MenuRow';

/** Lists `options` as menu rows, with a check mark on the one that has `value`. */
export const ChoiceList = <Value extends OptionValue>({
  accessibilityLabel,
  options,
  value,
  onChange,
}: ChoiceProps<Value>) => (
  <View role="radiogroup" aria-label={accessibilityLabel}>
    {options.map(option => (
      <MenuRow
        key={String(option.value)}
        role="radio"
        aria-checked={option.value === value}
        label={option.label}
        labelColor={option.value === value ? 'primary' : 'onSurface'}
        trailing={option.value === value && <Icon icon={Check} color="primary" />}
        onPress={() => onChange(option.value)}
      />
    ))}
  </View>
);
