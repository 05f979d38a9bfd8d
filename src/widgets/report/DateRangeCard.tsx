import { isEqual } from 'es-toolkit';
import { useTranslation } from 'react-i18next';

import { isRangeReversed, QUICK_RANGE_DAY_COUNTS } from '../../features/report/reportOptions';
import { formatFullDate } from '../../shared/locale/formatDateTime';
import { getTrailingRange, toCalendarDate, type DateRange } from '../../shared/time/calendarDate';
import { toPickerDate } from '../../shared/time/pickerValues';
import { useToday } from '../../shared/time/useNow';
import { ChoiceChips } from '../../shared/ui/controls/ChoiceChips';
import { DateTimeField } from '../../shared/ui/fields/DateTimeField';
import { Card } from '../../shared/ui/layout/Card';

type DateRangeCardProps = {
  range: DateRange;
  onChange: (range: DateRange) => void;
};

export const DateRangeCard = ({ range, onChange }: DateRangeCardProps) => {
  const { t } = useTranslation('report');
  const today = useToday();
  const selectedDayCount = QUICK_RANGE_DAY_COUNTS.find(dayCount =>
    isEqual(getTrailingRange(today, dayCount), range),
  );

  const renderDateField = (bound: keyof DateRange, error?: string) => (
    <DateTimeField
      mode="date"
      label={t(`range.${bound}`)}
      value={toPickerDate(range[bound])}
      valueText={formatFullDate(range[bound])}
      maximumDate={toPickerDate(today)}
      error={error}
      onChange={date => onChange({ ...range, [bound]: toCalendarDate(date) })}
    />
  );

  return (
    <Card title={t('range.title')}>
      <ChoiceChips
        accessibilityLabel={t('range.quickRanges')}
        options={QUICK_RANGE_DAY_COUNTS.map(count => ({
          value: count,
          label: t('range.lastDays', { count }),
        }))}
        value={selectedDayCount ?? null}
        onChange={dayCount => onChange(getTrailingRange(today, dayCount))}
      />
      {renderDateField('firstDate')}
      {renderDateField('lastDate', isRangeReversed(range) ? t('range.reversed') : undefined)}
    </Card>
  );
};
