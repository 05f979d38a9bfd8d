import { isEqual, sumBy } from 'es-toolkit';

import { WRITE_METHODS } from '../../fakes/fakeNotifier';
import { deletePendingRows } from '../appAdapter';
import { syncApp, type Simulation } from '../steps/appControl';

const takeSnapshot = ({ notifier, observation }: Simulation) => ({
  notifierWriteCount: sumBy(WRITE_METHODS, notifier.getCallCount),
  doses: observation.doses,
});

/** A sync that directly follows a completed one changes no dose and no notification. */
export const checkSecondSync = async (simulation: Simulation, { deletesPendingRows = false }) => {
  const snapshot = takeSnapshot(simulation);
  if (deletesPendingRows) {
    await deletePendingRows(simulation);
  }
  await syncApp(simulation);
  if (!isEqual(takeSnapshot(simulation), snapshot)) {
    const message = `A second sync made changes (deletesPendingRows: ${deletesPendingRows})`;
    simulation.reportViolation('syncIndependence', message);
  }
};
