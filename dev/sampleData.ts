import { minutesToMilliseconds } from 'date-fns';
import { groupBy } from 'es-toolkit';

import { skipDoses } from '../src/features/doses/commands/stateCommands';
import { takeDoses, takeUnscheduledDose } from '../src/features/doses/commands/takeCommands';
import { syncDoseEvents } from '../src/features/doses/sync/syncDoseEvents';
import { deleteMedication } from '../src/features/medications/medicationCommands';
import { pauseMedication } from '../src/features/prescriptions/pauseCommands';
import { saveMedication } from '../src/features/prescriptions/saveMedication';
import { completeOnboarding } from '../src/features/profile/onboarding';
import { updateProfile } from '../src/features/profile/profile';
import type { Services } from '../src/shared/services/services';
import { addCalendarDays, getStartOfDate, toCalendarDate } from '../src/shared/time/calendarDate';
import { setClockTime } from '../src/shared/time/clockTime';
import { buildSampleNotes, buildSampleReadings } from './sampleJournal';
import { buildSampleMedications } from './sampleMedications';

const HISTORY_DAY_COUNT = 45;
const STREAK_DAY_COUNT = 8;

const withFixedClock = (services: Services, now: number): Services => ({
  ...services,
  clock: { ...services.clock, getNow: () => now },
});

/** Takes most elapsed doses of `medicationIds`. Before `streakStartAt`, a few are not taken. */
const logElapsedDoses = async (
  services: Services,
  medicationIds: string[],
  streakStartAt: number,
) => {
  const doses = await services.database
    .selectFrom('doseEvent')
    .select(['id', 'scheduledAt'])
    .where('medicationId', 'in', medicationIds)
    .where('state', '=', 'missed')
    .orderBy('scheduledAt')
    .execute();
  const groups = Object.entries(groupBy(doses, dose => String(dose.scheduledAt)));
  for (const [index, [scheduledAt, group]] of groups.entries()) {
    const actedAt = Number(scheduledAt) + minutesToMilliseconds(index % 11);
    const doseIds = group.map(dose => dose.id);
    if (actedAt >= streakStartAt || index % 17 !== 16) {
      await takeDoses(withFixedClock(services, actedAt), { doseIds });
    } else if (index % 3 === 0) {
      await skipDoses(withFixedClock(services, actedAt), doseIds);
    }
  }
};

/** Adds a sample patient's medications and history, in place of any earlier sample data. */
export const loadSampleData = async (services: Services): Promise<void> => {
  const { clock, database } = services;
  const today = toCalendarDate(clock.getNow());
  const getPastInstant = (daysAgo: number, time = '00:00') =>
    setClockTime(getStartOfDate(addCalendarDays(today, -daysAgo)), time);
  const getPastServices = (daysAgo: number, time?: string) =>
    withFixedClock(services, getPastInstant(daysAgo, time));
  const initial = buildSampleMedications(addCalendarDays(today, -HISTORY_DAY_COUNT), today);
  const current = { ...initial, lisinopril: { ...initial.lisinopril, strength: '10 mg' } };

  for (const medication of Object.values(initial)) {
    const createdAt = getStartOfDate(medication.schedules[0]?.startDate ?? today);
    await deleteMedication(services, medication.id);
    await saveMedication(withFixedClock(services, createdAt), { ...medication, stockCount: null });
  }
  await saveMedication(getPastServices(20, '15:00'), { ...current.lisinopril, stockCount: null });
  await pauseMedication(getPastServices(2, '11:00'), {
    medicationId: current.atorvastatin.id,
    firstDate: addCalendarDays(today, -2),
    lastDate: addCalendarDays(today, 4),
  });

  // A sync records only the doses that have elapsed since `syncedAt`.
  await database.updateTable('syncState').set({ syncedAt: 0 }).execute();
  await syncDoseEvents(services);
  const medicationIds = Object.values(current).map(({ id }) => id);
  await logElapsedDoses(services, medicationIds, getPastInstant(STREAK_DAY_COUNT));
  await takeUnscheduledDose(getPastServices(12, '16:40'), {
    medicationId: current.nitroglycerin.id,
  });
  for (const daysAgo of [9, 8, 1]) {
    await takeUnscheduledDose(getPastServices(daysAgo, '21:15'), {
      medicationId: current.paracetamol.id,
    });
  }

  // This save enters each stock count, after the history that would have used it up.
  for (const medication of Object.values(current)) {
    await saveMedication(services, medication);
  }
  await saveMedication(services, {
    ...current.bisoprolol,
    doseAmount: 2,
    effectiveDate: addCalendarDays(today, 3),
  });

  const readings = buildSampleReadings(today, HISTORY_DAY_COUNT);
  await database.replaceInto('reading').values(readings).execute();
  await database.replaceInto('note').values(buildSampleNotes(today)).execute();
  await updateProfile(services, { birthYear: 1962, disclaimerAcceptedAt: clock.getNow() });
  await completeOnboarding(services);
};
