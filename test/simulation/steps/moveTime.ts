import { minutesToMilliseconds } from 'date-fns';
import { without } from 'es-toolkit';

import { getLocalDate } from '../oracle';
import { selectDoses } from '../simulationState';
import type { StepOf } from '../stepArbitraries';
import { openApp, selectByIndex, type Simulation } from './appControl';
import { saveSchedules, selectMedication } from './medicationSteps';

/** Returns null when the shifted time is on another day. */
const shiftTime = (time: string, minutes: number) => {
  const shifted = new Date(Date.parse(`2000-01-01T${time}Z`) + minutesToMilliseconds(minutes));
  return shifted.getUTCDate() === 1 ? shifted.toISOString().slice(11, 16) : null;
};

/** Moves one time of a schedule, in one save or in two, and checks that this adds no dose. */
export const moveTime = async (simulation: Simulation, step: StepOf<'moveTime'>) => {
  const medication = selectMedication(simulation, step.index);
  const [schedule, ...otherSchedules] = medication?.input.schedules ?? [];
  const oldTime =
    schedule?.type === 'interval' ? null : selectByIndex(schedule?.times ?? [], step.index);
  const newTime = oldTime && shiftTime(oldTime, step.minutes);
  if (!medication || !newTime || schedule.times.includes(newTime)) {
    return;
  }
  const saveTimes = (times: string[]) =>
    saveSchedules(simulation, medication, [
      { ...schedule, times: times.sort() },
      ...otherSchedules,
    ]);
  const today = getLocalDate(simulation.clock.getNow(), simulation.timeZone);
  const todayQuery = selectDoses(simulation)
    .where('medicationId', '=', medication.input.id)
    .where('date', '=', today);

  await openApp(simulation);
  const dosesBefore = await todayQuery.execute();
  // A time that is added in a save of its own may continue a time removed earlier that day.
  const isAmbiguous = step.saveOrder !== 'together' && medication.editDates.includes(today);
  const keptTimes = without(schedule.times, oldTime);
  if (step.saveOrder === 'addFirst') {
    await saveTimes([...schedule.times, newTime]);
  } else if (step.saveOrder === 'removeFirst' && keptTimes.length > 0) {
    await saveTimes(keptTimes);
  }
  await saveTimes([...keptTimes, newTime]);
  await openApp(simulation);
  if (!isAmbiguous && (await todayQuery.execute()).length > dosesBefore.length) {
    simulation.reportViolation('doseIntegrity', `Moving ${oldTime} to ${newTime} added a dose`);
  }
};
