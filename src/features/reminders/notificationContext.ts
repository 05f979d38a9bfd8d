import { sql } from 'kysely';

import type { Services } from '../../shared/services/services';
import { toCalendarDate } from '../../shared/time/calendarDate';
import type { ProjectedDose } from '../doses/dose';
import type { DoseFacts } from '../doses/projection/doseFacts';
import { loadDoseFacts } from '../doses/projection/loadDoseFacts';
import { projectTimeline } from '../doses/projection/projectDoses';
import { compareByName } from '../medications/medicationQueries';
import { findCurrentPause } from '../medications/pause';
import { readNotifierState, type NotifierState } from './notifierState';

/** The number of scheduled notifications that iOS keeps. */
export const MAX_SCHEDULED_COUNT = 64;

export type NotificationServices = Pick<Services, 'clock' | 'database' | 'notifier'>;

/** All that the notifications follow from, read once for each sync. */
export type NotificationContext = {
  now: number;
  state: NotifierState;
  repeatMinutes: number | null;
  showsNames: boolean;
  /** Sorted by name, which is the order in which a notification lists its doses. */
  allFacts: DoseFacts[];
  /** The recent doses of every medication, and more coming ones than the queue can hold. */
  timeline: ProjectedDose[];
  /** For each dose whose reminder was scheduled or displayed, the `dueAt` that it was for. */
  deliveredDueAtByDoseId: Map<string, number>;
};

const DELIVERY_ENTRIES = sql<string>`(select json_group_array(json_array(doseId, dueAt)) from reminderDelivery)`;

const projectNotifiedDoses = (facts: DoseFacts, now: number): ProjectedDose[] => {
  const { pauses, status } = facts.medication;
  const doses = projectTimeline(facts, now, { end: now + 1, extraCount: MAX_SCHEDULED_COUNT });
  // The history of an archived or paused medication keeps its misses, but nothing may ask for them.
  const isStopped =
    status === 'archived' || findCurrentPause(pauses, toCalendarDate(now)) !== undefined;
  return isStopped ? doses.filter(dose => dose.state !== 'missed') : doses;
};

export const loadNotificationContext = async ({
  clock,
  database,
  notifier,
}: NotificationServices): Promise<NotificationContext> => {
  const state = await readNotifierState(notifier);
  const now = clock.getNow();
  const { repeatMinutes, showsNamesInNotifications, deliveryEntries } = await database
    .selectFrom('profile')
    .select(['repeatMinutes', 'showsNamesInNotifications', DELIVERY_ENTRIES.as('deliveryEntries')])
    .executeTakeFirstOrThrow();
  const allFacts = await loadDoseFacts(database, now);
  allFacts.sort((first, second) => compareByName(first.medication, second.medication));
  return {
    now,
    state,
    repeatMinutes,
    showsNames: showsNamesInNotifications === 1,
    allFacts,
    timeline: allFacts.flatMap(facts => projectNotifiedDoses(facts, now)),
    deliveredDueAtByDoseId: new Map(JSON.parse(deliveryEntries) as [string, number][]),
  };
};
