import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { describeDoseStatus } from '../../../features/doses/describeDose';
import { formatAmount } from '../../../features/medications/amounts';
import { formatMedicationLabel } from '../../../features/medications/medication';
import { spacing } from '../../../shared/theme/tokens';
import type { CalendarDate } from '../../../shared/time/calendarDate';
import { Button } from '../../../shared/ui/controls/Button';
import { AppText } from '../../../shared/ui/primitives/AppText';
import { DoseStatusLabel } from '../../dose/DoseStatusLabel';
import type { CardRowOf } from '../dayItems';
import type { DayActions } from '../useDayActions';
import { describeDoseRow, formatDoseTime } from './describeDoseRow';
import { LineActions } from './LineActions';
import { MedicationLine } from './MedicationLine';

type ActionDoseRowProps = {
  row: CardRowOf<'actionDose'>;
  today: CalendarDate;
  actions: DayActions;
};

/** A dose that needs an answer, or has just got one. */
export const ActionDoseRow = ({ row, today, actions }: ActionDoseRowProps) => {
  const { t } = useTranslation('doses');
  const { dose, status, caution, hasSnooze, isAnswered, isPrimary } = row;
  const labelValues = {
    name: formatMedicationLabel(dose.name, dose.strength),
    time: formatDoseTime(dose, today),
  };

  const getButtonProps = (action: 'take' | 'snooze' | 'skip') => ({
    isCompact: action !== 'take',
    style: hasSnooze && (action === 'take' ? styles.flexibleButton : styles.flexibleTextButton),
    isDisabled: isAnswered,
    label: t(`actions.${action}`),
    accessibilityLabel: t(`actions.${action}Label`, labelValues),
  });

  return (
    <>
      <MedicationLine
        medication={dose}
        amount={formatAmount(dose.amount, dose.unit)}
        accessibilityLabel={describeDoseRow(row, today, [dose.instructions, caution])}
        onPress={() => actions.openDose(dose.id)}
      >
        {dose.instructions !== null && (
          <AppText variant="caption" color="secondary">
            {dose.instructions}
          </AppText>
        )}
        {caution !== null && (
          <AppText variant="label" color="warning">
            {caution}
          </AppText>
        )}
      </MedicationLine>
      <LineActions
        replacement={
          isAnswered && (
            <DoseStatusLabel status={status} text={describeDoseStatus(dose, status, today)} />
          )
        }
      >
        <Button
          {...getButtonProps('take')}
          variant={isPrimary ? 'primary' : 'tonal'}
          onPress={() => actions.takeDose(dose)}
        />
        {hasSnooze && (
          <Button
            {...getButtonProps('snooze')}
            variant="text"
            onPress={() => actions.snoozeDoses({ doseIds: [dose.id] })}
          />
        )}
        <Button
          {...getButtonProps('skip')}
          variant="text"
          onPress={() => actions.skipDoses([dose.id])}
        />
      </LineActions>
    </>
  );
};

// Three buttons share the free width, so that translated labels fit in one row.
const styles = StyleSheet.create({
  flexibleButton: { flexGrow: 1, paddingHorizontal: spacing.lg },
  flexibleTextButton: { flexGrow: 1, paddingHorizontal: spacing.sm },
});
