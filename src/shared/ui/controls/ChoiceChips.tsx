import type { Tone } from '../../theme/tones';
import { WrappingRow } from '../layout/WrappingRow';
import type { IconComponent, Option, OptionValue } from '../primitives/types';
import { Chip } from './Chip';

type ChoiceChipsProps<Value extends OptionValue> = {
  accessibilityLabel: string;
  options: readonly (Option<Value> & { icon?: IconComponent; tone?: Tone })[];
  value: Value | null;
  onChange: (value: Value) => void;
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
        icon={option.icon}
        tone={option.tone}
        isSelected={option.value === value}
        onPress={() => onChange(option.value)}
      />
    ))}
  </WrappingRow>
);
