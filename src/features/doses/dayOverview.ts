import type { DataServices } from '../../shared/services/services';
import {
  listDates,
  toInstantRange,
  type CalendarDate,
  type DateRange,
} from '../../shared/time/calendarDate';
import { listMedications } from '../medications/medicationQueries';
import { generateOccurrences } from '../schedules/generateOccurrences';
import { listAsNeededSummaries, type AsNeededSummary } from './asNeededSummary';
import { getLastStoredDate, type NamedScheduledDose } from './dose';
import { listDayDoses } from './listDayDoses';
import { listNextDoses } from './listNextDoses';

export type DayOverview = {
  date: CalendarDate;
  doses: NamedScheduledDose[];
  /** The pending doses that are due first, on any date. */
  nextDoses: NamedScheduledDose[];
  asNeededSummaries: AsNeededSummary[];
  hasMedications: boolean;
};

export const getDayOverview = async (
  services: DataServices,
  date: CalendarDate,
): Promise<DayOverview> => {
  const anyMedication = await services.database
    .selectFrom('medication')
    .select('id')
    .limit(1)
    .executeTakeFirst();
  return {
    date,
    doses: await listDayDoses(services, date),
    nextDoses: await listNextDoses(services),
    asNeededSummaries: await listAsNeededSummaries(services),
    hasMedications: anyMedication !== undefined,
  };
};

/** Returns the dates in `range` that have a scheduled dose. */
export const listDoseDates = async (
  { clock, database }: DataServices,
  range: DateRange,
): Promise<CalendarDate[]> => {
  const storedRows = await database
    .selectFrom('doseEvent')
    .select('date')
    .distinct()
    .where('date', '>=', range.firstDate)
    .where('date', '<=', range.lastDate)
    .where('scheduledAt', 'is not', null)
    .execute();
  const lastStoredDate = getLastStoredDate(clock.getNow());
  const unstoredDates = listDates(range).filter(date => date > lastStoredDate);
  const medications = unstoredDates.length > 0 ? await listMedications(database, 'active') : [];
  const schedules = medications.flatMap(medication => medication.schedules);
  const hasOccurrence = (date: CalendarDate) => {
    const dayRange = toInstantRange({ firstDate: date, lastDate: date });
    return schedules.some(schedule => generateOccurrences(schedule, dayRange, 1).length > 0);
  };
  return [...storedRows.map(({ date }) => date), ...unstoredDates.filter(hasOccurrence)];
};
