import { groupBy } from 'es-toolkit';

import type { AsNeededSummary } from '../../features/doses/day/asNeededSummary';
import type { DayOverview } from '../../features/doses/day/dayOverview';
import type { ProjectedDose } from '../../features/doses/dose';
import type { CalendarDate } from '../../shared/time/calendarDate';

export type CardRow = { key: string; hasDivider?: boolean } & (
  | { kind: 'dose'; dose: ProjectedDose; note?: string }
  | { kind: 'takeAll'; scheduledAt: number; doses: ProjectedDose[] }
  | { kind: 'noDoses'; isToday: boolean }
  | { kind: 'asNeeded'; summary: AsNeededSummary; note?: string }
);

export type DayItem =
  | { kind: 'dateHeader'; key: string; date: CalendarDate; countedDoses: ProjectedDose[] }
  | { kind: 'asNeededHeader'; key: string }
  | (CardRow & { isFirst: boolean; isLast: boolean });

/** The notes of each medication, by its id. */
type MedicationNotes = Record<string, string>;

const toCardItems = (rows: CardRow[]): DayItem[] =>
  rows.map((row, index) => ({ ...row, isFirst: index === 0, isLast: index === rows.length - 1 }));

const buildDoseRows = (doses: ProjectedDose[], notes: MedicationNotes): CardRow[] =>
  Object.entries(groupBy(doses, dose => dose.scheduledAt)).flatMap(
    ([scheduledAt, sharedTimeDoses]): CardRow[] => {
      const isSingle = sharedTimeDoses.length === 1;
      const rows = sharedTimeDoses.map((dose): CardRow => ({
        kind: 'dose',
        key: dose.id,
        dose,
        note: notes[dose.medicationId],
        hasDivider: isSingle,
      }));
      return isSingle
        ? rows
        : [
            {
              kind: 'takeAll',
              key: scheduledAt,
              scheduledAt: Number(scheduledAt),
              doses: sharedTimeDoses,
              hasDivider: true,
            },
            ...rows,
          ];
    },
  );

const buildAsNeededItems = (summaries: AsNeededSummary[], notes: MedicationNotes): DayItem[] => [
  { kind: 'asNeededHeader', key: 'asNeededHeader' },
  ...toCardItems(
    summaries.map(summary => ({
      kind: 'asNeeded',
      key: summary.scheduleId,
      summary,
      note: notes[summary.medication.id],
      hasDivider: true,
    })),
  ),
];

/** Flattens `overview` into the items of a virtualised list: one card a date, then as needed. */
export const buildDayItems = (
  overview: DayOverview,
  notes: MedicationNotes,
  today: CalendarDate,
): DayItem[] => {
  if (overview.medications.length === 0) {
    return [];
  }
  const dosesByDate = { [overview.date]: [], ...groupBy(overview.doses, dose => dose.date) };
  const dateItems = Object.keys(dosesByDate)
    .sort()
    .flatMap((date): DayItem[] => {
      const doses = dosesByDate[date] ?? [];
      const rows: CardRow[] =
        doses.length > 0
          ? buildDoseRows(doses, notes)
          : [{ kind: 'noDoses', key: 'noDoses', isToday: date === today }];
      // Another date shows only some of its doses, so a count would mislead.
      const countedDoses = date === overview.date ? doses : [];
      return [{ kind: 'dateHeader', key: date, date, countedDoses }, ...toCardItems(rows)];
    });
  const showsAsNeeded = overview.date === today && overview.asNeededSummaries.length > 0;
  return showsAsNeeded
    ? [...dateItems, ...buildAsNeededItems(overview.asNeededSummaries, notes)]
    : dateItems;
};
