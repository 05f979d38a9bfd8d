import { useTranslation } from 'react-i18next';

import {
  canSkip,
  canTake,
  getEarliestTakeAt,
  getMissedAt,
  isLogged,
  type ProjectedDose,
} from '../../features/doses/dose';
import { formatRelativeDateTime } from '../../shared/locale/formatDateTime';
import { useNow, useToday } from '../../shared/time/useNow';
import { ChoiceChips } from '../../shared/ui/controls/ChoiceChips';
import { AppText } from '../../shared/ui/primitives/AppText';

export type DoseStateChoice = 'taken' | 'skipped' | 'unlogged';

type DoseStateChipsProps = {
  dose: ProjectedDose;
  onChange: (choice: DoseStateChoice) => void;
};

export const DoseStateChips = ({ dose, onChange }: DoseStateChipsProps) => {
  const { t } = useTranslation('doses');
  const today = useToday();
  const now = useNow();
  const isMissed = dose.state === 'missed' || (!dose.isOptional && getMissedAt(dose) <= now);
  const currentChoice =
    dose.state === 'taken' || dose.state === 'skipped' ? dose.state : 'unlogged';
  const options = [
    { value: 'taken', label: t('status.taken'), tone: 'success', isAvailable: canTake(dose, now) },
    {
      value: 'skipped',
      label: t('status.skipped'),
      tone: 'neutral',
      isAvailable: canSkip(dose, now),
    },
    {
      value: 'unlogged',
      label: t(isMissed ? 'status.missed' : 'status.optional'),
      tone: isMissed ? 'error' : 'primary',
      isAvailable: true,
    },
  ] as const;
  const availableOptions = options.filter(
    ({ value, isAvailable }) => isAvailable || value === currentChoice,
  );

  const handleChange = (choice: DoseStateChoice) => {
    if (choice !== currentChoice) {
      onChange(choice);
    }
  };

  return (
    <>
      {availableOptions.length > 1 && (
        <ChoiceChips
          accessibilityLabel={t('sheet.stateLabel')}
          options={availableOptions}
          value={currentChoice}
          onChange={handleChange}
        />
      )}
      {!isLogged(dose) && !canTake(dose, now) && (
        <AppText color="onSurfaceVariant">
          {t('sheet.takeFrom', {
            dateTime: formatRelativeDateTime(getEarliestTakeAt(dose), today),
          })}
        </AppText>
      )}
    </>
  );
};
