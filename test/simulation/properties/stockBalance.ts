import { sumBy } from 'es-toolkit';

import { listStockCounts } from '../appAdapter';
import { AMPLE_STOCK_COUNT } from '../arbitraries/medicationArbitraries';
import type { SimulationState } from '../simulationState';

/** Stock equals its starting value plus refills minus the deductions of the taken doses. */
export const checkStockBalance = async (state: SimulationState) => {
  const { doses, medications } = state.observation;
  const takenDoses = doses.filter(dose => dose.state === 'taken');
  const rows = await listStockCounts(state);
  for (const { id, initialStockCount, refilledAmount } of medications) {
    // Only a stock that can run out may deduct less than the amount taken.
    const deductedAmount = sumBy(
      takenDoses.filter(dose => dose.medicationId === id),
      dose => (initialStockCount === AMPLE_STOCK_COUNT ? dose.amount : dose.deductedStock),
    );
    const expectedCount =
      initialStockCount === null ? null : initialStockCount + refilledAmount - deductedAmount;
    const stockCount = rows.find(row => row.id === id)?.stockCount;
    if (stockCount !== expectedCount) {
      const message = `stockCount of ${id} is ${stockCount}, expected ${expectedCount}`;
      state.reportViolation('stockBalance', message);
    }
  }
};
