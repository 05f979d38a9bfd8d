import { useTranslation } from 'react-i18next';

import { followLocalTime, keepHomeTime } from '../../../features/doses/homeTime';
import { formatMedicationLabel, type Medication } from '../../../features/medications/medication';
import { useCommand } from '../../../shared/services/useCommand';
import { Button } from '../../../shared/ui/controls/Button';
import { useShowToast } from '../../../shared/ui/feedback/useShowToast';
import { LineActions } from './LineActions';

const COMMANDS = { keepHomeTime, followLocalTime };

type HomeTimeButtonProps = {
  medication: Medication;
};

/** Switches `medication` between its home time and the local time. */
export const HomeTimeButton = ({ medication }: HomeTimeButtonProps) => {
  const { t } = useTranslation(['today', 'common']);
  const showToast = useShowToast();
  const name = formatMedicationLabel(medication.name, medication.strength);
  const action = medication.homeTimeZone === null ? 'keepHomeTime' : 'followLocalTime';
  const label = t(`travel.${action}`);
  // The message is the input, because `action` has changed by the time of the success.
  const command = useCommand<string>(
    services => COMMANDS[action](services, medication.id),
    (_result, message) => showToast({ message, tone: 'primary' }),
  );

  return (
    <LineActions>
      <Button
        variant="tonal"
        label={label}
        accessibilityLabel={t('common:labelWithValue', { label, value: name })}
        isLoading={command.isPending}
        onPress={() => command.mutate(t(`travel.${action}Toast`, { name }))}
      />
    </LineActions>
  );
};
