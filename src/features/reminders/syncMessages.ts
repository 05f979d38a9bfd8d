import type { LocalNotification } from '../../shared/services/notifier';
import { isLogged, type ProjectedDose } from '../doses/dose';
import { applyNotificationPlan } from './applyNotificationPlan';
import { buildReviewPayload } from './messagePayloads';
import type { NotificationContext, NotificationServices } from './notificationContext';
import { getNotificationKind } from './notificationIds';
import { findById, isExpired, selectKinds } from './notifierState';

/** Returns true when `dose` is logged, or snoozed past `instant`. */
const isAnswered = (dose: ProjectedDose | undefined, instant: number): boolean =>
  dose !== undefined && (isLogged(dose) || dose.dueAt > instant);

/** Returns `message` with its current content, or null when its subject is settled. */
const refreshMessage = (
  message: LocalNotification,
  { showsNames, timeline }: NotificationContext,
): LocalNotification | null => {
  const doses = message.payload.doseIds.map(doseId => findById(timeline, doseId));
  switch (getNotificationKind(message.id)) {
    case 'review': {
      const [dose] = doses;
      return dose && !isLogged(dose)
        ? { ...message, payload: buildReviewPayload(dose, showsNames) }
        : null;
    }
    case 'intakeTime':
      return doses.some(dose => dose?.actedAt === message.at) ? message : null;
    case 'saveFailure':
      return doses.every(dose => isAnswered(dose, message.at)) ? null : message;
    default:
      return message;
  }
};

/** Removes the notifications that followed an action of the user, once settled or expired. */
export const syncMessages = (
  services: NotificationServices,
  context: NotificationContext,
): Promise<void> => {
  const { now } = context;
  const state = selectKinds(context.state, ['review', 'intakeTime', 'saveFailure', 'testReminder']);
  const isCurrent = (message: LocalNotification) => !isExpired(message, now);
  const due = state.displayed
    .filter(isCurrent)
    .flatMap(message => refreshMessage(message, context) ?? [])
    .map(message => ({ ...message, shouldSound: false }));
  return applyNotificationPlan(
    services,
    { due, upcoming: state.scheduled.filter(isCurrent) },
    { state, now },
  );
};
