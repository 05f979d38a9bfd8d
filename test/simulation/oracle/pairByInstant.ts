import { groupBy } from 'es-toolkit';

type Timed = { at: number; schedule?: { id: string | null } };

/** Pairs items that have the same `at`, each at most once, and those of one schedule first. */
export const pairByInstant = <First extends Timed, Second extends Timed>(
  firstItems: First[],
  secondItems: Second[],
  canPair: (first: First, second: Second) => boolean = () => true,
) => {
  const secondItemsByInstant = groupBy(secondItems, ({ at }) => at);
  const onlyFirst = new Set(firstItems);
  const onlySecond = new Set(secondItems);
  const pairs: [First, Second][] = [];
  const addPairs = (isMatch: (first: First, second: Second) => boolean) => {
    for (const first of onlyFirst) {
      const second = secondItemsByInstant[first.at]?.find(
        item => onlySecond.has(item) && canPair(first, item) && isMatch(first, item),
      );
      if (second) {
        pairs.push([first, second]);
        onlyFirst.delete(first);
        onlySecond.delete(second);
      }
    }
  };
  addPairs((first, second) => first.schedule?.id === second.schedule?.id);
  addPairs(() => true);
  return { pairs, onlyFirst: [...onlyFirst], onlySecond: [...onlySecond] };
};
