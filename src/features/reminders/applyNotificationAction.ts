import { difference } from 'es-toolkit';

import type { NotificationAction } from '../../shared/services/notifier';
import type { DataServices } from '../../shared/services/services';
import { skipDoses, snoozeDoses } from '../doses/commands/stateCommands';
import { takeDoses } from '../doses/commands/takeCommands';
import { isSuperseded } from '../doses/doseQueries';
import { listDoses } from '../doses/doseRows';

const listSupersededDoseIds = async (
  { clock, database }: DataServices,
  doseIds: string[],
): Promise<string[]> => {
  const supersededIds: string[] = [];
  for (const dose of await listDoses(database, doseIds)) {
    if (await isSuperseded(database, dose, clock.getNow())) {
      supersededIds.push(dose.id);
    }
  }
  return supersededIds;
};

/**
 * Applies a notification's button to the doses that it listed. Returns the ids of the doses that
 * stay unlogged until the user has answered an overdose warning or given an intake time.
 */
export const applyNotificationAction = async (
  services: DataServices,
  action: NotificationAction,
  doseIds: string[],
): Promise<string[]> => {
  if (action === 'skip') {
    await skipDoses(services, doseIds);
    return [];
  }
  const supersededIds = await listSupersededDoseIds(services, doseIds);
  const currentIds = difference(doseIds, supersededIds);
  if (action === 'snooze') {
    await snoozeDoses(services, currentIds);
    return supersededIds;
  }
  const { warnedDoseIds } = await takeDoses(services, currentIds);
  return [...supersededIds, ...warnedDoseIds];
};
