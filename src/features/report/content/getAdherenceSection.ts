import { keyBy, sortBy } from 'es-toolkit';

import { i18n } from '../../../shared/i18n/i18n';
import { toCalendarDate } from '../../../shared/time/calendarDate';
import {
  countDoses,
  countDosesByMedication,
  COUNTED_STATES,
  formatAdherence,
  getAdherencePercent,
  sumDoseCounts,
  type DoseCounts,
} from '../../insights/adherence';
import { listMedications } from '../../medications/medicationQueries';
import { describeRegimen } from './describeRegimen';
import { formatMedicationCell } from './formatValues';
import type { SectionContent, SectionInput } from './reportContent';

/**
 * Returns the medications with counted doses, lowest adherence first, and then the other active
 * ones that existed in `range`, such as those taken as needed.
 */
const listMedicationCounts = async ({ database, range }: SectionInput) => {
  const countsById = keyBy(await countDosesByMedication(database, range), row => row.medicationId);
  const entries = (await listMedications(database))
    .map(medication => ({ medication, counts: countsById[medication.id] }))
    .filter(
      ({ medication: { status, createdAt }, counts }) =>
        counts || (status === 'active' && toCalendarDate(createdAt) <= range.lastDate),
    );
  return sortBy(entries, [({ counts }) => (counts ? getAdherencePercent(counts) : Infinity)]);
};

const describeCounts = (counts: DoseCounts): string => {
  const { taken, skipped, missed } = counts;
  const count = sumDoseCounts(counts);
  if (count === 0) {
    return i18n.t('report:pdf.adherence.empty');
  }
  const summary = i18n.t('insights:adherence.summary', { taken, count });
  return i18n.t('report:pdf.adherence.description', { summary, skipped, missed });
};

export const getAdherenceSection = async (input: SectionInput): Promise<SectionContent> => {
  const { database, range } = input;
  const totalCounts = await countDoses(database, range);
  const entries = await listMedicationCounts(input);
  const noValue = i18n.t('insights:noValue');
  return {
    title: i18n.t('report:pdf.adherence.title'),
    description: describeCounts(totalCounts),
    keyFigure: {
      label: i18n.t('report:pdf.adherence.figure'),
      value: formatAdherence(totalCounts),
    },
    table: {
      columns: [
        { title: i18n.t('report:pdf.medication'), width: 30, isBold: true },
        { title: i18n.t('report:pdf.adherence.regimen'), width: 38 },
        ...COUNTED_STATES.map(state => ({
          title: i18n.t(`insights:adherence.${state}`),
          width: 8.5,
          isNumeric: true,
        })),
        { title: i18n.t('insights:adherence.title'), width: 11, isNumeric: true, isBold: true },
      ],
      rows: entries.map(({ medication, counts }) => ({
        cells: [
          formatMedicationCell(medication.name, medication.strength),
          describeRegimen(medication, range),
          ...COUNTED_STATES.map(state => (counts ? String(counts[state]) : noValue)),
          counts ? formatAdherence(counts) : noValue,
        ],
      })),
    },
  };
};
