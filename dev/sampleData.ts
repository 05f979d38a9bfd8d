import { minutesToMilliseconds } from 'date-fns';
import { range } from 'es-toolkit';

import { skipDoses } from '../src/features/doses/commands/stateCommands';
import { takeDose, takeUnscheduledDose } from '../src/features/doses/commands/takeCommands';
import { syncDoseEvents } from '../src/features/doses/sync/syncDoseEvents';
import { deleteMedication } from '../src/features/medications/medicationCommands';
import { saveMedication } from '../src/features/prescriptions/saveMedication';
import { completeOnboarding } from '../src/features/profile/onboarding';
import { updateProfile } from '../src/features/profile/profile';
import type { NoteRow, ReadingRow } from '../src/shared/database/schema';
import type { Services } from '../src/shared/services/services';
import {
  addCalendarDays,
  getStartOfDate,
  toCalendarDate,
  type CalendarDate,
} from '../src/shared/time/calendarDate';
import { setClockTime } from '../src/shared/time/clockTime';
import { getUtcOffsetMinutes } from '../src/shared/time/utcOffset';
import { AS_NEEDED_MEDICATION_ID, buildSampleMedications } from './sampleMedications';

const HISTORY_DAY_COUNT = 45;
const STREAK_DAY_COUNT = 6;

const buildReadings = (today: CalendarDate): ReadingRow[] =>
  range(1, HISTORY_DAY_COUNT).map(daysAgo => {
    const date = addCalendarDays(today, -daysAgo);
    const isExercise = daysAgo % 6 === 0;
    const bpm = Math.round((isExercise ? 112 : 64) + daysAgo / 9 + 3 * Math.sin(daysAgo * 1.7));
    const rmssdMs = (isExercise ? 14 : 40) + 6 * Math.cos(daysAgo * 1.3);
    const takenAt = setClockTime(getStartOfDate(date), isExercise ? '17:40' : '07:25');
    return {
      id: `sample-reading-${daysAgo}`,
      date,
      takenAt,
      utcOffsetMinutes: getUtcOffsetMinutes(takenAt),
      bpm,
      rmssdMs,
      sdnnMs: rmssdMs * 1.2,
      variabilityIssue: null,
      beatIntervalsMs: JSON.stringify(range(30).map(() => Math.round(60_000 / bpm))),
      quality: 0.9,
      context: isExercise ? 'exercise' : 'resting',
      noteId: null,
    };
  });

const SAMPLE_NOTES = [
  { daysAgo: 1, type: 'mood', mood: 4, text: 'Slept well and walked to the market.' },
  {
    daysAgo: 4,
    type: 'side_effect',
    mood: null,
    text: 'A little dizzy after the morning tablets.',
  },
  { daysAgo: 9, type: 'symptom', mood: null, text: 'Knee pain in the evening.' },
] as const;

const buildNotes = (today: CalendarDate): NoteRow[] =>
  SAMPLE_NOTES.map(({ daysAgo, ...note }) => {
    const date = addCalendarDays(today, -daysAgo);
    const createdAt = setClockTime(getStartOfDate(date), '19:10');
    return {
      ...note,
      id: `sample-note-${daysAgo}`,
      date,
      createdAt,
      utcOffsetMinutes: getUtcOffsetMinutes(createdAt),
      medicationId: null,
    };
  });

/** Takes most elapsed doses of `medicationIds`. Before `streakStartDate`, a few are not taken. */
const logElapsedDoses = async (
  services: Services,
  medicationIds: string[],
  streakStartDate: CalendarDate,
) => {
  const doses = await services.database
    .selectFrom('doseEvent')
    .selectAll()
    .where('medicationId', 'in', medicationIds)
    .where('state', '=', 'missed')
    .orderBy('scheduledAt')
    .$narrowType<{ scheduledAt: number }>()
    .execute();
  for (const [index, dose] of doses.entries()) {
    if (dose.date >= streakStartDate || index % 13 !== 0) {
      await takeDose(services, {
        doseId: dose.id,
        intakeAt: dose.scheduledAt + minutesToMilliseconds(index % 11),
      });
    } else if (index % 3 === 0) {
      await skipDoses(
        { ...services, clock: { ...services.clock, getNow: () => dose.scheduledAt } },
        [dose.id],
      );
    }
  }
};

/** Adds sample medications with their history, in place of any earlier sample data. */
export const loadSampleData = async (services: Services): Promise<void> => {
  const { clock, database } = services;
  const today = toCalendarDate(clock.getNow());
  const startDate = addCalendarDays(today, -HISTORY_DAY_COUNT);
  const pastServices = {
    ...services,
    clock: { ...clock, getNow: () => getStartOfDate(startDate) },
  };
  const medications = buildSampleMedications(startDate);

  for (const medication of medications) {
    await deleteMedication(services, medication.id);
    await saveMedication(pastServices, medication);
  }
  await syncDoseEvents(services);
  await logElapsedDoses(
    services,
    medications.map(({ id }) => id),
    addCalendarDays(today, -STREAK_DAY_COUNT),
  );
  for (const daysAgo of [9, 8, 1]) {
    const intakeAt = setClockTime(getStartOfDate(addCalendarDays(today, -daysAgo)), '21:15');
    await takeUnscheduledDose(services, { medicationId: AS_NEEDED_MEDICATION_ID, intakeAt });
  }
  for (const { id, stockCount } of medications) {
    await database.updateTable('medication').set({ stockCount }).where('id', '=', id).execute();
  }
  await database.replaceInto('reading').values(buildReadings(today)).execute();
  await database.replaceInto('note').values(buildNotes(today)).execute();
  await updateProfile(services, { birthYear: 1962, disclaimerAcceptedAt: clock.getNow() });
  await completeOnboarding(services);
};
