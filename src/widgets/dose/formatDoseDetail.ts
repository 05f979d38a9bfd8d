import type { Dose } from '../../features/doses/dose';
import { formatAmount } from '../../features/medications/amounts';
import { i18n } from '../../shared/i18n/i18n';

/** Formats the amount and the strength of a dose, such as "1 tablet · 500 mg". */
export const formatDoseDetail = (dose: Pick<Dose, 'amount' | 'unit' | 'strength'>): string => {
  const amount = formatAmount(dose.amount, dose.unit);
  return dose.strength === null
    ? amount
    : i18n.t('doses:detail', { amount, strength: dose.strength });
};
