import { sumBy } from 'es-toolkit';

import { i18n } from '../../../shared/i18n/i18n';
import { formatNumber } from '../../../shared/locale/formatNumber';
import { formatAmount } from '../../medications/amounts';
import { compareByName } from '../../medications/medicationQueries';
import type { SectionContent } from '../documentContent';
import { selectDosesInRange } from '../doseQueries';
import type { SectionInput } from '../reportOptions';
import { formatMedicationCell } from './formatValues';

/** Amounts add up only within one product and one unit. */
const PRODUCT_COLUMNS = ['name', 'strength', 'doseUnit'] as const;

const listUnscheduledTotals = async (input: SectionInput) => {
  const dailyTotals = selectDosesInRange(input)
    .select(['doseEvent.medicationId', ...PRODUCT_COLUMNS])
    .select(({ fn }) => [
      fn.countAll<number>().as('doseCount'),
      fn.sum<number>('amount').as('amount'),
    ])
    .where('scheduledAt', 'is', null)
    .groupBy(['date', 'doseEvent.medicationId', ...PRODUCT_COLUMNS]);
  const totals = await input.database
    .selectFrom(dailyTotals.as('dailyTotal'))
    .select(PRODUCT_COLUMNS)
    .select(({ fn }) => [
      fn.sum<number>('doseCount').as('doseCount'),
      fn.countAll<number>().as('dayCount'),
      fn.sum<number>('amount').as('totalAmount'),
      fn.max<number>('amount').as('maxDailyAmount'),
    ])
    .groupBy(['medicationId', ...PRODUCT_COLUMNS])
    .execute();
  return totals.sort(compareByName);
};

export const getAsNeededSection = async (input: SectionInput): Promise<SectionContent> => {
  const totals = await listUnscheduledTotals(input);
  const title = i18n.t('report:pdf.asNeeded.title');
  return {
    title,
    emptyText: i18n.t('report:pdf.asNeeded.empty'),
    keyFigure: { label: title, value: formatNumber(sumBy(totals, ({ doseCount }) => doseCount)) },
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
          formatNumber(total.doseCount),
          formatNumber(total.dayCount),
          formatAmount(total.maxDailyAmount, total.doseUnit),
          formatAmount(total.totalAmount, total.doseUnit),
        ],
      })),
    },
  };
};
