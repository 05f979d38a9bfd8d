import { sumBy } from 'es-toolkit';

import { getMedicationRow } from '../../../src/features/medications/medicationQueries';
import { AMPLE_STOCK_COUNT } from '../medicationArbitraries';
import { selectDoses, type SimulationState } from '../simulationState';

/** Stock equals its starting value plus refills minus the deductions of the taken doses. */
export const checkStockBalance = async (state: SimulationState) => {
  const takenDoses = await selectDoses(state).where('state', '=', 'taken').execute();
  for (const { input, status, refilledAmount } of state.medications) {
    if (status === 'deleted') {
      continue;
    }
    // Only a stock that can run out may deduct less than the amount taken.
    const deductedAmount = sumBy(
      takenDoses.filter(dose => dose.medicationId === input.id),
      dose => (input.stockCount === AMPLE_STOCK_COUNT ? dose.amount : dose.deductedStock),
    );
    const expectedCount =
      input.stockCount === null ? null : input.stockCount + refilledAmount - deductedAmount;
    const { stockCount } = await getMedicationRow(state.database, input.id);
    if (stockCount !== expectedCount) {
      const message = `stockCount of ${input.id} is ${stockCount}, expected ${expectedCount}`;
      state.reportViolation('stockBalance', message);
    }
  }
};
