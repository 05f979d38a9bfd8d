import { millisecondsInMinute } from 'date-fns/constants';

import { getUtcOffsetMinutes } from './utcOffset';

/** A local date and time, as milliseconds since 1970-01-01 00:00. Every day has 24 hours. */
export type WallTime = number;

/** Returns the wall time of `instant` at `utcOffsetMinutes`, or in the device's zone for null. */
export const toWallTime = (instant: number, utcOffsetMinutes: number | null): WallTime =>
  instant + (utcOffsetMinutes ?? getUtcOffsetMinutes(instant)) * millisecondsInMinute;

/**
 * The inverse of `toWallTime`. A time that daylight saving skips moves forward by the size of the
 * change; a time that occurs twice resolves to its first occurrence.
 */
export const fromWallTime = (wallTime: WallTime, utcOffsetMinutes: number | null): number => {
  if (utcOffsetMinutes !== null) {
    return wallTime - utcOffsetMinutes * millisecondsInMinute;
  }
  const fields = new Date(wallTime);
  return new Date(
    fields.getUTCFullYear(),
    fields.getUTCMonth(),
    fields.getUTCDate(),
    fields.getUTCHours(),
    fields.getUTCMinutes(),
  ).getTime();
};

export const truncateToMinute = (instant: number): number =>
  Math.floor(instant / millisecondsInMinute) * millisecondsInMinute;
