import type { ComponentType } from 'react';

/** A Lucide icon, or any component with the same props. */
export type IconComponent = ComponentType<{ color: string; size: number; strokeWidth?: number }>;

export type OptionValue = string | number;

export type Option<Value extends OptionValue> = { value: Value; label: string };
