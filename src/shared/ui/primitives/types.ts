import type { ComponentType } from 'react';

/** A Lucide icon, or any component with the same props. */
export type IconComponent = ComponentType<{ color: string; size: number; strokeWidth?: number }>;

export type OptionValue = string | number | null;

export type Option<Value extends OptionValue> = { value: Value; label: string };

/** The props of a control that selects one of `options`. */
export type ChoiceProps<Value extends OptionValue> = {
  accessibilityLabel: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
};
