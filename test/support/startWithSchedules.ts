import { isRequired } from '../../src/features/doses/dose';
import { getDoseFacts } from '../../src/features/doses/projection/loadDoseFacts';
import { projectDoses } from '../../src/features/doses/projection/projectDoses';
import type { MedicationInput } from '../../src/features/prescriptions/saveMedication';
import type { Schedule } from '../../src/features/schedules/schedule';
import { formatLocalTime, startTestApp } from './startTestApp';

/** Starts the test app with one medication that has `schedules` and the other `fields`. */
export const startWithSchedules = async (
  schedules: Schedule[],
  { now, ...fields }: Partial<MedicationInput> & { now?: string } = {},
) => {
  const app = await startTestApp({ now });
  const medication = await app.addMedication({ schedules, ...fields });
  const getFacts = () => getDoseFacts(app.database, app.clock.getNow(), medication.id);

  const listNextDoses = async (count: number) => {
    const end = app.clock.getNow();
    const doses = projectDoses(await getFacts(), end, { end, extraCount: count });
    return doses.filter(isRequired).slice(0, count);
  };

  return {
    ...app,
    medication,
    getFacts,
    listNextDoses,
    /** Returns the local times at which the first `count` required doses are due. */
    listNextTimes: async (count: number) =>
      (await listNextDoses(count)).map(dose => formatLocalTime(dose.dueAt)),
  };
};
