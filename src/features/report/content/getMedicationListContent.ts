import { millisecondsInDay } from 'date-fns/constants';
import { compact, keyBy, partition, sortBy } from 'es-toolkit';

import { i18n } from '../../../shared/i18n/i18n';
import {
  formatFullDate,
  formatFullDateTime,
  formatTime,
} from '../../../shared/locale/formatDateTime';
import { formatUtcOffset } from '../../../shared/locale/formatUtcOffset';
import { joinNumbersToUnits } from '../../../shared/locale/lineBreaks';
import type { DataServices } from '../../../shared/services/services';
import {
  getDateAtOffset,
  toCalendarDate,
  type CalendarDate,
} from '../../../shared/time/calendarDate';
import { getUtcOffsetMinutes } from '../../../shared/time/utcOffset';
import { formatAmount } from '../../medications/amounts';
import type { Medication } from '../../medications/medication';
import { listMedications } from '../../medications/medicationQueries';
import { getProfile } from '../../profile/profile';
import type { Cell, DocumentContent, Paragraph, Row } from '../documentContent';
import { describeCurrentRegimen } from './describeCurrentRegimen';
import { formatMedicationCell } from './formatValues';
import { listLastIntakes, type LastIntake } from './listLastIntakes';
import { listCompletedCourses, listSchedulePeriods, type CompletedCourse } from './schedulePeriods';

/** A finished course is listed for this long after its last intake, because it may still act. */
const FINISHED_COURSE_RETENTION_MS = 14 * millisecondsInDay;

const removeEndedSchedules = (
  medication: Medication,
  completedCourses: CompletedCourse[],
  today: CalendarDate,
): Medication => {
  const openIds = listSchedulePeriods(medication, completedCourses)
    .filter(({ isCompleted, lastDate }) => !isCompleted && (lastDate ?? today) >= today)
    .map(({ schedule }) => schedule.id);
  const schedules = medication.schedules.filter(({ id }) => openIds.includes(id));
  return { ...medication, schedules: sortBy(schedules, ['startDate']) };
};

const describeLastIntake = (medication: Medication, intake: LastIntake | undefined): Cell => {
  if (!intake) {
    return [{ text: i18n.t('report:list.pdf.noIntake'), emphasis: 'muted' }];
  }
  const { actedAt, utcOffsetMinutes, name, strength } = intake;
  const isSameProduct = name === medication.name && strength === medication.strength;
  return compact([
    formatFullDate(getDateAtOffset(actedAt, utcOffsetMinutes)),
    i18n.t('report:pdf.intake', {
      time: formatTime(actedAt, utcOffsetMinutes),
      amount: joinNumbersToUnits(formatAmount(intake.amount, intake.unit)),
    }),
    // After travel, the reader needs the offset to tell how long ago the intake was.
    utcOffsetMinutes !== getUtcOffsetMinutes(actedAt) && formatUtcOffset(utcOffsetMinutes),
    !isSameProduct && formatMedicationCell(name, strength),
  ]).join('\n');
};

const buildRow = (medication: Medication, regimen: Cell, intake: LastIntake | undefined): Row => {
  const { name, strength, purpose, instructions } = medication;
  const purposeParagraphs: Paragraph[] = purpose ? [{ text: purpose, emphasis: 'regular' }] : [];
  return {
    cells: [
      [{ text: formatMedicationCell(name, strength) }, ...purposeParagraphs],
      regimen,
      instructions ?? '',
      describeLastIntake(medication, intake),
    ],
  };
};

/** Joins the lines of `allergies`, because the top of the first page cannot continue on another. */
const describeAllergies = (allergies: string | null): Paragraph =>
  allergies
    ? {
        text: i18n.t('report:list.pdf.allergies', {
          allergies: allergies.replace(/[\s,;]*\n\s*/g, '; '),
        }),
        emphasis: 'bold',
      }
    : { text: i18n.t('report:list.pdf.allergiesNotEntered') };

export const getMedicationListContent = async (
  services: DataServices,
): Promise<DocumentContent> => {
  const now = services.clock.getNow();
  const today = toCalendarDate(now);
  const { patientName, allergies } = await getProfile(services.database);
  const completedCourses = await listCompletedCourses(services.database);
  const intakeById = keyBy(await listLastIntakes(services), intake => intake.medicationId);
  const [currentMedications, finishedMedications] = partition(
    (await listMedications(services))
      .filter(({ status }) => status === 'active')
      .map(medication => removeEndedSchedules(medication, completedCourses, today)),
    ({ schedules, comingRegimen }) => schedules.length > 0 || comingRegimen !== null,
  );
  const currentRows = currentMedications.map(medication =>
    buildRow(medication, describeCurrentRegimen(medication, today), intakeById[medication.id]),
  );
  const finishedCell: Cell = [{ text: i18n.t('report:list.pdf.finished'), emphasis: 'bold' }];
  const finishedRows = finishedMedications
    .filter(({ id }) => now - (intakeById[id]?.actedAt ?? -Infinity) < FINISHED_COURSE_RETENTION_MS)
    .map(medication => buildRow(medication, finishedCell, intakeById[medication.id]));

  return {
    title: i18n.t('report:list.title'),
    source: i18n.t('report:pdf.source', { date: formatFullDateTime(now) }),
    shortTitle: i18n.t('report:list.pdf.shortTitle', { date: formatFullDate(today) }),
    patientName,
    introduction: [describeAllergies(allergies)],
    sections: [
      {
        title: i18n.t('report:list.pdf.sectionTitle', { date: formatFullDate(today) }),
        emptyText: i18n.t('report:list.pdf.empty'),
        table: {
          columns: [
            { title: i18n.t('report:list.pdf.medication'), width: 22, isBold: true },
            { title: i18n.t('report:pdf.regimen'), width: 42, hasHangingIndent: true },
            { title: i18n.t('report:list.pdf.instructions'), width: 19 },
            { title: i18n.t('report:list.pdf.lastIntake'), width: 19 },
          ],
          rows: [...currentRows, ...finishedRows],
        },
      },
    ],
    prefersOnePage: true,
  };
};
