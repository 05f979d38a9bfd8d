import { compact, isEqual, sortBy } from 'es-toolkit';

import { i18n } from '../../shared/i18n/i18n';
import { formatDuration } from '../../shared/locale/formatDateTime';
import type { CalendarDate } from '../../shared/time/calendarDate';
import { describeCourse, formatDateForTarget, type TextTarget } from '../schedules/describeCourse';
import { expandTaper } from '../schedules/expandTaper';
import type { ScheduleOf } from '../schedules/schedule';
import { formatAmount } from './amounts';
import { formatMedicationLabel, getDoseAmount, type Medication } from './medication';
import { getEffectiveDate, getMinGapMs, type Limits, type RegimenFields } from './regimen';

/** A line can contain commas. */
const LINE_SEPARATOR = '; ';

export type Dosage = Pick<RegimenFields, 'doseAmount' | 'doseUnit' | 'schedules'>;

/**
 * Returns a line such as "2 tablets · Every day at 8:00 AM" for each schedule and each step of a
 * taper, in date order. It omits those whose end date is before `referenceDate`.
 */
export const describeDosage = (
  dosage: Dosage,
  referenceDate: CalendarDate,
  target: TextTarget = 'screen',
): string[] =>
  sortBy(dosage.schedules.flatMap(expandTaper), ['startDate'])
    .filter(({ endDate }) => endDate === null || endDate >= referenceDate)
    .map(schedule =>
      i18n.t('schedules:withAmount', {
        amount: formatAmount(getDoseAmount(dosage, schedule), dosage.doseUnit),
        schedule: describeCourse(schedule, referenceDate, target),
      }),
    );

const summarizeTaper = (
  dosage: Dosage,
  taper: ScheduleOf<'taper'>,
  today: CalendarDate,
): string[] => {
  const [currentLine, ...laterLines] = describeDosage({ ...dosage, schedules: [taper] }, today);
  if (currentLine === undefined) {
    return [];
  }
  const stepCount = taper.steps.length;
  const stepNumber = stepCount - laterLines.length;
  const nextStep = taper.steps[stepNumber];
  return [
    currentLine,
    nextStep
      ? i18n.t('schedules:taperStep', {
          stepNumber,
          stepCount,
          nextAmount: formatAmount(nextStep.amount, dosage.doseUnit),
        })
      : i18n.t('schedules:lastTaperStep'),
  ];
};

/** Like `describeDosage`, but a taper has only its current step and a line for its progress. */
export const summarizeDosage = (dosage: Dosage, today: CalendarDate): string[] =>
  sortBy(dosage.schedules, ['startDate']).flatMap(schedule =>
    schedule.type === 'taper'
      ? summarizeTaper(dosage, schedule, today)
      : describeDosage({ ...dosage, schedules: [schedule] }, today),
  );

/** Returns a line for the minimum gap and one for the daily maximum, where they are set. */
export const describeLimits = (limits: Limits): string[] =>
  compact([
    limits.minGapHours !== null &&
      i18n.t('schedules:limits.minGap', { duration: formatDuration(getMinGapMs(limits)) }),
    limits.maxPerDay !== null &&
      i18n.t('schedules:limits.maxPerDay', {
        amount: formatAmount(limits.maxPerDay, limits.doseUnit),
      }),
  ]);

/** Describes the name, the dosage and the limits of `next` where they differ from `previous`. */
export const describeRegimenChange = (
  { previous, next }: { previous: RegimenFields; next: RegimenFields },
  effectiveDate: CalendarDate,
  target: TextTarget = 'screen',
): string[] => {
  const describeSections = (regimen: RegimenFields): string[][] => {
    const dosageLines = describeDosage(regimen, effectiveDate, target);
    const limitLines = describeLimits(regimen);
    return [
      [formatMedicationLabel(regimen.name, regimen.strength)],
      dosageLines.length > 0 ? dosageLines : [i18n.t('schedules:noMoreDoses')],
      limitLines.length > 0 ? limitLines : [i18n.t('schedules:limits.none')],
    ];
  };
  const previousSections = describeSections(previous);
  return describeSections(next)
    .filter((lines, index) => !isEqual(lines, previousSections[index]))
    .flat();
};

/** Returns text such as "From Mon, Mar 8: 2 tablets · Every day at 8:00 AM", or null. */
export const describeComingChange = (
  medication: Medication,
  today: CalendarDate,
  target: TextTarget = 'screen',
): string | null => {
  const next = medication.comingRegimen;
  if (!next) {
    return null;
  }
  const effectiveDate = getEffectiveDate(next);
  const date = formatDateForTarget(effectiveDate, today, target);
  const lines = describeRegimenChange({ previous: medication, next }, effectiveDate, target);
  return lines.length > 0
    ? i18n.t('schedules:comingChange', { date, changes: lines.join(LINE_SEPARATOR) })
    : i18n.t('schedules:comingScheduleChange', { date });
};
