// Converts between instants and local times with Intl alone. It shares no code with the app, and
// does not read the time zone of the process.
import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import { memoize } from 'es-toolkit';

/** An IANA time zone, or a fixed UTC offset in milliseconds. */
export type Zone = string | number;

const getOffsetReader = memoize((timeZone: string) => {
  const options = { timeZone, dateStyle: 'short', timeStyle: 'short' } as const;
  const formatter = new Intl.DateTimeFormat('sv-SE', options);
  return memoize((instant: number) => Date.parse(`${formatter.format(instant)}Z`) - instant);
});

/** The reader takes a UTC day number, and returns null when the offset changes on that day. */
const getDayOffsetReader = memoize((timeZone: string) =>
  memoize((dayNumber: number) => {
    const readOffset = getOffsetReader(timeZone);
    const offsetMs = readOffset(dayNumber * millisecondsInDay);
    return offsetMs === readOffset((dayNumber + 1) * millisecondsInDay) ? offsetMs : null;
  }),
);

export const roundDown = (instant: number, unitMs: number) => instant - (instant % unitMs);

export const getStartOfMinute = (instant: number) => roundDown(instant, millisecondsInMinute);

export const getUtcOffsetMs = (instant: number, zone: Zone): number => {
  if (typeof zone === 'number') {
    return zone;
  }
  return (
    getDayOffsetReader(zone)(Math.floor(instant / millisecondsInDay)) ??
    getOffsetReader(zone)(getStartOfMinute(instant))
  );
};

/** Returns the local date of `instant` as the number of days since 1970-01-01. */
export const getDayNumber = (instant: number, zone: Zone) =>
  Math.floor((instant + getUtcOffsetMs(instant, zone)) / millisecondsInDay);

export const toDayNumber = (date: string) => Date.parse(date) / millisecondsInDay;

export const toDate = (dayNumber: number) =>
  new Date(dayNumber * millisecondsInDay).toISOString().slice(0, 10);

/** Returns the milliseconds from midnight to the `HH:mm` time `time`. */
export const parseTime = memoize((time: string) => Date.parse(`1970-01-01T${time}Z`));

export const formatTime = (timeOfDayMs: number) =>
  new Date(timeOfDayMs).toISOString().slice(11, 16);

/** A repeated `time` resolves to its first occurrence, and a skipped one moves forward. */
export const toInstant = (dayNumber: number, time: string, zone: Zone): number => {
  const wallMs = dayNumber * millisecondsInDay + parseTime(time);
  // One candidate has the UTC offset of the day before, and one that of the day after.
  const candidates = [wallMs - millisecondsInDay, wallMs + millisecondsInDay].map(
    probe => wallMs - getUtcOffsetMs(probe, zone),
  );
  return candidates.find(at => at + getUtcOffsetMs(at, zone) === wallMs) ?? candidates[0];
};

export const getStartOfDay = (dayNumber: number, zone: Zone) => toInstant(dayNumber, '00:00', zone);

/** Returns the local day that contains `instant`. */
export const getDayPeriod = (instant: number, zone: Zone) => {
  const dayNumber = getDayNumber(instant, zone);
  return { start: getStartOfDay(dayNumber, zone), end: getStartOfDay(dayNumber + 1, zone) };
};
