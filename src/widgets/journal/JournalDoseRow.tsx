import { useTranslation } from 'react-i18next';

import type { NamedDose } from '../../features/doses/dose';
import { useServices } from '../../shared/services/ServicesContext';
import { DoseRow } from '../dose/DoseRow';

type JournalDoseRowProps = {
  dose: NamedDose;
  onPress: () => void;
};

/** A dose row that marks an intake after the current time. */
export const JournalDoseRow = ({ dose, onPress }: JournalDoseRowProps) => {
  const { t } = useTranslation('journal');
  const { clock } = useServices();
  const isFutureIntake = dose.state === 'taken' && (dose.actedAt ?? 0) > clock.getNow();
  return (
    <DoseRow
      dose={dose}
      stateLabel={isFutureIntake ? t('futureIntake.label') : undefined}
      onPress={onPress}
    />
  );
};
