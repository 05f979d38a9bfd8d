import type { Tone } from '../theme/tones';
import { Chip } from './Chip';
import type { Option, OptionValue } from './types';
import { WrappingRow } from './WrappingRow';

type ChoiceChipsProps<Value extends OptionValue> = {
  accessibilityLabel: string;
  options: readonly (Option<Value> & { tone?: Tone })[];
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
        tone={option.tone}
        isSelected={option.value === value}
        onPress={() => onChange(option.value)}
      />
    ))}
  </WrappingRow>
);
