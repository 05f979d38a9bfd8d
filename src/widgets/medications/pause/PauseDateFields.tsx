import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { countPauseDays, type PauseError } from '../../../features/prescriptions/pauseDraft';
import { formatDateLabel } from '../../../shared/locale/formatDateTime';
import {
  MAX_DATE,
  MIN_DATE,
  toCalendarDate,
  type CalendarDate,
  type Period,
} from '../../../shared/time/calendarDate';
import { toPickerDate } from '../../../shared/time/pickerValues';
import { useToday } from '../../../shared/time/useNow';
import { DateTimeField } from '../../../shared/ui/fields/DateTimeField';
import { WrappingRow } from '../../../shared/ui/layout/WrappingRow';

/** The fields are stacked when two of this width do not fit side by side. */
const MIN_FIELD_WIDTH = 160;

type PauseDateFieldsProps = {
  dates: Period;
  error: PauseError | null;
  onChangeFirstDate: (date: CalendarDate) => void;
  onChangeLastDate: (date: CalendarDate) => void;
};

export const PauseDateFields = ({
  dates,
  error,
  onChangeFirstDate,
  onChangeLastDate,
}: PauseDateFieldsProps) => {
  const { t } = useTranslation(['medications', 'common']);
  const { fontScale } = useWindowDimensions();
  const today = useToday();
  const dayCount = countPauseDays(dates);

  const renderField = (
    field: keyof Period,
    onChange: (date: CalendarDate) => void,
    hint?: string,
  ) => {
    const date = dates[field];
    return (
      <View style={[styles.field, { flexBasis: MIN_FIELD_WIDTH * fontScale }]}>
        <DateTimeField
          mode="date"
          label={t(`pause.${field}`)}
          hint={hint}
          error={error?.field === field ? t(`pause.errors.${error.code}`) : undefined}
          valueText={date === null ? t('common:notSet') : formatDateLabel(date, today)}
          value={toPickerDate(date ?? dates.firstDate)}
          minimumDate={toPickerDate(MIN_DATE)}
          maximumDate={toPickerDate(MAX_DATE)}
          onChange={value => onChange(toCalendarDate(value))}
        />
      </View>
    );
  };

  return (
    <WrappingRow style={styles.row}>
      {renderField('firstDate', onChangeFirstDate)}
      {renderField(
        'lastDate',
        onChangeLastDate,
        dayCount === null ? undefined : t('pause.days', { count: dayCount }),
      )}
    </WrappingRow>
  );
};

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start' },
  field: { flexGrow: 1, flexShrink: 1 },
});
