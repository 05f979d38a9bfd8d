import { formatMedicationLabel, type Medication } from '../../features/medications/medication';
import { i18n } from '../../shared/i18n/i18n';

/** Formats a medication that a note can link to, such as "Metformin 500 mg (archived)". */
export const formatLinkLabel = ({ name, strength, status }: Medication): string => {
  const label = formatMedicationLabel(name, strength);
  return status === 'archived' ? i18n.t('notes:medication.archived', { label }) : label;
};
