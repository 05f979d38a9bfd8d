import { i18n } from '../../../shared/i18n/i18n';
import { formatFullDateTime } from '../../../shared/locale/formatDateTime';
import { formatNumber } from '../../../shared/locale/formatNumber';
import { formatAmount } from '../../medications/amounts';
import type { SectionContent } from '../documentContent';
import type { SectionInput } from '../reportOptions';
import { formatMedicationCell } from './formatValues';
import { buildIntakeTable, selectIntakes } from './intakeTable';

export const getWarningsSection = async (input: SectionInput): Promise<SectionContent> => {
  const doses = await selectIntakes(input).where('overdoseFlag', '=', 1).execute();
  return {
    title: i18n.t('report:pdf.warnings.title'),
    description: i18n.t('report:pdf.warnings.description'),
    emptyText: i18n.t('report:pdf.warnings.empty'),
    keyFigure: { label: i18n.t('report:pdf.warnings.figure'), value: formatNumber(doses.length) },
    table: buildIntakeTable(
      [{ title: i18n.t('report:pdf.medication'), width: 34, isBold: true }],
      doses.map(dose => ({
        cells: [formatMedicationCell(dose.name, dose.strength)],
        text: i18n.t('report:pdf.intake', {
          time: formatFullDateTime(dose.actedAt, dose.utcOffsetMinutes),
          amount: formatAmount(dose.amount, dose.doseUnit),
        }),
      })),
    ),
  };
};
