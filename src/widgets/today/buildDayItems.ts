import { partition } from 'es-toolkit';

import type { DayOverview } from '../../features/doses/day/dayOverview';
import { getDisplayDate, isLogged } from '../../features/doses/dose';
import { getStoredStatus } from '../../features/doses/doseStatus';
import type { Medication } from '../../features/medications/medication';
import { toCalendarDate } from '../../shared/time/calendarDate';
import { toCardItems, type CardRow, type CardRowOf, type DayItem, type Section } from './dayItems';
import { buildGroupRows, groupDoses, toListedDose, type ListedDose } from './groupDoses';
import type { PinnedDoses } from './pinnedDoses';

export type DayView = {
  now: number;
  pinnedDoses: PinnedDoses;
  /** The sections that are not in their default state. */
  isExpandedBySection: Partial<Record<Section, boolean>>;
  /** The doses of a tapped notification, which are not collapsed when they are missed. */
  subjectDoseIds: string[];
};

const isDue = ({ layoutStatus }: ListedDose): boolean => layoutStatus === 'due';

const isOverdue = ({ layoutStatus }: ListedDose): boolean =>
  layoutStatus === 'missed' || layoutStatus === 'optional';

const buildToggle = (section: Section, doses: ListedDose[], isExpanded: boolean): CardRow => ({
  kind: 'sectionToggle',
  key: section,
  section,
  doses: doses.map(({ layoutDose }) => layoutDose),
  isExpanded,
});

const buildMessageCard = (message: CardRowOf<'message'>['message']): DayItem[] =>
  toCardItems([{ kind: 'message', key: message, message }]);

const buildTitledCard = (title: CardRowOf<'heading'>['title'], rows: CardRow[]): DayItem[] =>
  rows.length > 0 ? toCardItems([{ kind: 'heading', key: title, title }, ...rows]) : [];

const buildTravelCard = ({ travelGaps }: DayOverview, isExpanded: boolean): DayItem[] => {
  if (!travelGaps) {
    return [];
  }
  const rows: CardRow[] = [
    { kind: 'travelIntro', key: 'travelIntro' },
    ...travelGaps.map((gap): CardRow => ({
      kind: 'travelGap',
      key: `travel/${gap.medication.id}`,
      gap,
    })),
  ];
  return toCardItems([buildToggle('travel', [], isExpanded), ...(isExpanded ? rows : [])]);
};

const buildIntakesCard = ({ unscheduledDoses }: DayOverview): DayItem[] =>
  buildTitledCard(
    'intakes',
    unscheduledDoses.map(dose => ({
      kind: 'compactDose',
      key: dose.id,
      dose,
      status: getStoredStatus(dose),
    })),
  );

const buildAsNeededCard = ({ asNeededSummaries }: DayOverview): DayItem[] =>
  buildTitledCard(
    'asNeeded',
    asNeededSummaries.map(summary => ({ kind: 'asNeeded', key: summary.scheduleId, summary })),
  );

const hasNotice = ({ status, comingRegimen, pauses, homeTimeZone }: Medication): boolean =>
  status === 'active' && (comingRegimen !== null || pauses.length > 0 || homeTimeZone !== null);

const buildNoticesCard = ({ medications }: DayOverview): DayItem[] =>
  buildTitledCard(
    'notices',
    medications
      .filter(hasNotice)
      .map(medication => ({ kind: 'notice', key: `notice/${medication.id}`, medication })),
  );

/** Returns the collapsed lines, then the groups that need an answer. */
const buildCurrentItems = (doses: ListedDose[], view: DayView): DayItem[] => {
  const today = toCalendarDate(view.now);
  const buildRows = (group: ListedDose[], isPrimary = false) =>
    buildGroupRows(group, { date: today, today, isPrimary });
  const loggedDoses = doses.filter(({ layoutDose }) => isLogged(layoutDose));
  const [overdueDoses, openDoses] = partition(
    doses.filter(({ hasActions }) => hasActions),
    isOverdue,
  );
  const openGroups = groupDoses(openDoses);
  const primaryGroup = openGroups.find(group => group.some(isDue));
  const showsLogged = view.isExpandedBySection.logged ?? false;
  const showsOverdue =
    view.isExpandedBySection.overdue ??
    overdueDoses.some(({ dose }) => view.subjectDoseIds.includes(dose.id));

  return [
    ...toCardItems([
      ...(loggedDoses.length > 0 ? [buildToggle('logged', loggedDoses, showsLogged)] : []),
      ...groupDoses(showsLogged ? loggedDoses : []).flatMap(group => buildRows(group)),
      ...(primaryGroup && overdueDoses.length > 0
        ? [buildToggle('overdue', overdueDoses, showsOverdue)]
        : []),
    ]),
    ...[...groupDoses(showsOverdue || !primaryGroup ? overdueDoses : []), ...openGroups].flatMap(
      group => toCardItems(buildRows(group, group === primaryGroup)),
    ),
  ];
};

const buildTodayItems = (overview: DayOverview, doses: ListedDose[], view: DayView): DayItem[] => {
  const { date, lowStockMedications: medications } = overview;
  const hasDueDose = doses.some(isDue);
  const unloggedDoses = doses.filter(({ layoutDose }) => !isLogged(layoutDose));
  const laterGroups = groupDoses(unloggedDoses.filter(({ hasActions }) => !hasActions));
  const hasOwnDoses = doses.some(({ dose }) => dose.date === date || getDisplayDate(dose) === date);
  const refills: DayItem = {
    kind: 'refills',
    key: 'refills',
    medications,
    isCollapsed: hasDueDose,
  };

  return [
    ...buildTravelCard(overview, view.isExpandedBySection.travel ?? !hasDueDose),
    ...buildCurrentItems(doses, view),
    // Below the buttons, so that the banner that a Take causes moves none of them.
    ...(medications.length > 0 ? [refills] : []),
    ...toCardItems(laterGroups.flatMap(group => buildGroupRows(group, { date, today: date }))),
    ...(hasOwnDoses ? [] : buildMessageCard('noDosesToday')),
    ...(hasOwnDoses && unloggedDoses.length === 0 ? buildMessageCard('allLogged') : []),
    ...buildAsNeededCard(overview),
    ...buildIntakesCard(overview),
    ...buildNoticesCard(overview),
  ];
};

/** Flattens `overview` into the items of a virtualised list. Only today's list collapses. */
export const buildDayItems = (overview: DayOverview, view: DayView): DayItem[] => {
  const { date, medications } = overview;
  const { now, pinnedDoses } = view;
  const today = toCalendarDate(now);
  const doses = overview.doses.map(dose => toListedDose(dose, pinnedDoses[dose.id] ?? dose, now));

  if (medications.length === 0) {
    return [];
  }
  if (date === today) {
    return buildTodayItems(overview, doses, view);
  }
  return [
    ...groupDoses(doses).flatMap(group => toCardItems(buildGroupRows(group, { date, today }))),
    ...(doses.length === 0
      ? buildMessageCard(overview.hasUnknownDoses ? 'unknownDoses' : 'noDoses')
      : []),
    ...buildIntakesCard(overview),
  ];
};
