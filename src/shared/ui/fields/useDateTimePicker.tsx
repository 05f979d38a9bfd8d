import { useState } from 'react';

import type { DateTimePickerProps } from '../../services/nativeComponents';
import { useServices } from '../../services/ServicesContext';

/** Returns `picker`, an element that the caller renders, and the function that opens it. */
export const useDateTimePicker = ({
  onConfirm,
  ...props
}: Omit<DateTimePickerProps, 'onDismiss'>) => {
  const { DateTimePicker } = useServices().components;
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  const handleConfirm = (value: Date) => {
    setIsPickerOpen(false);
    onConfirm(value);
  };

  const picker = isPickerOpen && (
    <DateTimePicker {...props} onConfirm={handleConfirm} onDismiss={() => setIsPickerOpen(false)} />
  );

  return { picker, isPickerOpen, openPicker: () => setIsPickerOpen(true) };
};
