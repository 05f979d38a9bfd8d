import { compact, memoize, sumBy, uniq } from 'es-toolkit';

import { i18n } from '../../shared/i18n/i18n';
import {
  formatRelativeDateTime,
  formatShortDate,
  formatTime,
} from '../../shared/locale/formatDateTime';
import { formatList } from '../../shared/locale/formatList';
import type { NotificationPayload } from '../../shared/services/notifier';
import { toCalendarDate } from '../../shared/time/calendarDate';
import { getOnTimeAt, type DoseTiming, type ProjectedDose } from '../doses/dose';
import { formatAmount } from '../medications/amounts';
import { formatMedicationLabel } from '../medications/medication';
import type { ReminderKind } from './notificationIds';

/** The title still counts every medication. */
const MAX_LISTED_DOSE_COUNT = 20;
// An expanded notification shows about this much.
const VISIBLE_LINE_COUNT = 8;
const LINE_LENGTH = 40;

type ReminderDose = Pick<
  ProjectedDose,
  'id' | 'medicationId' | 'name' | 'strength' | 'amount' | 'unit'
> &
  Pick<ProjectedDose, 'instructions' | 'ringsAsAlarm' | 'recentIntakeAt'> &
  Pick<DoseTiming, 'scheduledAt' | 'dueAt' | 'gapEndsAt'>;

export type ReminderPayloadBuilder = (
  kind: ReminderKind,
  doses: ReminderDose[],
) => NotificationPayload;

const describeAmount = (dose: ReminderDose): string =>
  i18n.t('notifications:doseLine', {
    name: formatMedicationLabel(dose.name, dose.strength),
    amount: formatAmount(dose.amount, dose.unit),
  });

const describeRecentIntake = ({ recentIntakeAt, dueAt }: ReminderDose): string | null =>
  recentIntakeAt === null
    ? null
    : i18n.t('notifications:recentIntake', {
        dateTime: formatRelativeDateTime(recentIntakeAt, toCalendarDate(dueAt)),
      });

/** Adds the date to the time of a dose that was snoozed into a later day. */
const formatDoseTimes = (doses: ReminderDose[]): string => {
  const dueDate = toCalendarDate(Math.max(...doses.map(dose => dose.dueAt)));
  const instants = uniq(doses.map(getOnTimeAt)).sort((first, second) => first - second);
  return formatList(
    instants.map(instant => {
      const date = toCalendarDate(instant);
      const time = formatTime(instant);
      return date === dueDate ? time : `${time} (${formatShortDate(date, dueDate)})`;
    }),
  );
};

/** The dash attaches `text` to the dose above it, and not to the one below. */
const formatDoseNote = (text: string): string => `– ${text.replace(/\s+/g, ' ')}`;

const describeWithoutNames = (doses: ReminderDose[]): (string | null)[] => [
  ...uniq(doses.map(describeRecentIntake)),
  doses.some(dose => dose.instructions)
    ? i18n.t('notifications:hiddenInstructionsBody')
    : i18n.t('notifications:hiddenNamesBody'),
];

const describeWithNames = (
  doses: ReminderDose[],
  getAmountLine: typeof describeAmount,
): (string | null)[] => {
  const listedDoses = doses.slice(0, MAX_LISTED_DOSE_COUNT);
  const count = doses.length - listedDoses.length;
  const remainderLine = count > 0 ? i18n.t('notifications:moreDoses', { count }) : null;
  const lines = listedDoses.flatMap(dose => [
    getAmountLine(dose),
    ...compact([describeRecentIntake(dose), dose.instructions]).map(formatDoseNote),
  ]);
  // The system cuts off a long body, which could hide an instruction above Take all.
  const wrappedLineCount = sumBy(lines, line => Math.ceil(line.length / LINE_LENGTH));
  const canHideInstructions =
    doses.some(dose => dose.instructions) && wrappedLineCount > VISIBLE_LINE_COUNT;
  return [
    canHideInstructions ? i18n.t('notifications:longInstructions') : null,
    ...lines,
    remainderLine,
  ];
};

/** Returns a function that builds the reminders of one sync, in the language of that moment. */
export const createReminderPayloadBuilder = ({
  showsNames,
  allowsAlarms,
}: {
  showsNames: boolean;
  allowsAlarms: boolean;
}): ReminderPayloadBuilder => {
  // A sync describes the same few doses in 64 notifications, and translation dominates its time.
  const getAmountLine = memoize(describeAmount, {
    getCacheKey: ({ name, strength, amount, unit }) =>
      JSON.stringify([name, strength, amount, unit]),
  });

  return (kind, doses) => {
    const lines = showsNames
      ? describeWithNames(doses, getAmountLine)
      : describeWithoutNames(doses);
    return {
      category: doses.length === 1 ? 'singleDose' : 'doseGroup',
      title: i18n.t(`notifications:${kind}Title`, {
        count: uniq(doses.map(dose => dose.medicationId)).length,
        time: formatDoseTimes(doses),
      }),
      body: compact(lines).join('\n'),
      doseIds: doses.map(dose => dose.id),
      isAlarm: allowsAlarms && kind !== 'missed' && doses.some(dose => dose.ringsAsAlarm),
    };
  };
};
