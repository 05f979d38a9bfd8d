import { uniq } from 'es-toolkit';
import type { NotNull } from 'kysely';

import { i18n } from '../../../shared/i18n/i18n';
import { formatFullDateTime } from '../../../shared/locale/formatDateTime';
import { formatAmount } from '../../medications/amounts';
import { formatMedicationCell } from './formatValues';
import type { SectionContent, SectionInput } from './reportContent';

const MAX_LISTED_DOSE_COUNT = 5;

/** Returns the latest intake first. */
const listFlaggedDoses = ({ database, range }: SectionInput) =>
  database
    .selectFrom('doseEvent')
    .innerJoin('medication', 'medication.id', 'doseEvent.medicationId')
    .select(['name', 'doseEvent.strength', 'actedAt', 'amount', 'unit'])
    .where('date', '>=', range.firstDate)
    .where('date', '<=', range.lastDate)
    // With an equality, SQLite would read the flagged doses of all dates through their index.
    .where('overdoseFlag', '!=', 0)
    .orderBy('actedAt', 'desc')
    .$narrowType<{ actedAt: NotNull }>()
    .execute();

export const getWarningsSection = async (input: SectionInput): Promise<SectionContent> => {
  const doses = (await listFlaggedDoses(input)).map(dose => ({
    label: formatMedicationCell(dose.name, dose.strength),
    text: i18n.t('report:pdf.warnings.dose', {
      dateTime: formatFullDateTime(dose.actedAt),
      amount: formatAmount(dose.amount, dose.unit),
    }),
  }));
  const rows = uniq(doses.map(({ label }) => label)).map(label => {
    const texts = doses.filter(dose => dose.label === label).map(({ text }) => text);
    return {
      cells: [label, texts.slice(0, MAX_LISTED_DOSE_COUNT).join('\n'), String(texts.length)],
    };
  });
  return {
    title: i18n.t('report:pdf.warnings.title'),
    description: i18n.t(`report:pdf.warnings.${doses.length > 0 ? 'description' : 'empty'}`),
    keyFigure: { label: i18n.t('report:pdf.warnings.figure'), value: String(doses.length) },
    table: {
      columns: [
        { title: i18n.t('report:pdf.medication'), width: 42, isBold: true },
        {
          title: i18n.t('report:pdf.warnings.latest', { count: MAX_LISTED_DOSE_COUNT }),
          width: 48,
        },
        { title: i18n.t('report:pdf.doses'), width: 10, isNumeric: true, isBold: true },
      ],
      rows,
    },
  };
};
