import { differenceBy, omit } from 'es-toolkit';

import { LOGGED_STATES, type Dose } from '../../../src/features/doses/dose';
import { listExpectedDoses } from '../oracle';
import { listActiveMedications, selectDoses, type SimulationState } from '../simulationState';
import { isReminder } from './reminderOutcome';

/** Each future dose, stored or in a reminder, is one that the oracle expects, and occurs once. */
export const checkFutureDoses = async (state: SimulationState) => {
  const now = state.clock.getNow();
  const pendingDoses = await state.database
    .selectFrom('doseEvent')
    .select(['id', 'scheduledAt', 'snoozedUntil'])
    .where('state', '=', 'pending')
    .execute();
  const snoozeByDoseId = new Map(pendingDoses.map(dose => [dose.id, dose.snoozedUntil]));
  const queuedDoses = state.notifier
    .getSnapshot()
    .scheduled.filter(isReminder)
    .flatMap(({ at, payload }) => payload.doseIds.map(id => ({ id, at })));
  const futureDoses = [
    ...pendingDoses.map(({ id, scheduledAt }) => ({ id, at: Number(scheduledAt) })),
    ...queuedDoses.filter(({ id, at }) => at !== snoozeByDoseId.get(id)),
  ].filter(({ at }) => at > now);

  const expectedDoses = listExpectedDoses(listActiveMedications(state), {
    timeZone: state.timeZone,
    after: now,
    until: Math.max(now, ...futureDoses.map(({ at }) => at)),
  });
  for (const dose of differenceBy(futureDoses, expectedDoses, ({ id, at }) => `${id}@${at}`)) {
    const time = new Date(dose.at).toISOString();
    state.reportViolation('doseIntegrity', `No schedule asks for dose ${dose.id} at ${time}`);
  }
  if (new Set(queuedDoses.map(({ id }) => id)).size < queuedDoses.length) {
    state.reportViolation('doseIntegrity', 'The scheduled reminders list a dose twice');
  }
};

/** A logged dose takes the id of its time when an edit moves that time. */
const serializeContent = (dose: Dose) => JSON.stringify(omit(dose, ['id', 'notificationId']));

/** The logged doses differ from those before the step only where the user changed them. */
export const checkLoggedDoses = async (state: SimulationState) => {
  const { loggedIds, correctedIds } = state.userChanges;
  const loggedDoses = await selectDoses(state).where('state', 'in', LOGGED_STATES).execute();
  const changedDoses = [
    ...differenceBy(state.loggedDoses, loggedDoses, serializeContent),
    ...differenceBy(loggedDoses, state.loggedDoses, serializeContent).filter(
      ({ id }) => !loggedIds.has(id),
    ),
  ];
  for (const dose of changedDoses.filter(({ id }) => !correctedIds.has(id))) {
    state.reportViolation('doseIntegrity', `Logged dose ${dose.id} changed without the user`);
  }
  state.loggedDoses = loggedDoses;
  loggedIds.clear();
  correctedIds.clear();
};
