import { monthsInYear } from 'date-fns/constants';
import { range as listIntegers } from 'es-toolkit';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { MAX_DAYS_PER_MONTH } from '../../../features/schedules/schedule';
import { formatNumber } from '../../../shared/locale/formatNumber';
import { PickerField } from '../../../shared/ui/fields/PickerField';
import { useEditorForm } from '../useEditorForm';
import { DayToggles } from './DayToggles';

const MIN_DAYS_PER_MONTH = 28;

type MonthlyFieldsProps = {
  index: number;
};

export const MonthlyFields = ({ index }: MonthlyFieldsProps) => {
  const { t } = useTranslation('editor');
  const { control } = useEditorForm();
  const path = `schedules.${index}` as const;
  const { field } = useController({ control, name: `${path}.intervalMonths` });
  const monthDays = useWatch({ control, name: `${path}.monthDays` });
  const hasLateDay = monthDays.some(day => day > MIN_DAYS_PER_MONTH);

  return (
    <>
      <DayToggles
        name={`${path}.monthDays`}
        label={t('schedule.monthDays')}
        hint={hasLateDay ? t('schedule.monthDaysHint') : undefined}
        days={listIntegers(1, MAX_DAYS_PER_MONTH + 1)}
        formatDay={formatNumber}
      />
      <PickerField
        label={t('schedule.intervalMonths')}
        options={listIntegers(1, monthsInYear + 1).map(count => ({
          value: count,
          label: count === 1 ? t('schedule.everyMonth') : t('schedule.everyMonths', { count }),
        }))}
        value={field.value}
        onChange={field.onChange}
      />
    </>
  );
};
