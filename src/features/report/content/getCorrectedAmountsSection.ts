import { sql, type NotNull } from 'kysely';

import { i18n } from '../../../shared/i18n/i18n';
import { formatFullDateTime } from '../../../shared/locale/formatDateTime';
import { formatAmount } from '../../medications/amounts';
import type { SectionContent } from '../documentContent';
import type { SectionInput } from '../reportOptions';
import { formatMedicationCell } from './formatValues';
import { buildIntakeTable, selectIntakes } from './intakeTable';

/** Above the floating-point error of a stored third, and below any difference that can be typed. */
const AMOUNT_TOLERANCE = 1e-7;

export const getCorrectedAmountsSection = async (input: SectionInput): Promise<SectionContent> => {
  const doses = await selectIntakes(input)
    .select('scheduledAmount')
    .where(sql`abs(amount - scheduledAmount)`, '>', AMOUNT_TOLERANCE)
    .$narrowType<{ scheduledAmount: NotNull }>()
    .execute();
  return {
    title: i18n.t('report:pdf.correctedAmounts.title'),
    description: i18n.t('report:pdf.correctedAmounts.description'),
    emptyText: i18n.t('report:pdf.correctedAmounts.empty'),
    table: buildIntakeTable(
      [
        { title: i18n.t('report:pdf.medication'), width: 34, isBold: true },
        { title: i18n.t('report:amountTaken'), width: 20, isBold: true },
        { title: i18n.t('report:amountScheduled'), width: 20 },
      ],
      doses.map(dose => ({
        cells: [
          formatMedicationCell(dose.name, dose.strength),
          formatAmount(dose.amount, dose.doseUnit),
          formatAmount(dose.scheduledAmount, dose.doseUnit),
        ],
        text: formatFullDateTime(dose.actedAt, dose.utcOffsetMinutes),
      })),
    ),
  };
};
