import { WrappingRow } from '../layout/WrappingRow';
import type { ChoiceProps, OptionValue } from '../primitives/types';
import { Chip } from './Chip';

type ChoiceChipsProps<Value extends OptionValue> = Omit<ChoiceProps<Value>, 'value'> & {
  value: Value | null;
};

export const ChoiceChips = <Value extends OptionValue>({
  accessibilityLabel,
  options,
  value,
  onChange,
}: ChoiceChipsProps<Value>) => (
  <WrappingRow role="radiogroup" aria-label={accessibilityLabel}>
    {options.map(option => (
      <Chip
        key={option.value}
        role="radio"
        label={option.label}
        isSelected={option.value === value}
        onPress={() => onChange(option.value)}
      />
    ))}
  </WrappingRow>
);
