import type { NotificationAction } from '../../shared/services/notifier';
import type { DataServices, Services } from '../../shared/services/services';
import { getChangedDose, type DoseChange } from '../doses/commands/changeDoses';
import { skipDoses, snoozeDoses } from '../doses/commands/stateCommands';
import { takeDoses } from '../doses/commands/takeCommands';
import { isLogged, type NamedDose } from '../doses/dose';
import { listDoseDetails } from '../doses/doseQueries';
import { getProfile } from '../profile/profile';
import { buildIntakeTimePayload, buildMessagePayload, buildReviewPayload } from './messagePayloads';
import { createNotificationId } from './notificationIds';
import { enqueueReviews, type ReminderStore } from './reminderStore';

const COMMANDS: Record<
  NotificationAction,
  (services: DataServices, doseIds: string[]) => Promise<DoseChange[]>
> = {
  take: async (services, doseIds) => (await takeDoses(services, { doseIds })).changes,
  skip: skipDoses,
  snooze: (services, doseIds) => snoozeDoses(services, { doseIds }),
};

const displayReviews = async (
  { database, notifier }: Services,
  doses: NamedDose[],
): Promise<void> => {
  const { showsNamesInNotifications } = await getProfile(database);
  for (const dose of doses) {
    await notifier.display(
      createNotificationId('review', dose.id),
      buildReviewPayload(dose, showsNamesInNotifications === 1),
    );
  }
};

/** Take on a missed dose records the current time, which may not be the time of the intake. */
const offerTimeCorrection = async (
  { notifier }: Services,
  changes: DoseChange[],
): Promise<void> => {
  const lateIntakes = changes
    .filter(({ before, after }) => before?.state === 'missed' && after?.state === 'taken')
    .map(getChangedDose);
  const actedAt = lateIntakes[0]?.actedAt;
  if (actedAt) {
    const payload = buildIntakeTimePayload(
      actedAt,
      lateIntakes.map(({ id }) => id),
    );
    await notifier.displaySilently(createNotificationId('intakeTime', actedAt), actedAt, payload);
  }
};

/**
 * Applies a notification's button to the doses that it listed, and asks about those that need a
 * question first. The stored doses must be up to date.
 */
export const handleNotificationAction = async (
  services: Services,
  store: ReminderStore,
  { action, doseIds }: { action: NotificationAction; doseIds: string[] },
): Promise<void> => {
  const { appLifecycle, clock, database } = services;
  const changes = await COMMANDS[action](services, doseIds);
  if (changes.length > 0) {
    store.setState({ lastResult: { action, changes, at: clock.getNow() } });
  }
  await offerTimeCorrection(services, changes);
  if (changes.length >= doseIds.length) {
    return;
  }

  const changedIds = changes.map(change => getChangedDose(change).id);
  const doses = (await listDoseDetails(database, doseIds, clock.getNow())).map(({ dose }) => dose);
  const unansweredDoses = doses.filter(dose => !isLogged(dose) && !changedIds.includes(dose.id));
  enqueueReviews(
    store,
    unansweredDoses.map(({ id }) => id),
  );
  if (!appLifecycle.isForeground()) {
    await displayReviews(services, unansweredDoses);
  }
  if (doses.length < doseIds.length) {
    throw new RangeError(`doseIds must refer to doses, found ${doses.length} of ${doseIds.length}`);
  }
};

export const displaySaveFailure = async (
  { notifier }: Services,
  doseIds: string[],
): Promise<void> => {
  await notifier.display(
    createNotificationId('saveFailure'),
    buildMessagePayload('saveFailure', doseIds),
  );
};
