import { groupBy, pick } from 'es-toolkit';
import { sql } from 'kysely';
import { v4 as generateUuid } from 'uuid';

import { toCalendarDate } from '../../../time/calendarDate';
import { getUtcOffsetMinutes } from '../../../time/utcOffset';
import type { Database } from '../../schema';
import { convertCourse, listCourseDoses, type DoseTime } from './convertCourse';
import { convertRegimens, listDoseRuns } from './convertRegimens';
import { convertSchedule } from './convertSchedule';
import type { TrackedMedication } from './listMedications';
import type { Version1Schedule } from './rows';

const toMedicationRow = (medication: TrackedMedication) =>
  ({
    ...pick(medication, ['id', 'form', 'labelSetId', 'createdAt']),
    ...pick(medication, ['stockCount', 'refillThreshold', 'wasRefillNotified']),
    instructions: medication.notes,
    stockRevision: 0,
    ringsAsAlarm: 0,
    alwaysKeepsHomeTime: 0,
  }) as const;

const toArchiveRow = ({ id, trackedFrom }: TrackedMedication) =>
  ({
    id: generateUuid(),
    medicationId: id,
    kind: 'archive',
    savedAt: trackedFrom,
    firstDate: toCalendarDate(trackedFrom),
  }) as const;

const toUnknownDose = (time: DoseTime, schedule: Version1Schedule, defaultAmount: number) =>
  ({
    ...time,
    medicationId: schedule.medicationId,
    regimenId: sql<number>`(select max(id) from regimen where medicationId = ${schedule.medicationId})`,
    scheduleId: schedule.id,
    utcOffsetMinutes: getUtcOffsetMinutes(time.scheduledAt),
    amount: schedule.amount ?? defaultAmount,
    scheduledAmount: schedule.amount ?? defaultAmount,
    state: 'unknown',
    overdoseFlag: 0,
    deductedStock: 0,
    stockRevision: 0,
    isOptional: 0,
  }) as const;

/** Returns the rows of version 2 for `medications` and their schedules. It writes nothing. */
export const convertMedications = async (
  transaction: Database,
  medications: TrackedMedication[],
  syncOffsetMinutes: number | null,
) => {
  const { rows: schedules } = await sql<Version1Schedule>`
    select * from schedule order by position
  `.execute(transaction);
  const schedulesByMedicationId = groupBy(schedules, row => row.medicationId);
  const runsByMedicationId = groupBy(await listDoseRuns(transaction), run => run.medicationId);
  const dosesByScheduleId = groupBy(await listCourseDoses(transaction), dose => dose.scheduleId);

  const conversions = medications.map(medication => {
    const courses = (schedulesByMedicationId[medication.id] ?? []).map(schedule => ({
      schedule,
      ...convertCourse(schedule, {
        storedDoses: dosesByScheduleId[schedule.id] ?? [],
        elapsedBefore: medication.firstPendingAt ?? medication.syncedAt,
        utcOffsetMinutes: syncOffsetMinutes,
      }),
    }));
    return {
      regimens: convertRegimens(
        medication,
        runsByMedicationId[medication.id] ?? [],
        courses.map(({ schedule, countChange }) => convertSchedule(schedule, countChange)),
      ),
      unknownDoses: courses.flatMap(({ schedule, unknownTimes }) =>
        unknownTimes.map(time => toUnknownDose(time, schedule, medication.doseAmount)),
      ),
    };
  });

  return {
    medications: medications.map(toMedicationRow),
    archives: medications.filter(({ status }) => status === 'archived').map(toArchiveRow),
    regimens: conversions.flatMap(({ regimens }) => regimens),
    unknownDoses: conversions.flatMap(({ unknownDoses }) => unknownDoses),
  };
};
