import { groupBy, sortBy } from 'es-toolkit';

import { describeDoseCaution } from '../../features/doses/describeDose';
import { canTake, getDisplayDate, isLogged, type ProjectedDose } from '../../features/doses/dose';
import { getDoseStatus, isPostponed, type DoseStatus } from '../../features/doses/doseStatus';
import type { CalendarDate } from '../../shared/time/calendarDate';
import type { CardRow } from './dayItems';

/** `layoutDose` decides the position and the size of the row, and `dose` its content. */
export type ListedDose = {
  dose: ProjectedDose;
  status: DoseStatus;
  layoutDose: ProjectedDose;
  layoutStatus: DoseStatus;
  hasActions: boolean;
};

export const toListedDose = (
  dose: ProjectedDose,
  layoutDose: ProjectedDose,
  now: number,
): ListedDose => ({
  dose,
  status: getDoseStatus(dose, now),
  layoutDose,
  layoutStatus: getDoseStatus(layoutDose, now),
  hasActions: !isLogged(layoutDose) && canTake(layoutDose, now),
});

/** A postponed dose is listed at the time at which it falls due, below the doses that are due. */
const getListedAt = ({ layoutDose, layoutStatus }: ListedDose): number =>
  isPostponed(layoutStatus) ? layoutDose.dueAt : layoutDose.scheduledAt;

const getGroupKey = (listedDose: ListedDose): string => {
  const { layoutDose, layoutStatus } = listedDose;
  const isHistory = isLogged(layoutDose) || layoutStatus === 'missed';
  return [layoutDose.scheduledAt, getListedAt(listedDose), isHistory || layoutStatus].join();
};

/** Groups `doses` by time, in time order. The pending doses of a group share their status. */
export const groupDoses = (doses: ListedDose[]): ListedDose[][] =>
  Object.values(groupBy(sortBy(doses, [getListedAt]), getGroupKey));

type GroupContext = { date: CalendarDate; today: CalendarDate; isPrimary?: boolean };

/** Returns the header and the rows of `group`. `isPrimary` gives it the screen's main button. */
export const buildGroupRows = (
  group: ListedDose[],
  { date, today, isPrimary = false }: GroupContext,
): CardRow[] => {
  const actionDoses = group.filter(({ hasActions }) => hasActions);
  const first = actionDoses[0] ?? group[0];
  if (!first) {
    return [];
  }
  const isInsideGap = first.layoutStatus === 'waiting' || first.layoutStatus === 'insideGap';
  const hasButtons = actionDoses.length > 1 && !isInsideGap;
  const unansweredDoses = actionDoses.filter(({ dose, layoutDose }) => dose === layoutDose);

  const header: CardRow = {
    kind: 'groupHeader',
    key: `group/${first.dose.id}`,
    dose: first.layoutDose,
    status: first.hasActions ? first.layoutStatus : null,
    showsDate: getDisplayDate(first.dose) !== (first.hasActions ? today : date),
    unansweredDoseIds: unansweredDoses.map(({ dose }) => dose.id),
    hasButtons,
    isPrimary,
  };
  const rows = group.map(({ dose, status, layoutDose, layoutStatus, hasActions }): CardRow =>
    hasActions
      ? {
          kind: 'actionDose',
          key: dose.id,
          dose,
          status,
          caution: describeDoseCaution(layoutDose, layoutStatus, today),
          hasSnooze: layoutStatus === 'due',
          isAnswered: dose !== layoutDose,
          isPrimary: isPrimary && !hasButtons,
        }
      : { kind: 'compactDose', key: dose.id, dose, status },
  );
  return [header, ...rows];
};
