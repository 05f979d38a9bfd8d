import { sumBy } from 'es-toolkit';

import { i18n } from '../../../shared/i18n/i18n';
import { formatAmount } from '../../medications/amounts';
import { compareByName } from '../../medications/medicationQueries';
import { formatMedicationCell } from './formatValues';
import type { SectionContent, SectionInput } from './reportContent';

/** Amounts add up only within one unit and one strength. */
const GROUP_COLUMNS = ['medicationId', 'unit', 'strength'] as const;

const listUnscheduledTotals = async ({ database, range }: SectionInput) => {
  const dailyTotals = database
    .selectFrom('doseEvent')
    .select(GROUP_COLUMNS)
    .select(({ fn }) => [
      fn.countAll<number>().as('doseCount'),
      fn.sum<number>('amount').as('amount'),
    ])
    .where('date', '>=', range.firstDate)
    .where('date', '<=', range.lastDate)
    .where('scheduledAt', 'is', null)
    .groupBy(['date', ...GROUP_COLUMNS]);
  const rangeTotals = database
    .selectFrom(dailyTotals.as('dailyTotal'))
    .select(GROUP_COLUMNS)
    .select(({ fn }) => [
      fn.sum<number>('doseCount').as('doseCount'),
      fn.countAll<number>().as('dayCount'),
      fn.sum<number>('amount').as('totalAmount'),
      fn.max<number>('amount').as('maxDailyAmount'),
    ])
    .groupBy(GROUP_COLUMNS);
  const totals = await database
    .selectFrom(rangeTotals.as('rangeTotal'))
    .innerJoin('medication', 'medication.id', 'rangeTotal.medicationId')
    .selectAll('rangeTotal')
    .select('medication.name')
    .execute();
  return totals.sort(compareByName);
};

export const getAsNeededSection = async (input: SectionInput): Promise<SectionContent> => {
  const totals = await listUnscheduledTotals(input);
  const title = i18n.t('report:pdf.asNeeded.title');
  return {
    title,
    description: totals.length === 0 ? i18n.t('report:pdf.asNeeded.empty') : undefined,
    keyFigure: { label: title, value: String(sumBy(totals, ({ doseCount }) => doseCount)) },
    table: {
      columns: [
        { title: i18n.t('report:pdf.medication'), width: 42, isBold: true },
        { title: i18n.t('report:pdf.doses'), width: 10, isNumeric: true },
        { title: i18n.t('report:pdf.asNeeded.dayCount'), width: 12, isNumeric: true },
        { title: i18n.t('report:pdf.asNeeded.dailyMaximum'), width: 18, isNumeric: true },
        { title: i18n.t('report:pdf.asNeeded.total'), width: 18, isNumeric: true, isBold: true },
      ],
      rows: totals.map(total => ({
        cells: [
          formatMedicationCell(total.name, total.strength),
          String(total.doseCount),
          String(total.dayCount),
          formatAmount(total.maxDailyAmount, total.unit),
          formatAmount(total.totalAmount, total.unit),
        ],
      })),
    },
  };
};
