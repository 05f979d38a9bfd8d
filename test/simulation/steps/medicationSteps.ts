import { pick } from 'es-toolkit';

import * as app from '../appAdapter';
import type { StepOf } from '../arbitraries/stepArbitraries';
import { MISSED_TIMEOUT_MS } from '../oracle/dueTimes';
import { moveToZone } from '../oracle/journeys';
import { getDayNumber } from '../oracle/localTime';
import type { MedicationModel, PauseModel } from '../oracle/model';
import { updateTimeline } from '../oracle/timeline';
import { checkUndo } from '../properties/stableForecast';
import { isSynced, runCommand, selectMedication, type Simulation } from './appControl';

type MedicationCommand = (medication: MedicationModel, now: number) => Promise<unknown> | undefined;

/** Runs `command` on the medication `index` of those that have `status`, if there is any. */
const runMedicationCommand = async (
  simulation: Simulation,
  { index, status }: { index: number; status?: string },
  command: MedicationCommand,
) => {
  const medication = selectMedication(simulation, index, status);
  if (medication) {
    await runCommand(simulation, async ({ clock }) => command(medication, clock.getNow()));
  }
};

/** Sets the pauses of `medication`, and offers to undo the app's `change`. */
const changePauses = (
  simulation: Simulation,
  medication: MedicationModel,
  { pauses, change }: { pauses: PauseModel[]; change: app.PauseChange | null },
) => {
  const oldPauses = medication.pauses;
  medication.pauses = pauses;
  simulation.undo = change && {
    before: simulation.observation,
    run: () => {
      medication.pauses = oldPauses;
      return app.undoPauseChange(simulation, change);
    },
  };
};

const endPause = ({ pauses }: MedicationModel, id: string | undefined, resumedAt: number) =>
  pauses.map(pause => (pause.id === id ? { ...pause, resumedAt } : pause));

const keepHomeTime = (simulation: Simulation, medication: MedicationModel, now: number) => {
  const [home, current] = medication.zones.slice(-2);
  if (now - current.start >= MISSED_TIMEOUT_MS) {
    moveToZone(simulation, medication, pick(home, ['zone', 'timeZone']));
  } else if (simulation.observation.doses.some(({ actedAt }) => Number(actedAt) >= current.start)) {
    // The rules do not say whether this undoes the journey or is a second one.
    return undefined;
  } else {
    updateTimeline(medication, { zones: medication.zones.slice(0, -1) });
  }
  medication.keepsHomeTime = true;
  return app.keepHomeTime(simulation, medication.id);
};

export const medicationSteps = {
  pauseMedication: (simulation: Simulation, step: StepOf<'pauseMedication'>) =>
    runMedicationCommand(simulation, step, async (medication, savedAt) => {
      const firstDay = getDayNumber(savedAt, simulation.timeZone) + step.dayOffset;
      const lastDay = firstDay + (step.dayCount ?? Infinity) - 1;
      const change = await app.pauseDays(simulation, medication.id, { firstDay, lastDay });
      const pause = {
        id: change.pauseId,
        isArchive: false,
        firstDay,
        lastDay,
        savedAt,
        resumedAt: Infinity,
      };
      changePauses(simulation, medication, { pauses: [...medication.pauses, pause], change });
    }),

  /** Ends the current pause, or cancels a coming one. */
  resumeMedication: (simulation: Simulation, step: StepOf<'resumeMedication'>) =>
    runMedicationCommand(simulation, step, async (medication, now) => {
      const today = getDayNumber(now, simulation.timeZone);
      const pause = medication.pauses.find(
        each => each.resumedAt === Infinity && each.lastDay >= today,
      );
      if (pause) {
        const change = await app.resumeMedication(simulation, pause.id);
        const pauses = endPause(medication, pause.id, pause.firstDay > today ? -Infinity : now);
        changePauses(simulation, medication, { pauses, change });
      }
    }),

  archiveMedication: (simulation: Simulation, step: StepOf<'archiveMedication'>) =>
    runMedicationCommand(simulation, step, async (medication, savedAt) => {
      const change = await app.archiveMedication(simulation, medication.id);
      const pause = {
        id: String(change?.pauseId),
        isArchive: true,
        firstDay: -Infinity,
        lastDay: Infinity,
        savedAt,
        resumedAt: Infinity,
      };
      changePauses(simulation, medication, { pauses: [...medication.pauses, pause], change });
    }),

  restoreMedication: (simulation: Simulation, { index }: StepOf<'restoreMedication'>) =>
    runMedicationCommand(simulation, { index, status: 'archived' }, async (medication, now) => {
      const change = await app.restoreMedication(simulation, medication.id);
      changePauses(simulation, medication, {
        pauses: endPause(medication, change?.pauseId, now),
        change,
      });
    }),

  deleteMedication: (simulation: Simulation, step: StepOf<'deleteMedication'>) =>
    runMedicationCommand(simulation, step, medication => {
      medication.isDeleted = true;
      return app.deleteMedication(simulation, medication.id);
    }),

  refillStock: (simulation: Simulation, { index, amount }: StepOf<'refillStock'>) =>
    runMedicationCommand(simulation, { index }, async medication => {
      if (medication.initialStockCount !== null) {
        medication.refilledAmount += amount;
        await app.refillStock(simulation, { medicationId: medication.id, amount });
      }
    }),

  toggleHomeTime: (simulation: Simulation, step: StepOf<'toggleHomeTime'>) =>
    runMedicationCommand(simulation, step, (medication, now) => {
      if (!medication.keepsHomeTime) {
        return medication.zones.length > 1 ? keepHomeTime(simulation, medication, now) : undefined;
      }
      const { timeZone } = simulation;
      medication.keepsHomeTime = false;
      moveToZone(simulation, medication, { zone: timeZone, timeZone });
      return app.followLocalTime(simulation, medication.id);
    }),

  undo: async (simulation: Simulation) => {
    const { undo, appLifecycle } = simulation;
    if (undo && appLifecycle.isForeground()) {
      await runCommand(simulation, undo.run);
      if (isSynced(simulation)) {
        checkUndo(simulation, undo.before);
      }
    }
  },
};
