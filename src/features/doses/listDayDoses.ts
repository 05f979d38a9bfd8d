import { hoursToMilliseconds } from 'date-fns/hoursToMilliseconds';
import { uniqBy } from 'es-toolkit';

import type { Database } from '../../shared/database/schema';
import type { DataServices } from '../../shared/services/services';
import {
  addCalendarDays,
  getStartOfDate,
  toCalendarDate,
  toInstantRange,
  type CalendarDate,
} from '../../shared/time/calendarDate';
import { listMedications } from '../medications/medicationQueries';
import { findNextOccurrence } from '../schedules/generateOccurrences';
import {
  EARLY_TAKE_WINDOW_MS,
  getLastStoredDate,
  getMissedAt,
  type NamedScheduledDose,
} from './dose';
import { compareDoses, selectScheduledDoses } from './doseQueries';
import { generateNamedDoses } from './generateDoses';

/** Doses further apart than the longest calendar day are taken less often than daily. */
const MAX_DAILY_GAP_MS = hoursToMilliseconds(25);

/** A dose that was logged today stays listed, so that its card does not vanish under the finger. */
const wasLoggedToday = (dose: NamedScheduledDose, today: CalendarDate): boolean =>
  dose.actedAt !== null && dose.actedAt >= getStartOfDate(today);

/** Returns yesterday's doses that were pending at midnight and have not been missed since. */
const listOvernightDoses = async (
  database: Database,
  today: CalendarDate,
): Promise<NamedScheduledDose[]> => {
  const doses = await selectScheduledDoses(database)
    .where('date', '=', addCalendarDays(today, -1))
    .execute();
  const midnight = getStartOfDate(today);
  return doses.filter(
    dose =>
      getMissedAt(dose) > midnight && (dose.state === 'pending' || wasLoggedToday(dose, today)),
  );
};

const listLatestDosesBefore = (
  database: Database,
  date: CalendarDate,
): Promise<NamedScheduledDose[]> => {
  const latestDoseIds = database
    .selectFrom('schedule')
    .where('type', '!=', 'prn')
    .select(({ selectFrom }) =>
      selectFrom('doseEvent as earlier')
        .select('earlier.id')
        .whereRef('earlier.medicationId', '=', 'schedule.medicationId')
        .where('earlier.date', '<', date)
        .where('earlier.scheduledAt', 'is not', null)
        .orderBy('earlier.date', 'desc')
        .orderBy('earlier.scheduledAt', 'desc')
        .limit(1)
        .as('id'),
    );
  return selectScheduledDoses(database).where('doseEvent.id', 'in', latestDoseIds).execute();
};

/** Returns the missed last dose of each less-than-daily medication, until halfway to its next. */
const listInfrequentMissedDoses = async (
  database: Database,
  now: number,
): Promise<NamedScheduledDose[]> => {
  const today = toCalendarDate(now);
  const latestDoses = await listLatestDosesBefore(database, today);
  const missedDoses = latestDoses.filter(
    dose => dose.state === 'missed' || wasLoggedToday(dose, today),
  );
  if (missedDoses.length === 0) {
    return [];
  }
  const medications = await listMedications(database, 'active');
  const schedulesByMedicationId = new Map(medications.map(({ id, schedules }) => [id, schedules]));
  return missedDoses.filter(dose => {
    const schedules = schedulesByMedicationId.get(dose.medicationId) ?? [];
    const nextDose = findNextOccurrence(schedules, getStartOfDate(addCalendarDays(dose.date, 1)));
    const gapMs = nextDose ? nextDose.scheduledAt - dose.scheduledAt : 0;
    return gapMs > MAX_DAILY_GAP_MS && now < dose.scheduledAt + gapMs / 2;
  });
};

/** Returns the doses of other dates that today's list also shows. */
const listCarriedDoses = async (database: Database, now: number): Promise<NamedScheduledDose[]> => {
  const today = toCalendarDate(now);
  const earlyDoses = await selectScheduledDoses(database)
    .where('date', '=', addCalendarDays(today, 1))
    .where('scheduledAt', '<=', now + EARLY_TAKE_WINDOW_MS)
    .execute();
  return [
    ...(await listInfrequentMissedDoses(database, now)),
    ...(await listOvernightDoses(database, today)),
    ...earlyDoses,
  ];
};

const generateDayDoses = async (
  database: Database,
  date: CalendarDate,
): Promise<NamedScheduledDose[]> => {
  const range = toInstantRange({ firstDate: date, lastDate: date });
  const medications = await listMedications(database, 'active');
  return medications.flatMap(medication => generateNamedDoses(medication, range));
};

/** Returns the scheduled doses that the Today screen lists for `date`, in time order. */
export const listDayDoses = async (
  { clock, database }: DataServices,
  date: CalendarDate,
): Promise<NamedScheduledDose[]> => {
  const now = clock.getNow();
  const doses =
    date > getLastStoredDate(now)
      ? await generateDayDoses(database, date)
      : await selectScheduledDoses(database).where('date', '=', date).execute();
  const carriedDoses = date === toCalendarDate(now) ? await listCarriedDoses(database, now) : [];
  return uniqBy([...carriedDoses, ...doses], dose => dose.id).sort(compareDoses);
};
