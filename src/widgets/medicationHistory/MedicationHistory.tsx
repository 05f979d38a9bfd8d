import { useHistorySummary } from '../../features/doses/doseHooks';
import { QueryContent } from '../../shared/ui/feedback/QueryContent';
import { ChangeLogCard } from './ChangeLogCard';
import { HistoryCalendar } from './HistoryCalendar';
import { HistorySummaryCard } from './HistorySummaryCard';

type MedicationHistoryProps = {
  medicationId: string;
};

/** The cards of a medication's history, for the body of a scrollable screen. */
export const MedicationHistory = ({ medicationId }: MedicationHistoryProps) => (
  <QueryContent query={useHistorySummary(medicationId)}>
    {summary =>
      summary && (
        <>
          <HistorySummaryCard summary={summary} />
          <HistoryCalendar periods={summary.periods} lastIntakeDate={summary.lastIntake?.date} />
          <ChangeLogCard periods={summary.periods} />
        </>
      )
    }
  </QueryContent>
);
