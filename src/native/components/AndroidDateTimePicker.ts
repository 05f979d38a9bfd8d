import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import { uses24HourClock } from 'react-native-localize';

import type { DateTimePickerProps } from '../../shared/services/nativeComponents';

/** Opens the system dialog once per `mode`. Opening it again would reset the user's selection. */
export const AndroidDateTimePicker = ({
  mode,
  value,
  minimumDate,
  maximumDate,
  onConfirm,
  onDismiss,
}: DateTimePickerProps) => {
  const getDateOptions = useEffectEvent(() => ({ value, minimumDate, maximumDate }));
  const handleConfirm = useEffectEvent(onConfirm);
  const handleDismiss = useEffectEvent(onDismiss);

  useEffect(() => {
    DateTimePickerAndroid.open({
      ...getDateOptions(),
      mode,
      is24Hour: uses24HourClock(),
      onValueChange: (_event, date) => handleConfirm(date),
      onDismiss: () => handleDismiss(),
      onError: () => handleDismiss(),
    });
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode]);

  return null;
};
