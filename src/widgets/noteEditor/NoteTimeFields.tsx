import { endOfDay } from 'date-fns/endOfDay';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { NoteValues } from '../../features/notes/noteSchemas';
import { applyPickerDate } from '../../features/notes/noteTime';
import { formatDateLabel, formatTime } from '../../shared/locale/formatDateTime';
import { getDateAtOffset, getStartOfDate, MIN_DATE } from '../../shared/time/calendarDate';
import { toPickerDate, toPickerDateTime } from '../../shared/time/pickerValues';
import { useToday } from '../../shared/time/useNow';
import { DateTimeField } from '../../shared/ui/fields/DateTimeField';
import { WrappingRow } from '../../shared/ui/layout/WrappingRow';

/** Fits "Wed, May 26" at a font scale of 1. */
const MIN_FIELD_WIDTH = 156;

/** Edits `time` of the enclosing `FormProvider`. */
export const NoteTimeFields = () => {
  const { t } = useTranslation('notes');
  const today = useToday();
  const { fontScale } = useWindowDimensions();
  const { field, fieldState } = useController<NoteValues, 'time'>({ name: 'time' });
  const { createdAt, utcOffsetMinutes } = field.value;
  const columnStyle = [styles.column, { flexBasis: MIN_FIELD_WIDTH * fontScale }];
  const pickerProps = {
    value: toPickerDateTime(createdAt, utcOffsetMinutes),
    onChange: (pickerDate: Date) => field.onChange(applyPickerDate(field.value, pickerDate)),
  };

  return (
    <WrappingRow style={styles.row}>
      <View style={columnStyle}>
        <DateTimeField
          {...pickerProps}
          mode="date"
          label={t('date')}
          valueText={formatDateLabel(getDateAtOffset(createdAt, utcOffsetMinutes), today)}
          minimumDate={toPickerDate(MIN_DATE)}
          maximumDate={endOfDay(getStartOfDate(today))}
        />
      </View>
      <View style={columnStyle}>
        <DateTimeField
          {...pickerProps}
          mode="time"
          label={t('time')}
          valueText={formatTime(createdAt, utcOffsetMinutes)}
          error={fieldState.error?.message}
        />
      </View>
    </WrappingRow>
  );
};

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start' },
  column: { flexGrow: 1, flexShrink: 1 },
});
