import { format } from 'date-fns';
import { useTransition, type ReactNode } from 'react';

import { useSettings } from '../previewSettings';

type SectionProps = { title: string; children: ReactNode };

export const Section = ({ title, children }: SectionProps) => (
  <section aria-label={title}>
    <h2>{title}</h2>
    {children}
  </section>
);

type ActionButtonProps = { label: string; isDisabled?: boolean; onClick: () => Promise<void> };

/** The button is disabled until the promise of `onClick` has settled. */
export const ActionButton = ({ label, isDisabled, onClick }: ActionButtonProps) => {
  const [isPending, startTransition] = useTransition();
  return (
    <button
      disabled={isDisabled || isPending}
      onClick={() => startTransition(() => onClick().catch(reportError))}
    >
      {label}
    </button>
  );
};

type FieldProps<Value> = { label: string; value: Value; onChange: (value: Value) => void };

export const Checkbox = ({ label, value, onChange }: FieldProps<boolean>) => (
  <label>
    {label}
    <input type="checkbox" checked={value} onChange={event => onChange(event.target.checked)} />
  </label>
);

type SliderProps = FieldProps<number> & { min: number; max: number; step?: number };

export const Slider = ({ label, value, onChange, ...range }: SliderProps) => (
  <label>
    {label}: {value}
    <input
      type="range"
      aria-label={label}
      value={value}
      onChange={event => onChange(event.target.valueAsNumber)}
      {...range}
    />
  </label>
);

type TimestampProps = { at: number };

export const Timestamp = ({ at }: TimestampProps) => {
  const timeFormat = useSettings().uses24HourClock ? 'HH:mm' : 'h:mm a';
  return (
    <time dateTime={new Date(at).toISOString()}>{format(at, `EEE d MMM yyyy, ${timeFormat}`)}</time>
  );
};
