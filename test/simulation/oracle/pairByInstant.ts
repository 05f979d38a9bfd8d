import { groupBy } from 'es-toolkit';

type Timed = { at: number };

/** Pairs items that have the same `at`, each at most once and in their given order. */
export const pairByInstant = <First extends Timed, Second extends Timed>(
  firstItems: First[],
  secondItems: Second[],
) => {
  const unpairedByInstant = groupBy(secondItems, ({ at }) => at);
  const pairs: [First, Second][] = [];
  const onlyFirst: First[] = [];
  for (const item of firstItems) {
    const partner = unpairedByInstant[item.at]?.shift();
    if (partner) {
      pairs.push([item, partner]);
    } else {
      onlyFirst.push(item);
    }
  }
  return { pairs, onlyFirst, onlySecond: Object.values(unpairedByInstant).flat() };
};
