import { millisecondsInMinute, minutesInHour } from 'date-fns/constants';
import { isEqual, mapValues, pick } from 'es-toolkit';

import type { RegimenRow } from '../../shared/database/schema';
import { getDateAtOffset, type CalendarDate } from '../../shared/time/calendarDate';
import type { Schedule } from '../schedules/schedule';
import { roundAmount } from './amounts';

export type Regimen = Omit<RegimenRow, 'schedules'> & { schedules: Schedule[] };

/** A save that changes one of these adds a regimen. */
export const REGIMEN_FIELDS = [
  'name',
  'strength',
  'doseAmount',
  'doseUnit',
  'minGapHours',
  'maxPerDay',
  'schedules',
] as const;

export type RegimenFields = Pick<Regimen, (typeof REGIMEN_FIELDS)[number]>;

export const LIMIT_FIELDS = ['minGapHours', 'maxPerDay', 'doseUnit'] as const;

export type Limits = Pick<Regimen, (typeof LIMIT_FIELDS)[number]>;

export const REGIMEN_COLUMNS = [
  ...REGIMEN_FIELDS,
  'id',
  'medicationId',
  'savedAt',
  'effectiveFrom',
  'utcOffsetMinutes',
  'trackedFrom',
] as const;

export const toRegimen = (row: RegimenRow): Regimen => ({
  ...row,
  // SQLite writes 15 digits to JSON, which is not enough for a third.
  doseAmount: roundAmount(row.doseAmount),
  schedules: JSON.parse(row.schedules) as Schedule[],
});

/** Returns the local date on which `regimen` takes or took effect. */
export const getEffectiveDate = (regimen: Regimen): CalendarDate =>
  getDateAtOffset(regimen.effectiveFrom, regimen.utcOffsetMinutes);

/** Returns the minimum gap in whole minutes as milliseconds, or 0 without one. */
export const getMinGapMs = ({ minGapHours }: Pick<RegimenFields, 'minGapHours'>): number =>
  Math.round((minGapHours ?? 0) * minutesInHour) * millisecondsInMinute;

const toComparableFields = (fields: RegimenFields) =>
  mapValues(pick(fields, REGIMEN_FIELDS), value =>
    typeof value === 'number' ? roundAmount(value) : value,
  );

export const isSameRegimen = (first: RegimenFields, second: RegimenFields): boolean =>
  isEqual(toComparableFields(first), toComparableFields(second));
