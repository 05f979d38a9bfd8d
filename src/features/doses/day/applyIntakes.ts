import { pick } from 'es-toolkit';

import type { DoseChange } from '../commands/changeDoses';
import type { ProjectedDose } from '../dose';

/** Marks those of `doses` as taken whose intake is among `changes`. The others stay as they are. */
export const applyIntakes = (doses: ProjectedDose[], changes: DoseChange[]): ProjectedDose[] =>
  doses.map(dose => {
    const changedDose = changes.findLast(({ after }) => after?.id === dose.id)?.after;
    return changedDose?.state === 'taken'
      ? { ...dose, ...pick(changedDose, ['state', 'actedAt', 'amount', 'overdoseFlag']) }
      : dose;
  });
