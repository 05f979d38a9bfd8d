import type { Database } from '../../../shared/database/schema';
import { replaceStockDeduction } from '../../medications/stock';
import { isLogged, type Dose } from '../dose';
import { replaceDoses } from '../doseRows';

/** `before` is absent for a dose that is created, and `after` for one that is deleted. */
export type DoseChange = {
  before?: Dose;
  after?: Dose;
};

export const getChangedDose = ({ before, after }: DoseChange): Dose => {
  const dose = after ?? before;
  if (!dose) {
    throw new TypeError('A DoseChange requires `before` or `after`');
  }
  return dose;
};

const getAmountToDeduct = ({ before, after }: DoseChange): number => {
  if (after?.state !== 'taken') {
    return 0;
  }
  // The part of an intake that did not come from tracked stock is not deducted by a later edit.
  if (before?.state === 'taken') {
    return Math.min(after.amount, before.deductedStock + Math.max(0, after.amount - before.amount));
  }
  return after.amount;
};

/** Writes one change of a dose and adjusts the stock. Every user action on a dose ends here. */
export const changeDose = async (
  transaction: Database,
  change: DoseChange,
  now: number,
): Promise<void> => {
  const { before, after } = change;
  const { medicationId } = getChangedDose(change);
  const deductedStock = await replaceStockDeduction(transaction, medicationId, {
    previousDeduction: before?.deductedStock ?? 0,
    amount: getAmountToDeduct(change),
  });
  await replaceDoses(
    transaction,
    before ? [before] : [],
    after ? [{ ...after, deductedStock }] : [],
  );

  // The schedule may have changed while the dose was logged.
  if (before && isLogged(before) && after?.state === 'pending') {
    await transaction
      .updateTable('medication')
      .set({ dosesInvalidatedAt: now })
      .where('id', '=', medicationId)
      .execute();
  }
};
