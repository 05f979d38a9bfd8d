import { describeDoseAmount, describeDoseStatus } from '../../../features/doses/describeDose';
import type { CalendarDate } from '../../../shared/time/calendarDate';
import { DoseStatusLabel } from '../../dose/DoseStatusLabel';
import type { CardRowOf } from '../dayItems';
import { describeDoseRow } from './describeDoseRow';
import { MedicationLine } from './MedicationLine';

type CompactDoseRowProps = {
  row: CardRowOf<'compactDose'>;
  today: CalendarDate;
  onOpen: (doseId: string) => void;
};

/** A dose that needs no answer now. */
export const CompactDoseRow = ({ row, today, onOpen }: CompactDoseRowProps) => {
  const { dose, status } = row;
  return (
    <MedicationLine
      medication={dose}
      amount={describeDoseAmount(dose)}
      accessibilityLabel={describeDoseRow(row, today)}
      onPress={() => onOpen(dose.id)}
    >
      {status !== 'upcoming' && (
        <DoseStatusLabel status={status} text={describeDoseStatus(dose, status, today)} />
      )}
    </MedicationLine>
  );
};
