import { nextMonday } from 'date-fns/nextMonday';
import { uniq } from 'es-toolkit';
import Calendar from 'lucide-react-native/icons/calendar';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { getMaxEffectiveDate } from '../../../features/medications/form/createMedicationSchema';
import { formatDateLabel, formatShortDate } from '../../../shared/locale/formatDateTime';
import {
  type CalendarDate,
  addCalendarDays,
  getStartOfDate,
  toCalendarDate,
} from '../../../shared/time/calendarDate';
import { toPickerDate } from '../../../shared/time/pickerValues';
import { useToday } from '../../../shared/time/useNow';
import { Chip } from '../../../shared/ui/controls/Chip';
import { Banner } from '../../../shared/ui/feedback/Banner';
import { useDateTimePicker } from '../../../shared/ui/fields/useDateTimePicker';
import { WrappingRow } from '../../../shared/ui/layout/WrappingRow';
import { AppText } from '../../../shared/ui/primitives/AppText';
import { ScrollAnchor } from '../ScrollAnchor';
import { useDraft } from '../useDraft';
import { useEditorForm } from '../useEditorForm';

/** Selects the day from which an edit applies: now, tomorrow, next Monday or any other day. */
export const EffectiveDateField = () => {
  const { t } = useTranslation('editor');
  const today = useToday();
  const { control } = useEditorForm();
  const { changeDate } = useDraft();
  const { field, fieldState } = useController({ control, name: 'effectiveDate' });
  const presetDates = uniq([
    today,
    addCalendarDays(today, 1),
    toCalendarDate(nextMonday(getStartOfDate(today))),
  ]);
  const isPreset = presetDates.includes(changeDate);

  const selectDate = (date: CalendarDate) => field.onChange(date > today ? date : null);

  const { picker, openPicker } = useDateTimePicker({
    mode: 'date',
    title: t('change.title'),
    value: toPickerDate(changeDate),
    minimumDate: toPickerDate(today),
    maximumDate: toPickerDate(getMaxEffectiveDate(today)),
    onConfirm: value => selectDate(toCalendarDate(value)),
  });

  return (
    <>
      <ScrollAnchor name={field.name}>
        <WrappingRow role="radiogroup" aria-label={t('change.title')}>
          {presetDates.map(date => (
            <Chip
              key={date}
              role="radio"
              label={date === today ? t('change.now') : formatDateLabel(date, today)}
              isSelected={date === changeDate}
              onPress={() => selectDate(date)}
            />
          ))}
          <Chip
            role="radio"
            icon={Calendar}
            label={isPreset ? t('change.otherDay') : formatDateLabel(changeDate, today)}
            isSelected={!isPreset}
            onPress={openPicker}
          />
        </WrappingRow>
      </ScrollAnchor>
      {fieldState.error?.message ? (
        <Banner tone="error" text={fieldState.error.message} />
      ) : (
        <AppText variant="caption" color="onSurfaceVariant">
          {changeDate === today
            ? t('change.nowHint')
            : t('change.laterHint', {
                date: formatShortDate(addCalendarDays(changeDate, -1), today),
              })}
        </AppText>
      )}
      {picker}
    </>
  );
};
