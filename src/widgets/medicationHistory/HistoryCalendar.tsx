import { monthsInYear } from 'date-fns/constants';
import { useState } from 'react';

import { useMedicationDoses } from '../../features/doses/doseHooks';
import { type MedicationPeriods } from '../../features/medications/medicationPeriods';
import { isInPeriod, MIN_DATE, type CalendarDate } from '../../shared/time/calendarDate';
import { useToday } from '../../shared/time/useNow';
import { QueryContent } from '../../shared/ui/feedback/QueryContent';
import { Card } from '../../shared/ui/layout/Card';
import { addCalendarMonths, getMonthRange } from './calendarMonth';
import { DayDoses } from './DayDoses';
import { MonthGrid } from './MonthGrid';
import { MonthHeader } from './MonthHeader';

type HistoryCalendarProps = {
  periods: MedicationPeriods;
  lastIntakeDate: CalendarDate | undefined;
};

/** A month with the doses of its selected day. An archived medication opens at its last intake. */
export const HistoryCalendar = ({ periods, lastIntakeDate }: HistoryCalendarProps) => {
  const { medicationId, pausePeriods } = periods;
  const today = useToday();
  const isArchived = pausePeriods.some(({ kind, lastDate }) => kind === 'archive' && !lastDate);
  const [selectedDate, setSelectedDate] = useState(isArchived ? (lastIntakeDate ?? today) : today);
  const dosesQuery = useMedicationDoses(medicationId, getMonthRange(selectedDate));
  const { storedDoses = [], pendingDoses = [] } = dosesQuery.data ?? {};
  const { lastDate } = getMonthRange(addCalendarMonths(today, monthsInYear));

  return (
    <>
      <Card variant="list">
        <MonthHeader
          selectedDate={selectedDate}
          allowedRange={{ firstDate: MIN_DATE, lastDate }}
          onSelect={setSelectedDate}
        />
        <MonthGrid
          selectedDate={selectedDate}
          doses={[...storedDoses, ...pendingDoses]}
          pausePeriods={pausePeriods}
          onSelect={setSelectedDate}
        />
      </Card>
      <QueryContent query={dosesQuery}>
        {monthDoses =>
          monthDoses && (
            <DayDoses
              date={selectedDate}
              monthDoses={monthDoses}
              isLoading={dosesQuery.isPlaceholderData}
              pauseKind={pausePeriods.find(period => isInPeriod(selectedDate, period))?.kind}
            />
          )
        }
      </QueryContent>
    </>
  );
};
