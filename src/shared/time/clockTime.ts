import { lightFormat } from 'date-fns/lightFormat';

/** A local wall-clock time as `HH:mm`. Such strings sort in chronological order. */
export type ClockTime = string;

export const toClockTime = (instant: number | Date): ClockTime => lightFormat(instant, 'HH:mm');

/**
 * Returns the instant of `time` on the local day of `day`. A time that a clock change skips moves
 * forward by the size of the change; a time that occurs twice resolves to its first occurrence.
 */
export const setClockTime = (day: number | Date, time: ClockTime): number =>
  new Date(day).setHours(Number(time.slice(0, 2)), Number(time.slice(3)), 0, 0);
