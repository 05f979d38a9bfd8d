import { compact } from 'es-toolkit';

import { i18n } from '../../../shared/i18n/i18n';
import { formatFullDate } from '../../../shared/locale/formatDateTime';
import { joinNumbersToUnits } from '../../../shared/locale/lineBreaks';
import type { CalendarDate } from '../../../shared/time/calendarDate';
import {
  describeComingChange,
  describeDosage,
  describeLimits,
} from '../../medications/describeDosage';
import { describePause } from '../../medications/describePause';
import type { Medication } from '../../medications/medication';
import { expandTaper } from '../../schedules/expandTaper';
import type { Schedule } from '../../schedules/schedule';
import type { Emphasis, Paragraph } from '../documentContent';

/** Says how far a taper or a counted course has come. Null for others, and before the start. */
const describeProgress = (schedule: Schedule, today: CalendarDate): string | null => {
  if (schedule.startDate > today) {
    return null;
  }
  const date = formatFullDate(schedule.startDate);
  if (schedule.type === 'taper') {
    const stepNumber = expandTaper(schedule).filter(step => step.startDate <= today).length;
    return i18n.t('report:list.pdf.taperStep', {
      stepNumber,
      stepCount: schedule.steps.length,
      date,
    });
  }
  return schedule.totalDoseCount === null ? null : i18n.t('report:list.pdf.courseStart', { date });
};

const toParagraphs = (texts: (string | null)[], emphasis?: Emphasis): Paragraph[] =>
  compact(texts).map(text => ({ text: joinNumbersToUnits(text), emphasis }));

/** Describes the pauses, schedules, limits and coming change of `medication`. */
export const describeCurrentRegimen = (
  medication: Medication,
  today: CalendarDate,
): Paragraph[] => {
  const pauseLines = medication.pauses.map(pause => describePause(pause, today, 'document'));
  const scheduleLines = medication.schedules.flatMap(schedule => [
    describeProgress(schedule, today),
    ...describeDosage({ ...medication, schedules: [schedule] }, today, 'document'),
  ]);
  return [
    ...toParagraphs(pauseLines, 'bold'),
    ...toParagraphs(scheduleLines),
    ...toParagraphs(describeLimits(medication), 'muted'),
    ...toParagraphs([describeComingChange(medication, today, 'document')], 'bold'),
  ];
};
