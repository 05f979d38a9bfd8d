// Computes dose times from UTC day numbers and Intl. It shares no code with the app, and does not
// read the time zone of the process.
import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';
import { memoize, range } from 'es-toolkit';

import type { Schedule } from '../../src/features/schedules/schedule';

export type ExpectedDose = { id: string; medicationId: string; at: number };

/** The instants in `(after, until]`, for a device in `timeZone`. */
type Period = { timeZone: string; after: number; until: number };

const getFormatter = memoize(
  (timeZone: string) =>
    new Intl.DateTimeFormat('sv-SE', { timeZone, dateStyle: 'short', timeStyle: 'short' }),
);

/** Returns the wall-clock time of `instant` as `yyyy-MM-ddTHH:mm`. */
const toWallTime = (instant: number, timeZone: string) =>
  getFormatter(timeZone).format(instant).replace(' ', 'T');

const toDayNumber = (date: string) => Date.parse(date) / millisecondsInDay;

const toDate = (dayNumber: number) =>
  new Date(dayNumber * millisecondsInDay).toISOString().slice(0, 10);

export const getLocalDate = (instant: number, timeZone: string, dayOffset = 0) =>
  toDate(toDayNumber(toWallTime(instant, timeZone).slice(0, 10)) + dayOffset);

const getInstantResolver = memoize((timeZone: string) =>
  memoize((wallTime: string) => {
    const wallMs = Date.parse(`${wallTime}Z`);
    // One candidate has the UTC offset of the day before, and one that of the day after.
    const candidates = [wallMs - millisecondsInDay, wallMs + millisecondsInDay].map(
      probe => wallMs - (Date.parse(`${toWallTime(probe, timeZone)}Z`) - probe),
    );
    return candidates.find(instant => toWallTime(instant, timeZone) === wallTime) ?? candidates[0];
  }),
);

/** A repeated `time` resolves to its first occurrence, and a skipped one moves forward. */
export const toInstant = (date: string, time: string, timeZone: string): number =>
  getInstantResolver(timeZone)(`${date}T${time}`);

const isDoseDay = (schedule: Schedule, dayNumber: number): boolean => {
  const dayIndex = dayNumber - toDayNumber(schedule.startDate);
  if (dayIndex < 0 || (schedule.endDate !== null && dayNumber > toDayNumber(schedule.endDate))) {
    return false;
  }
  switch (schedule.type) {
    case 'daily':
      return true;
    case 'weekdays':
      return schedule.weekdays.includes(new Date(dayNumber * millisecondsInDay).getUTCDay() || 7);
    case 'cycle':
      return dayIndex % (schedule.cycleOnDays + schedule.cycleOffDays) < schedule.cycleOnDays;
    case 'interval':
      return dayIndex % (schedule.intervalHours / 24) === 0;
    case 'prn':
      return false;
  }
};

const countRemainingDoses = (schedule: Schedule, dayNumber: number): number => {
  if (schedule.totalDoseCount === null) {
    return Infinity;
  }
  const earlierDays = range(toDayNumber(schedule.startDate), dayNumber);
  const doseDayCount = earlierDays.filter(day => isDoseDay(schedule, day)).length;
  return Math.max(0, schedule.totalDoseCount - doseDayCount * schedule.times.length);
};

const listClockTimeDoses = (schedule: Schedule, { timeZone, after, until }: Period) =>
  range(Math.floor(after / millisecondsInDay) - 1, Math.floor(until / millisecondsInDay) + 2)
    .filter(dayNumber => isDoseDay(schedule, dayNumber))
    .flatMap(dayNumber => {
      const date = toDate(dayNumber);
      return schedule.times.slice(0, countRemainingDoses(schedule, dayNumber)).map(time => ({
        id: `${schedule.id}/${date}T${time}`,
        at: toInstant(date, time, timeZone),
      }));
    });

const listElapsedHourDoses = (
  schedule: Extract<Schedule, { type: 'interval' }>,
  { timeZone, after, until }: Period,
) => {
  const { id, intervalStartAt, intervalHours, totalDoseCount, endDate } = schedule;
  const instants = [];
  for (let at = intervalStartAt; at <= until; at += intervalHours * millisecondsInHour) {
    instants.push(at);
  }
  return instants
    .slice(0, totalDoseCount ?? Infinity)
    .filter(at => at > after && (endDate === null || getLocalDate(at, timeZone) <= endDate))
    .map(at => ({ id: `${id}/${at}`, at }));
};

export const listExpectedDoses = (
  medications: { id: string; schedules: Schedule[] }[],
  period: Period,
): ExpectedDose[] =>
  medications.flatMap(medication =>
    medication.schedules
      .flatMap(schedule =>
        schedule.type === 'interval' && schedule.intervalHours % 24 !== 0
          ? listElapsedHourDoses(schedule, period)
          : listClockTimeDoses(schedule, period),
      )
      .filter(({ at }) => at > period.after && at <= period.until)
      .map(dose => ({ ...dose, medicationId: medication.id })),
  );
