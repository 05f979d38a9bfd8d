import { createSearchPredicate, toSearchKey } from '../../shared/locale/textSearch';
import { removeInvisibleCharacters } from './invisibleCharacters';
import type { Medication } from './medication';

const toVisibleKey = (text: string): string => toSearchKey(removeInvisibleCharacters(text));

/**
 * Indexes `medications` and returns a function that finds those whose name, strength and purpose
 * contain every word of a query, ignoring case, accents and spaces.
 */
export const createMedicationSearch = <Item extends Medication>(medications: Item[]) => {
  const entries = medications.map(medication => ({
    medication,
    key: toVisibleKey([medication.name, medication.strength, medication.purpose].join('')),
  }));
  return (query: string): Item[] => {
    const isMatch = createSearchPredicate(query);
    return entries.filter(({ key }) => isMatch(key)).map(({ medication }) => medication);
  };
};

/** Returns another active medication with the same name, ignoring case, accents and spaces. */
export const findDuplicateByName = (
  medications: Medication[],
  { id, name }: Pick<Medication, 'id' | 'name'>,
): Medication | undefined => {
  const nameKey = toVisibleKey(name);
  return medications.find(
    other => other.id !== id && other.status === 'active' && toVisibleKey(other.name) === nameKey,
  );
};
